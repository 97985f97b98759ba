import type { SeedTask } from './types.ts';

export const completedFieldworkTasks: SeedTask[] = [
  {
    key: 'bird-occupancy',
    owner: 'joao',
    status: 'completed',
    type: 'statistical_analysis',
    title: 'Occupancy model for birds in replanted forest',
    objective:
      'Recorders detect birds less well in dense old forest, which makes young plots look richer than they are. I need to separate detection from presence for 60 species.',
    deliverables: 'A multi-species model with code and checks.',
    fields: ['Ecology', 'Statistics'],
    techniques: ['Occupancy modelling', 'Bayesian inference'],
    instruments: [],
    daysAgo: 120,
    startInDays: -112,
    dueInDays: -70,
    openTo: ['coauthorship'],
    workMode: 'remote',
    country: 'BR',
    proposals: [
      {
        proposer: 'kwame',
        daysAgo: 117,
        estimatedInDays: -78,
        approach:
          'I would share information between species in a hierarchical model, with vegetation density and rain as predictors of detection.',
        terms: 'Co-authorship on the paper.',
        outcome: 'accepted',
        decidedDaysAgo: 114,
      },
    ],
    collaboration: {
      milestones: [{ title: 'Fit and check the model', dueInDays: -80, isDone: true }],
      messages: [
        {
          sender: 'kwame',
          daysAgo: 80,
          body: 'Once detection is modelled, old forest leads by eleven species.',
        },
        { sender: 'joao', daysAgo: 79, body: 'That matches what we hear on foot.' },
      ],
      confirmations: [
        { researcher: 'joao', daysAgo: 77 },
        { researcher: 'kwame', daysAgo: 76 },
      ],
      reviews: [
        {
          author: 'joao',
          daysAgo: 75,
          rating: 5,
          comment:
            'Kwame tested the model on simulated birds before touching mine. I understand my own paper better now.',
        },
        {
          author: 'kwame',
          daysAgo: 74,
          rating: 5,
          comment: 'João knows his data intimately and answered every question within a day.',
        },
      ],
    },
  },
  {
    key: 'survey-translation',
    owner: 'farid',
    status: 'completed',
    type: 'methods_review',
    title: 'Review a household questionnaire on flood losses',
    objective:
      'Our pilot interviews ran to two hours and answers became vague near the end. We need to cut a third without losing the main outcomes.',
    deliverables: 'A marked-up questionnaire.',
    fields: ['Development studies', 'Economics'],
    techniques: ['Survey design', 'Cognitive interviewing'],
    instruments: [],
    daysAgo: 95,
    startInDays: -90,
    dueInDays: -60,
    openTo: ['acknowledgement', 'paid_work'],
    workMode: 'remote',
    country: 'BD',
    proposals: [
      {
        proposer: 'grace',
        daysAgo: 92,
        estimatedInDays: -66,
        approach:
          'I would map every question to your analysis plan, drop those that feed nothing, and reorder the rest to follow the flood as people lived it.',
        terms: 'An acknowledgement.',
        outcome: 'accepted',
        decidedDaysAgo: 90,
      },
    ],
    collaboration: {
      milestones: [{ title: 'Marked-up questionnaire', dueInDays: -66, isDone: true }],
      messages: [
        {
          sender: 'grace',
          daysAgo: 61,
          body: 'I have cut 54 questions and given a reason for each.',
        },
        { sender: 'farid', daysAgo: 60, body: 'I will fight for three of them. The rest can go.' },
      ],
      confirmations: [
        { researcher: 'grace', daysAgo: 59 },
        { researcher: 'farid', daysAgo: 58 },
      ],
      reviews: [
        {
          author: 'farid',
          daysAgo: 56,
          rating: 4,
          comment: 'Sharp, practical edits that took forty minutes off each interview.',
        },
        {
          author: 'grace',
          daysAgo: 54,
          rating: 3,
          comment:
            'A worthwhile project, although the questionnaire changed twice while I was reviewing it.',
        },
      ],
    },
  },
  {
    key: 'sensor-logger',
    owner: 'wanjiru',
    status: 'completed',
    type: 'other',
    title: 'Stop our soil moisture loggers from losing data',
    objective:
      'Our home-built loggers restart when the battery dips and overwrite the week’s readings. Each one is half a day’s travel away, so the repair has to work first time.',
    deliverables: 'Corrected firmware and instructions that a field assistant can follow.',
    fields: ['Soil science', 'Software engineering'],
    techniques: ['Embedded systems', 'C++'],
    instruments: ['Microcontroller', 'Soil moisture sensor'],
    daysAgo: 88,
    startInDays: -80,
    dueInDays: -40,
    openTo: ['acknowledgement', 'paid_work'],
    workMode: 'remote',
    country: 'KE',
    proposals: [
      {
        proposer: 'daniel',
        daysAgo: 86,
        estimatedInDays: -50,
        approach:
          'I will build a copy of your logger, cut its power a few thousand times, and change the storage code until no reading is lost.',
        terms: 'Parts at cost, and the firmware released openly.',
        outcome: 'accepted',
        decidedDaysAgo: 84,
      },
    ],
    collaboration: {
      milestones: [
        { title: 'Reproduce the fault', dueInDays: -72, isDone: true },
        { title: 'Two-week trial on one farm', dueInDays: -50, isDone: true },
      ],
      messages: [
        {
          sender: 'daniel',
          daysAgo: 72,
          body: 'Found it. The file is opened for writing instead of appending after each restart.',
        },
        { sender: 'wanjiru', daysAgo: 50, body: 'Fourteen days, two storms and no gaps.' },
      ],
      confirmations: [
        { researcher: 'wanjiru', daysAgo: 49 },
        { researcher: 'daniel', daysAgo: 48 },
      ],
      reviews: [
        {
          author: 'wanjiru',
          daysAgo: 47,
          rating: 5,
          comment:
            'Daniel tested everything on his own bench first, and his instructions fit on one page.',
        },
        {
          author: 'daniel',
          daysAgo: 46,
          rating: 5,
          comment: 'A precise fault report, with photographs of the wiring. A pleasure to work on.',
        },
      ],
    },
  },
];
