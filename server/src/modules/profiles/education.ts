import { desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { educationEntries } from '../../db/schema/index.ts';
import type { Education, EducationInput } from './schemas.ts';

const getEducationQuery = cachePreparedQuery((db) => {
  const { id, degree, institution, startYear, endYear } = educationEntries;
  return db
    .select({ id, degree, institution, startYear, endYear })
    .from(educationEntries)
    .where(eq(educationEntries.userId, sql.placeholder('userId')))
    .orderBy(desc(endYear), desc(startYear), degree)
    .prepare('list_education');
});

/** Lists a user's education, ongoing entries first and then the most recent. */
export function listEducation(context: Context, userId: string): Promise<Education[]> {
  return getEducationQuery(context.db).execute({ userId });
}

/** The caller holds the user's lock. */
export async function replaceEducation(
  context: Context,
  userId: string,
  entries: EducationInput[],
): Promise<void> {
  await context.db.delete(educationEntries).where(eq(educationEntries.userId, userId));
  if (entries.length > 0) {
    await context.db
      .insert(educationEntries)
      .values(entries.map((entry) => ({ ...entry, userId })));
  }
}
