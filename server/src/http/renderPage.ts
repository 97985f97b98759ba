import type { Context as RequestContext } from 'hono';
import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

interface PageLink {
  label: string;
  url: string;
}

type PageField =
  | { name: string; type: 'hidden'; value: string }
  | { name: string; type: 'email' | 'code'; label: string; value?: string };

export interface PageContent {
  title: string;
  paragraphs: string[];
  /** Long text, such as a policy. A page that has sections is aligned left instead of centred. */
  sections?: { heading: string; paragraphs: string[] }[];
  /** The label of a button that posts to the page's own URL, with its query. */
  submitLabel?: string;
  /** The inputs above `submitLabel`. */
  fields?: PageField[];
  /** Why the last submission failed. */
  error?: string;
  /** Styled as the primary button, or as the secondary one beside `submitLabel`. */
  link?: PageLink;
  note?: string;
}

function renderParagraphs(paragraphs: string[]): ReturnType<typeof html>[] {
  return paragraphs.map((paragraph) => html`<p>${paragraph}</p>`);
}

function renderField(field: PageField): ReturnType<typeof html> {
  const attributes = {
    hidden: html`type="hidden"`,
    // With type="email", a browser refuses addresses that the server accepts.
    email: html`inputmode="email" autocomplete="email" autocapitalize="none" required`,
    code: html`inputmode="numeric" autocomplete="one-time-code" required`,
  }[field.type];
  const input = html`<input name="${field.name}" value="${field.value}" ${attributes} />`;
  return field.type === 'hidden' ? input : html`<label>${field.label} ${input}</label>`;
}

function renderForm({ fields, error, submitLabel }: PageContent): ReturnType<typeof html> {
  return html`<form method="post">
    ${fields?.map(renderField)} ${error && html`<p class="error" role="alert">${error}</p>`}
    <button class="button">${submitLabel}</button>
  </form>`;
}

/** Responds with a page for a browser. Every value of `content` is escaped, and no script runs. */
export function renderPage(
  c: RequestContext,
  content: PageContent,
  status: ContentfulStatusCode = 200,
): Response | Promise<Response> {
  const { title, paragraphs, sections, submitLabel, link, note } = content;
  c.header('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  // A page's URL can hold a token.
  c.header('Referrer-Policy', 'no-referrer');
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta property="og:site_name" content="Etal" />
        <meta property="og:title" content="${title}" />
        <title>${title} · Etal</title>
        <link rel="icon" href="/web/assets/icon.svg" />
        <link rel="stylesheet" href="/web/assets/page.css" />
      </head>
      <body>
        <main class="${sections ? 'document' : 'notice'}">
          <img src="/web/assets/icon.svg" alt="Etal" width="88" height="88" />
          <h1>${title}</h1>
          ${renderParagraphs(paragraphs)}
          ${sections?.map(
            (section) =>
              html`<h2>${section.heading}</h2>
                ${renderParagraphs(section.paragraphs)}`,
          )}
          ${submitLabel && renderForm(content)}
          ${link && html`<a class="button" href="${link.url}">${link.label}</a>`}
          ${note && html`<p class="note">${note}</p>`}
        </main>
        <footer>Find your et al.</footer>
      </body>
    </html>`;
  return c.html(page, status);
}
