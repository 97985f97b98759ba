import addressparser from 'nodemailer/lib/addressparser';
import type { Config } from '../../../config.ts';
import { renderPage } from '../../../http/renderPage.ts';
import { createRouter } from '../../../http/router.ts';
import { PRIVACY_PAGE } from './privacy.ts';
import { TERMS_PAGE } from './terms.ts';

function getContactEmail({ CONTACT_EMAIL, MAIL_FROM }: Config): string {
  return CONTACT_EMAIL ?? addressparser(MAIL_FROM, { flatten: true })[0]?.address ?? MAIL_FROM;
}

export const legalPageRouter = createRouter();

legalPageRouter.get('/web/terms', (c) => renderPage(c, TERMS_PAGE));

legalPageRouter.get('/web/privacy', (c) => renderPage(c, PRIVACY_PAGE));

legalPageRouter.get('/web/contact', (c) => {
  const email = getContactEmail(c.var.context.config);
  return renderPage(c, {
    title: 'Contact Etal',
    paragraphs: [
      `Write to ${email} with a question, an idea, a request about your data or an appeal against a decision.`,
    ],
    link: { label: 'Write an email', url: `mailto:${email}` },
    note: 'To flag a task, message or person, use Report in the app. It shows staff what you saw.',
  });
});
