import { html } from 'hono/html';
import type { Config } from '../../config.ts';
import { renderStoreLinks, type Html } from '../../http/renderDocument.ts';

/** Wraps the content of the landing page or of a task's page. It needs site.css. */
export function renderSiteLayout(content: Html): Html {
  return html`<header class="site-header">
      <a href="/"><img src="/web/assets/icon.svg" alt="" width="36" height="36" />Etal</a>
      <span>For researchers</span>
    </header>
    ${content}
    <footer class="site-footer">
      <a href="/web/terms">Terms</a>
      <a href="/web/privacy">Privacy</a>
      <a href="/web/contact">Contact</a>
    </footer>`;
}

/** `link` is the path of an `etal://` link. */
export function renderAppButtons(config: Config, label: string, link: string): Html {
  return html`<a class="button" href="etal://${link}">${label}</a> ${renderStoreLinks(config)}`;
}
