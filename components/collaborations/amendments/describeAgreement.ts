import { t } from 'i18next';

import { applyAmendment, type Agreement, type Amendment } from '@/api/amendments';
import type { AgreementChange } from '@/components/agreement/AgreementRow';
import { formatContributionRoles } from '@/components/agreement/contributionRoles';
import { formatLongDate } from '@/utils/dates';

const PROPERTY_NAMES = ['terms', 'deliverables', 'dueDate', 'contributionRoles'] as const;

type DateFormatter = (date: string) => string;

function formatValues(
  agreement: Agreement,
  formatDueDate: DateFormatter,
): Record<keyof Agreement, string> {
  return {
    ...agreement,
    dueDate: formatDueDate(agreement.dueDate),
    contributionRoles: formatContributionRoles(agreement.contributionRoles),
  };
}

function getLabel(name: keyof Agreement): string {
  return name === 'dueDate' ? t('collaborations:agreement.dueDate') : t(`agreement:fields.${name}`);
}

/** Leaves out the roles if none were agreed. */
export function listAgreementValues(
  agreement: Agreement,
  formatDueDate: DateFormatter = formatLongDate,
): { label: string; value: string }[] {
  const values = formatValues(agreement, formatDueDate);
  return PROPERTY_NAMES.filter((name) => name !== 'contributionRoles' || values[name] !== '').map(
    (name) => ({ label: getLabel(name), value: values[name] }),
  );
}

export function listAmendmentChanges(
  amendment: Amendment,
  formatDueDate: DateFormatter = formatLongDate,
): AgreementChange[] {
  const previousValues = formatValues(amendment.previous, formatDueDate);
  const values = formatValues(applyAmendment(amendment), formatDueDate);
  return PROPERTY_NAMES.filter((name) => amendment[name] !== null).map((name) => ({
    label: getLabel(name),
    previousValue: previousValues[name],
    value: values[name],
  }));
}
