import { diffractionPlot, diffractionTable } from './attachments.ts';
import type { SeedTask } from './types.ts';

export const inProgressTasks: SeedTask[] = [
  {
    key: 'bismuth-films',
    owner: 'lena',
    status: 'in_progress',
    type: 'instrument_run',
    title: 'Grazing-incidence XRD on ten bismuth halide films',
    objective:
      'Films annealed above 140 °C turn darker and perform worse. I need to know whether a second phase forms or the grains only change orientation. The layers are 300 nm thick, and the substrate swamps our ordinary scans.',
    deliverables: 'Scans at two incidence angles, phase identification and a figure for my thesis.',
    fields: ['Materials chemistry', 'Renewable energy'],
    techniques: ['X-ray diffraction', 'Thin-film deposition'],
    instruments: ['Diffractometer'],
    daysAgo: 16,
    startInDays: -10,
    dueInDays: 18,
    openTo: ['coauthorship', 'instrument_time'],
    workMode: 'samples_by_post',
    country: 'SE',
    proposals: [
      {
        proposer: 'maya',
        daysAgo: 15,
        estimatedInDays: 12,
        approach:
          'I would align each film, scan at 0.3° and 1° to separate surface from bulk, and measure a bare substrate for reference. Our airtight dome will keep them dry.',
        terms: 'Co-authorship if the data are published. Lena pays for shipping both ways.',
        contributionRoles: ['formal_analysis', 'investigation', 'visualization'],
        outcome: 'accepted',
        decidedDaysAgo: 12,
      },
      {
        proposer: 'hiro',
        daysAgo: 14,
        estimatedInDays: 17,
        approach:
          'A student of mine can run these on our thin-film instrument and add pole figures for the two extreme temperatures.',
        terms: 'Co-authorship for the student.',
        outcome: 'auto_declined',
      },
    ],
    collaboration: {
      amendments: [
        {
          proposer: 'maya',
          daysAgo: 9,
          dueInDays: 16,
          note: 'The detector is being serviced next week.',
          resolution: { researcher: 'lena', daysAgo: 8.8, action: 'accept' },
        },
        {
          proposer: 'lena',
          daysAgo: 0.3,
          dueInDays: 40,
          terms: 'Second author. Lena pays for shipping both ways.',
          note: 'My supervisor asked for eight more films.',
        },
      ],
      milestones: [
        { title: 'Films arrive', dueInDays: -6, isDone: true },
        { title: 'Reference substrate measured', dueInDays: -3, isDone: true },
        { title: 'Scan the annealing series', dueInDays: 5, isDone: false },
        { title: 'Figure and raw files to Lena', dueInDays: 12, isDone: false },
      ],
      messages: [
        {
          sender: 'lena',
          daysAgo: 11.8,
          body: 'So glad that you can do this. I will make a fresh series on Monday.',
        },
        {
          sender: 'maya',
          daysAgo: 11.7,
          body: 'Great. Scratch a number on the back of each, as pen marks never survive the trip.',
        },
        { sender: 'maya', daysAgo: 6.1, body: 'The parcel is here and nothing is cracked.' },
        {
          sender: 'maya',
          daysAgo: 1.1,
          body: 'First result: the 160 °C film has an extra peak near 12.8° that the 100 °C film lacks.',
          attachment: diffractionPlot,
        },
        { sender: 'maya', daysAgo: 1.099, body: '', attachment: diffractionTable },
        {
          sender: 'lena',
          daysAgo: 0.06,
          body: 'That is where bismuth iodide would be! So it really is decomposing.',
          isUnread: true,
        },
        {
          sender: 'lena',
          daysAgo: 0.05,
          body: 'Could you do the 140 °C one next? Group meeting is on Thursday.',
          isUnread: true,
        },
      ],
    },
  },
  {
    key: 'migration-barriers',
    owner: 'maya',
    status: 'in_progress',
    type: 'coauthor',
    title: 'Sodium migration barriers in a copper-doped oxide',
    objective:
      'Ten per cent copper doubles the rate capability of our cathode although the layer spacing barely changes. I have refined structures for both compositions and would like calculations that test whether the barriers differ.',
    deliverables: 'Barriers for the main pathways, input files and a section for the paper.',
    fields: ['Materials chemistry', 'Computational chemistry'],
    techniques: ['Density functional theory'],
    instruments: ['Computing cluster'],
    daysAgo: 40,
    startInDays: -35,
    dueInDays: 6,
    openTo: ['coauthorship'],
    workMode: 'remote',
    country: 'GB',
    proposals: [
      {
        proposer: 'wei',
        daysAgo: 38,
        estimatedInDays: 2,
        approach:
          'I would enumerate copper arrangements in a supercell, relax the lowest ten, and calculate migration paths both beside a copper site and far from one.',
        terms: 'Second authorship, with the inputs deposited openly.',
        contributionRoles: ['methodology', 'software', 'writing_original_draft'],
        outcome: 'accepted',
        decidedDaysAgo: 36,
      },
    ],
    collaboration: {
      milestones: [
        { title: 'Relax both structures', dueInDays: -25, isDone: true },
        { title: 'Calculate the pathways', dueInDays: -8, isDone: true },
        { title: 'Draft the theory section', dueInDays: 0, isDone: true },
      ],
      messages: [
        {
          sender: 'wei',
          daysAgo: 24,
          body: 'The relaxed cells are within one per cent of your refinements.',
        },
        { sender: 'maya', daysAgo: 23.9, body: 'Reassuring for both of us.' },
        {
          sender: 'wei',
          daysAgo: 7,
          body: 'Copper breaks up the sodium ordering, and the barrier drops by about 90 meV.',
        },
        {
          sender: 'maya',
          daysAgo: 6.8,
          body: 'That fits the superlattice peak that vanishes in our patterns!',
        },
        {
          sender: 'wei',
          daysAgo: 0.9,
          body: 'The section is in our draft and I have confirmed on my side. Tell me if anything is unclear.',
          isUnread: true,
        },
      ],
      confirmations: [{ researcher: 'wei', daysAgo: 0.89 }],
    },
  },
  {
    key: 'steel-stress',
    owner: 'yusuf',
    status: 'in_progress',
    type: 'instrument_run',
    title: 'Residual stress in printed steel brackets',
    objective:
      'Our brackets spring open when cut from the build plate. I need surface stress measurements before and after heat treatment to check my simulation.',
    deliverables: 'Stress at five points on each of six brackets.',
    fields: ['Mechanical engineering', 'Metallurgy'],
    techniques: ['X-ray diffraction'],
    instruments: ['Diffractometer'],
    daysAgo: 23,
    startInDays: -15,
    dueInDays: 22,
    openTo: ['coauthorship', 'instrument_time'],
    workMode: 'samples_by_post',
    country: 'TR',
    proposals: [
      {
        proposer: 'maya',
        daysAgo: 21,
        estimatedInDays: 15,
        approach:
          'I can measure the flat faces by tilting on our powder instrument, although the inner corner will be out of reach.',
        terms: 'Co-authorship if the results are published.',
        outcome: 'auto_declined',
      },
      {
        proposer: 'hiro',
        daysAgo: 20,
        estimatedInDays: 18,
        approach:
          'Our five-axis stage and narrow beam can reach the inner corner. We would electropolish one bracket to get a depth profile too.',
        terms: 'Six printed sample holders in exchange.',
        outcome: 'accepted',
        decidedDaysAgo: 17,
      },
    ],
    collaboration: {
      milestones: [
        { title: 'Measure the as-built set', dueInDays: -2, isDone: true },
        { title: 'Measure the annealed set', dueInDays: 12, isDone: false },
      ],
      messages: [
        {
          sender: 'hiro',
          daysAgo: 3,
          body: 'The inner corner is in strong tension, about 410 MPa.',
        },
        { sender: 'yusuf', daysAgo: 2.9, body: 'My model says 380. Closer than I had feared.' },
      ],
    },
  },
  {
    key: 'kelp-edna',
    owner: 'tui',
    status: 'in_progress',
    type: 'instrument_run',
    title: 'Sequence 60 seawater filters from restored kelp beds',
    objective:
      'Divers miss small and nocturnal fish. We filtered water at restored, barren and intact reefs and need help from extraction onwards.',
    deliverables: 'A species table with controls, and the pipeline.',
    fields: ['Marine biology', 'Ecology'],
    techniques: ['Environmental DNA', 'Amplicon sequencing'],
    instruments: [],
    daysAgo: 34,
    startInDays: -25,
    dueInDays: 30,
    openTo: ['coauthorship', 'paid_work'],
    workMode: 'samples_by_post',
    country: 'NZ',
    proposals: [
      {
        proposer: 'noor',
        daysAgo: 31,
        estimatedInDays: 25,
        approach:
          'I would extract in our clean room, amplify two fish markers in triplicate and send you the doubtful identifications to check.',
        terms: 'Consumables at cost, and co-authorship.',
        outcome: 'accepted',
        decidedDaysAgo: 28,
      },
    ],
    collaboration: {
      milestones: [
        { title: 'Extraction', dueInDays: -10, isDone: true },
        { title: 'Sequencing', dueInDays: 8, isDone: false },
        { title: 'Species table', dueInDays: 25, isDone: false },
      ],
      messages: [
        { sender: 'noor', daysAgo: 9, body: 'All sixty amplified and the blanks are clean.' },
        {
          sender: 'tui',
          daysAgo: 8.6,
          body: 'Wonderful. I will send our dive lists for comparison.',
        },
      ],
    },
  },
  {
    key: 'actigraphy-gaps',
    owner: 'rachel',
    status: 'in_progress',
    type: 'statistical_analysis',
    title: 'Missing nights in a crossover actigraphy study',
    objective:
      'Participants took their watches off most often after the worst shifts, so the gaps are not random. We need an analysis that admits this.',
    deliverables: 'A primary analysis and a sensitivity analysis, with code.',
    fields: ['Sleep science', 'Biostatistics'],
    techniques: ['Missing data methods', 'Mixed models', 'Actigraphy'],
    instruments: [],
    daysAgo: 28,
    startInDays: -20,
    dueInDays: 15,
    openTo: ['coauthorship'],
    workMode: 'remote',
    country: 'US',
    proposals: [
      {
        proposer: 'kwame',
        daysAgo: 26,
        estimatedInDays: 10,
        approach:
          'I would impute from diaries and rosters, then show how much worse the missing nights would have to be to overturn your result.',
        terms: 'Co-authorship. The data stay on your institution’s server.',
        outcome: 'accepted',
        decidedDaysAgo: 24,
      },
    ],
    collaboration: {
      milestones: [
        { title: 'Agree the analysis plan', dueInDays: -16, isDone: true },
        { title: 'Imputation', dueInDays: -2, isDone: true },
        { title: 'Sensitivity analysis', dueInDays: 10, isDone: false },
      ],
      messages: [
        {
          sender: 'kwame',
          daysAgo: 2,
          body: 'The effect shrinks from 31 to 24 minutes after imputation, but it holds.',
        },
        {
          sender: 'rachel',
          daysAgo: 1.7,
          body: 'Still worth having for a night nurse. Thank you.',
        },
      ],
    },
  },
];
