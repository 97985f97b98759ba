import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { collaborations, milestones } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../errors.ts';
import { isCollaborationMember } from './members.ts';
import type { Milestone } from './schemas.ts';

const milestoneColumns = {
  id: milestones.id,
  collaborationId: milestones.collaborationId,
  title: milestones.title,
  dueDate: milestones.dueDate,
  done: milestones.done,
  position: milestones.position,
};

/** The caller must have checked that the viewer is a member. */
export function listMilestones(context: Context, collaborationId: string): Promise<Milestone[]> {
  return context.db
    .select(milestoneColumns)
    .from(milestones)
    .where(eq(milestones.collaborationId, collaborationId))
    .orderBy(milestones.position, milestones.createdAt, milestones.id);
}

export async function getMilestone(
  context: Context,
  viewerId: string,
  milestoneId: string,
): Promise<Milestone> {
  const [milestone] = await context.db
    .select(milestoneColumns)
    .from(milestones)
    .innerJoin(collaborations, eq(collaborations.id, milestones.collaborationId))
    .where(and(eq(milestones.id, milestoneId), isCollaborationMember(viewerId)));
  if (!milestone) {
    throw createNotFoundError('milestone', milestoneId);
  }
  return milestone;
}
