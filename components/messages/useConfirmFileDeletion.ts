import { useTranslation } from 'react-i18next';

import { useDeleteAttachment } from '@/api/attachments';
import { useDialog } from '@/ui/Dialog';

/** Returns a function that asks the user and then deletes a file that they sent. */
export function useConfirmFileDeletion(): (attachmentId: string) => void {
  const { t } = useTranslation(['messages', 'common']);
  const dialog = useDialog();
  const deletion = useDeleteAttachment();
  return (attachmentId) =>
    void dialog.confirm({
      title: t('files.deleteTitle'),
      message: t('files.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
      onConfirm: () => deletion.run(attachmentId),
    });
}
