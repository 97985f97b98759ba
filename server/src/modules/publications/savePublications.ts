import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { publications, users } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { publishChanges } from '../../realtime/events.ts';
import { iterateInBatches } from '../../utils/iterateInBatches.ts';
import { DuplicateIndex, type Work } from './DuplicateIndex.ts';
import { MAX_PUBLICATION_COUNT, PUBLICATION_LIMIT_MESSAGE } from './limits.ts';
import { getOwnPublication, listAllPublications } from './publicationQueries.ts';
import type {
  ImportedPublication,
  ImportResult,
  PublicationInput,
  PublicationUpdate,
} from './schemas.ts';

// The user's lock guards their publications: the limit, the count and the duplicate checks.

async function updatePublicationCount(context: Context, userId: string): Promise<void> {
  await context.db
    .update(users)
    .set({ publicationCount: context.db.$count(publications, eq(publications.userId, userId)) })
    .where(eq(users.id, userId));
}

function assertNotDuplicate(work: Work, otherWorks: Work[]): void {
  if (new DuplicateIndex(otherWorks).find(work)) {
    throw new ApiError('conflict', 'This publication is already on your profile');
  }
}

async function insertPublications(
  context: Context,
  userId: string,
  existingCount: number,
  inputs: ImportedPublication[],
): Promise<{ id: string }[]> {
  if (inputs.length === 0) {
    return [];
  }
  if (existingCount + inputs.length > MAX_PUBLICATION_COUNT) {
    throw new ApiError('invalid_input', PUBLICATION_LIMIT_MESSAGE, {
      detail: `${existingCount} stored and ${inputs.length} new publications exceed ${MAX_PUBLICATION_COUNT}`,
    });
  }
  // One JSON parameter: building 2,000 rows of parameters would block the event loop.
  const { rows } = await context.db.execute<{ id: string }>(sql`
    insert into ${publications} (user_id, created_at, title, venue, year, doi, url, keywords)
    select ${userId}, ${context.clock.now()}, title, coalesce(venue, ''), year, doi, url,
      coalesce(keywords, '{}')
    from json_to_recordset(${JSON.stringify(inputs)})
      as input (title text, venue text, year integer, doi text, url text, keywords text[])
    returning id`);
  await updatePublicationCount(context, userId);
  await publishChanges(context, [{ resource: 'user', id: userId, userIds: [userId] }]);
  return rows;
}

async function updateDetails(
  context: Context,
  userId: string,
  works: (Work & { id: string })[],
): Promise<void> {
  if (works.length === 0) {
    return;
  }
  await context.db.execute(sql`
    update ${publications} set venue = input.venue, doi = input.doi, url = input.url
    from json_to_recordset(${JSON.stringify(works)}) as input (id uuid, venue text, doi text, url text)
    where ${publications.id} = input.id`);
  await publishChanges(context, [{ resource: 'user', id: userId, userIds: [userId] }]);
}

/** Returns the new publication's id. */
export function createPublication(
  context: Context,
  viewerId: string,
  input: PublicationInput,
): Promise<string> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const existingRows = await listAllPublications(context, viewerId);
    assertNotDuplicate(input, existingRows);
    return getFirstRow(await insertPublications(context, viewerId, existingRows.length, [input]))
      .id;
  });
}

/**
 * Saves the inputs that are not duplicates, or none if they would exceed the limit. A duplicate
 * gives the work that it repeats the fields that it lacks.
 */
export function importPublications(
  context: Context,
  viewerId: string,
  inputs: ImportedPublication[],
): Promise<ImportResult> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const existingRows = await listAllPublications(context, viewerId);
    const inputYears = new Set(inputs.map((input) => input.year));
    const index = new DuplicateIndex<Work>();
    for await (const row of iterateInBatches(existingRows)) {
      index.add(row);
      if (inputYears.has(row.year)) index.indexTitles(row.year);
    }
    const newInputs: ImportedPublication[] = [];
    const changedWorks = new Set<Work>();
    for await (const input of iterateInBatches(inputs)) {
      const work = index.find(input);
      if (!work) {
        index.add(input);
        newInputs.push(input);
      } else if (index.fillMissingFields(work, input)) {
        changedWorks.add(work);
      }
    }
    await updateDetails(
      context,
      viewerId,
      existingRows.filter((row) => changedWorks.has(row)),
    );
    await insertPublications(context, viewerId, existingRows.length, newInputs);
    return { importedCount: newInputs.length, duplicateCount: inputs.length - newInputs.length };
  });
}

export function updatePublication(
  context: Context,
  viewerId: string,
  publicationId: string,
  update: PublicationUpdate,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    const current = await getOwnPublication(context, viewerId, publicationId);
    const { title, venue, year, doi, url } = { ...current, ...update };
    const existingRows = await listAllPublications(context, viewerId);
    assertNotDuplicate(
      { title, venue, year, doi },
      existingRows.filter((row) => row.id !== publicationId),
    );
    await context.db
      .update(publications)
      .set({ title, venue, year, doi, url })
      .where(eq(publications.id, publicationId));
    await publishChanges(context, [{ resource: 'user', id: viewerId, userIds: [viewerId] }]);
  });
}

/** Does nothing if the viewer has no such publication, so that a retry is harmless. */
export function deletePublication(
  context: Context,
  viewerId: string,
  publicationId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockActor(context, viewerId);
    await context.db
      .delete(publications)
      .where(and(eq(publications.id, publicationId), eq(publications.userId, viewerId)));
    await updatePublicationCount(context, viewerId);
    await publishChanges(context, [{ resource: 'user', id: viewerId, userIds: [viewerId] }]);
  });
}
