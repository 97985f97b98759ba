import { useTranslation } from 'react-i18next';

import { enumValues, limits } from '@/api/generated/limits';
import { useServices, type PickedFile } from '@/services';
import { usePatientDataNoticeStore } from '@/stores/patientDataNotice';
import { storeFile, type StoredFile } from '@/stores/storedFiles';
import { useActionMenu } from '@/ui/ActionMenu';
import { useDialog } from '@/ui/Dialog';
import { showToast } from '@/ui/Toast';

const MAX_BYTES = limits.Attachment.byteCount.maximum;
const MAX_MEGABYTES = MAX_BYTES / 2 ** 20;

function isProgram(fileName: string): boolean {
  const extension = /\.(\w+)[.\s]*$/.exec(fileName)?.[1]?.toLowerCase();
  return enumValues.ProgramExtension.some((programExtension) => programExtension === extension);
}

/** Returns a function that lets the user pick a file, and passes its stored copy to `onChosen`. */
export function useChooseFile(onChosen: (file: StoredFile) => void): () => Promise<void> {
  const { t } = useTranslation('files');
  const { filePicker, fileStore } = useServices();
  const actionMenu = useActionMenu();
  const dialog = useDialog();

  function findRefusal({ name, size }: PickedFile): string | undefined {
    if (isProgram(name)) return t('refusal.program');
    if (size > MAX_BYTES) return t('refusal.tooLarge', { size: MAX_MEGABYTES });
    return size === 0 ? t('refusal.empty') : undefined;
  }

  async function acceptFile(pickedFile: PickedFile | null): Promise<void> {
    if (!pickedFile) return;
    const refusal = findRefusal(pickedFile);
    if (refusal) showToast(refusal, { tone: 'error' });
    else onChosen(await storeFile(fileStore, pickedFile));
  }

  function handlePickerResult(pick: Promise<PickedFile | null>): void {
    pick.then(acceptFile).catch(() => showToast(t('pickFailed'), { tone: 'error' }));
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
    const description = t('sizeLimit', { size: MAX_MEGABYTES });
    actionMenu.show({
      title: t('attach'),
      actions: [
        {
          label: t('photo'),
          description,
          icon: 'image',
          onPress: () => handlePickerResult(filePicker.pickImage()),
        },
        {
          label: t('document'),
          description,
          icon: 'description',
          onPress: () => handlePickerResult(filePicker.pickDocument()),
        },
      ],
    });
  }

  return chooseFile;
}
