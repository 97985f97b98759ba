import { t } from 'i18next';

import type { Agreement, Amendment } from '@/api/amendments';
import type { Collaboration } from '@/api/collaborations';
import { formatFullDate } from '@/utils/dates';

import { listAgreementValues, listAmendmentChanges } from './describeAgreement';

function formatLine(label: string, value: string): string {
  return t('collaborations:sharedText.line', { label, value: value || t('agreement:none') });
}

function formatAgreement(agreement: Agreement): string[] {
  return listAgreementValues(agreement, formatFullDate).map(({ label, value }) =>
    formatLine(label, value),
  );
}

function formatAmendment(amendment: Amendment, proposerName: string): string[] {
  const { status, note, createdAt, resolvedAt } = amendment;
  return [
    t('collaborations:sharedText.proposed', {
      name: proposerName,
      date: formatFullDate(createdAt),
    }),
    ...(note === null ? [] : [formatLine(t('collaborations:amendmentForm.note'), note)]),
    ...listAmendmentChanges(amendment, formatFullDate).flatMap(
      ({ label, previousValue, value }) => [
        formatLine(t('collaborations:sharedText.before', { label }), previousValue),
        formatLine(t('collaborations:sharedText.after', { label }), value),
      ],
    ),
    t(`collaborations:amendments.outcome.${status}`, {
      date: resolvedAt && formatFullDate(resolvedAt),
    }),
  ];
}

/** The agreement and its history, oldest first. `amendments` is newest first, as the API lists it. */
export function formatAgreementText(
  collaboration: Collaboration,
  amendments: Amendment[],
  viewerName: string,
): string {
  const { title, viewerRole, partner, approach, createdAt } = collaboration;
  const getName = (isViewer: boolean): string => (isViewer ? viewerName : partner.displayName);
  const original = amendments.at(-1)?.previous;
  const paragraphs = [
    [
      title,
      formatLine(t('collaborations:detail.roles.owner'), getName(viewerRole === 'owner')),
      formatLine(t('collaborations:detail.roles.collaborator'), getName(viewerRole !== 'owner')),
      t('collaborations:sharedText.agreed', { date: formatFullDate(createdAt) }),
    ],
    [
      t('collaborations:sharedText.current'),
      ...formatAgreement(collaboration),
      formatLine(t('agreement:fields.approach'), approach),
    ],
    ...(original ? [[t('collaborations:history.original'), ...formatAgreement(original)]] : []),
    ...[...amendments]
      .reverse()
      .map((amendment) => formatAmendment(amendment, getName(amendment.isByViewer))),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
