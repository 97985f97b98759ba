import type { SeedTask } from './types.ts';

export const privateTasks: SeedTask[] = [
  {
    key: 'cathode-coating',
    owner: 'hiro',
    status: 'open',
    type: 'methods_review',
    title: 'Second opinion on a refinement before we file a patent',
    objective:
      'We have fitted a coated cathode powder with two phases, and one of us thinks that a third is hiding under the main peak. We need an outside reader before the numbers go into an application.',
    deliverables: 'Your own fit of the three patterns and a page on what can be claimed.',
    privateDetails:
      'The coating is lithium niobate, deposited at 350 °C. The weak reflection at 23.7° grows with cycling, which would contradict our draft.',
    visibility: 'invited',
    fields: ['Materials chemistry'],
    techniques: ['Rietveld refinement'],
    instruments: [],
    daysAgo: 2.4,
    startInDays: 3,
    dueInDays: 24,
    openTo: ['paid_work'],
    workMode: 'remote',
    invitations: [{ invitee: 'maya', daysAgo: 2.3 }],
  },
  {
    key: 'round-robin',
    owner: 'lena',
    status: 'in_progress',
    type: 'instrument_run',
    title: 'Three labs to measure the same reference film',
    objective:
      'Published lattice parameters for this film disagree in the third digit. I will post pieces of one film to three labs, so that we can tell the instrument from the sample.',
    deliverables: 'One long scan, the instrument settings and your usual calibration standard.',
    privateDetails: 'Our own value is 8.412 Å. Please do not read this as a target.',
    visibility: 'link',
    fields: ['Materials chemistry'],
    techniques: ['X-ray diffraction'],
    instruments: ['Diffractometer'],
    daysAgo: 5.5,
    startInDays: 4,
    dueInDays: 40,
    openTo: ['coauthorship'],
    workMode: 'samples_by_post',
    country: 'SE',
    proposals: [
      {
        proposer: 'hiro',
        daysAgo: 4.6,
        estimatedInDays: 25,
        approach:
          'We would scan it overnight against our silicon standard, then again after remounting, to show how much the height matters.',
        terms: 'Co-authorship on the comparison.',
        outcome: 'accepted',
        decidedDaysAgo: 1.4,
        shouldRepublishTask: true,
      },
      {
        proposer: 'maya',
        daysAgo: 4.2,
        estimatedInDays: 30,
        approach:
          'I can measure it in parallel-beam geometry, which removes the height error, and send the standard’s pattern from the same day.',
        terms: 'Co-authorship on the comparison.',
        outcome: 'auto_declined',
      },
    ],
  },
];
