import { z } from '@hono/zod-openapi';
import type { Context } from '../../context.ts';
import {
  buildPage,
  cursorInstantSchema,
  decodeCursor,
  type Page,
  type PageRequest,
} from '../../db/pagination.ts';
import { listTagFrequencies } from '../tags/tagOverlap.ts';
import { addTaskSummaries, taskSummaryShape } from '../tasks/taskSummary.ts';
import { getUserTagIds } from '../users/userTagIds.ts';
import { rankFeed } from './rankFeed.ts';

export const feedTaskSchema = z.object({ ...taskSummaryShape, score: z.int() }).openapi('FeedTask');

export type FeedTask = z.infer<typeof feedTaskSchema>;

// The lower bound keeps the start of the recency window within PostgreSQL's range.
const cursorDateSchema = cursorInstantSchema
  .transform((instant) => new Date(instant))
  .pipe(z.date().min(new Date(0)));

const feedCursorSchema = z.object({
  rankedAt: cursorDateSchema,
  after: z.object({ id: z.guid(), score: z.int32(), createdAt: cursorDateSchema }),
});

/** The cursor carries the first page's time, so that scores do not change between pages. */
export async function getFeedPage(
  context: Context,
  viewerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<FeedTask>> {
  const { rankedAt, after } =
    cursor === undefined
      ? { rankedAt: context.clock.now(), after: undefined }
      : decodeCursor(cursor, feedCursorSchema);
  const viewerTags = await listTagFrequencies(context, await getUserTagIds(context, viewerId));
  const rows = await rankFeed(context, {
    viewerId,
    viewerTags,
    rankedAt,
    after,
    rowCount: limit + 1,
  });
  const page = buildPage(
    rows,
    limit,
    (row) => ({ rankedAt, after: row }),
    ({ id, score }) => ({ id, score }),
  );
  return { ...page, items: await addTaskSummaries(context, viewerId, page.items) };
}
