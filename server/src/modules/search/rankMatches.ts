import { and, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { cursorInstantSchema } from '../../db/pagination.ts';
import { searchDocuments } from '../../db/schema/index.ts';

// Ranking every match of a common word is too slow, so matches are ranked in windows: the newest
// first, then the next older ones, until none is left.

/** The size of a window where a tier can have very many matches. */
export const RANKED_WINDOW_SIZE = 200;

const documentKeySchema = z.object({ createdAt: cursorInstantSchema, id: z.guid() });

const windowSchema = z.object({
  tierIndex: z.int().min(0),
  /** The oldest match of the previous window. */
  after: documentKeySchema.optional(),
  /** The oldest match of this window, fixed once read so that new matches do not shift it. */
  through: documentKeySchema.optional(),
});

export const matchSchema = documentKeySchema.extend({ rank: z.number(), window: windowSchema });

type DocumentKey = z.infer<typeof documentKeySchema>;
type Window = z.infer<typeof windowSchema>;
export type Match = z.infer<typeof matchSchema>;

export interface Tier {
  /** A condition on `searchDocuments`. */
  condition: SQL;
  /** How many matches are ranked against each other. */
  windowSize: number;
}

export interface Ranking {
  /**
   * Disjoint tiers, or null for a tier that is known to be empty. All
   * matches of a tier precede those of the next.
   */
  tiers: (Tier | null)[];
  /** Orders the matches inside a window. Without it they are ordered newest first. */
  rank?: SQL<number>;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareMatches(first: Match, second: Match): number {
  return (
    second.rank - first.rank ||
    compareText(second.createdAt, first.createdAt) ||
    compareText(second.id, first.id)
  );
}

function isOlderThan({ createdAt, id }: DocumentKey): SQL {
  return sql`(${searchDocuments.createdAt}, ${searchDocuments.id}) < (${createdAt}::timestamptz, ${id}::uuid)`;
}

/** Returns the ranked matches of `window` and the window that follows it. */
async function readWindow(
  context: Context,
  { tiers, rank = sql<number>`0` }: Ranking,
  window: Window,
): Promise<{ matches: Match[]; nextWindow: Window }> {
  const { tierIndex, after, through } = window;
  const tier = tiers[tierIndex];
  if (!tier) {
    return { matches: [], nextWindow: { tierIndex: tierIndex + 1 } };
  }
  const { condition, windowSize } = tier;
  const rows = await context.db
    .select({ id: searchDocuments.id, createdAt: searchDocuments.createdAt, rank })
    .from(searchDocuments)
    .where(and(condition, after && isOlderThan(after), through && sql`not ${isOlderThan(through)}`))
    .orderBy(desc(searchDocuments.createdAt), desc(searchDocuments.id))
    // A window that was read before can have gained matches since.
    .limit(through ? windowSize + RANKED_WINDOW_SIZE : windowSize);

  const newestFirst = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  const oldest = newestFirst.at(-1);
  const end = through ?? (oldest && { createdAt: oldest.createdAt, id: oldest.id });
  const isLastOfTier = !through && rows.length < windowSize;
  return {
    matches: newestFirst
      .map((row) => ({ ...row, window: { ...window, through: end } }))
      .sort(compareMatches),
    nextWindow: isLastOfTier ? { tierIndex: tierIndex + 1 } : { tierIndex, after: end },
  };
}

/** Returns up to `matchCount` matches that follow `previousMatch`, best first. */
export async function rankMatches(
  context: Context,
  ranking: Ranking,
  matchCount: number,
  previousMatch?: Match,
): Promise<Match[]> {
  const matches: Match[] = [];
  let window: Window = { tierIndex: 0 };

  if (previousMatch) {
    const result = await readWindow(context, ranking, previousMatch.window);
    matches.push(...result.matches.filter((match) => compareMatches(previousMatch, match) < 0));
    window = result.nextWindow;
  }
  while (matches.length < matchCount && window.tierIndex < ranking.tiers.length) {
    const result = await readWindow(context, ranking, window);
    matches.push(...result.matches);
    window = result.nextWindow;
  }
  return matches.slice(0, matchCount);
}
