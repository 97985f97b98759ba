import type { SeedTask } from './types.ts';

export const completedChemistryTasks: SeedTask[] = [
  {
    key: 'cycling-design',
    owner: 'maya',
    status: 'completed',
    type: 'statistical_analysis',
    title: 'How many coin cells do we need per composition?',
    objective:
      'Cells from one batch vary almost as much as our compositions do. Before the next campaign I want to know how many batches and cells it takes to detect a five per cent gain in retention.',
    deliverables: 'A recommended design and a script that we can reuse.',
    fields: ['Statistics', 'Energy storage'],
    techniques: ['Power analysis', 'Experimental design', 'Mixed models'],
    instruments: [],
    daysAgo: 45,
    startInDays: -40,
    dueInDays: -4,
    openTo: ['coauthorship', 'acknowledgement'],
    workMode: 'remote',
    country: 'GB',
    proposals: [
      {
        proposer: 'kwame',
        daysAgo: 43,
        estimatedInDays: -8,
        approach:
          'I would split the variation in your old data into batch, coating and cell, then simulate designs that fit within your cycler channels.',
        terms: 'An acknowledgement, and permission to use the data in teaching.',
        outcome: 'accepted',
        decidedDaysAgo: 41,
      },
    ],
    collaboration: {
      milestones: [
        { title: 'Share past cycling data', dueInDays: -35, isDone: true },
        { title: 'Estimate the variance components', dueInDays: -20, isDone: true },
        { title: 'Hand over the script', dueInDays: -8, isDone: true },
      ],
      messages: [
        {
          sender: 'kwame',
          daysAgo: 21,
          body: 'Most of the noise comes from the coating, so extra cells from one sheet add very little.',
        },
        { sender: 'maya', daysAgo: 20.8, body: 'That is painful, and explains a lot.' },
        {
          sender: 'kwame',
          daysAgo: 7,
          body: 'Four coatings with two cells each gives you 85 per cent power. The script is in our folder.',
        },
        { sender: 'maya', daysAgo: 5.1, body: 'It ran first time. Confirming now.' },
      ],
      confirmations: [
        { researcher: 'kwame', daysAgo: 6 },
        { researcher: 'maya', daysAgo: 5 },
      ],
      reviews: [
        {
          author: 'kwame',
          daysAgo: 4,
          rating: 5,
          comment:
            'Maya sent tidy data with every failed cell left in, and changed her plans when the numbers said so.',
        },
      ],
    },
  },
  {
    key: 'cement-phases',
    owner: 'paul',
    status: 'completed',
    type: 'instrument_run',
    title: 'Quantify phases in eight calcined-clay cements',
    objective:
      'We need clinker and hydrate contents after 28 days, including the amorphous share. Hydration has been stopped and the pastes are ground.',
    deliverables: 'Phase fractions with uncertainties.',
    fields: ['Civil engineering', 'Materials chemistry'],
    techniques: ['X-ray diffraction', 'Rietveld refinement'],
    instruments: ['Diffractometer'],
    daysAgo: 140,
    startInDays: -132,
    dueInDays: -100,
    openTo: ['coauthorship'],
    workMode: 'samples_by_post',
    country: 'GB',
    proposals: [
      {
        proposer: 'maya',
        daysAgo: 137,
        estimatedInDays: -105,
        approach:
          'I would use an external standard to avoid diluting the pastes, and repeat one sample three times to give you a real uncertainty.',
        terms: 'Co-authorship on the resulting paper.',
        outcome: 'accepted',
        decidedDaysAgo: 135,
      },
    ],
    collaboration: {
      milestones: [{ title: 'Scans and refinements', dueInDays: -108, isDone: true }],
      messages: [
        {
          sender: 'maya',
          daysAgo: 108,
          body: 'The table is ready. Sample 6 has carbonated a little, so treat it with care.',
        },
        { sender: 'paul', daysAgo: 107, body: 'Well spotted. Its lid was loose.' },
      ],
      confirmations: [
        { researcher: 'paul', daysAgo: 106 },
        { researcher: 'maya', daysAgo: 105 },
      ],
      reviews: [
        {
          author: 'paul',
          daysAgo: 104,
          rating: 5,
          comment:
            'Thorough refinements with honest error bars. She caught a spoiled sample that we had missed.',
        },
        {
          author: 'maya',
          daysAgo: 103,
          rating: 4,
          comment: 'A clear request and well-prepared samples, after a short delay in posting.',
        },
      ],
    },
  },
  {
    key: 'carbon-spacing',
    owner: 'tomasz',
    status: 'completed',
    type: 'instrument_run',
    title: 'Layer spacing and disorder in six hard carbons',
    objective:
      'We pyrolysed beet pulp between 1,000 and 1,500 °C and want to relate its structure to sodium capacity.',
    deliverables: 'Diffraction patterns, Raman spectra and fitted parameters.',
    fields: ['Energy storage', 'Materials chemistry'],
    techniques: ['X-ray diffraction', 'Raman spectroscopy'],
    instruments: ['Diffractometer', 'Raman spectrometer'],
    daysAgo: 38,
    startInDays: -32,
    dueInDays: -6,
    openTo: ['coauthorship', 'instrument_time'],
    workMode: 'samples_by_post',
    country: 'PL',
    proposals: [
      {
        proposer: 'maya',
        daysAgo: 36,
        estimatedInDays: -10,
        approach:
          'I would use a zero-background holder for the broad reflections and average twenty Raman spots per carbon, fitting all of them the same way.',
        terms: 'Eight cycler channels for a month in exchange.',
        outcome: 'accepted',
        decidedDaysAgo: 34,
      },
    ],
    collaboration: {
      milestones: [
        { title: 'Diffraction', dueInDays: -20, isDone: true },
        { title: 'Raman spectra and fits', dueInDays: -10, isDone: true },
      ],
      messages: [
        {
          sender: 'maya',
          daysAgo: 10,
          body: 'The spacing falls steadily with temperature. All the fits are in the spreadsheet.',
        },
        {
          sender: 'tomasz',
          daysAgo: 9,
          body: 'Just what we needed. Your channels are free from Monday.',
        },
      ],
      confirmations: [
        { researcher: 'maya', daysAgo: 9.5 },
        { researcher: 'tomasz', daysAgo: 8 },
      ],
      reviews: [
        {
          author: 'maya',
          daysAgo: 7,
          rating: 5,
          comment:
            'Tomasz labelled everything, explained what each number was for, and kept his side of the trade.',
        },
      ],
    },
  },
  {
    key: 'film-sections',
    owner: 'lena',
    status: 'completed',
    type: 'instrument_run',
    title: 'Cross-section images of four solar cell stacks',
    objective:
      'I need real layer thicknesses, and to see whether the absorber fills the porous layer beneath it.',
    deliverables: 'Labelled cross-sections of each device.',
    fields: ['Materials chemistry'],
    techniques: ['Electron microscopy', 'Focused ion beam milling'],
    instruments: ['Scanning electron microscope'],
    daysAgo: 100,
    startInDays: -92,
    dueInDays: -55,
    openTo: ['coauthorship', 'acknowledgement'],
    workMode: 'samples_by_post',
    country: 'SE',
    proposals: [
      {
        proposer: 'hiro',
        daysAgo: 97,
        estimatedInDays: -62,
        approach:
          'We can cut the sections with the ion beam at low current and image at low voltage, so that the halide does not decompose.',
        terms: 'An acknowledgement of our facility.',
        outcome: 'accepted',
        decidedDaysAgo: 95,
      },
    ],
    collaboration: {
      milestones: [{ title: 'Image all four devices', dueInDays: -62, isDone: true }],
      messages: [
        {
          sender: 'hiro',
          daysAgo: 60,
          body: 'There are voids at the bottom of devices 2 and 3. I have marked them.',
        },
        { sender: 'lena', daysAgo: 59.5, body: 'Those are my two worst cells. Thank you!' },
      ],
      confirmations: [
        { researcher: 'hiro', daysAgo: 59 },
        { researcher: 'lena', daysAgo: 58 },
      ],
      reviews: [
        {
          author: 'lena',
          daysAgo: 57,
          rating: 5,
          comment: 'Superb images, and Professor Tanaka took an hour to teach me how to read them.',
        },
        {
          author: 'hiro',
          daysAgo: 55,
          rating: 5,
          comment: 'Lena prepared spare devices without being asked and had precise questions.',
        },
      ],
    },
  },
];
