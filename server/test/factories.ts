import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../src/context.ts';
import { getFirstRow } from '../src/db/database.ts';
import {
  blocks,
  collaborations,
  connections,
  proposals,
  tasks,
  users,
  type CollaborationRow,
  type ProposalRow,
  type TaskRow,
  type UserRow,
} from '../src/db/schema/index.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { createConversation } from '../src/modules/conversations/createConversation.ts';
import { resolveTags } from '../src/modules/tags/resolveTags.ts';
import { adjustTagUserCounts } from '../src/modules/users/updateUser.ts';
import { addMilliseconds, DAY_MS, formatUtcDate } from '../src/utils/time.ts';

// Factories write straight to the database. They keep counters right and send no notifications.

export type TestUser = UserRow & { email: string; token: string };

type UserOverrides = Partial<typeof users.$inferInsert> & {
  fields?: string[];
  methods?: string[];
  instruments?: string[];
};

type TaskOverrides = Partial<typeof tasks.$inferInsert> & {
  fields?: string[];
  techniques?: string[];
  instruments?: string[];
};

/** Returns the date `dayCount` days after the clock's, as YYYY-MM-DD. */
export function getFutureDate(context: Context, dayCount: number): string {
  return formatUtcDate(addMilliseconds(context.clock.now(), dayCount * DAY_MS));
}

/** Creates a user with a complete profile and a session. */
export async function createUser(
  context: Context,
  overrides: UserOverrides = {},
): Promise<TestUser> {
  const {
    fields = ['Materials chemistry'],
    methods = [],
    instruments = [],
    ...columns
  } = overrides;
  const email = columns.email ?? `${randomUUID()}@example.org`;
  const user = getFirstRow(
    await context.db
      .insert(users)
      .values({
        email,
        displayName: 'Ada Example',
        fieldIds: await resolveTags(context, 'field', fields, 'fields'),
        methodIds: await resolveTags(context, 'method', methods, 'methods'),
        instrumentIds: await resolveTags(context, 'instrument', instruments, 'instruments'),
        createdAt: context.clock.now(),
        profileCompletedAt: context.clock.now(),
        ...columns,
      })
      .returning(),
  );
  await adjustTagUserCounts(context, undefined, user);
  return { ...user, email, token: await createSession(context, user.id) };
}

export async function createTask(
  context: Context,
  owner: { id: string },
  overrides: TaskOverrides = {},
): Promise<TaskRow> {
  const {
    fields = ['Materials chemistry'],
    techniques = [],
    instruments = [],
    ...columns
  } = overrides;
  return getFirstRow(
    await context.db
      .insert(tasks)
      .values({
        ownerId: owner.id,
        title: 'Phase analysis of eight oxide powders',
        type: 'instrument_run',
        objective: 'Find out whether the calcined powders are a single phase.',
        deliverables: 'Raw patterns and a short summary.',
        fieldIds: await resolveTags(context, 'field', fields, 'fields'),
        techniqueIds: await resolveTags(context, 'method', techniques, 'techniques'),
        instrumentIds: await resolveTags(context, 'instrument', instruments, 'instruments'),
        startDate: getFutureDate(context, 7),
        dueDate: getFutureDate(context, 35),
        createdAt: context.clock.now(),
        ...columns,
      })
      .returning(),
  );
}

export async function createProposal(
  context: Context,
  task: { id: string },
  proposer: { id: string },
  overrides: Partial<typeof proposals.$inferInsert> = {},
): Promise<ProposalRow> {
  const proposal = getFirstRow(
    await context.db
      .insert(proposals)
      .values({
        taskId: task.id,
        proposerId: proposer.id,
        approach:
          'I can measure all of the samples next week and send the fitted patterns the day after.',
        deliverables: sql`(select deliverables from ${tasks} where id = ${task.id})`,
        terms: 'An acknowledgement in the paper.',
        estimatedDate: getFutureDate(context, 21),
        createdAt: context.clock.now(),
        ...overrides,
      })
      .returning(),
  );
  if (proposal.status === 'pending' || proposal.status === 'accepted') {
    await context.db
      .update(tasks)
      .set({ proposalCount: sql`${tasks.proposalCount} + 1` })
      .where(eq(tasks.id, task.id));
  }
  return proposal;
}

/** Creates an active collaboration on `task`, with its accepted proposal and its conversation. */
export async function createCollaboration(
  context: Context,
  task: TaskRow,
  collaborator: { id: string },
  overrides: Partial<typeof collaborations.$inferInsert> = {},
): Promise<CollaborationRow> {
  const proposal = await createProposal(context, task, collaborator, { status: 'accepted' });
  await context.db.update(tasks).set({ status: 'in_progress' }).where(eq(tasks.id, task.id));
  const conversationId = await createConversation(context, {
    kind: 'collaboration',
    memberIds: [task.ownerId, collaborator.id],
    taskId: task.id,
  });
  return getFirstRow(
    await context.db
      .insert(collaborations)
      .values({
        taskId: task.id,
        proposalId: proposal.id,
        ownerId: task.ownerId,
        collaboratorId: collaborator.id,
        conversationId,
        title: task.title,
        deliverables: task.deliverables,
        approach: proposal.approach,
        terms: proposal.terms,
        dueDate: task.dueDate,
        createdAt: context.clock.now(),
        ...overrides,
      })
      .returning(),
  );
}

/** Creates an accepted connection and returns its id. */
export async function createConnection(
  context: Context,
  requester: { id: string },
  addressee: { id: string },
): Promise<string> {
  const now = context.clock.now();
  const rows = await context.db
    .insert(connections)
    .values({
      requesterId: requester.id,
      addresseeId: addressee.id,
      status: 'accepted',
      createdAt: now,
      respondedAt: now,
    })
    .returning();
  return getFirstRow(rows).id;
}

export async function createBlock(
  context: Context,
  blocker: { id: string },
  blocked: { id: string },
): Promise<void> {
  await context.db.insert(blocks).values({
    blockerId: blocker.id,
    blockedId: blocked.id,
    blockedName: sql`(select display_name from ${users} where id = ${blocked.id})`,
    createdAt: context.clock.now(),
  });
}
