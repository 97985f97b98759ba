import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useSetDetailGrant } from '@/api/taskAccess';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';
import { showToast } from '@/ui/Toast';

interface DetailGrantButtonProps {
  taskId: string;
  user: Pick<Schemas['UserSummary'], 'id' | 'displayName'>;
  hasDetailGrant: boolean;
}

/** Shares or revokes the private details, after a confirmation. */
export function DetailGrantButton({
  taskId,
  user,
  hasDetailGrant,
}: DetailGrantButtonProps): ReactElement {
  const { t } = useTranslation('taskAccess');
  const dialog = useDialog();
  const grant = useSetDetailGrant(taskId, user.id);
  const action = hasDetailGrant ? 'revoke' : 'share';
  const name = user.displayName;

  function confirmChange(): void {
    void dialog.confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`, { name }),
      confirmLabel: t(`${action}.confirm`),
      destructive: hasDetailGrant,
      onConfirm: () =>
        grant.run(!hasDetailGrant, { onSuccess: () => showToast(t(`${action}.done`, { name })) }),
    });
  }

  return (
    <Button
      size="small"
      variant={hasDetailGrant ? 'outlined' : 'secondary'}
      label={t(`${action}.action`)}
      accessibilityLabel={t(`${action}.actionLabel`, { name })}
      onPress={confirmChange}
    />
  );
}
