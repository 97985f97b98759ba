import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, type Database } from '../../db/database.ts';
import { lockActor, lockTask } from '../../db/locks.ts';
import {
  collaborations,
  proposals,
  tasks,
  users,
  type CollaborationRow,
  type ProposalRow,
  type TaskRow,
  type UserRow,
} from '../../db/schema/index.ts';
import { isProposalVisible, isTaskVisible, type UserIdExpression } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import type { Attachment } from '../attachments/schemas.ts';
import { selectProposalFiles } from '../attachments/sharedAttachments.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';
import { hasDetailGrant, hasPrivateContent } from '../tasks/detailGrants.ts';
import { selectFromNextTask } from '../tasks/nextTask.ts';
import type { ViewedTask } from '../tasks/taskPolicy.ts';
import { selectViewerProposal } from '../tasks/viewerProposal.ts';
import { selectHasCollaboration } from '../tasks/visibleTask.ts';
import { selectListedCompletedCount } from '../users/completedCount.ts';
import { userSummaryColumns, type UserSummaryRow } from '../users/userSummary.ts';
import type { OpenNextTask } from './schemas.ts';

/** A proposal with everything that its response and its rules need. */
export interface ProposalRecord {
  proposal: ProposalRow;
  task: ViewedTask<TaskRow>;
  isTaskVisible: boolean;
  hasPrivateDetails: boolean;
  hasDetailGrant: boolean;
  openNextTask: OpenNextTask | null;
  proposer: UserSummaryRow & Pick<UserRow, 'completedCount' | 'publicationCount'>;
  sharedTags: string[];
  files: Attachment[];
  collaborationId: string | null;
  collaborationStatus: CollaborationRow['status'] | null;
  deliveredAt: Date | null;
}

function selectOpenNextTask(viewerId: UserIdExpression): SQL<OpenNextTask | null> {
  const takesProposal = sql`${tasks.status} = 'open' and ${tasks.ownerId} <> ${viewerId} and not exists (
    select from ${proposals} sent where sent.task_id = ${tasks.id} and sent.proposer_id = ${viewerId})`;
  return selectFromNextTask(
    viewerId,
    sql<OpenNextTask>`case when ${takesProposal} then json_build_object(
      'id', ${tasks.id}, 'deliverables', ${tasks.deliverables}, 'version', ${tasks.version}) end`,
  );
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type.
function buildRecordQuery(db: Database, viewerId: UserIdExpression, condition: SQL | undefined) {
  return db
    .select({
      proposal: proposals,
      task: tasks,
      viewerProposal: selectViewerProposal(viewerId),
      hasCollaboration: selectHasCollaboration(viewerId),
      isTaskVisible: isTaskVisible(viewerId),
      hasPrivateDetails: hasPrivateContent(),
      hasDetailGrant: hasDetailGrant(proposals.proposerId),
      openNextTask: selectOpenNextTask(viewerId),
      proposer: {
        ...userSummaryColumns,
        completedCount: selectListedCompletedCount(),
        publicationCount: users.publicationCount,
      },
      sharedTags: selectTagLabels(sql`${tasks.tagIds} & ${users.tagIds}`),
      files: selectProposalFiles(),
      collaborationId: collaborations.id,
      collaborationStatus: collaborations.status,
      deliveredAt: collaborations.deliveredAt,
    })
    .from(proposals)
    .innerJoin(tasks, eq(tasks.id, proposals.taskId))
    .innerJoin(users, eq(users.id, proposals.proposerId))
    .leftJoin(collaborations, eq(collaborations.proposalId, proposals.id))
    .where(and(condition, isProposalVisible(viewerId)));
}

type RecordRow = Awaited<ReturnType<typeof buildRecordQuery>>[number];

function buildRecord(
  { task, viewerProposal, hasCollaboration, ...row }: RecordRow,
  viewerId: string,
): ProposalRecord {
  return { ...row, task: { ...task, viewerId, viewerProposal, hasCollaboration } };
}

/** Lists, newest first, the proposals that match `condition` and that the viewer may read. */
export async function listProposalRecords(
  context: Context,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<ProposalRecord[]> {
  const rows = await buildRecordQuery(context.db, viewerId, condition)
    .orderBy(desc(proposals.createdAt), desc(proposals.id))
    .limit(limit);
  return rows.map((row) => buildRecord(row, viewerId));
}

const getRecordQuery = cachePreparedQuery((db) =>
  buildRecordQuery(
    db,
    sql.placeholder('viewerId'),
    eq(proposals.id, sql.placeholder('proposalId')),
  ).prepare('get_proposal_record'),
);

export async function getProposalRecord(
  context: Context,
  viewerId: string,
  proposalId: string,
): Promise<ProposalRecord> {
  const [row] = await getRecordQuery(context.db).execute({ viewerId, proposalId });
  if (!row) {
    throw createNotFoundError('proposal', proposalId);
  }
  return buildRecord(row, viewerId);
}

/** Locks both parties and the task, whose lock guards all of its proposals. Call it first. */
export async function lockProposal(
  context: Context,
  viewerId: string,
  proposalId: string,
): Promise<ProposalRecord> {
  const { proposal, task } = await getProposalRecord(context, viewerId, proposalId);
  await lockActor(context, viewerId, [task.ownerId, proposal.proposerId]);
  await lockTask(context, task.id);
  // Another transaction may have changed the proposal while the locks were awaited.
  return getProposalRecord(context, viewerId, proposalId);
}
