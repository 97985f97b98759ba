import { renderPage, type PageContent } from '../../http/renderPage.ts';
import { createRouter } from '../../http/router.ts';
import {
  unsubscribeUser,
  verifyUnsubscribeToken,
  type MailingList,
} from '../notifications/unsubscribe.ts';

const SETTINGS_LINK = { label: 'Choose in the app', url: 'etal://settings/notifications' };

const LIST_DESCRIPTIONS: Record<MailingList, string> = {
  activity: 'emails about unread proposals, messages, matching tasks and other activity',
  matches: 'the daily email about tasks that match your expertise',
  weekly: 'the weekly email of new matching tasks',
};

const INVALID_LINK_PAGE: PageContent = {
  title: 'This link doesn’t work',
  paragraphs: ['Part of it may be missing. You can turn off any email in the app’s settings.'],
  link: SETTINGS_LINK,
};

export const unsubscribeRouter = createRouter();

// Mail scanners follow links, so only POST unsubscribes (RFC 8058).
unsubscribeRouter.get('/web/unsubscribe', (c) => {
  const subscription = verifyUnsubscribeToken(c.var.context.config, c.req.query('token'));
  if (!subscription) {
    return renderPage(c, INVALID_LINK_PAGE, 404);
  }
  return renderPage(c, {
    title: 'Unsubscribe?',
    paragraphs: [`Etal will stop sending you ${LIST_DESCRIPTIONS[subscription.list]}.`],
    submitLabel: 'Unsubscribe',
    link: SETTINGS_LINK,
  });
});

unsubscribeRouter.post('/web/unsubscribe', async (c) => {
  const subscription = verifyUnsubscribeToken(c.var.context.config, c.req.query('token'));
  if (!subscription) {
    return renderPage(c, INVALID_LINK_PAGE, 404);
  }
  await unsubscribeUser(c.var.context, subscription);
  return renderPage(c, {
    title: 'You’re unsubscribed',
    paragraphs: [`Etal no longer sends you ${LIST_DESCRIPTIONS[subscription.list]}.`],
    link: { ...SETTINGS_LINK, label: 'Open notification settings' },
    note: 'You can change your mind there at any time.',
  });
});
