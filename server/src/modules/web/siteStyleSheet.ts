// Follows page.css on the landing page and a task's page. The colours are Radix steps, as in the app.
export const SITE_STYLE_SHEET = `
:root { --surface: light-dark(#f2fbf9, #0f1b1b); --border: light-dark(#b3ecde, #004744); }
body { padding: 16px 20px 12px; background: var(--page); }
body > * { width: 100%; max-width: 620px; }
a:focus-visible { outline: 2px solid var(--accent); outline-offset: 3px; }
.site-header { display: flex; align-items: center; justify-content: space-between; color: var(--accent); font-size: 0.9375rem; }
.site-header a { display: flex; align-items: center; gap: 10px; min-height: 44px; color: var(--text); font: 700 1.625rem Bricolage, system-ui, sans-serif; text-decoration: none; }
.site-footer { display: flex; justify-content: center; margin-top: auto; padding-top: 20px; }
.site-footer a { padding: 12px; color: inherit; text-decoration: none; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr); gap: 24px; margin-top: 20px; }
.note { margin: 14px 0 0; color: var(--accent); }

.landing h1 { margin: 16px 0 14px; font-size: clamp(3.25rem, 8vw, 5.5rem); line-height: 0.98; letter-spacing: -0.035em; }
.landing h1 span { display: block; color: var(--accent); font-weight: 300; }
.lead { color: var(--accent); font-size: 1.25rem; }
.steps { display: grid; gap: 12px; margin: 0; padding: 0; list-style: none; counter-reset: step; }
.steps li { display: grid; grid-template-columns: 44px 1fr; gap: 2px 16px; padding: 20px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
.steps li::before { content: counter(step); counter-increment: step; grid-row: span 2; height: 44px; border-radius: 50%; background: var(--fill); font: 700 1.25rem/44px Bricolage, system-ui, sans-serif; text-align: center; }
.steps h2, .steps p { margin: 0; }
.steps p { color: var(--accent); font-size: 1rem; }

.task h1 { margin: 14px 0; text-wrap: pretty; }
.chips { display: flex; flex-wrap: wrap; gap: 8px; margin: 0; padding: 0; list-style: none; }
.chips li { padding: 4px 11px; border: 1px solid var(--border); border-radius: 13px; color: var(--accent); font-size: 0.875rem; font-weight: 500; }
.chips [class] { display: flex; align-items: center; gap: 5px; border-color: transparent; }
.chips svg { width: 16px; height: 16px; fill: currentColor; }
.chips .instrument_run { background: light-dark(#e1f6fd, #112840); color: light-dark(#00749e, #75c7f0); }
.chips .methods_review { background: light-dark(#ffefd6, #331e0b); color: light-dark(#582d1d, #ffa057); }
.chips .statistical_analysis { background: light-dark(#f0f1fe, #202248); color: light-dark(#5753c6, #b1a9ff); }
.chips .coauthor { background: light-dark(#fbebfb, #351a35); color: light-dark(#953ea3, #e796f3); }
.chips .other { background: light-dark(#eef1f0, #202221); color: light-dark(#5f6563, #adb5b2); }
.owner { display: flex; align-items: center; gap: 10px; margin-bottom: 14px; }
.avatar { flex: none; width: 44px; height: 44px; border-radius: 50%; background: var(--border); font-weight: 600; line-height: 44px; text-align: center; object-fit: cover; }
.owner b { display: block; font-weight: 600; }
.owner small, .fact, aside p { color: var(--accent); font-size: 0.9375rem; }
.fact { display: flex; gap: 6px; margin-bottom: 4px; }
.fact svg { flex: none; width: 18px; height: 22px; fill: currentColor; }
.objective { margin: 16px 0 18px; white-space: pre-line; }
aside { padding: 20px; border-radius: 20px; background: var(--control); }
aside h2 { margin-top: 0; }
aside > .button { margin-top: 16px; }

@media (min-width: 860px) {
  body { padding: 28px 40px 20px; }
  body > * { max-width: 1000px; }
  .columns { gap: 64px; margin-top: 56px; }
  .landing { grid-template-columns: minmax(0, 400px) minmax(0, 460px); justify-content: space-between; align-items: center; margin-top: auto; }
  .task { grid-template-columns: minmax(0, 1fr) 340px; align-items: start; }
  .task h1 { font-size: 2.5rem; }
  aside { position: sticky; top: 28px; }
}
`;
