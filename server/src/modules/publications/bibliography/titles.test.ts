import { expect, test } from 'vitest';
import { buildRis, getTitles, parseContent } from '../../../../test/bibliography.ts';

const parseBibtexTitle = (title) =>
  getTitles(parseContent(`@article{a,title={${title}},year=2020}`))[0];
const parseRisTitle = (title) =>
  getTitles(parseContent(buildRis(`TI  - ${title}`, 'PY  - 2020')))[0];

const MARKUP_CASES = [
  ['10<sup>6</sup> cells', '10⁶ cells'],
  ['CO <sub>2</sub> flux', 'CO₂ flux'],
  ['10 <sup>−3</sup> M of Ca <sup>2+</sup> ions', '10⁻³ M of Ca²⁺ ions'],
  ['Uptake of <sup>13</sup>C', 'Uptake of ¹³C'],
  ['10<sup>4.5</sup> K', '10^4.5 K'],
  ['e<sup>a+b</sup> at <i>T</i><sub><i>c</i></sub>', 'e^(a+b) at T_c'],
  ['2<sup>2<sup>8</sup></sup> states', '2^2⁸ states'],
  ['Le 4<sup>ème</sup> congrès', 'Le 4ème congrès'],
  ['The 21<sup>st</sup> century', 'The 21st century'],
  ['H&lt;SUB&gt;2&lt;/SUB&gt;O', 'H₂O'],
  ['<jats:italic>Drosophila</jats:italic> N<jats:sub>2</jats:sub>', 'Drosophila N₂'],
  ['<p>Tides</p>', 'Tides'],
  ['Tides<br/>and waves', 'Tides and waves'],
  ['The mean field <B> of stars', 'The mean field <B> of stars'],
  [
    'At <mml:math xmlns:mml="http://www.w3.org/1998/Math/MathML"><mml:msup><mml:mn>10</mml:mn><mml:mrow><mml:mo>-</mml:mo><mml:mn>6</mml:mn></mml:mrow></mml:msup></mml:math> K',
    'At 10⁻⁶ K',
  ],
  [
    '<math><mmultiscripts><mi>Pb</mi><mprescripts/><none/><mn>208</mn></mmultiscripts></math> beams',
    '²⁰⁸Pb beams',
  ],
  ['Spin <math><mfrac><mn>1</mn><mn>2</mn></mfrac></math>', 'Spin ¹⁄₂'],
  ['Cost of $5 and $10', 'Cost of $5 and $10'],
  ['From $5-$10 a day', 'From $5-$10 a day'],
  ['US$ 40 or CA$ 50', 'US$ 40 or CA$ 50'],
  [String.raw`A $5 test for $\alpha$-Fe`, 'A $5 test for α-Fe'],
  ['$10^{4.5}$ K', '10^4.5 K'],
  ['CO$$_2$$ in $pp$ collisions', 'CO₂ in pp collisions'],
  [String.raw`Tides \& M{\"u}ller at 5\%`, 'Tides & Müller at 5%'],
];

test.each(MARKUP_CASES)('parseBibliography converts the BibTeX title %s', (title, expected) => {
  expect(parseBibtexTitle(title)).toBe(expected);
});

test.each(MARKUP_CASES)('parseBibliography converts the RIS title %s', (title, expected) => {
  expect(parseRisTitle(title)).toBe(expected);
});

test.each([
  [String.raw`\ce{CO2}`, 'CO2'],
  [String.raw`A \LaTeX{} guide`, 'A LaTeX guide'],
  [String.raw`\uppercase{DNA}`, 'DNA'],
  [String.raw`\species{Pinus} bark`, 'Pinus bark'],
  [
    String.raw`\Kepler data and \Gaia{} stars by \TESS\ too`,
    'Kepler data and Gaia stars by TESS too',
  ],
  [String.raw`{\itshape In vivo} \textcolor{red}{imaging}`, 'In vivo imaging'],
  [String.raw`$\upbeta$`, 'β'],
  [String.raw`$\Updelta$ and \textgamma{} at 5 $\mu$m`, 'Δ and γ at 5 μm'],
  [String.raw`\SI{5}{\micro\meter}`, '5 µm'],
  [String.raw`\qty{2}{\kilo\gram\per\cubic\metre}`, '2 kg/m³'],
  [String.raw`\SIrange{1}{3}{\tesla} at \SI{4}{m/s}`, '1–3 T at 4 m/s'],
  [String.raw`$\SI{20}{\percent}$`, '20 %'],
  [String.raw`$\hat{H}$`, 'Ĥ'],
  [String.raw`$a \not= b$, $x \not\in A$, $y \notin B$`, 'a≠b, x∉A, y∉B'],
  [String.raw`$\bar\nu$ and $\overline{\nu}$ and $\tilde x$`, 'ν̄ and ν̄ and x̃'],
  [String.raw`$\frac{a+b}{c}$ and $1\frac{1}{2}$`, '(a+b)/c and 1¹⁄₂'],
  [String.raw`$\sqrt{s}$ and $\sqrt{x+1}$`, '√s and √(x+1)'],
  [String.raw`$O(n\log n)$ and $\sin{x}$`, 'O(n log n) and sin x'],
  [String.raw`$T_{\rm eff}$ at $30^{\circ}$C`, 'T_eff at 30°C'],
  [String.raw`$\mathbb{R}^3$ for $\text{all } x$`, 'R³ for all x'],
  [String.raw`\ensuremath{^{13}}C at $\sim$10 K`, '¹³C at ∼10 K'],
  [String.raw`$\alpha$$_2$ receptors`, 'α₂ receptors'],
  [String.raw`10{\textless}sup{\textgreater}6{\textless}/sup{\textgreater}`, '10⁶'],
])('parseBibliography converts the LaTeX %s', (latex, expected) => {
  expect(parseBibtexTitle(latex)).toBe(expected);
});

test('parseBibliography keeps a backslash that is not LaTeX in a RIS title', () => {
  expect(parseRisTitle(String.raw`Files in C:\temp -- a study`)).toBe(
    String.raw`Files in C:\temp -- a study`,
  );
});

test('parseBibliography unescapes a RIS venue', () => {
  const { items } = parseContent(
    buildRis('TI  - T', 'PY  - 2020', String.raw`T2  - Tides \& Waves`),
  );

  expect(items[0].venue).toBe('Tides & Waves');
});
