import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getUserMessage } from '@/api/errors';
import { limits } from '@/api/generated/limits';
import { useSetPhoto } from '@/api/users';
import { useServices, type PickedFile } from '@/services';
import { showToast } from '@/ui/Toast';

const MAX_BYTES = limits.Attachment.byteCount.maximum;

/** Sending the same image again would be refused again. */
const REFUSED_IMAGE_STATUSES = [413, 422];

interface UploadFailure {
  message: string;
  /** Absent if the image itself is at fault. */
  retry?(): void;
}

interface PhotoUpload {
  choosePhoto(): Promise<void>;
  /** From 0 to 1 during an upload. */
  progress: number | undefined;
  failure: UploadFailure | undefined;
  clearFailure(): void;
}

export function usePhotoUpload(): PhotoUpload {
  const { t } = useTranslation('profile');
  const { filePicker } = useServices();
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<UploadFailure>();
  const write = useSetPhoto(setProgress);

  async function uploadPhoto(file: PickedFile): Promise<void> {
    const retry = (): void => void uploadPhoto(file);
    setProgress(0);
    // A refusal while offline calls neither callback, and leaves this failure in place.
    setFailure({ message: t('photo.notUploaded'), retry });
    await write.run(file, {
      onSuccess: () => {
        setFailure(undefined);
        showToast(t('photo.saved'));
      },
      onError: (error) =>
        setFailure({
          message: getUserMessage(error),
          retry: REFUSED_IMAGE_STATUSES.includes(error.status) ? undefined : retry,
        }),
    });
  }

  async function choosePhoto(): Promise<void> {
    const file = await filePicker.pickImage({ cropsToSquare: true }).catch(() => {
      setFailure({ message: t('photo.pickFailed') });
      return null;
    });
    if (!file) return;
    if (file.size > MAX_BYTES) {
      setFailure({ message: t('photo.tooLarge', { size: MAX_BYTES / 2 ** 20 }) });
    } else {
      await uploadPhoto(file);
    }
  }

  return {
    choosePhoto,
    progress: write.isPending ? progress : undefined,
    failure: write.isPending ? undefined : failure,
    clearFailure: () => setFailure(undefined),
  };
}
