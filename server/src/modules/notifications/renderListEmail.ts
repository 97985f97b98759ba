import type { Config } from '../../config.ts';
import { buildWebUrl } from '../../mail/appLinks.ts';
import type { Email } from '../../mail/mailer.ts';
import { renderEmail, type EmailContent } from '../../mail/renderEmail.ts';
import { createUnsubscribeToken, type Subscription } from './unsubscribe.ts';

/** Renders an email of a mailing list, with its unsubscribe link and RFC 8058 headers. */
export function renderListEmail(
  config: Config,
  to: string,
  subscription: Subscription,
  content: EmailContent,
): Email {
  const token = createUnsubscribeToken(config, subscription);
  const unsubscribeUrl = buildWebUrl(config, `unsubscribe?token=${token}`);
  const footerLinks = [
    { label: 'Notification settings', url: buildWebUrl(config, 'settings/notifications') },
    { label: 'Unsubscribe', url: unsubscribeUrl },
  ];
  return {
    ...renderEmail(to, { ...content, footerLinks }),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
