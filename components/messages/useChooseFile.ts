import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { useServices, type PickedFile } from '@/services';
import { usePatientDataNoticeStore } from '@/stores/patientDataNotice';
import { storeFile, type StoredFile } from '@/stores/storedFiles';
import { useActionMenu } from '@/ui/ActionMenu';
import { useDialog } from '@/ui/Dialog';
import { showToast } from '@/ui/Toast';

const MAX_BYTES = limits.Attachment.byteCount.maximum;
const MAX_MEGABYTES = MAX_BYTES / 2 ** 20;

/** Returns a function that lets the user pick a file, and passes its stored copy to `onChosen`. */
export function useChooseFile(onChosen: (file: StoredFile) => void): () => Promise<void> {
  const { t } = useTranslation('messages');
  const { filePicker, fileStore } = useServices();
  const actionMenu = useActionMenu();
  const dialog = useDialog();

  async function acceptFile(pickedFile: PickedFile | null): Promise<void> {
    if (!pickedFile) return;
    if (pickedFile.size > MAX_BYTES) {
      showToast(t('files.tooLarge', { size: MAX_MEGABYTES }), { tone: 'error' });
    } else if (pickedFile.size === 0) {
      showToast(t('files.empty'), { tone: 'error' });
    } else {
      onChosen(await storeFile(fileStore, pickedFile));
    }
  }

  function handlePickerResult(pick: Promise<PickedFile | null>): void {
    pick.then(acceptFile).catch(() => showToast(t('files.pickFailed'), { tone: 'error' }));
  }

  async function confirmPatientDataNotice(): Promise<boolean> {
    if (usePatientDataNoticeStore.getState().hasSeenPatientDataNotice) return true;
    const isConfirmed = await dialog.confirm({
      title: t('patientData.title'),
      message: t('patientData.message'),
      confirmLabel: t('patientData.confirm'),
    });
    usePatientDataNoticeStore.setState({ hasSeenPatientDataNotice: isConfirmed });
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

  return chooseFile;
}
