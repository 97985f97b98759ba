import { z } from '@hono/zod-openapi';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import {
  buildPage,
  cursorInstantSchema,
  decodeCursor,
  type Page,
  type PageRequest,
} from '../../db/pagination.ts';
import { proposals, questions, tasks } from '../../db/schema/index.ts';
import { isProposalVisible, isQuestionVisible, isTaskVisible } from '../../db/visibility.ts';
import { isTaskOverdue } from './overdueTasks.ts';
import { addTaskSummaries, taskSummaryShape } from './taskSummary.ts';

/** In ascending priority. */
const GROUPS = ['finished', 'in_progress', 'open', 'needs_owner'] as const;

export const ownTaskSchema = z
  .object({
    ...taskSummaryShape,
    group: z.enum(GROUPS),
    pendingProposalCount: z.int(),
    unansweredQuestionCount: z.int(),
    isOverdue: z.boolean(),
  })
  .openapi('OwnTask');

type OwnTask = z.infer<typeof ownTaskSchema>;

const cursorSchema = z.tuple([z.enum(GROUPS), cursorInstantSchema, z.guid()]);

function selectPriority(group: SQL | string): SQL<number> {
  return sql<number>`array_position(${sql.param(GROUPS)}::text[], ${group})`;
}

function isAfterCursor(group: SQL, cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const [cursorGroup, createdAt, id] = decodeCursor(cursor, cursorSchema);
  return sql`(${selectPriority(group)}, ${tasks.createdAt}, ${tasks.id})
    < (${selectPriority(cursorGroup)}, ${createdAt}::timestamptz, ${id}::uuid)`;
}

/** Lists the viewer's tasks by group, those that need the viewer first, and then newest first. */
export async function listOwnTasks(
  context: Context,
  viewerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<OwnTask>> {
  const isPendingProposal = and(
    eq(proposals.taskId, tasks.id),
    eq(proposals.status, 'pending'),
    isProposalVisible(viewerId),
  );
  const isUnansweredQuestion = and(
    eq(questions.taskId, tasks.id),
    eq(tasks.status, 'open'),
    isNull(questions.answeredAt),
    isQuestionVisible(viewerId),
  );
  const pendingProposalCount = sql<number>`(select count(*)::int from ${proposals} where ${isPendingProposal})`;
  const unansweredQuestionCount = sql<number>`(select count(*)::int from ${questions} where ${isUnansweredQuestion})`;
  const isOverdue = isTaskOverdue(context.clock.now());
  const groupCase = sql`case
    when ${tasks.status} = 'in_progress' then 'in_progress'
    when ${tasks.status} <> 'open' then 'finished'
    when ${isOverdue} or ${tasks.hiddenAt} is not null
      or ${pendingProposalCount} > 0 or ${unansweredQuestionCount} > 0 then 'needs_owner'
    else 'open' end`;

  const rows = await context.db
    .select({
      id: tasks.id,
      createdAt: tasks.createdAt,
      group: sql<OwnTask['group']>`${groupCase}`,
      pendingProposalCount,
      unansweredQuestionCount,
      isOverdue,
    })
    .from(tasks)
    .where(
      and(eq(tasks.ownerId, viewerId), isTaskVisible(viewerId), isAfterCursor(groupCase, cursor)),
    )
    .orderBy(desc(selectPriority(groupCase)), desc(tasks.createdAt), desc(tasks.id))
    .limit(limit + 1);
  const page = buildPage(
    rows,
    limit,
    (row) => [row.group, row.createdAt, row.id],
    (row) => row,
  );
  return { ...page, items: await addTaskSummaries(context, viewerId, page.items) };
}
