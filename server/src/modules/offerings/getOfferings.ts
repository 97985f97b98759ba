import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { offerings, users } from '../../db/schema/index.ts';
import { isOfferingVisible } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { listAllowedActions } from '../../policy.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';
import { assertProfileVisible } from '../users/assertProfileVisible.ts';
import { buildUserSummary, userSummaryColumns } from '../users/userSummary.ts';
import { offeringPolicy } from './offeringPolicy.ts';
import type { Offering } from './schemas.ts';

/** Oldest first. */
async function listVisibleOfferings(
  { db }: Context,
  viewerId: string,
  condition: SQL,
): Promise<Offering[]> {
  const rows = await db
    .select({
      offering: offerings,
      owner: userSummaryColumns,
      fields: selectTagLabels(offerings.fieldIds),
      methods: selectTagLabels(offerings.methodIds),
      instruments: selectTagLabels(offerings.instrumentIds),
    })
    .from(offerings)
    .innerJoin(users, eq(users.id, offerings.ownerId))
    .where(and(condition, isOfferingVisible(viewerId)))
    .orderBy(offerings.createdAt, offerings.id);
  return rows.map(({ offering, owner, ...tagLabels }) => ({
    id: offering.id,
    owner: buildUserSummary(owner),
    title: offering.title,
    description: offering.description,
    ...tagLabels,
    workMode: offering.workMode,
    country: offering.country,
    isAvailable: offering.isAvailable,
    hiddenReason: offering.hiddenReason,
    createdAt: offering.createdAt.toISOString(),
    allowedActions: listAllowedActions(offeringPolicy, { ...offering, viewerId }),
  }));
}

export async function getOffering(
  context: Context,
  viewerId: string,
  offeringId: string,
): Promise<Offering> {
  const [offering] = await listVisibleOfferings(context, viewerId, eq(offerings.id, offeringId));
  if (!offering) {
    throw createNotFoundError('offer', offeringId);
  }
  return offering;
}

/** Keeps the order of `offeringIds`, and omits those that the viewer may not see. */
export async function listOfferingsByIds(
  context: Context,
  viewerId: string,
  offeringIds: string[],
): Promise<Offering[]> {
  const items = await listVisibleOfferings(context, viewerId, inArray(offerings.id, offeringIds));
  return offeringIds.flatMap((id) => items.filter((offering) => offering.id === id));
}

export async function listUserOfferings(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<Offering[]> {
  await assertProfileVisible(context, viewerId, userId);
  return listVisibleOfferings(context, viewerId, eq(offerings.ownerId, userId));
}
