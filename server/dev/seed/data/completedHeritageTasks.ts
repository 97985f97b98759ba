import type { SeedTask } from './types.ts';

export const completedHeritageTasks: SeedTask[] = [
  {
    key: 'seal-corrosion',
    owner: 'sofia',
    status: 'completed',
    type: 'instrument_run',
    title: 'What is eating our lead seals?',
    objective:
      'Seals on a group of papal letters are turning to white powder. The archive needs to know whether its oak drawers are to blame. Loose powder can be posted.',
    deliverables: 'An identification, in words that an archive’s trustees can follow.',
    fields: ['Medieval history', 'Heritage science'],
    techniques: ['Raman spectroscopy', 'X-ray diffraction'],
    instruments: ['Raman spectrometer'],
    daysAgo: 110,
    startInDays: -100,
    dueInDays: -65,
    openTo: ['coauthorship', 'acknowledgement'],
    workMode: 'samples_by_post',
    country: 'ES',
    proposals: [
      {
        proposer: 'maya',
        daysAgo: 107,
        estimatedInDays: -75,
        approach:
          'A few milligrams will do. Diffraction and Raman together can tell ordinary ageing from attack by the acids that oak gives off.',
        terms: 'An acknowledgement, and a photograph of a seal for my lectures.',
        outcome: 'accepted',
        decidedDaysAgo: 104,
      },
    ],
    collaboration: {
      milestones: [
        { title: 'Measure five powders', dueInDays: -85, isDone: true },
        { title: 'Report for the trustees', dueInDays: -75, isDone: true },
      ],
      messages: [
        {
          sender: 'maya',
          daysAgo: 84,
          body: 'All five are basic lead carbonate with some lead formate. It does point to the drawers.',
        },
        {
          sender: 'sofia',
          daysAgo: 73,
          body: 'The trustees read your report and have ordered steel cabinets.',
        },
      ],
      confirmations: [
        { researcher: 'maya', daysAgo: 73 },
        { researcher: 'sofia', daysAgo: 72 },
      ],
      reviews: [
        {
          author: 'sofia',
          daysAgo: 71,
          rating: 5,
          comment:
            'Maya answered the question that I asked and the one that I should have asked. Her report persuaded a room of non-scientists.',
        },
        {
          author: 'maya',
          daysAgo: 70,
          rating: 5,
          comment:
            'Beautifully documented samples and quick replies. Sofia made the history as clear as the brief.',
        },
      ],
    },
  },
  {
    key: 'bronze-corrosion',
    owner: 'camille',
    status: 'completed',
    type: 'instrument_run',
    title: 'Corrosion products on three excavated bronzes',
    objective:
      'The conservators need to know whether the green powder contains active chlorides before these objects go on loan.',
    deliverables: 'Phase identification for nine micro-samples.',
    fields: ['Heritage science'],
    techniques: ['X-ray diffraction'],
    instruments: ['Diffractometer'],
    daysAgo: 85,
    startInDays: -78,
    dueInDays: -45,
    openTo: ['acknowledgement'],
    workMode: 'samples_by_post',
    country: 'FR',
    proposals: [
      {
        proposer: 'maya',
        daysAgo: 82,
        estimatedInDays: -52,
        approach:
          'I can run each sample in a capillary overnight, which will separate the copper chlorides from harmless carbonates.',
        terms: 'An acknowledgement in the conservation report.',
        outcome: 'accepted',
        decidedDaysAgo: 80,
      },
    ],
    collaboration: {
      milestones: [{ title: 'Measure nine samples', dueInDays: -52, isDone: true }],
      messages: [
        {
          sender: 'maya',
          daysAgo: 47,
          body: 'Sorry for the wait while our tube was replaced. Only the brooch has chlorides.',
        },
        { sender: 'camille', daysAgo: 46.5, body: 'Then the other two can travel. Merci!' },
      ],
      confirmations: [
        { researcher: 'maya', daysAgo: 46 },
        { researcher: 'camille', daysAgo: 45 },
      ],
      reviews: [
        {
          author: 'camille',
          daysAgo: 42,
          rating: 4,
          comment:
            'Confident identifications from tiny samples. A few days late after an instrument fault, and she kept me informed.',
        },
      ],
    },
  },
  {
    key: 'notary-hand',
    owner: 'sofia',
    status: 'completed',
    type: 'methods_review',
    title: 'Second reading of twelve disputed charter dates',
    objective:
      'My argument depends on twelve dating clauses in a cramped notarial hand. I want someone to read them without seeing my transcription.',
    deliverables: 'Independent readings, with doubtful letters marked.',
    fields: ['Medieval history'],
    techniques: ['Palaeography', 'Diplomatics'],
    instruments: [],
    daysAgo: 75,
    startInDays: -70,
    dueInDays: -35,
    openTo: ['acknowledgement', 'skill_exchange'],
    workMode: 'remote',
    country: 'ES',
    proposals: [
      {
        proposer: 'beatrice',
        daysAgo: 73,
        estimatedInDays: -45,
        approach:
          'I will build an alphabet from the undisputed parts of each charter first, and only then read the dates.',
        terms: 'An acknowledgement, and a copy of the article.',
        outcome: 'accepted',
        decidedDaysAgo: 71,
      },
    ],
    collaboration: {
      milestones: [
        { title: 'Independent readings', dueInDays: -48, isDone: true },
        { title: 'Compare and discuss', dueInDays: -42, isDone: true },
      ],
      messages: [
        {
          sender: 'beatrice',
          daysAgo: 47,
          body: 'My readings are ready. In the seventh I see a tailed X, which makes it forty.',
        },
        {
          sender: 'sofia',
          daysAgo: 46,
          body: 'We agree on the other eleven, and I think that you are right about that one.',
        },
      ],
      confirmations: [
        { researcher: 'sofia', daysAgo: 41 },
        { researcher: 'beatrice', daysAgo: 40 },
      ],
      reviews: [
        {
          author: 'sofia',
          daysAgo: 39,
          rating: 5,
          comment: 'Beatrice saved me from a thirty-year error, and was kind about it.',
        },
        {
          author: 'beatrice',
          daysAgo: 37,
          rating: 5,
          comment: 'Excellent photographs, and a scholar who is pleased to be corrected.',
        },
      ],
    },
  },
];
