import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { offerings, type OfferingRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isOfferingVisible } from '../../db/visibility.ts';
import { ApiError, createNotFoundError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { resolveTags } from '../tags/resolveTags.ts';
import { respellOwnTags } from '../tags/respellOwnTags.ts';
import { offeringPolicy } from './offeringPolicy.ts';
import type { OfferingInput, OfferingUpdate } from './schemas.ts';

// The owner's lock guards their offerings: the limit, and edits against moderation.

export const MAX_OFFERING_COUNT = 5;

type TagColumns = Partial<Pick<OfferingRow, 'fieldIds' | 'methodIds' | 'instrumentIds'>>;

/** Converts a request to column values. A property that the request omits stays undefined. */
async function resolveColumns<Request extends OfferingUpdate>(
  context: Context,
  { fields, methods, instruments, ...columns }: Request,
): Promise<Omit<Request, 'fields' | 'methods' | 'instruments'> & TagColumns> {
  return {
    ...columns,
    fieldIds: fields && (await resolveTags(context, 'field', fields, 'fields')),
    methodIds: methods && (await resolveTags(context, 'method', methods, 'methods')),
    instrumentIds:
      instruments && (await resolveTags(context, 'instrument', instruments, 'instruments')),
  };
}

function respellTags(
  context: Context,
  viewerId: string,
  { fields, methods, instruments }: OfferingUpdate,
): Promise<void> {
  return respellOwnTags(context, viewerId, {
    field: fields,
    method: methods,
    instrument: instruments,
  });
}

async function findVisibleOffering(
  { db }: Context,
  viewerId: string,
  offeringId: string,
): Promise<OfferingRow | undefined> {
  const [offering] = await db
    .select()
    .from(offerings)
    .where(and(eq(offerings.id, offeringId), isOfferingVisible(viewerId)));
  return offering;
}

function publishProfileChange(context: Context, ownerId: string): Promise<void> {
  return publishChanges(context, [{ resource: 'user', id: ownerId, userIds: [ownerId] }]);
}

/** Returns the new offering's id. */
export function createOffering(
  context: Context,
  viewerId: string,
  input: OfferingInput,
): Promise<string> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const offeringCount = await context.db.$count(offerings, eq(offerings.ownerId, viewerId));
    if (offeringCount >= MAX_OFFERING_COUNT) {
      throw new ApiError(
        'invalid_input',
        `You can list up to ${MAX_OFFERING_COUNT} offers. Delete one to add another.`,
        { detail: `user ${viewerId} already has ${offeringCount} offerings` },
      );
    }
    const columns = await resolveColumns(context, input);
    const { id } = getFirstRow(
      await context.db
        .insert(offerings)
        .values({ ...columns, ownerId: viewerId, createdAt: context.clock.now() })
        .returning({ id: offerings.id }),
    );
    await respellTags(context, viewerId, input);
    await publishProfileChange(context, viewerId);
    return id;
  });
}

export function updateOffering(
  context: Context,
  viewerId: string,
  offeringId: string,
  update: OfferingUpdate,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const offering = await findVisibleOffering(context, viewerId, offeringId);
    if (!offering) {
      throw createNotFoundError('offer', offeringId);
    }
    assertAllowed(offeringPolicy, { ...offering, viewerId }, 'edit');
    if (Object.keys(update).length === 0) {
      return;
    }
    const columns = await resolveColumns(context, update);
    await context.db.update(offerings).set(columns).where(eq(offerings.id, offeringId));
    await respellTags(context, viewerId, update);
    await publishProfileChange(context, viewerId);
  });
}

/** Does nothing if the viewer can see no such offering, so that a retry is harmless. */
export function deleteOffering(
  context: Context,
  viewerId: string,
  offeringId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const offering = await findVisibleOffering(context, viewerId, offeringId);
    if (offering) {
      assertAllowed(offeringPolicy, { ...offering, viewerId }, 'delete');
      await context.db.delete(offerings).where(eq(offerings.id, offeringId));
      await publishProfileChange(context, viewerId);
    }
  });
}
