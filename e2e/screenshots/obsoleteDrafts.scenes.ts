import { cancelCollaboration } from '../../server/src/modules/collaborations/cancelCollaboration';
import { confirmCompletion } from '../../server/src/modules/collaborations/confirmCompletion';
import { declineProposal } from '../../server/src/modules/proposals/endProposal';
import { askQuestion, deleteQuestion } from '../../server/src/modules/questions/writeQuestion';
import { closeTask } from '../../server/src/modules/tasks/closeTask';
import { deleteTask } from '../../server/src/modules/tasks/deleteTask';
import { DAY_MS } from '../../server/src/utils/time';
import {
  createActiveCollaboration,
  createCompletedCollaboration,
} from '../../server/test/collaborationFixtures';
import { createProposal, createTask, createUser } from '../../server/test/factories';
import { APPROACH } from '../steps/proposals';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

const TEXT = 'Two of the eight powders are air-sensitive, so they travel under argon.';

/** Opens a form with the button `buttonName`, types in `fieldName` and leaves without sending. */
async function leaveDraft(
  app: Device,
  buttonName: string,
  fieldName: string,
  text = TEXT,
): Promise<void> {
  const field = app.getByRole('textbox', { name: fieldName });
  await app.getByRole('button', { name: buttonName, exact: true }).click();
  await field.fill(text);
  await app
    .getByRole('button', { name: /^(Close|Back)$/ })
    .last()
    .click();
  await field.waitFor({ state: 'detached' });
}

function showNotice(app: Device): Promise<void> {
  return app.getByRole('button', { name: 'Discard draft' }).scrollIntoViewIfNeeded();
}

const setUpTaskEdit: SceneSetup = async ({ server: { context } }) => {
  const user = await createUser(context);
  const task = await createTask(context, user);
  async function steps(app: Device): Promise<void> {
    await leaveDraft(app, 'Edit', 'Objective');
    await closeTask(context, user.id, task.id);
    await showNotice(app);
  }
  return { user, link: `tasks/${task.id}`, steps };
};

function setUpQuestion(finalLink?: string): SceneSetup {
  return async ({ server: { context } }) => {
    const owner = await createUser(context);
    const user = await createUser(context);
    const task = await createTask(context, owner);
    await createProposal(context, task, user);
    async function steps(app: Device): Promise<void> {
      await leaveDraft(app, 'Ask a question', 'Your question', 'Are the powders air-sensitive?');
      await deleteTask(context, owner.id, task.id);
      await showNotice(app);
      if (finalLink) await app.openLink(finalLink);
    }
    return { user, link: `tasks/${task.id}`, steps };
  };
}

const setUpAnswer: SceneSetup = async ({ server: { context } }) => {
  const user = await createUser(context);
  const asker = await createUser(context);
  const task = await createTask(context, user);
  const questionId = await askQuestion(context, asker.id, task.id, 'Are they air-sensitive?');
  async function steps(app: Device): Promise<void> {
    await leaveDraft(app, 'Answer', 'Your answer');
    await deleteQuestion(context, user.id, questionId);
    await showNotice(app);
  }
  return { user, link: `tasks/${task.id}`, steps };
};

const setUpProposalEdit: SceneSetup = async ({ server: { context } }) => {
  const owner = await createUser(context);
  const user = await createUser(context);
  const proposal = await createProposal(context, await createTask(context, owner), user);
  async function steps(app: Device): Promise<void> {
    await leaveDraft(app, 'Edit', 'Your approach', `${APPROACH} In May.`);
    await declineProposal(context, owner.id, proposal.id);
    await showNotice(app);
  }
  return { user, link: `proposals/${proposal.id}`, steps };
};

const setUpCancellation: SceneSetup = async ({ server: { context } }) => {
  const { owner, collaborator, collaboration } = await createActiveCollaboration(context);
  async function steps(app: Device): Promise<void> {
    await leaveDraft(app, 'Add milestone', 'Milestone', 'Measure eight more films');
    await leaveDraft(app, 'Propose a change', 'Deliverables');
    await cancelCollaboration(context, owner.id, collaboration.id);
    await app.getByText('Your milestone can no longer be saved').scrollIntoViewIfNeeded();
  }
  return { user: collaborator, link: `collaborations/${collaboration.id}`, steps };
};

const setUpLateConfirmation: SceneSetup = async ({ server: { context, clock } }) => {
  const { owner, collaborator, collaboration } = await createActiveCollaboration(context);
  await confirmCompletion(context, collaborator.id, collaboration.id);
  clock.advance(15 * DAY_MS);
  async function steps(app: Device): Promise<void> {
    await leaveDraft(app, 'Ask Etal staff', 'What you delivered', 'I sent all eight patterns.');
    await app.getByRole('button', { name: 'More' }).click();
    await leaveDraft(app, 'Cancel collaboration', 'Reason', 'I have had no answer for two weeks.');
    await confirmCompletion(context, owner.id, collaboration.id);
    await app.getByText('Your reason for cancelling wasn’t sent').scrollIntoViewIfNeeded();
  }
  return { user: collaborator, link: `collaborations/${collaboration.id}`, steps };
};

const setUpReview: SceneSetup = async ({ server: { context, clock } }) => {
  const { collaborator, collaboration } = await createCompletedCollaboration(context);
  const link = `collaborations/${collaboration.id}`;
  async function steps(app: Device): Promise<void> {
    await leaveDraft(app, 'Write review', 'Your review', 'A clear brief and well-packed samples.');
    clock.advance(15 * DAY_MS);
    await app.launch(link);
    await showNotice(app);
  }
  return { user: collaborator, link, steps };
};

defineScenes('obsoleteDrafts', [
  { name: 'task-edit', isStatic: true, setup: setUpTaskEdit },
  {
    name: 'deleted-task',
    isStatic: true,
    setup: setUpQuestion(),
    variants: { list: setUpQuestion('collaborations?segment=tasks') },
  },
  { name: 'deleted-question', isStatic: true, setup: setUpAnswer },
  { name: 'proposal-edit', isStatic: true, setup: setUpProposalEdit },
  { name: 'cancelled-collaboration', isStatic: true, setup: setUpCancellation },
  { name: 'late-confirmation', isStatic: true, setup: setUpLateConfirmation },
  { name: 'review', isStatic: true, setup: setUpReview },
]);
