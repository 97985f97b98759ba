import { sql, type SQL } from 'drizzle-orm';
import { isAcceptedAndNotCancelled } from '../../db/acceptedProposal.ts';
import {
  blocks,
  connections,
  conversationMembers,
  conversations,
  proposals,
  users,
} from '../../db/schema/index.ts';
import { isUnblocked } from '../../db/visibility.ts';

// Whether a conversation takes messages derives from live rows, so no other module updates it.

/** "unavailable" covers a suspension, a hidden profile and being blocked, so that it discloses none. */
export const READ_ONLY_REASONS = [
  'account_deleted',
  'blocked',
  'profile_hidden',
  'unavailable',
  'not_connected',
  'proposal_ended',
] as const;

export type ReadOnlyReason = (typeof READ_ONLY_REASONS)[number];

const { userId, otherUserId } = conversationMembers;

const isConnected = sql`exists (
  select from ${connections}
  where least(${connections.requesterId}, ${connections.addresseeId}) = least(${userId}, ${otherUserId})
    and greatest(${connections.requesterId}, ${connections.addresseeId}) = greatest(${userId}, ${otherUserId})
    and ${connections.status} = 'accepted')`;

const hasLiveProposal = sql`exists (
  select from ${proposals}
  where ${proposals.taskId} = ${conversations.taskId} and ${proposals.proposerId} in (${userId}, ${otherUserId})
    and (${proposals.status} = 'pending' or ${isAcceptedAndNotCancelled}) and ${proposals.hiddenAt} is null)`;

/**
 * Null if the member may send. The query must join the member's `conversation_members` row,
 * `conversations`, and the other member as `users`.
 */
export const readOnlyReason: SQL<ReadOnlyReason | null> = sql`case
  when ${users.deletedAt} is not null then 'account_deleted'
  when exists (select from ${blocks} where ${blocks.blockerId} = ${userId} and ${blocks.blockedId} = ${otherUserId}) then 'blocked'
  when exists (select from ${users} sender where sender.id = ${userId} and sender.hidden_at is not null) then 'profile_hidden'
  when not ${users.isListed} or not ${isUnblocked(userId, otherUserId)} then 'unavailable'
  when ${conversations.kind} <> 'direct' or ${isConnected} then null
  when ${conversations.taskId} is null then 'not_connected'
  when not ${hasLiveProposal} then 'proposal_ended'
end`;
