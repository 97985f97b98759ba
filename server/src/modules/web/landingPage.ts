import { html } from 'hono/html';
import { renderDocument, type RequestContext } from '../../http/renderDocument.ts';
import { renderAppButtons, renderSiteLayout } from './siteLayout.ts';

const LEAD = 'Post what your research needs. Hear from people who can do it.';

const STEPS = [
  {
    heading: 'Post a task',
    text: 'An instrument run, an analysis, a methods review or a co-author. You choose who sees it.',
  },
  {
    heading: 'The right people hear',
    text: 'Etal tells the researchers whose methods and instruments match, and they send proposals.',
  },
  {
    heading: 'Work together',
    text: 'Agree on terms and credit first. Track the work, and review each other at the end.',
  },
];

export function renderLandingPage(c: RequestContext): Response | Promise<Response> {
  const content = html`<main class="columns landing">
    <section>
      <h1>Find your <span>et al.</span></h1>
      <p class="lead">${LEAD}</p>
      ${renderAppButtons(c.var.context.config, 'Open Etal', 'feed')}
      <p class="note">For iPhone and Android. Free during the pilot.</p>
    </section>
    <ol class="steps" aria-label="How it works">
      ${STEPS.map(
        ({ heading, text }) =>
          html`<li>
            <h2>${heading}</h2>
            <p>${text}</p>
          </li>`,
      )}
    </ol>
  </main>`;
  return renderDocument(c, {
    title: 'Find your et al.',
    description: LEAD,
    isIndexable: true,
    styleSheet: 'site.css',
    body: renderSiteLayout(content),
  });
}
