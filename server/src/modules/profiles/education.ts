import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { educationEntries } from '../../db/schema/index.ts';
import type { Education, EducationInput } from './schemas.ts';

/** Lists a user's education, ongoing entries first and then the most recent. */
export function listEducation(context: Context, userId: string): Promise<Education[]> {
  const { id, degree, institution, startYear, endYear } = educationEntries;
  return context.db
    .select({ id, degree, institution, startYear, endYear })
    .from(educationEntries)
    .where(eq(educationEntries.userId, userId))
    .orderBy(desc(endYear), desc(startYear), degree);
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
