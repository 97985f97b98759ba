import { expect, test } from 'vitest';
import { AMENDMENT_INPUT, createActiveCollaboration } from '../../../test/collaborationFixtures.ts';
import { createProposal, createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { HIDDEN_TEXT_NOTICE } from '../../db/visibility.ts';
import { hideTarget, restoreTarget } from './hideTarget.ts';

const server = setUpTestServer();

function hide(targetType, targetId) {
  return hideTarget(server.context, { targetType, targetId }, 'Patient data.');
}

async function createProposalOnHiddenTask() {
  const task = await createTask(server.context, await createUser(server.context));
  const proposer = await createUser(server.context);
  const proposal = await createProposal(server.context, task, proposer);
  await hide('task', task.id);
  return { task, api: server.as(proposer), path: `/proposals/${proposal.id}` };
}

test('a hidden task leaves a notice in the collaboration and its chat header', async () => {
  const { collaborator, task, collaboration, path } = await createActiveCollaboration(
    server.context,
  );
  const api = server.as(collaborator);

  await hide('task', task.id);

  expect((await api.get(path)).body).toMatchObject({
    title: HIDDEN_TEXT_NOTICE,
    deliverables: HIDDEN_TEXT_NOTICE,
    approach: collaboration.approach,
  });
  const chat = await api.get(`/conversations/${collaboration.conversationId}`);
  expect(chat.body.taskTitle).toBe(HIDDEN_TEXT_NOTICE);
});

test('a hidden proposal leaves a notice in place of the approach and terms', async () => {
  const { owner, collaboration, path } = await createActiveCollaboration(server.context);

  await hide('proposal', collaboration.proposalId);

  expect((await server.as(owner).get(path)).body).toMatchObject({
    title: collaboration.title,
    approach: HIDDEN_TEXT_NOTICE,
    terms: HIDDEN_TEXT_NOTICE,
  });
});

test('an amendment cannot be accepted while its text is hidden', async () => {
  const { owner, collaborator, collaboration, path } = await createActiveCollaboration(
    server.context,
  );
  const { body } = await server.as(collaborator).post(`${path}/amendments`, AMENDMENT_INPUT);

  await hide('proposal', collaboration.proposalId);

  expect((await server.as(owner).post(`/amendments/${body.id}/accept`)).status).toBe(409);
});

test('hiding a task tells a pending proposer that the proposal is on hold', async () => {
  const { api, path } = await createProposalOnHiddenTask();

  expect((await api.get(path)).body).toMatchObject({ status: 'pending', isOnHold: true });
  expect((await api.get('/notifications')).body.items).toMatchObject([
    { type: 'proposal_on_hold' },
  ]);
});

test('restoring the task ends the hold', async () => {
  const { task, api, path } = await createProposalOnHiddenTask();

  await restoreTarget(server.context, { targetType: 'task', targetId: task.id });

  expect((await api.get(path)).body.isOnHold).toBe(false);
});
