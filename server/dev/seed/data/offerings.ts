import type { OfferingInput } from '../../../src/modules/offerings/schemas.ts';
import type { ResearcherKey } from './types.ts';

export interface SeedOffering extends OfferingInput {
  owner: ResearcherKey;
  daysAgo: number;
  /** Reports the offering a day later, and a moderator hides it. */
  reporter?: ResearcherKey;
}

export const offerings: SeedOffering[] = [
  {
    owner: 'hiro',
    daysAgo: 40,
    title: 'Cross-section TEM of thin films',
    description:
      'Fridays are free for outside projects. Send a 5 mm piece: we cut the lamella and return images and EELS maps within three weeks.',
    fields: ['Materials science', 'Materials chemistry'],
    methods: ['Transmission electron microscopy', 'Focused ion beam milling'],
    instruments: ['Transmission electron microscope'],
    workMode: 'samples_by_post',
    country: 'JP',
  },
  {
    owner: 'hiro',
    daysAgo: 39,
    title: 'Help reading your micrographs',
    description: 'An hour on a call, for students.',
    fields: ['Materials science'],
    methods: ['Electron microscopy'],
    workMode: 'remote',
  },
  {
    owner: 'maya',
    daysAgo: 30,
    title: 'Powder XRD of air-sensitive samples',
    description:
      'I load sealed capillaries in our glovebox and send back the patterns with a Rietveld fit. Up to ten samples a month.',
    fields: ['Materials chemistry', 'Crystallography'],
    methods: ['X-ray diffraction'],
    instruments: ['Diffractometer', 'Glovebox'],
    workMode: 'samples_by_post',
    country: 'GB',
  },
  {
    owner: 'maya',
    daysAgo: 29,
    title: 'Raman maps of electrodes',
    description: 'Paused while our laser is being replaced.',
    fields: ['Energy storage'],
    instruments: ['Raman spectrometer'],
    workMode: 'on_site',
    country: 'GB',
    isAvailable: false,
  },
  {
    owner: 'kwame',
    daysAgo: 21,
    title: 'A second look at your mixed model',
    description: 'Send the design and your script. I reply with what a reviewer is likely to ask.',
    fields: ['Statistics'],
    methods: ['Mixed models', 'R'],
    workMode: 'remote',
  },
  {
    owner: 'camille',
    daysAgo: 16,
    title: 'Portable XRF for pigments and inks',
    description: 'The instrument travels to your collection, and nothing is sampled.',
    fields: ['Heritage science'],
    instruments: ['X-ray fluorescence spectrometer'],
    workMode: 'on_site',
    country: 'FR',
  },
  {
    owner: 'noor',
    daysAgo: 9,
    title: 'Spare barcodes on our long-read runs',
    description: 'Most weeks we have room for a few more bacterial isolates.',
    fields: ['Microbiology', 'Genomics'],
    instruments: ['Long-read sequencer'],
    workMode: 'samples_by_post',
    country: 'NL',
  },
  {
    owner: 'victor',
    daysAgo: 7,
    title: 'Finished manuscripts in any field',
    description: 'Choose a topic and a journal. No data needed.',
    fields: ['Medicine'],
    reporter: 'rachel',
  },
];
