import { t } from 'i18next';

import type { Schemas } from '@/api';
import { limits } from '@/api/generated/limits';

export type ContributionRole = Schemas['ContributionRole'];

/** The roles of CRediT (ANSI/NISO Z39.104-2022), in the order in which the server returns them. */
export const CONTRIBUTION_ROLES = limits.Agreement.contributionRoles.items.values;

/** "Formal analysis, Investigation", or an empty string for no roles. */
export function formatContributionRoles(roles: ContributionRole[]): string {
  return roles.map((role) => t(`agreement:roles.${role}.label`)).join(', ');
}

/** "Maya Okafor: Formal analysis, Investigation.", the form that journals print. */
export function formatContributionStatement(name: string, roles: ContributionRole[]): string {
  return t('agreement:statement.text', { name, roles: formatContributionRoles(roles) });
}
