import { sql } from 'drizzle-orm';
import { collaborations, proposals } from './schema/index.ts';

/** A row of `proposals` keeps the status "accepted" when its collaboration is cancelled. */
export const isAcceptedAndNotCancelled = sql`(${proposals.status} = 'accepted' and not exists (
  select from ${collaborations}
  where ${collaborations.proposalId} = ${proposals.id} and ${collaborations.status} = 'cancelled'))`;
