import { z } from '@hono/zod-openapi';
import { contributionRole } from '../../db/schema/index.ts';

const contributionRoleSchema = z
  .enum(contributionRole.enumValues, 'Choose a role from the list')
  .openapi('ContributionRole', { description: 'A role of CRediT (ANSI/NISO Z39.104-2022).' });

export const contributionRolesSchema = z
  .array(contributionRoleSchema)
  .max(contributionRole.enumValues.length);

type ContributionRole = z.infer<typeof contributionRoleSchema>;

/** Removes duplicates and sorts in the standard's order, so that equal sets compare equal. */
export function normalizeContributionRoles(roles: ContributionRole[]): ContributionRole[] {
  return contributionRole.enumValues.filter((role) => roles.includes(role));
}
