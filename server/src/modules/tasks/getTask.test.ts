import { beforeEach, describe, expect, test } from 'vitest';
import {
  createBlock,
  createCollaboration,
  createProposal,
  createTask,
  createUser,
  type TestUser,
} from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { similarIdeaTaps } from '../../db/schema/index.ts';
import type { Task } from './getTask.ts';

const server = setUpTestServer();
let owner: TestUser;
let visitor: TestUser;

beforeEach(async () => {
  owner = await createUser(server.context);
  visitor = await createUser(server.context, { methods: ['X-ray diffraction'] });
});

async function readTask(user: TestUser, task: { id: string }): Promise<Task> {
  return (await server.as(user).get(`/tasks/${task.id}`)).body;
}

describe('GET /tasks/{id}', () => {
  test('lists the tags that the viewer shares', async () => {
    const task = await createTask(server.context, owner, {
      fields: ['History', 'Materials chemistry'],
      techniques: ['Rietveld refinement', 'X-ray diffraction'],
    });

    expect((await readTask(visitor, task)).sharedTags).toEqual([
      'Materials chemistry',
      'X-ray diffraction',
    ]);
  });

  test.each([
    [
      'open',
      ['invite', 'edit', 'close', 'duplicate', 'delete', 'grant', 'shareByLink'],
      ['propose', 'tap', 'ask', 'save', 'report'],
    ],
    ['in_progress', ['duplicate', 'delete', 'grant', 'shareByLink'], ['save', 'report']],
    ['completed', ['duplicate', 'delete', 'grant', 'shareByLink'], ['save', 'report']],
    ['closed', ['repost', 'duplicate', 'delete', 'grant', 'shareByLink'], ['save', 'report']],
  ] as const)('returns each role’s actions when the status is %s', async (status, ...expected) => {
    const task = await createTask(server.context, owner, { status });

    expect((await readTask(owner, task)).allowedActions).toEqual(expected[0]);
    expect((await readTask(visitor, task)).allowedActions).toEqual(expected[1]);
  });

  test.each([
    [{ status: 'pending' }, false],
    [{ status: 'withdrawn' }, true],
    [{ status: 'declined', declineCause: 'other_accepted' }, true],
    [{ status: 'declined', declineCause: 'owner' }, false],
  ] as const)('after the proposal %o allows proposing: %s', async (columns, expected) => {
    const task = await createTask(server.context, owner);
    await createProposal(server.context, task, visitor, columns);

    expect((await readTask(visitor, task)).allowedActions.includes('propose')).toBe(expected);
  });

  test('returns a proposal to its author only', async () => {
    const task = await createTask(server.context, owner);
    const { id } = await createProposal(server.context, task, visitor);

    expect(await readTask(visitor, task)).toMatchObject({
      hasApplied: true,
      viewerProposal: { id, status: 'pending' },
    });
    expect(await readTask(await createUser(server.context), task)).toMatchObject({
      hasApplied: false,
      viewerProposal: null,
    });
  });

  test('returns the viewer’s own similar-idea state', async () => {
    const task = await createTask(server.context, owner);
    await server.context.db
      .insert(similarIdeaTaps)
      .values({ taskId: task.id, userId: visitor.id, isActive: true, createdAt: new Date() });

    expect((await readTask(visitor, task)).similarIdea.active).toBe(true);
    expect((await readTask(owner, task)).similarIdea.active).toBe(false);
  });

  test('returns collaborationId to the two members only', async () => {
    const task = await createTask(server.context, owner);
    const { id } = await createCollaboration(server.context, task, visitor);

    expect((await readTask(owner, task)).collaborationId).toBe(id);
    expect((await readTask(visitor, task)).collaborationId).toBe(id);
    expect((await readTask(await createUser(server.context), task)).collaborationId).toBeNull();
  });

  test('returns a hidden task to its owner only, with the reason', async () => {
    const hidden = { hiddenAt: new Date(), hiddenReason: 'Sells authorship' };
    const task = await createTask(server.context, owner, hidden);

    expect(await readTask(owner, task)).toMatchObject({
      hiddenReason: 'Sells authorship',
      allowedActions: ['close', 'delete', 'grant'],
    });
    expect((await server.as(visitor).get(`/tasks/${task.id}`)).status).toBe(404);
  });

  test('returns 404 when the owner blocked the viewer', async () => {
    const task = await createTask(server.context, owner);
    await createBlock(server.context, owner, visitor);

    expect((await server.as(visitor).get(`/tasks/${task.id}`)).status).toBe(404);
  });
});
