import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { SITE_STYLE_SHEET } from './siteStyleSheet.ts';

interface Asset {
  contentType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

// The colours are the steps of the Radix mint scale that the app's theme uses.
const STYLE_SHEET = `
@font-face { font-family: Jost; font-weight: 100 900; font-display: swap; src: url(jost.woff2); }
@font-face { font-family: Bricolage; font-weight: 200 800; font-display: swap; src: url(bricolage.woff2); }
:root { color-scheme: light dark; --page: #f9fefd; --control: #ddf9f2; --fill: #c8f4e9; --accent: #027864; --text: #16433c; --danger: #ce2c31; }
@media (prefers-color-scheme: dark) {
  :root { --page: #0e1515; --control: #092c2b; --fill: #003a38; --accent: #58d5ba; --text: #c4f5e1; --danger: #ff9592; }
}
* { box-sizing: border-box; }
body {
  display: flex; flex-direction: column; align-items: center; min-height: 100dvh; margin: 0; padding: 48px 20px 28px;
  background: linear-gradient(var(--control), var(--page) 420px) no-repeat var(--page);
  color: var(--text); font: 1.0625rem/1.45 Jost, system-ui, sans-serif; overflow-wrap: anywhere;
}
main { width: 100%; }
.notice { max-width: 380px; margin: auto 0; text-align: center; }
.document { max-width: 640px; margin-bottom: auto; }
h1, h2 { font-family: Bricolage, system-ui, sans-serif; font-weight: 700; line-height: 1.12; text-wrap: balance; }
h1 { margin: 20px 0 10px; font-size: 1.875rem; letter-spacing: -0.02em; }
h2 { margin: 28px 0 6px; font-size: 1.1875rem; }
p { margin: 0 0 10px; }
.notice p, footer { color: var(--accent); }
label { display: block; margin-top: 20px; color: var(--accent); font-size: 0.75rem; font-weight: 700; letter-spacing: 0.06em; text-align: left; text-transform: uppercase; }
input { width: 100%; min-height: 56px; margin-top: 6px; padding: 0 16px; border: 0; border-radius: 20px; background: var(--fill); color: var(--text); font: 1.0625rem Jost, system-ui, sans-serif; }
input:focus-visible { outline: 2px solid var(--accent); }
form p.error { margin: 6px 0 0; color: var(--danger); font-size: 0.875rem; text-align: left; }
.button {
  display: grid; place-items: center; width: 100%; min-height: 58px; margin-top: 28px; padding: 10px 20px;
  border: 0; border-radius: 29px; background: var(--text); color: var(--page);
  font: inherit; font-weight: 700; text-decoration: none; cursor: pointer;
}
form + .button { margin-top: 10px; background: var(--fill); color: var(--text); }
.stores { display: flex; gap: 10px; margin-top: 10px; }
.stores .button { min-height: 46px; margin: 0; padding: 8px; border: 1px solid #7ecfbd80; background: none; color: var(--accent); font-size: 1rem; font-weight: 600; }
.button:active { scale: 0.95; }
.button:focus-visible { outline: 2px solid var(--accent); outline-offset: 3px; }
.note { margin-top: 20px; font-size: 0.875rem; text-wrap: balance; }
footer { margin-top: 40px; font-size: 0.875rem; font-weight: 500; }
`;

const ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-3.5 -5 110 110">
  <linearGradient id="mint" x2="1" y2="1"><stop stop-color="#c8f4e9"/><stop offset="1" stop-color="#7ecfbd"/></linearGradient>
  <rect x="-3.5" y="-5" width="110" height="110" rx="30" fill="url(#mint)"/>
  <path d="M64 77 35 42C28 33.5 32 22 42.5 22S57 33.5 48 40.5L31 52.5C18.5 61.5 24.5 78 40 78c11.5 0 19.5-9.5 23.5-24" fill="none" stroke="#16433c" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="78.5" cy="75.8" r="4.8" fill="#16433c"/>
</svg>`;

/** The picture in the preview of a shared link. `npm run generate:app-icons` writes it. */
const PREVIEW_URL = new URL('../../../data/web/preview.png', import.meta.url);

function loadFont(family: string): Asset {
  const path = createRequire(import.meta.url).resolve(
    `@fontsource-variable/${family}/files/${family}-latin-wght-normal.woff2`,
  );
  return { contentType: 'font/woff2', content: new Uint8Array(readFileSync(path)) };
}

/** The files that pages load, by name. A page requests nothing from another host. */
export const ASSETS: Record<string, Asset> = {
  'page.css': { contentType: 'text/css; charset=utf-8', content: STYLE_SHEET },
  'site.css': { contentType: 'text/css; charset=utf-8', content: SITE_STYLE_SHEET },
  'preview.png': { contentType: 'image/png', content: new Uint8Array(readFileSync(PREVIEW_URL)) },
  'icon.svg': { contentType: 'image/svg+xml', content: ICON },
  'jost.woff2': loadFont('jost'),
  'bricolage.woff2': loadFont('bricolage-grotesque'),
};
