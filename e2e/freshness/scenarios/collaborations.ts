import { REVIEW_INPUT } from '../../../server/test/collaborationFixtures';
import { createCollaboration, createTask } from '../../../server/test/factories';
import type { Scenario, WriteCase } from '../types';

const PROJECT = 'collaborations/:project';
const onBothProjects = { ada: [PROJECT], ben: [PROJECT] } satisfies Partial<WriteCase>;

export const collaborations: Scenario = {
  setUp: async ({ context }, { ada, ben }) => {
    const otherTask = await createTask(context, ada, { title: 'Raman maps of six pigments' });
    return {
      project: (await createCollaboration(context, await createTask(context, ada), ben)).id,
      otherTask: otherTask.id,
      otherProject: (await createCollaboration(context, otherTask, ben)).id,
    };
  },
  cases: [
    {
      by: 'ada',
      write: 'POST /collaborations/:project/milestones',
      body: { title: 'Samples received' },
      creates: 'milestone',
      ada: [PROJECT, 'collaborations'],
      ben: [PROJECT],
    },
    { by: 'ben', write: 'PATCH /milestones/:milestone', body: { done: true }, ...onBothProjects },
    { by: 'ada', write: 'DELETE /milestones/:milestone', ...onBothProjects },
    { by: 'ada', write: 'POST /collaborations/:project/confirm', ...onBothProjects },
    { by: 'ada', write: 'DELETE /collaborations/:project/confirm', ...onBothProjects },
    { by: 'ada', write: 'POST /collaborations/:project/confirm' },
    {
      by: 'ben',
      write: 'POST /collaborations/:project/confirm',
      ada: [PROJECT, 'collaborations'],
      ben: [PROJECT, 'users/:ben'],
    },
    {
      by: 'ada',
      write: 'POST /collaborations/:project/reviews',
      body: REVIEW_INPUT,
      creates: 'review',
      ada: [PROJECT, 'collaborations'],
    },
    { by: 'ada', write: 'PATCH /reviews/:review', body: { rating: 2 }, ada: [PROJECT] },
    {
      by: 'ben',
      write: 'POST /collaborations/:project/reviews',
      body: REVIEW_INPUT,
      ada: [PROJECT],
      ben: [PROJECT, 'users/:ben'],
    },
    {
      by: 'ben',
      write: 'POST /collaborations/:otherProject/cancel',
      body: {},
      ada: ['tasks/:otherTask', 'collaborations'],
      ben: ['collaborations/:otherProject'],
    },
  ],
};
