import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { useServices, type PickedFile } from '@/services';
import { useMessageDraftStore } from '@/stores/messageDrafts';
import { useActionMenu } from '@/ui/ActionMenu';
import { useDialog } from '@/ui/Dialog';
import { showToast } from '@/ui/Toast';

const MAX_BYTES = limits.Attachment.byteCount.maximum;
const MAX_MEGABYTES = MAX_BYTES / 2 ** 20;

interface FileSelection {
  file: PickedFile | null;
  chooseFile(): Promise<void>;
  clearFile(): void;
}

/** Holds the file that the next message will carry. */
export function useFileSelection(): FileSelection {
  const { t } = useTranslation('messages');
  const { filePicker } = useServices();
  const actionMenu = useActionMenu();
  const dialog = useDialog();
  const [file, setFile] = useState<PickedFile | null>(null);

  function acceptFile(pickedFile: PickedFile | null): void {
    if (!pickedFile) return;
    if (pickedFile.size > MAX_BYTES) {
      showToast(t('files.tooLarge', { size: MAX_MEGABYTES }), { tone: 'error' });
    } else if (pickedFile.size === 0) {
      showToast(t('files.empty'), { tone: 'error' });
    } else {
      setFile(pickedFile);
    }
  }

  function handlePickerResult(pick: Promise<PickedFile | null>): void {
    pick.then(acceptFile, () => showToast(t('files.pickFailed'), { tone: 'error' }));
  }

  async function confirmPatientDataNotice(): Promise<boolean> {
    if (useMessageDraftStore.getState().hasSeenPatientDataNotice) return true;
    const isConfirmed = await dialog.confirm({
      title: t('patientData.title'),
      message: t('patientData.message'),
      confirmLabel: t('patientData.confirm'),
    });
    useMessageDraftStore.setState({ hasSeenPatientDataNotice: isConfirmed });
    return isConfirmed;
  }

  async function chooseFile(): Promise<void> {
    if (!(await confirmPatientDataNotice())) return;
    const description = t('composer.sizeLimit', { size: MAX_MEGABYTES });
    actionMenu.show({
      title: t('composer.attach'),
      actions: [
        {
          label: t('composer.photo'),
          description,
          icon: 'image',
          onPress: () => handlePickerResult(filePicker.pickImage()),
        },
        {
          label: t('composer.document'),
          description,
          icon: 'description',
          onPress: () => handlePickerResult(filePicker.pickDocument()),
        },
      ],
    });
  }

  return { file, chooseFile, clearFile: () => setFile(null) };
}
