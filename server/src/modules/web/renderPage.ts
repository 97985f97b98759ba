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

export interface PageContent {
  title: string;
  paragraphs: string[];
  /** Long text, such as a policy. A page that has sections is aligned left instead of centred. */
  sections?: { heading: string; paragraphs: string[] }[];
  /** The label of a button that posts to the page's own URL, with its query. */
  submitLabel?: string;
  /** Styled as the primary button, or as the secondary one beside `submitLabel`. */
  link?: PageLink;
  note?: string;
}

function renderParagraphs(paragraphs: string[]): ReturnType<typeof html>[] {
  return paragraphs.map((paragraph) => html`<p>${paragraph}</p>`);
}

/** Responds with a page for a browser. Every value of `content` is escaped, and no script runs. */
export function renderPage(
  c: RequestContext,
  { title, paragraphs, sections, submitLabel, link, note }: PageContent,
  status: ContentfulStatusCode = 200,
): Response | Promise<Response> {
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
          ${submitLabel && html`<form method="post"><button class="button">${submitLabel}</button></form>`}
          ${link && html`<a class="button" href="${link.url}">${link.label}</a>`}
          ${note && html`<p class="note">${note}</p>`}
        </main>
        <footer>Find your et al.</footer>
      </body>
    </html>`;
  return c.html(page, status);
}
