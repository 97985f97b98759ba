import type { Context as HonoContext } from 'hono';
import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Config } from '../config.ts';
import type { Environment } from './environment.ts';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export type RequestContext = HonoContext<Environment>;

/** The result of the `html` template, which escapes every value that is not itself `Html`. */
export type Html = ReturnType<typeof html>;

interface HtmlDocument {
  title: string;
  /** Shown in the preview of a shared link. */
  description?: string;
  /** By default, search engines are asked to leave the page out. */
  isIndexable?: boolean;
  /** The name of an asset that is loaded after page.css. */
  styleSheet?: string;
  body: Html;
}

/** Renders a button for each store whose URL is set. */
export function renderStoreLinks({ APP_STORE_URL, PLAY_STORE_URL }: Config): Html | undefined {
  if (!APP_STORE_URL && !PLAY_STORE_URL) {
    return undefined;
  }
  return html`<nav class="stores" aria-label="Get the app">
    ${APP_STORE_URL && html`<a class="button" href="${APP_STORE_URL}">App Store</a>`}
    ${PLAY_STORE_URL && html`<a class="button" href="${PLAY_STORE_URL}">Google Play</a>`}
  </nav>`;
}

/** Responds with an HTML document in which no script runs. */
export function renderDocument(
  c: RequestContext,
  { title, description, isIndexable, styleSheet, body }: HtmlDocument,
  status: ContentfulStatusCode = 200,
): Response | Promise<Response> {
  const { PUBLIC_URL } = c.var.context.config;
  c.header('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  // A page's URL can hold a token.
  c.header('Referrer-Policy', 'no-referrer');
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${!isIndexable && html`<meta name="robots" content="noindex" />`}
        <meta property="og:site_name" content="Etal" />
        <meta property="og:title" content="${title}" />
        <meta property="og:type" content="website" />
        <meta property="og:image" content="${PUBLIC_URL}/web/assets/preview.png" />
        ${
          description &&
          html`<meta property="og:url" content="${PUBLIC_URL}${c.req.path}" />
            <meta property="og:description" content="${description}" />
            <meta name="description" content="${description}" />`
        }
        <title>${title} · Etal</title>
        <link rel="icon" href="/web/assets/icon.svg" />
        <link rel="stylesheet" href="/web/assets/page.css" />
        ${styleSheet && html`<link rel="stylesheet" href="/web/assets/${styleSheet}" />`}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return c.html(page, status);
}
