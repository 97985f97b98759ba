import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { publications } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../errors.ts';
import { assertProfileVisible } from '../users/assertProfileVisible.ts';
import { buildDoiUrl } from './links.ts';
import type { Citation, Publication } from './schemas.ts';

const cursorSchema = z.tuple([z.int32(), z.guid()]);

const { id, title, venue, year, doi, url } = publications;
const publicationColumns = { id, title, venue, year, doi, url };

type PublicationRow = Citation & { id: string };

function buildPublication(row: PublicationRow): Publication {
  return { ...row, link: row.doi ? buildDoiUrl(row.doi) : row.url };
}

export function listAllPublications(context: Context, userId: string): Promise<PublicationRow[]> {
  return context.db
    .select(publicationColumns)
    .from(publications)
    .where(eq(publications.userId, userId));
}

export async function getOwnPublication(
  context: Context,
  viewerId: string,
  publicationId: string,
): Promise<Publication> {
  const [row] = await context.db
    .select(publicationColumns)
    .from(publications)
    .where(and(eq(publications.id, publicationId), eq(publications.userId, viewerId)));
  if (!row) {
    throw createNotFoundError('publication', publicationId);
  }
  return buildPublication(row);
}

/** Lists a user's publications, the latest year first. */
export async function listPublications(
  context: Context,
  viewerId: string,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Publication>> {
  await assertProfileVisible(context, viewerId, userId);
  const position = cursor === undefined ? undefined : decodeCursor(cursor, cursorSchema);
  const rows = await context.db
    .select(publicationColumns)
    .from(publications)
    .where(
      and(
        eq(publications.userId, userId),
        position &&
          sql`(${publications.year}, ${publications.id}) < (${position[0]}, ${position[1]}::uuid)`,
      ),
    )
    .orderBy(desc(publications.year), desc(publications.id))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.year, row.id], buildPublication);
}
