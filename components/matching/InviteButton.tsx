import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useInviteResearcher } from '@/api/matching';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { useDialog } from '@/ui/Dialog';
import { showToast } from '@/ui/Toast';

interface InviteButtonProps {
  taskId: string;
  user: Pick<Schemas['UserSummary'], 'id' | 'displayName'>;
  state: Schemas['InvitationState'];
  /** The invitation then grants them, so the button asks first. */
  hasPrivateDetails: boolean;
  accessibilityLabel: string;
}

export function InviteButton({
  taskId,
  user,
  state,
  hasPrivateDetails,
  accessibilityLabel,
}: InviteButtonProps): ReactElement {
  const { t } = useTranslation(['matching', 'taskAccess']);
  const dialog = useDialog();
  const invitation = useInviteResearcher();

  async function sendInvitation(): Promise<void> {
    if (await invitation.run({ taskId, userId: user.id })) {
      showToast(t('invitation.sent', { name: user.displayName }));
    }
  }

  function confirmInvitation(): void {
    void dialog.confirm({
      title: t('taskAccess:invite.title', { name: user.displayName }),
      message: t('taskAccess:invite.message'),
      confirmLabel: t('taskAccess:invite.confirm'),
      onConfirm: sendInvitation,
    });
  }

  if (state !== 'invitable') {
    const icon = state === 'invited' ? 'send' : 'description';
    return <Chip label={t(`invitation.${state}`)} icon={icon} hue="mint" />;
  }
  return (
    <Button
      label={t('invitation.invite')}
      accessibilityLabel={accessibilityLabel}
      variant="secondary"
      size="small"
      busy={invitation.isPending}
      onPress={hasPrivateDetails ? confirmInvitation : sendInvitation}
    />
  );
}
