import { z } from '@hono/zod-openapi';
import { sql, type SQL } from 'drizzle-orm';
import { careerStage, users, type UserRow } from '../../db/schema/index.ts';
import { isUserVisible, selectBlockedName, type UserIdExpression } from '../../db/visibility.ts';
import { idSchema } from '../../http/schemas.ts';

export const careerStageSchema = z.enum(careerStage.enumValues);

export const photoIdSchema = idSchema
  .nullable()
  .describe('For `GET /users/{id}/photos/{photoId}`. It changes with the photo.');

export const userSummaryShape = {
  id: idSchema,
  displayName: z.string(),
  photoId: photoIdSchema,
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

/** The columns to select for `buildUserSummary`. */
export const userSummaryColumns = {
  id: users.id,
  displayName: users.displayName,
  photoId: users.photoId,
  careerStage: users.careerStage,
  affiliation: users.affiliation,
  emailDomain: users.emailDomain,
  ratingSum: users.ratingSum,
  reviewCount: users.reviewCount,
  deletedAt: users.deletedAt,
};

export type UserSummaryRow = Pick<UserRow, keyof typeof userSummaryColumns>;

/** One name for a hidden user, a suspended user and a blocker, so that it discloses no cause. */
const NEUTRAL_NAME = 'Unavailable researcher';

/** The name of the user, as the viewer may read it. */
export function selectParticipantName(viewerId: UserIdExpression): SQL<string> {
  const expression = sql`case
    when ${isUserVisible(viewerId, users.id)} then ${users.displayName}
    else coalesce(${selectBlockedName(viewerId)}, ${NEUTRAL_NAME}) end`;
  return sql`(${expression})`;
}

/** The id of the user's photo, or null if the viewer may not see the user. */
export function selectParticipantPhotoId(viewerId: string): SQL<string | null> {
  const expression = sql`case when ${isUserVisible(viewerId, users.id)} then ${users.photoId} end`;
  return sql`(${expression})`;
}

export type ParticipantRow = UserSummaryRow & { isVisible: boolean; participantName: string };

/** The columns to select for `buildParticipant`. */
export function selectParticipantColumns(
  viewerId: UserIdExpression,
): typeof userSummaryColumns & { isVisible: SQL<boolean>; participantName: SQL<string> } {
  return {
    ...userSummaryColumns,
    isVisible: isUserVisible(viewerId, users.id),
    participantName: selectParticipantName(viewerId),
  };
}

export const DELETED_PARTICIPANT: Participant = {
  id: null,
  displayName: 'Former researcher',
  photoId: null,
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
    photoId: row.photoId,
    careerStage: row.careerStage,
    affiliation: row.affiliation,
    emailDomain: row.emailDomain,
    ratingAvg: row.reviewCount === 0 ? null : row.ratingSum / row.reviewCount,
    reviewCount: row.reviewCount,
  };
}

/** A user whom the viewer may not see keeps only their id, for a report or a block. */
export function buildParticipant(row: ParticipantRow | null): Participant {
  if (row === null || row.deletedAt) {
    return DELETED_PARTICIPANT;
  }
  return row.isVisible
    ? buildUserSummary(row)
    : { ...DELETED_PARTICIPANT, id: row.id, displayName: row.participantName };
}
