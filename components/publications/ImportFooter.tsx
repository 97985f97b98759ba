import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidate, useWrite, type Api } from '@/api';
import { PUBLICATION_DEPENDENT_PATHS, type ParsedPublication } from '@/api/publications';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/Field';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

const BATCH_SIZE = 250;

interface ImportFooterProps {
  items: ParsedPublication[];
  /** Why the selection cannot be saved. */
  selectionError: string | undefined;
  onSaved(): void;
}

/** Saves `items` in batches, to show progress. A retry is safe, since the server skips duplicates. */
export function ImportFooter({ items, selectionError, onSaved }: ImportFooterProps): ReactElement {
  const { t } = useTranslation(['publications', 'common']);
  const [progress, setProgress] = useState({ savedCount: 0, total: 0 });
  const [failureMessage, setFailureMessage] = useState<string>();

  async function saveBatches(api: Api): Promise<number> {
    setFailureMessage(undefined);
    let importedCount = 0;
    for (let savedCount = 0; savedCount < items.length; savedCount += BATCH_SIZE) {
      setProgress({ savedCount, total: items.length });
      const body = { items: items.slice(savedCount, savedCount + BATCH_SIZE) };
      importedCount += (await api.post('/me/publications/import', { body })).importedCount;
    }
    return importedCount;
  }

  const saving = useWrite(saveBatches, {
    invalidates: PUBLICATION_DEPENDENT_PATHS,
    onSuccess: (count) => {
      showToast(t('preview.saved', { count }));
      onSaved();
    },
    onError: (error) => {
      setFailureMessage(error.userMessage);
      void invalidate(...PUBLICATION_DEPENDENT_PATHS);
    },
  });

  return (
    <>
      {saving.isPending && (
        <>
          <Text variant="secondary" align="center">
            {t('preview.progress', progress)}
          </Text>
          <ProgressBar
            accessibilityLabel={t('preview.progress', progress)}
            value={progress.savedCount}
            total={progress.total}
          />
        </>
      )}
      <FieldError message={selectionError ?? failureMessage} />
      <Button
        label={
          failureMessage ? t('common:actions.retry') : t('preview.save', { count: items.length })
        }
        icon={failureMessage ? 'refresh' : 'check'}
        busy={saving.isPending}
        disabled={items.length === 0 || selectionError !== undefined}
        onPress={() => void saving.run()}
      />
    </>
  );
}
