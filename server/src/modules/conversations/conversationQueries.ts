import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { cachePreparedQuery, type Database } from '../../db/database.ts';
import { isAfterTimeCursorPlaceholder } from '../../db/pagination.ts';
import {
  attachments,
  collaborations,
  conversationAttachments,
  conversationMembers,
  conversations,
  messages,
  proposals,
  tasks,
  users,
} from '../../db/schema/index.ts';
import { agreementTextColumns, isProposalVisible, isTaskVisible } from '../../db/visibility.ts';
import { attachmentColumns } from '../attachments/schemas.ts';
import { selectParticipantColumns, selectParticipantName } from '../users/userSummary.ts';
import { readOnlyReason } from './readOnlyReason.ts';

const viewerId = sql.placeholder('viewerId');

// As a join, this makes the planner expect one row, and sort all conversations to find a page.
const otherLastReadSequence = sql<number>`(
  select other_member.last_read_sequence from ${conversationMembers} other_member
  where other_member.conversation_id = ${conversations.id} and other_member.user_id = ${users.id})`;

/** The latest proposal between the members, for a direct conversation about a task. */
function selectProposalId(): SQL<string | null> {
  return sql<
    string | null
  >`case when ${conversations.kind} = 'direct' and ${conversations.taskId} is not null then (
    select ${proposals.id} from ${proposals} join ${tasks} on ${tasks.id} = ${proposals.taskId}
    where ${proposals.taskId} = ${conversations.taskId}
      and ${proposals.proposerId} in (${conversationMembers.userId}, ${conversationMembers.otherUserId})
      and ${isProposalVisible(viewerId)}
    order by ${proposals.createdAt} desc limit 1) end`;
}

const taskTitle = sql<string | null>`case when ${collaborations.id} is null
  then ${tasks.title} else ${agreementTextColumns.title} end`;

/** Matches the name and title as the viewer reads them, so that a search discloses no hidden text. */
function matchesText(text: SQLWrapper): SQL {
  const content = sql`concat_ws(' ', ${selectParticipantName(viewerId)}, ${taskTitle})`;
  return sql`fold_text(${text}) <> '' and fold_text(${content}) like all (array(
    select '%' || word || '%' from regexp_split_to_table(fold_text(${text}), '[ -]') word))`;
}

/** Selects the viewer's conversations that satisfy `condition`, most recently active first. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type.
function buildConversationQuery(db: Database, condition: SQL | undefined) {
  return db
    .select({
      member: conversationMembers,
      kind: conversations.kind,
      otherUser: selectParticipantColumns(viewerId),
      otherLastReadSequence,
      taskId: tasks.id,
      taskTitle,
      collaboration: {
        id: collaborations.id,
        status: collaborations.status,
        deliveredAt: collaborations.deliveredAt,
      },
      proposalId: selectProposalId(),
      message: messages,
      attachment: attachmentColumns,
      readOnlyReason,
    })
    .from(conversationMembers)
    .innerJoin(conversations, eq(conversations.id, conversationMembers.conversationId))
    .innerJoin(users, eq(users.id, conversationMembers.otherUserId))
    .leftJoin(tasks, and(eq(tasks.id, conversations.taskId), isTaskVisible(viewerId)))
    .leftJoin(collaborations, eq(collaborations.conversationId, conversations.id))
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.sequence, conversations.lastSequence),
      ),
    )
    .leftJoin(conversationAttachments, eq(conversationAttachments.messageId, messages.id))
    .leftJoin(attachments, eq(attachments.id, conversationAttachments.attachmentId))
    .where(and(eq(conversationMembers.userId, viewerId), condition))
    .orderBy(desc(conversationMembers.lastMessageAt), desc(conversationMembers.conversationId));
}

export type ConversationRow = Awaited<ReturnType<typeof buildConversationQuery>>[number];

const isOnPage = and(
  eq(conversations.kind, sql`coalesce(${sql.placeholder('kind')}, ${conversations.kind})`),
  isAfterTimeCursorPlaceholder(
    conversationMembers.lastMessageAt,
    conversationMembers.conversationId,
  ),
);

export const getConversationQuery = cachePreparedQuery((db) =>
  buildConversationQuery(
    db,
    eq(conversationMembers.conversationId, sql.placeholder('conversationId')),
  ).prepare('get_conversation'),
);

export const getConversationPageQuery = cachePreparedQuery((db) =>
  buildConversationQuery(db, isOnPage)
    .limit(sql.placeholder('rowCount'))
    .prepare('get_conversation_page'),
);

export const getConversationSearchQuery = cachePreparedQuery((db) =>
  buildConversationQuery(db, and(isOnPage, matchesText(sql.placeholder('text'))))
    .limit(sql.placeholder('rowCount'))
    .prepare('search_conversations'),
);
