import { PNG } from 'pngjs';
import type { SeedAttachment } from './types.ts';

const MIN_ANGLE = 10;
const MAX_ANGLE = 34;
const BACKGROUND_COUNTS = 60;
const PEAK_HALF_WIDTH = 0.13;
const PEAKS = [
  { angle: 12.8, counts: 430 },
  { angle: 16.9, counts: 250 },
  { angle: 21.1, counts: 170 },
  { angle: 25.4, counts: 880 },
  { angle: 29.7, counts: 340 },
];
const SAMPLE_COUNT = 720;

const PLOT_HEIGHT = 540;
const PLOT_MAX_COUNTS = 1050;
const PLOT_COLOR = [32, 92, 176, 255];

/** A synthetic diffraction pattern: Lorentzian peaks on a flat background. */
const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
  const angle = MIN_ANGLE + ((MAX_ANGLE - MIN_ANGLE) * index) / SAMPLE_COUNT;
  const counts = PEAKS.reduce(
    (sum, peak) => sum + peak.counts / (1 + ((angle - peak.angle) / PEAK_HALF_WIDTH) ** 2),
    BACKGROUND_COUNTS,
  );
  return { angle, counts: Math.round(counts) };
});

/** Draws one column of pixels per sample, on white. */
function drawPlot(): Buffer {
  const image = new PNG({ width: SAMPLE_COUNT, height: PLOT_HEIGHT });
  image.data.fill(255);
  for (const [x, { counts }] of samples.entries()) {
    const topY = Math.round(PLOT_HEIGHT * (1 - counts / PLOT_MAX_COUNTS));
    for (let y = topY; y < PLOT_HEIGHT; y += 1) {
      image.data.set(PLOT_COLOR, (y * SAMPLE_COUNT + x) * PLOT_COLOR.length);
    }
  }
  return PNG.sync.write(image);
}

function formatCsv(): Buffer {
  const rows = samples.map(({ angle, counts }) => `${angle.toFixed(3)},${counts}\n`);
  return Buffer.from(`two_theta,counts\n${rows.join('')}`);
}

export const diffractionPlot: SeedAttachment = {
  fileName: 'film-160C.png',
  mediaType: 'image/png',
  content: drawPlot(),
};

export const diffractionTable: SeedAttachment = {
  fileName: 'film-160C.csv',
  mediaType: 'text/csv',
  content: formatCsv(),
};

export const handlingNotes: SeedAttachment = {
  fileName: 'handling-notes.txt',
  mediaType: 'text/plain',
  content: Buffer.from(
    'Open the pouches under argon only. Do not heat the samples above 120 °C.\n',
  ),
};

export const sampleSheet: SeedAttachment = {
  fileName: 'sample-sheet.csv',
  mediaType: 'text/csv',
  content: Buffer.from('sample,dopant,mass_mg\nA1,none,12.1\nA2,2% Mg,11.8\nA3,5% Mg,12.4\n'),
  isPrivate: true,
};

export const imagingSchedule: SeedAttachment = {
  fileName: 'imaging-schedule.csv',
  mediaType: 'text/csv',
  content: Buffer.from('week,step\n1,Dose test\n2,Lamellae\n3,Imaging and EELS\n'),
};
