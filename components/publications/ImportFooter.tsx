import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportPublications, type ParsedPublication } from '@/api/publications';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/Field';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

interface ImportFooterProps {
  items: ParsedPublication[];
  /** Why the selection cannot be saved. */
  selectionError: string | undefined;
  onSaved(): void;
}

export function ImportFooter({ items, selectionError, onSaved }: ImportFooterProps): ReactElement {
  const { t } = useTranslation(['publications', 'common']);
  const [progress, setProgress] = useState({ savedCount: 0, total: 0 });
  const [failureMessage, setFailureMessage] = useState<string>();
  const saving = useImportPublications(setProgress);
  const updateCount = items.filter((item) => item.addsDetails).length;
  const newCount = items.length - updateCount;

  function getSaveLabel(): string {
    if (updateCount === 0) return t('preview.save', { count: newCount });
    if (newCount === 0) return t('preview.update', { count: updateCount });
    return t('preview.saveAndUpdate', { newCount, updateCount });
  }

  function saveItems(): void {
    setFailureMessage(undefined);
    void saving.run(items, {
      onSuccess: (count) => {
        showToast(newCount === 0 ? t('preview.updated') : t('preview.saved', { count }));
        onSaved();
      },
      onError: (error) => setFailureMessage(error.userMessage),
    });
  }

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
        label={failureMessage ? t('common:actions.retry') : getSaveLabel()}
        icon={failureMessage ? 'refresh' : 'check'}
        busy={saving.isPending}
        disabled={items.length === 0 || selectionError !== undefined}
        onPress={saveItems}
      />
    </>
  );
}
