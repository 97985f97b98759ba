import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadProgressStore } from '@/realtime/uploads';
import type { StoredFile } from '@/stores/storedFiles';
import { ProgressBar } from '@/ui/Progress';

/** Renders nothing unless `file` is being uploaded. */
export function UploadProgress({ file }: { file: StoredFile }): ReactElement | null {
  const { t } = useTranslation('files');
  const fraction = useUploadProgressStore((fractions) => fractions[file.id]);
  if (fraction === undefined) return null;
  return (
    <ProgressBar
      accessibilityLabel={t('progress', { name: file.fileName })}
      value={Math.round(fraction * 100)}
      total={100}
    />
  );
}
