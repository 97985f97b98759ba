// The macros of the siunitx package.

const PREFIXES = new Map(
  Object.entries({
    atto: 'a',
    femto: 'f',
    pico: 'p',
    nano: 'n',
    micro: 'µ',
    milli: 'm',
    centi: 'c',
    deci: 'd',
    hecto: 'h',
    kilo: 'k',
    mega: 'M',
    giga: 'G',
    tera: 'T',
    peta: 'P',
  }),
);

const UNITS = new Map(
  Object.entries({
    ampere: 'A',
    angstrom: 'Å',
    becquerel: 'Bq',
    celsius: '°C',
    coulomb: 'C',
    dalton: 'Da',
    day: 'd',
    decibel: 'dB',
    degree: '°',
    degreeCelsius: '°C',
    electronvolt: 'eV',
    farad: 'F',
    gram: 'g',
    gray: 'Gy',
    hectare: 'ha',
    henry: 'H',
    hertz: 'Hz',
    hour: 'h',
    joule: 'J',
    kelvin: 'K',
    kilogram: 'kg',
    liter: 'L',
    litre: 'L',
    meter: 'm',
    metre: 'm',
    minute: 'min',
    mole: 'mol',
    newton: 'N',
    ohm: 'Ω',
    pascal: 'Pa',
    percent: '%',
    radian: 'rad',
    second: 's',
    siemens: 'S',
    sievert: 'Sv',
    tesla: 'T',
    um: 'µm',
    volt: 'V',
    watt: 'W',
  }),
);

const POWERS = new Map(Object.entries({ square: '²', squared: '²', cubic: '³', cubed: '³' }));

/** An optional \per, power, prefix and trailing power around one unit. */
const UNIT_TERM = new RegExp(
  String.raw`(\\per\s*)?(?:\\(square|cubic)\s*)?(?:\\(${[...PREFIXES.keys()].join('|')})\s*)?` +
    String.raw`\\([a-zA-Z]+)\s*(?:\\(squared|cubed))?`,
  'g',
);

/** Converts `\kilo\gram\per\cubic\metre` to "kg/m³". An unknown unit keeps its name, as `\nm` does. */
export function convertUnits(latex: string): string {
  const terms = [...latex.matchAll(UNIT_TERM)];
  if (terms.map(([source]) => source).join('') !== latex.trim()) {
    // Literal units, such as "m/s" or "\micro m".
    return latex.replace(
      /\\([a-z]+) ?/gi,
      (source, name: string) => PREFIXES.get(name) ?? UNITS.get(name) ?? source,
    );
  }
  return terms
    .map(([, per, leadingPower, prefix = '', unit = '', trailingPower]) => {
      const power = POWERS.get(leadingPower ?? trailingPower ?? '') ?? '';
      return `${per ? '/' : ' '}${PREFIXES.get(prefix) ?? ''}${UNITS.get(unit) ?? unit}${power}`;
    })
    .join('')
    .trim();
}
