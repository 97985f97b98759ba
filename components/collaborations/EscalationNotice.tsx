import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { Notice } from '@/ui/Notice';
import { formatLongDate } from '@/utils/dates';

import { StatementSheet } from './StatementSheet';

const NOTICE_PROPS = {
  available: { icon: 'gavel', hue: 'amber' },
  availableAfterCancellation: { icon: 'gavel', hue: 'amber' },
  statementDue: { icon: 'gavel', hue: 'amber' },
  statementDueAfterCancellation: { icon: 'gavel', hue: 'amber' },
  awaitingStatement: { icon: 'gavel', hue: 'sky' },
  awaitingDecision: { icon: 'gavel', hue: 'sky' },
  dismissed: { icon: 'gavel', hue: 'gray' },
  deliveredByViewer: { icon: 'fact_check', hue: 'sky' },
  deliveredByPartner: { icon: 'fact_check', hue: 'sky' },
} as const;

function getNoticeKey({
  escalation,
  allowedActions,
  status,
  viewerRole,
}: Collaboration): keyof typeof NOTICE_PROPS | null {
  const suffix = status === 'cancelled' ? 'AfterCancellation' : '';
  if (allowedActions.includes('escalate')) return `available${suffix}`;
  if (allowedActions.includes('give_statement')) return `statementDue${suffix}`;
  switch (escalation?.status) {
    case 'open':
      return escalation.statementAt ? 'awaitingDecision' : 'awaitingStatement';
    case 'dismissed':
      return 'dismissed';
    case 'delivered':
      return viewerRole === 'collaborator' ? 'deliveredByViewer' : 'deliveredByPartner';
    case undefined:
      return null;
  }
}

/** Offers to ask staff about an unanswered confirmation, and follows that request to its outcome. */
export function EscalationNotice({
  collaboration,
}: {
  collaboration: Collaboration;
}): ReactElement {
  const { t } = useTranslation('collaborations');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { escalation, allowedActions, partner, viewerRole, collaboratorConfirmedAt } =
    collaboration;
  const key = getNoticeKey(collaboration);
  const canWrite = allowedActions.includes('escalate') || allowedActions.includes('give_statement');
  const values = {
    name: partner.displayName,
    confirmedDate: collaboratorConfirmedAt && formatLongDate(collaboratorConfirmedAt),
    deadline: escalation && formatLongDate(escalation.statementDeadline),
  };
  const action = {
    label: t(`statement.${viewerRole}.action`),
    onPress: () => setIsSheetOpen(true),
  };
  const ownStatement = escalation?.status === 'open' && escalation.viewerStatement;
  return (
    <>
      {key && (
        <Notice
          {...NOTICE_PROPS[key]}
          title={t(`escalation.${key}.title`, values)}
          action={canWrite ? action : undefined}
        >
          {t(`escalation.${key}.message`, values)}
          {ownStatement && `\n\n${t('escalation.ownStatement', { text: ownStatement })}`}
        </Notice>
      )}
      {isSheetOpen && (
        <StatementSheet collaboration={collaboration} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
