import { renderPage } from '../../http/renderPage.ts';
import { createRouter } from '../../http/router.ts';
import { TITLES_BY_LINK_PATTERN } from '../../mail/appLinks.ts';
import { ASSETS } from './assets.ts';
import { unsubscribeRouter } from './unsubscribeRoutes.ts';

// These routes serve browsers, so they are not part of the OpenAPI document.
export const webRouter = createRouter();

webRouter.route('/', unsubscribeRouter);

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
