import type { Context } from '../../server/src/context';
import { cancelCollaboration } from '../../server/src/modules/collaborations/cancelCollaboration';
import { confirmCompletion } from '../../server/src/modules/collaborations/confirmCompletion';
import { createMilestone } from '../../server/src/modules/collaborations/editMilestones';
import { submitReview } from '../../server/src/modules/collaborations/reviews/writeReview';
import { markUserDeleted } from '../../server/test/collaborationFixtures';
import {
  createCollaboration,
  createTask,
  createUser,
  getFutureDate,
  type TestUser,
} from '../../server/test/factories';
import { fillReview, openCancellationSheet } from '../steps/collaborations';
import type { Device } from '../support/Device';
import { defineScenes, type Scene, type SceneSetup } from './harness/defineScenes';

const STAGES = [
  'active',
  'viewerConfirmed',
  'partnerConfirmed',
  'reviewDue',
  'viewerReviewed',
  'partnerReviewed',
  'released',
  'cancelled',
  'partnerDeleted',
] as const;

type Stage = (typeof STAGES)[number];

const CONTENT = {
  title: 'Powder XRD on 12 perovskite thin films',
  partnerName: 'Lena Brandt',
  milestones: ['Samples received', 'Test scan agreed', 'All twelve measured', 'Files sent'],
};

const LONG_CONTENT: typeof CONTENT = {
  title: 'ペロブスカイト薄膜のX線回折 and Rietveld refinement of forty-eight humidity-aged samples',
  partnerName: 'Александра Константиновна Преображенская-Оболенская',
  milestones: [
    'Measure every film at three incidence angles before and after ageing',
    '試料の受領',
  ],
};

const COMMENT = 'Explained every modelling choice and sent code I could rerun myself.';

function createViewer(context: Context): Promise<TestUser> {
  return createUser(context, { displayName: 'Maya Okafor' });
}

/** Creates a collaboration of `viewer` and advances it to `stage`. Returns its id. */
async function createAtStage(
  context: Context,
  viewer: TestUser,
  stage: Stage,
  overrides: Partial<typeof CONTENT> = {},
): Promise<string> {
  const { title, partnerName, milestones } = { ...CONTENT, ...overrides };
  const partner = await createUser(context, { displayName: partnerName });
  const task = await createTask(context, partner, { title });
  const { id } = await createCollaboration(context, task, viewer, {
    terms: 'Co-authorship on the resubmission. Lena covers postage.',
  });
  for (const [index, milestoneTitle] of milestones.entries()) {
    await createMilestone(context, viewer.id, id, {
      title: milestoneTitle,
      dueDate: getFutureDate(context, index * 7 - 9),
      done: index < milestones.length / 2,
    });
  }

  if (stage === 'active') return id;
  if (stage === 'cancelled') {
    await cancelCollaboration(
      context,
      partner.id,
      id,
      'The films degraded before we could ship them.',
    );
    return id;
  }
  if (stage !== 'partnerConfirmed') await confirmCompletion(context, viewer.id, id);
  if (stage !== 'viewerConfirmed') await confirmCompletion(context, partner.id, id);
  if (stage === 'viewerReviewed' || stage === 'released') {
    await submitReview(context, viewer.id, id, { rating: 4, comment: COMMENT });
  }
  if (stage === 'partnerReviewed' || stage === 'released') {
    const comment = 'Careful measurements and clear notes, a week early.';
    await submitReview(context, partner.id, id, { rating: 5, comment });
  }
  if (stage === 'partnerDeleted') await markUserDeleted(context, partner);
  return id;
}

function createSetup(stage: Stage, content?: Partial<typeof CONTENT>, linkSuffix = ''): SceneSetup {
  return async ({ server: { context } }) => {
    const user = await createViewer(context);
    const id = await createAtStage(context, user, stage, content);
    return { user, link: `collaborations/${id}${linkSuffix}` };
  };
}

function createListSetup(items: [Stage, Partial<typeof CONTENT>?][]): SceneSetup {
  return async ({ server: { context } }) => {
    const user = await createViewer(context);
    for (const [stage, content] of items) await createAtStage(context, user, stage, content);
    return { user, link: 'collaborations' };
  };
}

function createOverlayScene(name: string, steps: Scene['steps']): Scene {
  return { name, setup: createSetup('active'), steps, isStatic: true };
}

function createButtonStep(name: string): (app: Device) => Promise<void> {
  return (app) => app.getByRole('button', { name }).click();
}

defineScenes('collaborations', [
  {
    name: 'projects',
    setup: createListSetup([
      ['reviewDue', { title: 'Power analysis for a sleep trial', partnerName: 'Kwame Asante' }],
      ['active'],
      ['cancelled', { title: 'Review of an EIS protocol', partnerName: 'Hiro Tanaka' }],
      ['released', { title: 'Raman spectra of manuscript inks', partnerName: 'Sofia Ruiz' }],
    ]),
    variants: {
      empty: createListSetup([]),
      long: createListSetup([
        ['partnerConfirmed', LONG_CONTENT],
        ['viewerConfirmed', LONG_CONTENT],
        ['released', LONG_CONTENT],
      ]),
    },
  },
  {
    name: 'collaboration',
    setup: createSetup('active'),
    variants: {
      empty: createSetup('active', { milestones: [] }),
      long: createSetup('released', LONG_CONTENT),
    },
  },
  ...STAGES.filter((stage) => stage !== 'active').map((stage) => ({
    name: `collaboration-${stage}`,
    setup: createSetup(stage),
    isStatic: true,
  })),
  createOverlayScene('menu', createButtonStep('More')),
  createOverlayScene('edit-milestones', createButtonStep('Edit milestones')),
  createOverlayScene('add-milestone', createButtonStep('Add milestone')),
  createOverlayScene('confirm-completion', createButtonStep('Confirm completion')),
  createOverlayScene('cancel', openCancellationSheet),
  {
    name: 'review',
    setup: async (fixtures) => ({
      ...(await createSetup('reviewDue', {}, '/review')(fixtures)),
      steps: (app) => fillReview(app, 4, COMMENT),
    }),
    isStatic: true,
    variants: {
      empty: createSetup('reviewDue', {}, '/review'),
      long: createSetup('partnerReviewed', LONG_CONTENT, '/review'),
      closed: createSetup('released', {}, '/review'),
    },
  },
]);
