import { sql } from 'drizzle-orm';
import { getFirstRow } from '../../src/db/database.ts';
import type { Model } from './model.ts';

/** The states that the runs must reach for the invariants to mean something. */
const STATE_QUERIES = {
  completedCollaboration: sql`collaborations where status = 'completed'`,
  cancelledCollaboration: sql`collaborations where status = 'cancelled'`,
  acceptedAmendment: sql`amendments where status = 'accepted'`,
  lapsedAmendment: sql`amendments where status = 'lapsed'`,
  deliveredCollaboration: sql`collaborations where delivered_at is not null`,
  releasedReview: sql`reviews where released_at is not null`,
  similarIdeaMatch: sql`conversations where kind = 'similar_idea'`,
  message: sql`messages`,
  suspension: sql`moderation_actions where action = 'suspend'`,
  hiddenTarget: sql`moderation_actions where action = 'hide'`,
  deletedCollaborator: sql`
    users u where deleted_at is not null
      and exists (select from collaborations where u.id in (owner_id, collaborator_id))`,
};

export async function countReachedStates({ server }: Model): Promise<Record<string, number>> {
  const columns = Object.entries(STATE_QUERIES).map(
    ([name, source]) => sql`(select count(*)::int from ${source}) as ${sql.identifier(name)}`,
  );
  const { rows } = await server.context.db.execute<Record<string, number>>(
    sql`select ${sql.join(columns, sql`, `)}`,
  );
  return getFirstRow(rows);
}
