import { t } from 'i18next';

import type { Schemas } from '@/api';

export type ContributionRole = Schemas['ContributionRole'];

/** The roles of CRediT (ANSI/NISO Z39.104-2022), in the order in which the server returns them. */
export const CONTRIBUTION_ROLES: ContributionRole[] = [
  'conceptualization',
  'data_curation',
  'formal_analysis',
  'funding_acquisition',
  'investigation',
  'methodology',
  'project_administration',
  'resources',
  'software',
  'supervision',
  'validation',
  'visualization',
  'writing_original_draft',
  'writing_review_editing',
];

/** "Formal analysis, Investigation", or an empty string for no roles. */
export function formatContributionRoles(roles: ContributionRole[]): string {
  return roles.map((role) => t(`agreement:roles.${role}.label`)).join(', ');
}

/** "Maya Okafor: Formal analysis, Investigation.", the form that journals print. */
export function formatContributionStatement(name: string, roles: ContributionRole[]): string {
  return t('agreement:statement.text', { name, roles: formatContributionRoles(roles) });
}
