import type { SeedTask } from './types.ts';

/** Collaborations with a silent owner, a refused change or a review that drew a reply. */
export const disputedTasks: SeedTask[] = [
  {
    key: 'weld-oxides', owner: 'yusuf', status: 'closed', type: 'instrument_run',
    title: 'Oxide phases on five heat-tinted welds', objective: 'Our welds corrode where the tint is blue. I need to know which oxides are there.', deliverables: 'A pattern and the phases for each weld.',
    fields: ['Metallurgy'], techniques: ['X-ray diffraction'], instruments: ['Diffractometer'],
    daysAgo: 80, startInDays: -76, dueInDays: -56, openTo: ['coauthorship'],
    proposals: [{ proposer: 'maya', daysAgo: 79, estimatedInDays: -58, approach: 'I would measure each tint band at grazing incidence and match the oxides.', terms: 'Acknowledgement.', outcome: 'accepted', decidedDaysAgo: 78 }],
    collaboration: {
      milestones: [], messages: [],
      amendments: [{ proposer: 'maya', daysAgo: 62, terms: 'Co-authorship.', note: 'The analysis grew well beyond a measurement.' }],
      confirmations: [{ researcher: 'maya', daysAgo: 58 }],
      escalation: { collaborator: 'maya', daysAgo: 42, details: 'I emailed all five patterns and the phase list, and have heard nothing since.',
        decision: { moderator: 'robin', daysAgo: 34, action: 'close_as_delivered', reason: 'The work matches the agreement, and the owner did not answer.' } },
    },
  },
  {
    key: 'lake-clays', owner: 'ingrid', status: 'in_progress', type: 'instrument_run',
    title: 'Clay minerals in nine lake cores', objective: 'I want to know whether the clays change at the boundary that we dated last year.', deliverables: 'Clay fractions for each core.',
    fields: ['Materials chemistry'], techniques: ['X-ray diffraction'], instruments: ['Diffractometer'],
    daysAgo: 44, startInDays: -40, dueInDays: -20, openTo: ['coauthorship'],
    proposals: [{ proposer: 'maya', daysAgo: 43, estimatedInDays: -22, approach: 'I would prepare oriented mounts and measure them dry, glycolated and heated.', terms: 'Co-authorship.', outcome: 'accepted', decidedDaysAgo: 42 }],
    collaboration: {
      milestones: [], messages: [],
      confirmations: [{ researcher: 'maya', daysAgo: 16 }],
    },
  },
  {
    key: 'mortar-salts', owner: 'camille', status: 'in_progress', type: 'instrument_run',
    title: 'Crystals in six weathered mortars', objective: 'A white crust forms on our repair mortars. I need to know which salts it holds.', deliverables: 'The phases in each sample.',
    fields: ['Materials chemistry'], techniques: ['X-ray diffraction'], instruments: ['Diffractometer'],
    daysAgo: 50, startInDays: -46, dueInDays: -26, openTo: ['coauthorship'],
    proposals: [{ proposer: 'hiro', daysAgo: 49, estimatedInDays: -28, approach: 'We would grind each crust, add a standard and refine the phase fractions.', terms: 'Co-authorship for the student.', outcome: 'accepted', decidedDaysAgo: 48 }],
    collaboration: {
      milestones: [], messages: [],
      confirmations: [{ researcher: 'hiro', daysAgo: 22 }],
      escalation: { collaborator: 'hiro', daysAgo: 5, details: 'We sent refinements of all six samples three weeks ago.',
        ownerStatement: { daysAgo: 3, details: 'I was on site without email. The fit for sample four is still missing a phase.' } },
    },
  },
  {
    key: 'anode-powders', owner: 'tomasz', status: 'completed', type: 'instrument_run',
    title: 'Phase purity of four anode powders', objective: 'Two batches lose capacity early, and I suspect an impurity phase.', deliverables: 'Patterns and phase fractions.',
    fields: ['Materials chemistry'], techniques: ['X-ray diffraction'], instruments: ['Diffractometer'],
    daysAgo: 70, startInDays: -66, dueInDays: -46, openTo: ['coauthorship'],
    proposals: [{ proposer: 'hiro', daysAgo: 69, estimatedInDays: -48, approach: 'We would run long scans of all four batches and refine any minor phases.', terms: 'Acknowledgement.', outcome: 'accepted', decidedDaysAgo: 68 }],
    collaboration: {
      milestones: [], messages: [],
      amendments: [
        { proposer: 'tomasz', daysAgo: 64, deliverables: 'Patterns and phase fractions for twelve batches.', note: 'We have made more.', resolution: { researcher: 'hiro', daysAgo: 63, action: 'decline' } },
        { proposer: 'hiro', daysAgo: 55, dueInDays: -35, note: 'The X-ray tube has failed.', resolution: { researcher: 'hiro', daysAgo: 54, action: 'withdraw' } },
      ],
      confirmations: [{ researcher: 'hiro', daysAgo: 41 }, { researcher: 'tomasz', daysAgo: 40 }],
      reviews: [
        { author: 'hiro', daysAgo: 39, rating: 4, comment: 'Well-labelled samples and a clear question.' },
        { author: 'tomasz', daysAgo: 38, rating: 3, comment: 'Good refinements, but they came a week after the date we agreed.',
          reply: { researcher: 'hiro', daysAgo: 37, body: 'That is fair. Our tube failed, and I should have asked to move the date.' } },
      ],
    },
  },
];
