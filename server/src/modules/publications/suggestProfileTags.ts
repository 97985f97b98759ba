import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { publications, tagKind, type TagKind } from '../../db/schema/index.ts';
import { findDocumentTags } from '../tags/suggestTags.ts';
import type { PublicationTag } from './schemas.ts';

/** About 300 papers with keywords. The latest ones describe what the user does now. */
const MAX_SAMPLE_LENGTH = 80_000;

const MAX_COUNTS: Record<TagKind, number> = { field: 5, method: 10, instrument: 5 };

/** In a longer list, what one paper shows is more likely a co-author's expertise. */
const MAX_SHORT_LIST_LENGTH = 20;

type PublicationText = { title: string; venue: string; keywords: string[] };

async function listLatestPublications(
  context: Context,
  userId: string,
): Promise<PublicationText[]> {
  const { rows } = await context.db.execute<PublicationText>(sql`
    select title, venue, keywords
    from (
      select *, sum(length(title || venue || array_to_string(keywords, ' ')))
        over (order by year desc, id desc) as running_length
      from ${publications} where user_id = ${userId}) latest
    where running_length <= ${MAX_SAMPLE_LENGTH}
    order by running_length`);
  return rows;
}

/** Returns the tags that the viewer's titles, keywords and venues show, by how many papers do. */
export async function suggestProfileTags(
  context: Context,
  viewerId: string,
): Promise<PublicationTag[]> {
  const rows = await listLatestPublications(context, viewerId);
  const tagsByPublication = await findDocumentTags(
    context,
    rows.map((row) => [
      { text: row.title, isHeading: false },
      ...[row.venue, ...row.keywords].map((text) => ({ text, isHeading: true })),
    ]),
  );

  const minCount = rows.length > MAX_SHORT_LIST_LENGTH ? 2 : 1;
  const countedTags = [...Map.groupBy(tagsByPublication.flat(), (tag) => tag)]
    .map(([tag, occurrences]) => ({ ...tag, publicationCount: occurrences.length }))
    .filter((tag) => tag.publicationCount >= minCount)
    .sort(
      (first, second) =>
        second.publicationCount - first.publicationCount || first.label.localeCompare(second.label),
    );
  return tagKind.enumValues.flatMap((kind) =>
    countedTags.filter((tag) => tag.kind === kind).slice(0, MAX_COUNTS[kind]),
  );
}
