import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow } from '../../src/db/database.ts';
import type { TestUser } from '../factories.ts';
import type { TestServer } from '../testServer.ts';

/** What the clients know: their accounts, and the writes that the server acknowledged. */
export interface Model {
  server: TestServer;
  moderator: TestUser;
  usersById: Map<string, TestUser>;
  reviews: { id: string; collaborationId: string; authorId: string; subjectId: string }[];
  messageIds: Set<string>;
  /** The values of agreements that each user wrote or read before committing to them. */
  seenValueKeys: Set<string>;
}

/** A row that a command can act on, with the user who created it and the user who answers it. */
export interface Target {
  id: string;
  userId: string;
  otherUserId: string;
}

const ACTIVE_USER_IDS = sql`(select id from users where is_listed and not is_moderator)`;

// Each query returns id, userId, otherUserId and a time to order by.
const TARGET_QUERIES = {
  userPairs: sql`
    select b.id, a.id, b.id, a.created_at from users a, users b
    where a.id <> b.id and a.id in ${ACTIVE_USER_IDS} and b.id in ${ACTIVE_USER_IDS}`,
  openTasks: sql`
    select t.id, t.owner_id, u.id, t.created_at from tasks t, users u
    where t.status = 'open' and t.hidden_at is null and u.id <> t.owner_id
      and t.owner_id in ${ACTIVE_USER_IDS} and u.id in ${ACTIVE_USER_IDS}`,
  taps: sql`select task_id, user_id, user_id, created_at from similar_idea_taps where is_active`,
  pendingProposals: sql`
    select p.id, proposer_id, owner_id, p.created_at from proposals p join tasks t on t.id = task_id
    where p.status = 'pending'`,
  openQuestions: sql`
    select q.id, asker_id, owner_id, q.created_at from questions q join tasks t on t.id = task_id
    where answered_at is null`,
  confirmingMembers: sql`
    select id, member.*, created_at from collaborations,
      lateral (
        select owner_id, collaborator_id where owner_confirmed_at is null
        union select collaborator_id, owner_id where collaborator_confirmed_at is null) member
    where status = 'active'`,
  pendingAmendments: sql`
    select a.id, proposer_id, case proposer_id when owner_id then collaborator_id else owner_id end, a.created_at
    from amendments a join collaborations c on c.id = collaboration_id where a.status = 'pending'`,
  answeringMembers: sql`
    select c.id, case proposer_id when owner_id then collaborator_id else owner_id end, proposer_id, a.created_at
    from amendments a join collaborations c on c.id = collaboration_id where a.status = 'pending'`,
  unansweredConfirmations: sql`
    select id, collaborator_id, owner_id, collaborator_confirmed_at from collaborations
    where collaborator_confirmed_at is not null and escalation_id is null
      and (status = 'active' or cancelled_by_id = owner_id) and collaborator_id in ${ACTIVE_USER_IDS}`,
  escalatedOwners: sql`
    select target_id, target_user_id, reporter_id, created_at from reports
    where target_type = 'collaboration' and status = 'open' and statement_at is null`,
  openEscalations: sql`
    select id, reporter_id, target_user_id, created_at from reports
    where target_type = 'collaboration' and status = 'open'`,
  reviewingMembers: sql`
    select id, author_id, subject_id, completed_at from collaborations c,
      lateral (values (owner_id, collaborator_id), (collaborator_id, owner_id)) member (author_id, subject_id)
    where status = 'completed' and author_id in ${ACTIVE_USER_IDS}
      and not exists (select from reviews where collaboration_id = c.id and author_id = member.author_id)`,
  reviews: sql`select id, author_id, subject_id, submitted_at from reviews where author_id is not null`,
  follows: sql`select followee_id, follower_id, followee_id, created_at from follows`,
  blocks: sql`select blocked_id, blocker_id, blocked_id, created_at from blocks`,
  connections: sql`select id, requester_id, addressee_id, created_at from connections`,
  conversations: sql`
    select conversation_id, user_id, other_user_id, last_message_at from conversation_members
    where user_id in ${ACTIVE_USER_IDS}`,
  messages: sql`
    select id, sender_id, other_user_id, sent_at from messages m
    join conversation_members c on c.conversation_id = m.conversation_id and user_id = sender_id`,
  suspensions: sql`
    select r.id, reporter_id, u.id, r.created_at from reports r join users u on u.id = target_user_id
    where u.suspended_at is not null`,
  hiddenTargets: sql`
    select r.id, reporter_id, reporter_id, r.created_at from reports r
    where (
      select action from moderation_actions a where a.target_id = r.target_id and action in ('hide', 'restore')
      order by sequence desc limit 1) = 'hide'`,
} satisfies Record<string, SQL>;

export type TargetKind = keyof typeof TARGET_QUERIES;

export type Targets = Record<TargetKind, Target[]>;

/** Reads the rows that commands can act on, newest first. */
export async function readTargets({ server }: Model): Promise<Targets> {
  const columns = Object.entries(TARGET_QUERIES).map(
    ([kind, query]) => sql`(
      select coalesce(json_agg(target order by time desc, actor.created_at, other.created_at), '[]')
      from (${query}) target (id, "userId", "otherUserId", time)
      join users actor on actor.id = "userId" join users other on other.id = "otherUserId"
    ) as ${sql.identifier(kind)}`,
  );
  const { rows } = await server.context.db.execute<Targets>(
    sql`select ${sql.join(columns, sql`, `)}`,
  );
  return getFirstRow(rows);
}

export function getUser(model: Model, userId: string): TestUser {
  const user = userId === model.moderator.id ? model.moderator : model.usersById.get(userId);
  if (!user) {
    throw new Error(`user ${userId} is not in the model`);
  }
  return user;
}
