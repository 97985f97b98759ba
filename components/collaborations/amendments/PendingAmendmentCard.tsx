import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResolveAmendment, type Amendment } from '@/api/amendments';
import type { Collaboration } from '@/api/collaborations';
import { Button, type ButtonProps } from '@/ui/Button';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { showToast } from '@/ui/Toast';

import { AmendmentCard } from './AmendmentCard';

interface ResolutionButtonProps extends Pick<ButtonProps, 'variant'> {
  amendmentId: string;
  action: 'accept' | 'decline' | 'withdraw';
}

function ResolutionButton({ amendmentId, action, variant }: ResolutionButtonProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const resolution = useResolveAmendment(amendmentId, action);
  const tone = action === 'accept' ? undefined : 'info';
  return (
    <Button
      grow
      size="small"
      variant={variant}
      label={t(`amendments.${action}.label`)}
      busy={resolution.isPending}
      onPress={() =>
        resolution.run(undefined, {
          onSuccess: () => showToast(t(`amendments.${action}.done`), { tone }),
        })
      }
    />
  );
}

interface PendingAmendmentCardProps {
  collaboration: Collaboration;
  amendment: Amendment;
}

export function PendingAmendmentCard({
  collaboration,
  amendment,
}: PendingAmendmentCardProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const { partner, ownerConfirmedAt, collaboratorConfirmedAt, escalation } = collaboration;
  const { id, allowedActions, deliverables } = amendment;
  const resetsConfirmation =
    deliverables !== null && (ownerConfirmedAt ?? collaboratorConfirmedAt) !== null;
  return (
    <AmendmentCard amendment={amendment} partnerName={partner.displayName}>
      {resetsConfirmation && (
        <IconLine icon="info" hue="amber">
          {t('amendments.resetsConfirmation')}
        </IconLine>
      )}
      {escalation?.status === 'open' && (
        <IconLine icon="info" hue="amber">
          {t('amendments.closesEscalation')}
        </IconLine>
      )}
      {allowedActions.includes('accept') ? (
        <Row gap="sm">
          <ResolutionButton amendmentId={id} action="decline" variant="amberOutlined" />
          <ResolutionButton amendmentId={id} action="accept" variant="amberPrimary" />
        </Row>
      ) : (
        <>
          <IconLine icon="hourglass_top" hue="amber">
            {t('amendments.waiting', { name: partner.displayName })}
          </IconLine>
          <Row>
            <ResolutionButton amendmentId={id} action="withdraw" variant="amberOutlined" />
          </Row>
        </>
      )}
    </AmendmentCard>
  );
}
