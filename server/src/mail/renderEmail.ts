import { html } from 'hono/html';
import type { Email } from './mailer.ts';

interface EmailLink {
  label: string;
  url: string;
  description?: string;
}

export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  items?: EmailLink[];
  action?: EmailLink;
  footerLinks?: EmailLink[];
}

// Mail clients ignore style sheets, so the app's colours are inlined.
const FONT = 'font-family:Jost,Helvetica,Arial,sans-serif';
const STYLES = {
  body: `margin:0;padding:32px 20px;background:#f9fefd;color:#16433c;font-size:16px;line-height:1.5;${FONT}`,
  column: 'max-width:480px;margin:0 auto;overflow-wrap:anywhere',
  brand: 'color:#027864;font-size:12px;font-weight:700;letter-spacing:1px',
  heading: 'margin:10px 0;font-size:28px;line-height:1.15',
  code: 'padding:20px;border-radius:20px;background:#ddf9f2;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center',
  item: 'display:block;margin:10px 0;padding:16px;border:1px solid #b3ecde;border-radius:20px;background:#f2fbf9;color:#16433c;text-decoration:none',
  action:
    'display:block;margin:20px 0;padding:16px;border-radius:29px;background:#16433c;color:#f9fefd;font-weight:700;text-align:center;text-decoration:none',
  secondary: 'display:block;color:#027864;font-size:14px',
  footerLink: 'display:block;padding:6px;color:#027864;font-size:14px;text-align:center',
};

function renderText({
  heading,
  paragraphs,
  code,
  items = [],
  action,
  footerLinks = [],
}: EmailContent): string {
  const links = [...items, ...(action ? [action] : []), ...footerLinks].map((link) =>
    [link.label, link.description, link.url].filter(Boolean).join('\n'),
  );
  return [heading, code, ...paragraphs, ...links].filter(Boolean).join('\n\n');
}

function renderHtml({
  heading,
  paragraphs,
  code,
  items = [],
  action,
  footerLinks = [],
}: EmailContent): string {
  const itemElements = items.map(
    (item) =>
      html`<a href="${item.url}" style="${STYLES.item}"
        ><b>${item.label}</b><span style="${STYLES.secondary}">${item.description}</span></a
      >`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.column}">
          <div style="${STYLES.brand}">ETAL</div>
          <h1 style="${STYLES.heading}">${heading}</h1>
          ${code && html`<p style="${STYLES.code}">${code}</p>`}
          ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)} ${itemElements}
          ${action && html`<a href="${action.url}" style="${STYLES.action}">${action.label}</a>`}
          ${footerLinks.map((link) => html`<a href="${link.url}" style="${STYLES.footerLink}">${link.label}</a>`)}
        </div>
      </body>
    </html>`.toString();
}

/** Renders the text and HTML parts. Every value of `content` is escaped. */
export function renderEmail(to: string, content: EmailContent): Email {
  return { to, subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
