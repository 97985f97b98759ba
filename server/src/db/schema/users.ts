import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createCounterColumn,
  createIdColumn,
  createInstantColumn,
  createModerationColumns,
  createTagIdsColumn,
  createTextListColumn,
} from './columns.ts';

export const careerStage = pgEnum('career_stage', [
  'phd',
  'postdoc',
  'early_career',
  'lab_head',
  'independent',
  'other',
]);

/** A deleted user keeps a row with `deletedAt` and no personal data, so that references hold. */
export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    email: text(),
    /** The domain shown as a badge; null unless the user opted in. */
    emailDomain: text(),
    displayName: text().notNull().default(''),
    /** Identifies the current content of the user's row in `profile_photos`. Null without one. */
    photoId: uuid(),
    careerStage: careerStage(),
    affiliation: text(),
    /** An ISO 3166-1 alpha-2 code. */
    country: text(),
    bio: text().notNull().default(''),
    orcid: text(),
    fieldIds: createTagIdsColumn(),
    methodIds: createTagIdsColumn(),
    instrumentIds: createTagIdsColumn(),
    tagIds: integer()
      .array()
      .notNull()
      .generatedAlwaysAs(sql`field_ids || method_ids || instrument_ids`),
    skills: createTextListColumn(),
    capabilities: createTextListColumn(),
    /** `ratingSum` and `reviewCount` cover released reviews that are not hidden. */
    ratingSum: createCounterColumn(),
    reviewCount: createCounterColumn(),
    completedCount: createCounterColumn(),
    publicationCount: createCounterColumn(),
    followerCount: createCounterColumn(),
    followingCount: createCounterColumn(),
    isModerator: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
    profileCompletedAt: createInstantColumn(),
    ...createModerationColumns(),
    suspendedAt: createInstantColumn(),
    suspensionReason: text(),
    deletedAt: createInstantColumn(),
    isListed: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`profile_completed_at is not null and hidden_at is null and suspended_at is null and deleted_at is null`,
      ),
  },
  (table) => [
    // Partial, so that PostgreSQL does not treat email as a key column: updating a key column
    // blocks every insert that references the user.
    uniqueIndex('users_email_key')
      .on(table.email)
      .where(sql`email is not null`),
    index('users_moderator_index')
      .on(table.id)
      .where(sql`is_moderator`),
    index('users_unlisted_index')
      .on(table.id)
      .where(sql`not is_listed`),
    index('users_created_at_index').on(table.createdAt),
    index('users_country_index')
      .on(table.country, table.id)
      .where(sql`is_listed`),
    index('users_tag_ids_index')
      .using('gin', table.tagIds.op('gin__int_ops'))
      .where(sql`is_listed`),
  ],
);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column type.
export const createUserIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export type UserRow = typeof users.$inferSelect;
