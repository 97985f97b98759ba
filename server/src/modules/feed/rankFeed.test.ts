import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBlock, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import {
  invitations,
  tags,
  tasks,
  users,
  type TagKind,
  type TaskRow,
} from '../../db/schema/index.ts';
import { addMilliseconds, HOUR_MS } from '../../utils/time.ts';
import { getFeedPage } from './getFeedPage.ts';

const server = setUpTestServer();

const NOW = new Date('2030-06-01T00:00:00Z');
const WEEK_MS = 168 * HOUR_MS;
// Few distinct ages and tags, so that ties are frequent.
const AGES_MS = [0, HOUR_MS, WEEK_MS - 1, WEEK_MS, WEEK_MS + 1, 2 * WEEK_MS, 20 * WEEK_MS];
const TAG_COUNT_PER_KIND = 4;

type Expertise = Pick<TaskRow, 'fieldIds' | 'techniqueIds' | 'instrumentIds'>;
type GeneratedTask = Expertise &
  Pick<TaskRow, 'id' | 'ownerId' | 'status' | 'createdAt' | 'hiddenAt' | 'visibility'> & {
    /** The viewer is invited. */
    isInvited: boolean;
  };

interface FeedEntry {
  id: string;
  score: number;
}

async function listTagIds(kind: TagKind, tagCount: number): Promise<number[]> {
  const rows = await server.context.db
    .select({ id: tags.id })
    .from(tags)
    .where(eq(tags.kind, kind))
    .orderBy(tags.id)
    .limit(tagCount);
  return rows.map((row) => row.id);
}

async function createTagIdsArbitrary(kind: TagKind): Promise<fc.Arbitrary<number[]>> {
  return fc.shuffledSubarray(await listTagIds(kind, TAG_COUNT_PER_KIND), { maxLength: 2 });
}

/** Returns owners whose tasks `viewer` must not see. */
async function createExcludedOwnerIds(viewer: { id: string }): Promise<string[]> {
  const blocker = await createUser(server.context);
  const blockedUser = await createUser(server.context);
  const suspendedUser = await createUser(server.context, { suspendedAt: NOW });
  await createBlock(server.context, blocker, viewer);
  await createBlock(server.context, viewer, blockedUser);
  return [viewer.id, blocker.id, blockedUser.id, suspendedUser.id];
}

/** Returns `usualValue` nine times out of ten. */
function createSkewedArbitrary<Value>(usualValue: Value, rareValues: Value[]): fc.Arbitrary<Value> {
  return fc.oneof(
    { weight: 9, arbitrary: fc.constant(usualValue) },
    { weight: 1, arbitrary: fc.constantFrom(...rareValues) },
  );
}

function countShared(first: number[], second: number[]): number {
  return first.filter((id) => second.includes(id)).length;
}

function rankByFormula(listedTasks: GeneratedTask[], expertise: Expertise): FeedEntry[] {
  return listedTasks
    .map((task) => ({
      ...task,
      score:
        3 * countShared(task.fieldIds, expertise.fieldIds) +
        2 * countShared(task.techniqueIds, expertise.techniqueIds) +
        2 * countShared(task.instrumentIds, expertise.instrumentIds) +
        (NOW.getTime() - task.createdAt.getTime() <= WEEK_MS ? 1 : 0),
    }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        second.createdAt.getTime() - first.createdAt.getTime() ||
        (second.id > first.id ? 1 : -1),
    )
    .map(({ id, score }) => ({ id, score }));
}

async function replaceTasks(generatedTasks: GeneratedTask[], viewerId: string): Promise<void> {
  const text = { title: 'Title', objective: 'Objective', deliverables: 'Deliverables' };
  const dates = { startDate: '2030-07-01', dueDate: '2030-08-01' };
  await server.context.db.delete(invitations);
  await server.context.db.delete(tasks);
  await server.context.db
    .insert(tasks)
    .values(generatedTasks.map((task) => ({ ...task, ...text, ...dates, type: 'other' as const })));
  for (const { id } of generatedTasks.filter((task) => task.isInvited)) {
    await server.context.db
      .insert(invitations)
      .values({ taskId: id, userId: viewerId, createdAt: NOW });
  }
}

/** Advances the clock between pages, which must not affect the result. */
async function readAllPages(viewerId: string, limit: number): Promise<FeedEntry[]> {
  server.clock.freeze(NOW);
  const entries: FeedEntry[] = [];
  let cursor: string | undefined;
  do {
    const page = await getFeedPage(server.context, viewerId, { cursor, limit });
    entries.push(...page.items.map(({ id, score }) => ({ id, score })));
    cursor = page.nextCursor ?? undefined;
    server.clock.advance(HOUR_MS);
  } while (cursor);
  return entries;
}

test('getFeedPage equals the formula over all pages for any tasks, expertise and limit', async () => {
  const viewer = await createUser(server.context);
  const owner = await createUser(server.context);
  const expertiseShape = {
    fieldIds: await createTagIdsArbitrary('field'),
    techniqueIds: await createTagIdsArbitrary('method'),
    instrumentIds: await createTagIdsArbitrary('instrument'),
  };
  const taskArbitrary = fc.record({
    ...expertiseShape,
    id: fc.uuid(),
    ownerId: createSkewedArbitrary(owner.id, await createExcludedOwnerIds(viewer)),
    status: createSkewedArbitrary<TaskRow['status']>('open', [
      'in_progress',
      'completed',
      'closed',
    ]),
    hiddenAt: createSkewedArbitrary(null, [NOW]),
    visibility: fc.constantFrom<TaskRow['visibility']>('members', 'link', 'invited'),
    isInvited: fc.constantFrom(false, false, true),
    createdAt: fc.constantFrom(...AGES_MS).map((ageMs) => addMilliseconds(NOW, -ageMs)),
  });

  const property = fc.asyncProperty(
    fc.uniqueArray(taskArbitrary, {
      selector: ({ id }) => id,
      minLength: 1,
      maxLength: 50,
      size: 'max',
    }),
    fc.record(expertiseShape),
    fc.integer({ min: 1, max: 6 }),
    async (generatedTasks, expertise, limit) => {
      await replaceTasks(generatedTasks, viewer.id);
      const { fieldIds, techniqueIds: methodIds, instrumentIds } = expertise;
      await server.context.db
        .update(users)
        .set({ fieldIds, methodIds, instrumentIds })
        .where(eq(users.id, viewer.id));
      const listedTasks = generatedTasks.filter(
        (task) =>
          task.status === 'open' &&
          task.ownerId === owner.id &&
          !task.hiddenAt &&
          (task.visibility !== 'invited' || task.isInvited),
      );

      const entries = await readAllPages(viewer.id, limit);

      expect(entries).toEqual(rankByFormula(listedTasks, expertise));
    },
  );

  await fc.assert(property, { seed: 20_300_601, numRuns: 100 });
}, 120_000);

test('getFeedPage equals the formula for a viewer with too many tags to look up one by one', async () => {
  const fieldIds = await listTagIds('field', 1);
  const methodIds = await listTagIds('method', 30);
  const instrumentIds = await listTagIds('instrument', 30);
  const viewer = await createUser(server.context, { fieldIds, methodIds, instrumentIds });
  const owner = await createUser(server.context);
  const listedTasks = Array.from({ length: 12 }, (_, index): GeneratedTask => ({
    id: crypto.randomUUID(),
    ownerId: owner.id,
    status: 'open',
    hiddenAt: null,
    visibility: 'members',
    isInvited: false,
    createdAt: addMilliseconds(NOW, index < 6 ? 0 : -2 * WEEK_MS),
    fieldIds: index % 2 === 0 ? fieldIds : [],
    techniqueIds: methodIds.slice(index, index + (index % 5)),
    instrumentIds: [],
  }));
  await replaceTasks(listedTasks, viewer.id);

  const entries = await readAllPages(viewer.id, 2);

  expect(entries).toEqual(
    rankByFormula(listedTasks, { fieldIds, techniqueIds: methodIds, instrumentIds }),
  );
});
