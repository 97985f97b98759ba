import { submitReview } from '../../../server/src/modules/collaborations/reviews/writeReview';
import { confirmCompletion } from '../../../server/src/modules/collaborations/confirmCompletion';
import {
  AMENDMENT_INPUT,
  cancelAfterDelivery,
  REVIEW_INPUT,
  STATEMENT_INPUT,
} from '../../../server/test/collaborationFixtures';
import { createCollaboration, createTask } from '../../../server/test/factories';
import type { Scenario, WriteCase } from '../types';

const PROJECT = 'collaborations/:project';
const onBothProjects = { ada: [PROJECT], ben: [PROJECT] } satisfies Partial<WriteCase>;
const onBothDisputes = {
  ada: ['collaborations/:dispute'],
  ben: ['collaborations/:dispute'],
} satisfies Partial<WriteCase>;
const proposeAmendment = {
  by: 'ada',
  write: 'POST /collaborations/:project/amendments',
  body: AMENDMENT_INPUT,
  creates: 'amendment',
} satisfies WriteCase;

export const agreements: Scenario = {
  setUp: async ({ context }, { ada, ben }) => {
    const startProject = async (): ReturnType<typeof createCollaboration> =>
      createCollaboration(context, await createTask(context, ada), ben);
    const dispute = await startProject();
    await cancelAfterDelivery(context, dispute);
    const completed = await startProject();
    await confirmCompletion(context, ada.id, completed.id);
    await confirmCompletion(context, ben.id, completed.id);
    await submitReview(context, ben.id, completed.id, REVIEW_INPUT);
    return {
      project: (await startProject()).id,
      dispute: dispute.id,
      completed: completed.id,
      review: await submitReview(context, ada.id, completed.id, REVIEW_INPUT),
    };
  },
  cases: [
    { ...proposeAmendment, ada: [PROJECT], ben: [PROJECT, 'collaborations'] },
    { by: 'ada', write: 'POST /amendments/:amendment/withdraw', ...onBothProjects },
    { ...proposeAmendment, ...onBothProjects },
    { by: 'ben', write: 'POST /amendments/:amendment/decline', ...onBothProjects },
    proposeAmendment,
    { by: 'ben', write: 'POST /amendments/:amendment/accept', ...onBothProjects },
    {
      by: 'ben',
      write: 'POST /collaborations/:dispute/escalate',
      body: STATEMENT_INPUT,
      ...onBothDisputes,
    },
    {
      by: 'ada',
      write: 'POST /collaborations/:dispute/statement',
      body: STATEMENT_INPUT,
      ...onBothDisputes,
    },
    {
      by: 'ben',
      write: 'POST /reviews/:review/reply',
      body: { body: 'Thank you for the clear brief.' },
      ada: ['collaborations/:completed'],
      ben: ['users/:ben'],
    },
  ],
};
