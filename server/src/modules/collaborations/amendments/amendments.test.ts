import { expect, test } from 'vitest';
import {
  AMENDMENT_INPUT,
  countNotificationEvents,
  createActiveCollaboration,
  createCompletedCollaboration,
} from '../../../../test/collaborationFixtures.ts';
import { createBlock, getFutureDate } from '../../../../test/factories.ts';
import { createModerator, createSpamReport } from '../../../../test/moderationFactories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';
import { moderateCase } from '../../moderation/moderateCase.ts';

const server = setUpTestServer();

/** The owner proposes `input`. */
async function createPendingAmendment(input: object = AMENDMENT_INPUT) {
  const fixture = await createActiveCollaboration(server.context);
  const { body } = await server.as(fixture.owner).post(`${fixture.path}/amendments`, input);
  return { ...fixture, amendmentId: body.id, amendmentPath: `/amendments/${body.id}` };
}

async function listAmendments(user, path) {
  return (await server.as(user).get(`${path}/amendments`)).body.items;
}

async function hideAmendment(reporter, targetId) {
  const { context } = server;
  const reportId = await createSpamReport(context, reporter, { targetType: 'amendment', targetId });
  const moderator = await createModerator(context);
  await moderateCase(context, moderator.id, reportId, { action: 'hide', reason: 'Abuse.' });
}

test('proposeAmendment shows the partner old and new values and leaves the agreement', async () => {
  const { collaborator, collaboration, path } = await createPendingAmendment();

  expect((await server.as(collaborator).get(path)).body).toMatchObject({
    terms: collaboration.terms,
    nextAction: 'answer_amendment',
    pendingAmendment: {
      ...AMENDMENT_INPUT,
      deliverables: null,
      previous: { terms: collaboration.terms, dueDate: collaboration.dueDate },
      allowedActions: ['accept', 'decline', 'report'],
    },
  });
  expect(await countNotificationEvents(server.context, collaborator, 'amendment_proposed')).toBe(1);
});

test('proposeAmendment returns 422 when no value differs from the agreement', async () => {
  const { owner, collaboration, path } = await createActiveCollaboration(server.context);

  const input = { terms: collaboration.terms, contributionRoles: [], note: 'As before.' };

  expect((await server.as(owner).post(`${path}/amendments`, input)).status).toBe(422);
});

test('proposeAmendment returns a field error for a due date in the past', async () => {
  const { owner, path } = await createActiveCollaboration(server.context);

  const dueDate = getFutureDate(server.context, -2);
  const { body } = await server.as(owner).post(`${path}/amendments`, { dueDate });

  expect(Object.keys(body.fieldErrors)).toEqual(['dueDate']);
});

test('proposeAmendment accepts one of two simultaneous requests', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);

  const responses = await Promise.all(
    [owner, collaborator].map((user) =>
      server.as(user).post(`${path}/amendments`, AMENDMENT_INPUT),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('proposeAmendment returns 409 for a completed collaboration', async () => {
  const { owner, path } = await createCompletedCollaboration(server.context);

  expect((await server.as(owner).post(`${path}/amendments`, AMENDMENT_INPUT)).status).toBe(409);
});

test('proposeAmendment gives both members the same refusal after a block', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await createBlock(server.context, owner, collaborator);

  const toBlocker = await server.as(collaborator).post(`${path}/amendments`, AMENDMENT_INPUT);
  const toBlocked = await server.as(owner).post(`${path}/amendments`, AMENDMENT_INPUT);

  expect(toBlocker.status).toBe(403);
  expect(toBlocked.body).toEqual(toBlocker.body);
});

test('acceptAmendment applies every proposed value', async () => {
  const input = {
    terms: '',
    deliverables: 'Twenty patterns.',
    dueDate: getFutureDate(server.context, 90),
    contributionRoles: ['investigation', 'software'],
  };
  const { owner, collaborator, path, amendmentPath } = await createPendingAmendment(input);

  const { body } = await server.as(collaborator).post(`${amendmentPath}/accept`);

  expect((await server.as(owner).get(path)).body).toMatchObject({
    ...input,
    pendingAmendment: null,
    amendedAt: body.resolvedAt,
  });
});

test('acceptAmendment does not undo a later amendment when repeated', async () => {
  const { owner, collaborator, path, amendmentPath } = await createPendingAmendment();
  await server.as(collaborator).post(`${amendmentPath}/accept`);
  const later = await server.as(owner).post(`${path}/amendments`, { terms: 'First author.' });
  await server.as(collaborator).post(`/amendments/${later.body.id}/accept`);

  const repeat = await server.as(collaborator).post(`${amendmentPath}/accept`);

  expect(repeat.status).toBe(200);
  expect((await server.as(owner).get(path)).body.terms).toBe('First author.');
});

test.each([
  [{ deliverables: 'Twenty patterns.' }, false],
  [{ terms: 'Second author.' }, true],
])('acceptAmendment of %o keeps a confirmation: %s', async (input, isKept) => {
  const { collaborator, path, amendmentPath } = await createPendingAmendment(input);
  await server.as(collaborator).post(`${path}/confirm`);

  await server.as(collaborator).post(`${amendmentPath}/accept`);

  const { body } = await server.as(collaborator).get(path);
  expect(body.collaboratorConfirmedAt !== null).toBe(isKept);
});

test('acceptAmendment returns 409 after the proposer has withdrawn it', async () => {
  const { owner, collaborator, amendmentPath } = await createPendingAmendment();
  await server.as(owner).post(`${amendmentPath}/withdraw`);

  const response = await server.as(collaborator).post(`${amendmentPath}/accept`);

  expect(response).toMatchObject({ status: 409, body: { message: 'This change was withdrawn' } });
});

test('declineAmendment keeps the agreement and notifies the proposer', async () => {
  const { owner, collaborator, collaboration, path, amendmentPath } =
    await createPendingAmendment();

  await server.as(collaborator).post(`${amendmentPath}/decline`);

  expect((await server.as(owner).get(path)).body.terms).toBe(collaboration.terms);
  expect(await countNotificationEvents(server.context, owner, 'amendment_declined')).toBe(1);
});

test.each(['cancel', 'confirm'])(
  'a pending amendment lapses when both members %s',
  async (action) => {
    const { owner, collaborator, path } = await createPendingAmendment();

    await server.as(owner).post(`${path}/${action}`, {});
    await server.as(collaborator).post(`${path}/${action}`, {});

    expect(await listAmendments(owner, path)).toMatchObject([{ status: 'lapsed' }]);
  },
);

test('listAmendments pages from the newest', async () => {
  const { owner, path, amendmentId, amendmentPath } = await createPendingAmendment();
  await server.as(owner).post(`${amendmentPath}/withdraw`);
  await server.as(owner).post(`${path}/amendments`, { terms: 'First author.' });

  const first = await server.as(owner).get(`${path}/amendments?limit=1`);
  const second = await server.as(owner).get(`${path}/amendments?cursor=${first.body.nextCursor}`);

  expect(first.body.items).toMatchObject([{ terms: 'First author.' }]);
  expect(second.body.items).toMatchObject([{ id: amendmentId }]);
});

test('hiding a pending amendment lapses it and shows it only to its proposer', async () => {
  const { owner, collaborator, path, amendmentId } = await createPendingAmendment();

  await hideAmendment(collaborator, amendmentId);

  expect(await listAmendments(collaborator, path)).toEqual([]);
  expect(await listAmendments(owner, path)).toMatchObject([
    { status: 'lapsed', hiddenReason: 'Abuse.' },
  ]);
});

test('hiding an accepted amendment hides only its note from the partner', async () => {
  const { collaborator, path, amendmentId, amendmentPath } = await createPendingAmendment();
  await server.as(collaborator).post(`${amendmentPath}/accept`);

  await hideAmendment(collaborator, amendmentId);

  expect(await listAmendments(collaborator, path)).toMatchObject([
    { terms: AMENDMENT_INPUT.terms, note: null, hiddenReason: null },
  ]);
});

test('deleteAccount leaves only the agreed values of the user’s amendments', async () => {
  const { owner, collaborator, path, amendmentPath } = await createPendingAmendment();
  await server.as(collaborator).post(`${amendmentPath}/accept`);
  await server.as(owner).post(`${path}/amendments`, { terms: 'First author.' });

  await server.as(owner).delete('/me');

  expect(await listAmendments(collaborator, path)).toMatchObject([
    { status: 'accepted', terms: AMENDMENT_INPUT.terms, note: null },
  ]);
});
