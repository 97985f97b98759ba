import { handlingNotes, imagingSchedule, sampleSheet } from './attachments.ts';
import type { SeedTask } from './types.ts';

export const openChemistryTasks: SeedTask[] = [
  {
    key: 'cathode-stem',
    owner: 'maya',
    status: 'open',
    type: 'instrument_run',
    title: 'STEM imaging of cracks in cycled sodium cathodes',
    objective:
      'Our layered oxide loses a fifth of its capacity in 100 cycles. Diffraction shows the peaks broadening, but cannot tell us whether the damage starts at the surface or inside the grains. I have electrodes stopped after 1, 20 and 100 cycles. They must stay out of air.',
    deliverables:
      'Cross-section images of at least five particles per electrode, the raw files, and your reading of what they show.',
    fields: ['Materials chemistry', 'Energy storage'],
    techniques: [
      'Electron microscopy',
      'Transmission electron microscopy',
      'Focused ion beam milling',
    ],
    instruments: ['Transmission electron microscope'],
    daysAgo: 6,
    startInDays: 7,
    dueInDays: 45,
    openTo: ['coauthorship', 'instrument_time'],
    workMode: 'samples_by_post',
    country: 'GB',
    attachments: [handlingNotes, sampleSheet],
    proposals: [
      {
        proposer: 'hiro',
        daysAgo: 5,
        estimatedInDays: 35,
        approach:
          'We would cut two lamellae from each electrode at low temperature and move them to the microscope under argon. These oxides damage easily, so we would find a safe dose on the one-cycle sample first, then add EELS line scans across any cracks.',
        terms: 'Co-authorship for the student who does the imaging. No charge for microscope time.',
        attachments: [imagingSchedule],
        outcome: 'pending',
        messages: [
          {
            sender: 'maya',
            daysAgo: 4.2,
            body: 'Thank you, Hiro. How much electrode do you need for two lamellae?',
          },
          {
            sender: 'hiro',
            daysAgo: 3.8,
            body: 'One 12 mm disc of each is plenty. Please rinse off the electrolyte salt before sealing them.',
          },
        ],
      },
      {
        proposer: 'tomasz',
        daysAgo: 3,
        estimatedInDays: 21,
        approach:
          'I have no TEM, but I can ion-polish whole electrodes and image a few hundred particles by SEM. That gives you crack statistics through the thickness, which five particles cannot.',
        terms: 'In exchange for diffraction on six of our hard carbons.',
        outcome: 'pending',
      },
      {
        proposer: 'camille',
        daysAgo: 0.3,
        estimatedInDays: 28,
        approach:
          'I section fragile, moisture-sensitive paint layers every month, and the same dry polishing should suit your electrodes. I can provide backscatter images and element maps of each.',
        terms: 'An acknowledgement, and an hour of your advice on refinements.',
        outcome: 'pending',
      },
    ],
    questions: [
      {
        asker: 'tomasz',
        daysAgo: 5.5,
        body: 'Were the cells stopped charged or discharged?',
        answer: {
          daysAgo: 5.2,
          body: 'All three were discharged to 2.0 V, then rinsed and dried in the glovebox.',
        },
      },
      {
        asker: 'aditi',
        daysAgo: 0.8,
        body: 'Do you have uncycled powder from the same batch for comparison?',
      },
    ],
    similarIdeaTaps: [
      { researcher: 'wei', daysAgo: 4 },
      { researcher: 'lena', daysAgo: 2 },
    ],
    invitations: [{ invitee: 'hiro', daysAgo: 5.9 }],
  },
  {
    key: 'sodium-nmr',
    owner: 'maya',
    status: 'open',
    type: 'instrument_run',
    title: 'Sodium-23 solid-state NMR on four layered oxides',
    objective:
      'Our refinements fit equally well with one sodium site or two. Fast magic-angle spinning should settle it. The powders are paramagnetic and air-sensitive, and I can pack the rotors here if you send them.',
    deliverables:
      'Spectra of the four powders with acquisition parameters, and help assigning the sites.',
    fields: ['Materials chemistry', 'Physical chemistry'],
    techniques: ['Solid-state NMR', 'Density functional theory'],
    instruments: ['Solid-state NMR spectrometer'],
    daysAgo: 1,
    startInDays: 14,
    dueInDays: 70,
    openTo: ['coauthorship', 'paid_work'],
    workMode: 'samples_by_post',
    country: 'GB',
    invitations: [{ invitee: 'wei', daysAgo: 0.9 }],
  },
  {
    key: 'tin-oxidation',
    owner: 'lena',
    status: 'open',
    type: 'instrument_run',
    title: 'Variable-temperature XRD of a tin halide absorber',
    objective:
      'Our cells lose half their current at around 60 °C and recover on cooling. I suspect a phase transition, but our instrument has no heating stage. I can send sealed powder and films on glass.',
    deliverables:
      'Patterns every 10 °C from 25 to 120 °C and back, with lattice parameters at each step.',
    fields: ['Materials chemistry', 'Renewable energy'],
    techniques: ['X-ray diffraction', 'Rietveld refinement'],
    instruments: ['Diffractometer'],
    daysAgo: 2,
    startInDays: 5,
    dueInDays: 30,
    openTo: ['coauthorship', 'instrument_time'],
    workMode: 'samples_by_post',
    country: 'SE',
    attachments: [handlingNotes, sampleSheet],
    proposals: [
      {
        proposer: 'aditi',
        daysAgo: 1.2,
        estimatedInDays: 24,
        approach:
          'Our diffractometer has a nitrogen-purged hot stage that I use for frameworks. I would run the powder up and down overnight and refine the whole series sequentially.',
        terms: 'Co-authorship if the data go into a paper.',
        outcome: 'pending',
      },
    ],
    questions: [
      {
        asker: 'hiro',
        daysAgo: 1.8,
        body: 'How long do the films survive outside the glovebox?',
        answer: {
          daysAgo: 1.5,
          body: 'About ten minutes bare, or two days under the polymer cap.',
        },
      },
    ],
    similarIdeaTaps: [
      { researcher: 'hiro', daysAgo: 1.6 },
      { researcher: 'tomasz', daysAgo: 1.1 },
      { researcher: 'wei', daysAgo: 0.4 },
    ],
    invitations: [{ invitee: 'maya', daysAgo: 1.9 }],
  },
  {
    key: 'framework-refinement',
    owner: 'aditi',
    status: 'open',
    type: 'methods_review',
    title: 'Second opinion on my first Rietveld refinement of a framework',
    objective:
      'The fit looks good, but two displacement parameters go negative and I have used 40 restraints. My supervisor is a synthetic chemist, so nobody here can tell me whether I am fooling myself.',
    deliverables: 'Comments on the input file and a one-hour call.',
    fields: ['Materials chemistry', 'Crystallography'],
    techniques: ['Rietveld refinement', 'X-ray diffraction'],
    instruments: [],
    daysAgo: 4,
    startInDays: 2,
    dueInDays: 20,
    openTo: ['acknowledgement', 'skill_exchange'],
    workMode: 'remote',
    country: 'IN',
    proposals: [
      {
        proposer: 'maya',
        daysAgo: 3,
        estimatedInDays: 10,
        approach:
          'Negative displacement parameters often point to absorption or to solvent missing from the pores. I would rerun your refinement with each correction in turn, annotate the input file, and take you through it on a call.',
        terms: 'Two surface area measurements in return would be lovely, but are not a condition.',
        outcome: 'pending',
        messages: [
          {
            sender: 'aditi',
            daysAgo: 2.5,
            body: 'Thank you! Would the raw scan help, or only the input file?',
          },
          {
            sender: 'maya',
            daysAgo: 2.4,
            body: 'Both, please, and the capillary diameter if you know it.',
          },
        ],
      },
    ],
  },
  {
    key: 'operando-cell',
    owner: 'tomasz',
    status: 'open',
    type: 'coauthor',
    title: 'Co-author for a round robin on operando diffraction cells',
    objective:
      'Published operando cells differ in stack pressure and window material, and I think that explains some disputed intermediate phases. I would like four labs to run the same electrode in their own cell and publish the comparison.',
    deliverables: 'One operando data set from your lab and a share of the writing.',
    fields: ['Energy storage', 'Electrochemistry'],
    techniques: ['Operando characterisation', 'X-ray diffraction', 'Battery cycling'],
    instruments: ['Diffractometer', 'Battery cycler'],
    daysAgo: 9,
    startInDays: 14,
    dueInDays: 150,
    openTo: ['coauthorship'],
    workMode: 'samples_by_post',
    country: 'PL',
    similarIdeaTaps: [
      { researcher: 'maya', daysAgo: 7 },
      { researcher: 'aditi', daysAgo: 1.4 },
      { researcher: 'hiro', daysAgo: 1 },
      { researcher: 'lena', daysAgo: 0.6 },
    ],
    similarIdeaMessages: [
      {
        sender: 'aditi',
        daysAgo: 1.3,
        body: 'Hello! I had been planning the same comparison for gas cells. What is your window made of?',
      },
      {
        sender: 'maya',
        daysAgo: 1.2,
        body: 'Glassy carbon. Polyimide flexed too much and the middle of the electrode lagged behind.',
      },
      {
        sender: 'aditi',
        daysAgo: 0.2,
        body: 'That may explain my lagging peaks too. Could we compare drawings next week?',
        isUnread: true,
      },
    ],
    savedBy: ['maya'],
    questions: [
      {
        asker: 'maya',
        daysAgo: 8,
        body: 'Does a laboratory source count, or do you need synchrotron data?',
        answer: {
          daysAgo: 7.5,
          body: 'A laboratory source is ideal. I want to compare what most groups really use.',
        },
      },
    ],
  },
  {
    key: 'electrolyte-synthesis',
    owner: 'wei',
    status: 'open',
    type: 'coauthor',
    title: 'Can anyone make this predicted sodium conductor?',
    objective:
      'My screening gives a sodium yttrium silicate that lies only 8 meV per atom above the hull and should conduct well at room temperature. I have a suggested route from carbonates at 1,050 °C, and no laboratory.',
    deliverables:
      'Up to six synthesis attempts with powder patterns. Failures are useful and will be reported.',
    fields: ['Materials chemistry', 'Computational chemistry'],
    techniques: ['Solid-state synthesis', 'Electrochemical impedance spectroscopy'],
    instruments: ['Furnace'],
    daysAgo: 13,
    startInDays: 10,
    dueInDays: 120,
    openTo: ['coauthorship'],
    workMode: 'remote',
    country: 'CN',
    savedBy: ['maya', 'tomasz'],
    similarIdeaTaps: [{ researcher: 'maya', daysAgo: 10 }],
    questions: [{ asker: 'maya', daysAgo: 2, body: 'Which competing phase is closest in energy?' }],
  },
];
