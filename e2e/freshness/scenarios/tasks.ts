import { createProposal, createTask, getFutureDate } from '../../../server/test/factories';
import type { TestServer } from '../../support/startTestServer';
import type { Scenario } from '../types';

const TASK = 'tasks/:task';
const QUESTIONS = 'tasks/:task/questions';
const PROPOSALS = 'tasks/:task/proposals';
const PROPOSAL = 'proposals/:proposal';
const MY_TASKS = 'collaborations?segment=tasks';
const MY_PROPOSALS = 'collaborations?segment=proposals';
const SAVED_TASKS = 'users/:ben > Saved tasks';

const buildTask = ({ context }: TestServer) => ({
  title: 'Raman maps of six pigments',
  type: 'instrument_run',
  objective: 'Find out which blue the workshop used in these six samples.',
  fields: ['Materials chemistry'],
  deliverables: 'Spectra and a short summary.',
  startDate: getFutureDate(context, 7),
  dueDate: getFutureDate(context, 35),
});

const buildProposal = ({ context }: TestServer) => ({
  approach: 'I can measure all of the samples next week and send the fitted patterns after that.',
  estimatedDate: getFutureDate(context, 21),
});

export const tasks: Scenario = {
  cases: [
    {
      by: 'ada',
      write: 'POST /tasks',
      body: buildTask,
      creates: 'task',
      ada: [MY_TASKS, 'users/:ada'],
    },
    { by: 'ben', write: 'PUT /me/saved-tasks/:task', ben: [TASK, SAVED_TASKS] },
    { by: 'ben', write: 'DELETE /me/saved-tasks/:task', ben: [TASK, SAVED_TASKS] },
    {
      by: 'ben',
      write: 'POST /tasks/:task/similar',
      body: { active: true },
      ada: [MY_TASKS],
      ben: [TASK, 'feed'],
    },
    {
      by: 'cleo',
      write: 'POST /tasks/:task/similar',
      body: { active: true },
      ben: [TASK, 'messages'],
    },
    {
      by: 'ada',
      write: 'POST /tasks/:task/invitations',
      body: { userId: ':ben' },
      ada: [TASK],
      ben: ['notifications'],
    },
    {
      by: 'ben',
      write: 'POST /tasks/:task/questions',
      body: { body: 'How large are the samples?' },
      creates: 'question',
      ada: [TASK],
      ben: [QUESTIONS],
    },
    {
      by: 'ada',
      write: 'POST /questions/:question/answer',
      body: { answer: 'About a millimetre.' },
      ada: [TASK],
      ben: [QUESTIONS],
    },
    {
      by: 'ben',
      write: 'POST /tasks/:task/questions',
      body: { body: 'Are they mounted in resin?' },
      creates: 'question',
      ada: [TASK],
      ben: [QUESTIONS],
    },
    { by: 'ben', write: 'DELETE /questions/:question', ada: [TASK], ben: [QUESTIONS] },
    { by: 'ben', write: 'POST /tasks/:task/proposals', body: buildProposal },
    {
      by: 'ada',
      write: 'PATCH /tasks/:task',
      body: { title: 'Raman maps of nine pigments' },
      ada: [TASK, MY_TASKS],
      ben: [TASK],
    },
    { by: 'ada', write: 'POST /tasks/:task/close', ada: [TASK, MY_TASKS], ben: [TASK, 'feed'] },
  ],
};

export const privateTasks: Scenario = {
  setUp: async ({ context }, { ada, ben }) => {
    const task = await createTask(context, ada, { privateDetails: 'We expect a second phase.' });
    return { task: task.id, proposal: (await createProposal(context, task, ben)).id };
  },
  cases: [
    { by: 'ada', write: 'PUT /tasks/:task/detail-grants/:ben', ada: [PROPOSAL], ben: [TASK] },
    {
      by: 'ada',
      write: 'DELETE /tasks/:task/detail-grants/:ben',
      ada: [PROPOSAL],
      ben: [TASK],
    },
    { by: 'ada', write: 'DELETE /tasks/:task', ada: [MY_TASKS], ben: [TASK, PROPOSAL] },
  ],
};

export const proposals: Scenario = {
  setUp: async ({ context }, { ada }) => ({
    task: (await createTask(context, ada)).id,
    otherTask: (await createTask(context, ada, { title: 'Raman maps of six pigments' })).id,
  }),
  cases: [
    {
      by: 'ben',
      write: 'POST /tasks/:task/proposals',
      body: buildProposal,
      creates: 'proposal',
      ada: [PROPOSALS],
      ben: [TASK, MY_PROPOSALS],
    },
    {
      by: 'ben',
      write: 'PATCH /proposals/:proposal',
      body: {
        approach: 'I can run all eight samples on Monday, and refine the patterns that week.',
      },
      // An open proposal shows its owner what changed, which a later load would not.
      ada: [PROPOSALS],
      ben: [PROPOSAL],
    },
    {
      by: 'ben',
      write: 'POST /proposals/:proposal/withdraw',
      ada: [PROPOSALS],
      ben: [PROPOSAL, MY_PROPOSALS],
    },
    {
      by: 'ben',
      write: 'POST /tasks/:otherTask/proposals',
      body: buildProposal,
      creates: 'proposal',
    },
    {
      by: 'ada',
      write: 'POST /proposals/:proposal/decline',
      ada: [PROPOSAL],
      ben: [PROPOSAL, MY_PROPOSALS],
    },
    { by: 'ben', write: 'POST /tasks/:task/proposals', body: buildProposal, creates: 'proposal' },
    {
      by: 'ada',
      write: 'POST /proposals/:proposal/accept',
      body: { version: 1 },
      ada: [TASK, 'collaborations'],
      ben: [PROPOSAL, 'messages'],
    },
  ],
};
