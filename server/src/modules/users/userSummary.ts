import { z } from '@hono/zod-openapi';
import { careerStage, users, type UserRow } from '../../db/schema/index.ts';
import { idSchema } from '../../http/schemas.ts';

export const careerStageSchema = z.enum(careerStage.enumValues);

export const userSummaryShape = {
  id: idSchema,
  displayName: z.string(),
  careerStage: careerStageSchema.nullable(),
  affiliation: z.string().nullable(),
  emailDomain: z.string().nullable(),
  /** Null while the user has no released review. */
  ratingAvg: z.number().nullable(),
  reviewCount: z.int(),
};

export const userSummarySchema = z.object(userSummaryShape).openapi('UserSummary');

/** The other party of a conversation, collaboration or review. A deleted user has no id. */
export const participantSchema = z
  .object({ ...userSummaryShape, id: idSchema.nullable() })
  .openapi('Participant');

export type UserSummary = z.infer<typeof userSummarySchema>;
export type Participant = z.infer<typeof participantSchema>;

/** The columns to select for `buildUserSummary` and `buildParticipant`. */
export const userSummaryColumns = {
  id: users.id,
  displayName: users.displayName,
  careerStage: users.careerStage,
  affiliation: users.affiliation,
  emailDomain: users.emailDomain,
  ratingSum: users.ratingSum,
  reviewCount: users.reviewCount,
  deletedAt: users.deletedAt,
};

export type UserSummaryRow = Pick<UserRow, keyof typeof userSummaryColumns>;

const DELETED_PARTICIPANT: Participant = {
  id: null,
  displayName: 'Former researcher',
  careerStage: null,
  affiliation: null,
  emailDomain: null,
  ratingAvg: null,
  reviewCount: 0,
};

export function buildUserSummary(row: UserSummaryRow): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    careerStage: row.careerStage,
    affiliation: row.affiliation,
    emailDomain: row.emailDomain,
    ratingAvg: row.reviewCount === 0 ? null : row.ratingSum / row.reviewCount,
    reviewCount: row.reviewCount,
  };
}

export function buildParticipant(row: UserSummaryRow | null): Participant {
  return row === null || row.deletedAt ? DELETED_PARTICIPANT : buildUserSummary(row);
}
