import { renderPage } from '../../http/renderPage.ts';
import { sendResizedImage } from '../../http/resizedImage.ts';
import { createRouter } from '../../http/router.ts';
import { idSchema } from '../../http/schemas.ts';
import { TITLES_BY_LINK_PATTERN } from '../../mail/appLinks.ts';
import { findProfilePhoto } from '../profiles/profilePhoto.ts';
import { ASSETS } from './assets.ts';
import { associationRouter } from './associationRoutes.ts';
import { findPublicTask } from './findPublicTask.ts';
import { renderLandingPage } from './landingPage.ts';
import { renderTaskPage } from './taskPage.ts';
import { unsubscribeRouter } from './unsubscribeRoutes.ts';

// These routes serve browsers, so they are not part of the OpenAPI document.
export const webRouter = createRouter();

webRouter.route('/', associationRouter);
webRouter.route('/', unsubscribeRouter);

webRouter.get('/', renderLandingPage);

// Any other task gets the blank page below, which does not tell whether it exists.
webRouter.get('/web/tasks/:id', async (c, next) => {
  const taskId = idSchema.safeParse(c.req.param('id')).data;
  const task = taskId && (await findPublicTask(c.var.context, taskId));
  return task ? renderTaskPage(c, task) : next();
});

webRouter.get('/web/tasks/:id/photo', async (c, next) => {
  const { context } = c.var;
  const taskId = idSchema.safeParse(c.req.param('id')).data;
  const task = taskId && (await findPublicTask(context, taskId));
  const photo = task && (await findProfilePhoto(context, task.ownerId));
  return photo ? sendResizedImage(c, photo) : next();
});

for (const [name, { contentType, content }] of Object.entries(ASSETS)) {
  webRouter.get(`/web/assets/${name}`, (c) => {
    c.header('Cache-Control', 'public, max-age=86400');
    return c.body(content, 200, { 'Content-Type': contentType });
  });
}

for (const [pattern, title] of Object.entries(TITLES_BY_LINK_PATTERN)) {
  webRouter.get(`/web/${pattern}`, (c) => {
    // Only a plain `segment` is passed on, so that a link cannot set other parameters of a screen.
    const query = c.req.query('segment')?.match(/^[a-z]+$/)
      ? `?segment=${c.req.query('segment')}`
      : '';
    return renderPage(c, {
      title,
      paragraphs: ['Etal is where researchers find help with their work, and offer their own.'],
      link: { label: 'Open in Etal', url: `etal://${c.req.path.slice('/web/'.length)}${query}` },
      note: 'Nothing happens? Open this link on a phone that has the Etal app.',
    });
  });
}

webRouter.get('/web/*', (c) =>
  renderPage(
    c,
    {
      title: 'This page doesn’t exist',
      paragraphs: ['Part of the link may be missing.'],
      link: { label: 'Open Etal', url: 'etal://feed' },
    },
    404,
  ),
);
