import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { collaborations, type CollaborationRow } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';

export type MemberRole = 'owner' | 'collaborator';

export const CONFIRMATION_COLUMN_BY_ROLE = {
  owner: 'ownerConfirmedAt',
  collaborator: 'collaboratorConfirmedAt',
} as const;

export function isCollaborationMember(userId: string): SQL {
  return sql`(${collaborations.ownerId} = ${userId} or ${collaborations.collaboratorId} = ${userId})`;
}

export function getMemberIds(collaboration: CollaborationRow): string[] {
  return [collaboration.ownerId, collaboration.collaboratorId];
}

export function getMemberRole(collaboration: CollaborationRow, memberId: string): MemberRole {
  return memberId === collaboration.ownerId ? 'owner' : 'collaborator';
}

/** The partner is the member other than `memberId`. */
export function getPartnerId(collaboration: CollaborationRow, memberId: string): string {
  return memberId === collaboration.ownerId ? collaboration.collaboratorId : collaboration.ownerId;
}

export function hasConfirmed(collaboration: CollaborationRow, memberId: string): boolean {
  const role = getMemberRole(collaboration, memberId);
  return collaboration[CONFIRMATION_COLUMN_BY_ROLE[role]] !== null;
}

export async function publishCollaborationChange(
  context: Context,
  collaboration: CollaborationRow,
  userIds = getMemberIds(collaboration),
): Promise<void> {
  await publishChanges(context, [{ resource: 'collaboration', id: collaboration.id, userIds }]);
}

/** Publishes a change to both members' completed count or rating. */
export async function publishMemberChanges(
  context: Context,
  collaboration: CollaborationRow,
): Promise<void> {
  const userIds = getMemberIds(collaboration);
  await publishChanges(
    context,
    userIds.map((id) => ({ resource: 'user', id, userIds })),
  );
}
