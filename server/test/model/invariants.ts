import { sql, type SQL } from 'drizzle-orm';
import { expect } from 'vitest';
import { collaborations, messages, reviews, users } from '../../src/db/schema/index.ts';
import { DAY_MS } from '../../src/utils/time.ts';
import { getUser, type Model } from './model.ts';

export const REVIEW_WINDOW_MS = 14 * DAY_MS;

// Each query returns the ids of the rows that violate its invariant. They share no code with the
// server, so that one mistake cannot affect both.
const VIOLATION_QUERIES: Record<string, SQL> = {
  'proposalCount counts accepted and visible pending proposals': sql`
    select id from tasks t where proposal_count <> (
      select count(*) from proposals p join users u on u.id = proposer_id
      where task_id = t.id
        and not exists (select from collaborations c where c.proposal_id = p.id and c.status = 'cancelled')
        and (p.status = 'accepted' or (p.status = 'pending' and p.hidden_at is null and u.is_listed)))`,
  'similarCount counts active taps': sql`
    select id from tasks t
    where similar_count <> (select count(*) from similar_idea_taps where task_id = t.id and is_active)`,
  'reviewCount and ratingSum cover released reviews that are not hidden': sql`
    select id from users u where (review_count, rating_sum) <> (
      select count(*), coalesce(sum(rating), 0) from reviews
      where subject_id = u.id and released_at is not null and hidden_at is null)`,
  'completedCount counts completed collaborations': sql`
    select id from users u where completed_count <> (
      select count(*) from collaborations
      where status = 'completed' and u.id in (owner_id, collaborator_id) and u.deleted_at is null)`,
  'followerCount, followingCount and publicationCount count their rows': sql`
    select id from users u
    where follower_count <> (select count(*) from follows where followee_id = u.id)
      or following_count <> (select count(*) from follows where follower_id = u.id)
      or publication_count <> (select count(*) from publications where user_id = u.id)`,
  'a tag counts its listed users': sql`
    select id from tags left join (
      select unnest(tag_ids) as id, count(*) from users where is_listed group by 1) listed using (id)
    where user_count <> coalesce(count, 0)`,
  'every tag of a user or task exists': sql`
    select unnest(tag_ids) from users union select unnest(tag_ids) from tasks except select id from tags`,
  'message sequences run from 1 to lastSequence': sql`
    select id from conversations c where (last_sequence, last_sequence) <> (
      select count(*), coalesce(max(sequence), 0) from messages where conversation_id = c.id)`,
  'unreadCount counts the messages after the read position': sql`
    select id from conversation_members m join conversations c on c.id = conversation_id
    where not (kind = 'similar_idea' and last_sequence = 0 and unread_count = 1) and unread_count <> (
      select count(*) from messages
      where conversation_id = c.id and sender_id <> m.user_id and sequence > last_read_sequence)`,
  'the search index holds the listed users and the open tasks that are not hidden': sql`
    select id from search_documents full join (
      select id from users where is_listed
      union select id from tasks where status = 'open' and hidden_at is null) expected using (id)
    where search_documents.id is null or expected.id is null`,

  'a task has one active collaboration if it is in progress, and otherwise none': sql`
    select id from tasks t where (status = 'in_progress')::int <> (
      select count(*) from collaborations where task_id = t.id and status = 'active')`,
  'a task has one completed collaboration if it is completed, and otherwise none': sql`
    select id from tasks t where (status = 'completed')::int <> (
      select count(*) from collaborations where task_id = t.id and status = 'completed')`,
  'only an open task has pending proposals': sql`
    select p.id from proposals p join tasks t on t.id = task_id
    where p.status = 'pending' and t.status <> 'open'`,
  'an accepted proposal has a collaboration': sql`
    select id from proposals where status = 'accepted' except select proposal_id from collaborations`,
  'a collaboration is completed exactly if both members confirmed': sql`
    select id from collaborations
    where (status = 'completed') <> (owner_confirmed_at is not null and collaborator_confirmed_at is not null)`,
  'only an active collaboration has a pending amendment': sql`
    select a.id from amendments a join collaborations c on c.id = collaboration_id
    where a.status = 'pending' and c.status <> 'active'`,
  'a pending amendment shows the current agreement as its previous values': sql`
    select a.id from amendments a join collaborations c on c.id = collaboration_id
    where a.status = 'pending'
      and (previous_terms, previous_deliverables, previous_due_date, previous_contribution_roles)
        <> (c.terms, c.deliverables, c.due_date, c.contribution_roles)`,
  'an open escalation belongs to a confirmation that only the collaborator has given': sql`
    select id from reports where target_type = 'collaboration' and status = 'open'
    except select escalation_id from collaborations
    where collaborator_confirmed_at is not null and owner_confirmed_at is null and delivered_at is null`,
  'a delivered collaboration is cancelled, and was decided after the owner had their turn': sql`
    select id from collaborations c where delivered_at is not null and not (status = 'cancelled' and exists (
      select from reports r where r.id = escalation_id and r.status = 'resolved'
        and (statement_at is not null or delivered_at >= r.created_at + interval '168 hours')))`,
  'a collaboration that no member cancelled was delivered, and its task is closed': sql`
    select c.id from collaborations c join tasks t on t.id = task_id
    where c.status = 'cancelled' and cancelled_by_id is null and (delivered_at is null or t.status <> 'closed')`,
  'a reply is by the subject of a released review': sql`
    select id from review_replies reply join reviews r using (id)
    where reply.author_id <> subject_id or released_at is null`,
  'a review is submitted within 14 days of a completion': sql`
    select r.id from reviews r join collaborations c on c.id = collaboration_id
    where c.status <> 'completed' or submitted_at >= completed_at + interval '336 hours'`,

  'a user has at most one similar-idea conversation per task with an existing partner': sql`
    select user_id from conversation_members join conversations c on c.id = conversation_id
    join users partner on partner.id = other_user_id and partner.deleted_at is null
    where kind = 'similar_idea' group by user_id, task_id having count(*) > 1`,
  'a match is mutual': sql`
    select task_id from similar_idea_taps a where matched_user_id is not null and not exists (
      select from similar_idea_taps b
      where (b.task_id, b.user_id, b.matched_user_id, b.conversation_id)
        = (a.task_id, a.matched_user_id, a.user_id, a.conversation_id))`,
  'a blocked pair has no follow and no standing connection': sql`
    select blocker_id from blocks join (
      select follower_id, followee_id from follows
      union select requester_id, addressee_id from connections where status <> 'declined') pair (a, b)
    on (a, b) in ((blocker_id, blocked_id), (blocked_id, blocker_id))`,

  'a deleted user has no active collaboration': sql`
    select c.id from collaborations c join users u on u.id in (owner_id, collaborator_id)
    where status = 'active' and deleted_at is not null`,
  ...Object.fromEntries(
    Object.entries({
      tasks: sql`select owner_id from tasks where status = 'open' or title <> ''`,
      proposals: sql`select proposer_id from proposals where approach <> ''`,
      questions: sql`select asker_id from questions union select owner_id from questions join tasks t on t.id = task_id`,
      messages: sql`select sender_id from messages where body <> ''`,
      reviews: sql`select unnest(array[author_id, subject_id]) from reviews`,
      'amendment notes': sql`select proposer_id from amendments where note is not null or status <> 'accepted'`,
      statements: sql`select target_user_id from reports where statement is not null`,
      taps: sql`select unnest(array[user_id, matched_user_id]) from similar_idea_taps`,
      follows: sql`select unnest(array[follower_id, followee_id]) from follows`,
      connections: sql`select unnest(array[requester_id, addressee_id]) from connections`,
      blocks: sql`select unnest(array[blocker_id, blocked_id]) from blocks`,
      invitations: sql`select user_id from invitations`,
      'saved tasks': sql`select user_id from saved_tasks`,
      notifications: sql`select user_id from notifications`,
      preferences: sql`select user_id from notification_preferences`,
      sessions: sql`select user_id from sessions`,
    }).map(([name, userIds]) => [
      `a deleted user has no ${name}`,
      sql`select id from users where deleted_at is not null and id in (${userIds})`,
    ]),
  ),
};

const ALL_VIOLATIONS_QUERY = sql.join(
  Object.entries(VIOLATION_QUERIES).map(
    ([invariant, query]) =>
      sql`select ${invariant}::text as invariant, id::text from (${query}) violation (id)`,
  ),
  sql` union all `,
);

export async function assertDatabaseInvariants({ server }: Model): Promise<void> {
  const { rows } = await server.context.db.execute(ALL_VIOLATIONS_QUERY);
  expect(rows).toEqual([]);
}

/** Returns the acknowledged reviews that have no counterpart and whose window is still open. */
async function findBlindReviews(model: Model): Promise<Model['reviews']> {
  const { db, clock } = model.server.context;
  const rows = await db.select().from(collaborations);
  const blindIds = rows
    .filter(({ completedAt }) => Number(completedAt) + REVIEW_WINDOW_MS > clock.now().getTime())
    .map(({ id }) => id)
    .filter((id) => model.reviews.filter((review) => review.collaborationId === id).length === 1);
  return model.reviews.filter((review) => blindIds.includes(review.collaborationId));
}

/** Asserts that no blind review reaches its subject. Returns the number of reviews checked. */
export async function assertReviewsAreBlind(model: Model): Promise<number> {
  const blindReviews = model.reviews.length === 0 ? [] : await findBlindReviews(model);
  for (const { id, collaborationId, subjectId } of blindReviews) {
    const subject = model.server.as(getUser(model, subjectId));
    const paths = [`/collaborations/${collaborationId}`, `/users/${subjectId}/reviews`];
    for (const { body } of await Promise.all(paths.map((path) => subject.get(path)))) {
      expect(JSON.stringify(body), 'a review is visible early').not.toContain(id);
    }
  }
  return blindReviews.length;
}

/** Call it after the jobs have run: every review that is not blind must then be released. */
export async function assertAcknowledgedWritesAreStored(model: Model): Promise<void> {
  const { db } = model.server.context;
  const deletedUsers = await db
    .select()
    .from(users)
    .where(sql`${users.deletedAt} is not null`);
  const blindReviews = await findBlindReviews(model);
  const expectedReviews = model.reviews
    .filter(({ subjectId }) => !deletedUsers.some(({ id }) => id === subjectId))
    .map((review) => [review.id, blindReviews.includes(review) ? 'blind' : 'released']);
  const storedReviews = (await db.select().from(reviews)).map(({ id, releasedAt }) => [
    id,
    releasedAt ? 'released' : 'blind',
  ]);
  expect(Object.fromEntries(storedReviews)).toEqual(Object.fromEntries(expectedReviews));

  const storedMessageIds = (await db.select().from(messages)).map(({ id }) => id);
  expect(storedMessageIds).toEqual(expect.arrayContaining([...model.messageIds]));
}
