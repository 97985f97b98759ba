import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { Notice } from '@/ui/Notice';
import { formatDate } from '@/utils/dates';

import { isAwaitingPartner } from './describeCollaboration';

/** Says who has confirmed, who cancelled and why, or that the partner is unavailable. */
export function StatusNotices({ collaboration }: { collaboration: Collaboration }): ReactElement {
  const { t } = useTranslation('collaborations');
  const { cancellation, status, nextAction, isPartnerVisible, isPartnerSuspended } = collaboration;
  const name = collaboration.partner.displayName;
  const confirmedAt = collaboration.ownerConfirmedAt ?? collaboration.collaboratorConfirmedAt;
  const { confirmationRemindedAt, escalation, escalationOpensAt } = collaboration;
  const waitingSentences = [
    confirmedAt && t('completion.viewerConfirmed', { name, date: formatDate(confirmedAt) }),
    confirmationRemindedAt &&
      t('completion.reminded', { date: formatDate(confirmationRemindedAt) }),
    escalationOpensAt &&
      !escalation &&
      !collaboration.allowedActions.includes('escalate') &&
      t('escalation.opensLater', { date: formatDate(escalationOpensAt) }),
  ];
  return (
    <>
      {cancellation && (
        <Notice icon="cancel" hue="gray">
          {cancellation.isByViewer
            ? t('cancellation.byViewer')
            : t('cancellation.byPartner', { name })}
          {cancellation.reason && `\n${t('cancellation.reason', { reason: cancellation.reason })}`}
        </Notice>
      )}
      {status === 'active' && !isPartnerVisible && (
        <Notice icon="person_off" hue="amber">
          {t(isPartnerSuspended ? 'detail.partnerSuspended' : 'detail.partnerUnavailable')}
        </Notice>
      )}
      {nextAction === 'confirm' && escalation?.status !== 'open' && (
        <Notice icon="task_alt" hue="amber">
          {t('completion.partnerConfirmed', { name })}
        </Notice>
      )}
      {isAwaitingPartner(collaboration) && (
        <Notice icon="hourglass_top">{waitingSentences.filter(Boolean).join(' ')}</Notice>
      )}
    </>
  );
}
