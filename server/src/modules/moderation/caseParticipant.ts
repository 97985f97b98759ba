import type { Context } from '../../context.ts';
import { computeKeyedHash } from '../../utils/hash.ts';
import {
  buildUserSummary,
  DELETED_PARTICIPANT,
  type Participant,
  type UserSummaryRow,
} from '../users/userSummary.ts';

const PSEUDONYM_LENGTH = 6;

/**
 * A person as staff see them. An account that is deleted or has no name yet gets a stable pseudonym,
 * which tells it from other accounts and discloses nothing about it.
 */
export function buildCaseParticipant({ config }: Context, row: UserSummaryRow | null): Participant {
  if (row === null) {
    return DELETED_PARTICIPANT;
  }
  if (row.displayName !== '') {
    return buildUserSummary(row);
  }
  const pseudonym = computeKeyedHash(config, 'pseudonym', row.id)
    .replace(/[^a-z0-9]/gi, '')
    .slice(0, PSEUDONYM_LENGTH)
    .toUpperCase();
  return {
    ...DELETED_PARTICIPANT,
    displayName: `${row.deletedAt ? 'Former researcher' : 'New account'} ${pseudonym}`,
  };
}
