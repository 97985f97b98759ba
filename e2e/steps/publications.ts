import type { Device } from '../support/Device';

const VENUES = [
  'Soil Ecology Notes',
  'Journal of Applied Microbiology Letters',
  'Biogeochemistry Reports',
  'Proceedings of the Example Academy',
];

const SUBJECTS = ['Nitrifiers', 'Carbon losses', 'Root exudates', 'Methane uptake', 'Leaf litter'];
const SITES = ['peatland', 'upland pasture', 'boreal forest', 'salt marsh'];

/** The end of a title, and the keywords. Some papers name no technique, and one an everyday word. */
const STUDIES = [
  ['revealed by 16S rRNA sequencing', 'qPCR; Illumina MiSeq'],
  ['traced with stable isotopes', 'isotope ratio mass spectrometer'],
  ['from shotgun metagenomics', 'soil; bioinformatics'],
  ['measured by eddy covariance', 'flux tower; mixed-effects models'],
  ['under drought: a meta-analysis', ''],
  ['and the design of their management', ''],
  ['after rewetting', 'mesocosm experiment'],
];

/** The export of a fictional soil microbiologist with 140 papers. */
export const LONG_BIBLIOGRAPHY = SUBJECTS.flatMap((subject) =>
  SITES.flatMap((site) =>
    STUDIES.map(([ending, keywords]) => ({ title: `${subject} in a ${site} ${ending}`, keywords })),
  ),
)
  .map(
    ({ title, keywords }, index) =>
      `@article{p${index}, title={${title}}, journal={${VENUES[index % VENUES.length]}}, year=${2006 + (index % 20)}, keywords={${keywords}}}`,
  )
  .join('\n');

/** On the import screen, picks a file with `content`. */
export async function chooseBibliography(app: Device, content: string): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'works.bib', mimeType: 'text/plain', buffer: Buffer.from(content) });
}
