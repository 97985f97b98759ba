import { and, count, eq, sql } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { getFirstRow } from '../../../db/database.ts';
import { reviews, users } from '../../../db/schema/index.ts';
import { isReviewPublic } from '../../../db/visibility.ts';

/** Call it, with the user locked, after a review about them is released, hidden or restored. */
export async function recomputeUserRating(context: Context, userId: string): Promise<void> {
  const totals = getFirstRow(
    await context.db
      .select({
        ratingSum: sql`coalesce(sum(${reviews.rating}), 0)`.mapWith(Number),
        reviewCount: count(),
      })
      .from(reviews)
      .where(and(eq(reviews.subjectId, userId), isReviewPublic())),
  );
  await context.db.update(users).set(totals).where(eq(users.id, userId));
}
