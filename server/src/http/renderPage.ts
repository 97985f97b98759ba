import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import {
  renderDocument,
  renderStoreLinks,
  type Html,
  type RequestContext,
} from './renderDocument.ts';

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

function renderParagraphs(paragraphs: string[]): Html[] {
  return paragraphs.map((paragraph) => html`<p>${paragraph}</p>`);
}

function renderField(field: PageField): Html {
  const attributes = {
    hidden: html`type="hidden"`,
    // With type="email", a browser refuses addresses that the server accepts.
    email: html`inputmode="email" autocomplete="email" autocapitalize="none" required`,
    code: html`inputmode="numeric" autocomplete="one-time-code" required`,
  }[field.type];
  const input = html`<input name="${field.name}" value="${field.value}" ${attributes} />`;
  return field.type === 'hidden' ? input : html`<label>${field.label} ${input}</label>`;
}

function renderForm({ fields, error, submitLabel }: PageContent): Html {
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
  const opensApp = link?.url.startsWith('etal://');
  const body = html`<main class="${sections ? 'document' : 'notice'}">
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
      ${opensApp && renderStoreLinks(c.var.context.config)}
      ${note && html`<p class="note">${note}</p>`}
    </main>
    <footer>Find your et al.</footer>`;
  return renderDocument(c, { title, body }, status);
}
