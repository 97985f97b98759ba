import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useParsePublications, type ImportPreview } from '@/api/publications';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import type { DraftForm } from '@/components/forms/useDraftForm';
import { useServices, type PickedFile } from '@/services';
import { useAnnouncement } from '@/ui/accessibility/useAnnouncement';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';

import { ExportGuide } from './ExportGuide';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

type Source = Pick<PickedFile, 'name' | 'readBytes'> & { isPasted?: boolean };

interface ImportSourceFormProps {
  pasteForm: DraftForm<{ text: string }>;
  onParsed(result: { preview: ImportPreview; isPasted: boolean }): void;
}

/** Takes a picked file or pasted text and has the server read it. */
export function ImportSourceForm({ pasteForm, onParsed }: ImportSourceFormProps): ReactElement {
  const { t } = useTranslation(['publications', 'common']);
  const { filePicker } = useServices();
  const [source, setSource] = useState<Source>();
  const [failure, setFailure] = useState<{ message: string; canRetry: boolean }>();
  const hasPastedText = pasteForm.watch('text').trim() !== '';
  const isTooLongForDraft = hasPastedText && !pasteForm.hasDraft;
  const parsing = useParsePublications();

  function startParsing(nextSource: Source): void {
    setSource(nextSource);
    setFailure(undefined);
    void parsing.run(nextSource, {
      onSuccess: (preview) => onParsed({ preview, isPasted: nextSource.isPasted ?? false }),
      onError: (error) => setFailure({ message: error.userMessage, canRetry: error.isTransient }),
    });
  }

  async function parsePickedFile(): Promise<void> {
    // Phones have no reliable media type for .bib, .ris and .nbib, so every file can be picked.
    const file = await filePicker.pickDocument();
    if (!file) return;
    if (file.size > MAX_FILE_BYTES) setFailure({ message: t('source.tooLarge'), canRetry: false });
    else startParsing(file);
  }

  const parsePastedText = pasteForm.handleSubmit(({ text }) =>
    startParsing({
      name: t('source.pastedText'),
      isPasted: true,
      readBytes: async () => new TextEncoder().encode(text),
    }),
  );
  const retryAction =
    source && failure?.canRetry
      ? { label: t('common:actions.retry'), onPress: () => startParsing(source) }
      : undefined;

  useAnnouncement(failure?.message);

  return (
    <DraftFormScreen
      form={pasteForm}
      title={t('import')}
      subtitle={t('source.subtitle')}
      contentKey={failure?.message}
      footer={
        hasPastedText && (
          <Button
            label={t('source.preview')}
            trailingIcon="arrow_forward"
            busy={parsing.isPending}
            onPress={() => void parsePastedText()}
          />
        )
      }
    >
      {failure && (
        <Notice icon="error" hue="red" action={retryAction}>
          {failure.message}
        </Notice>
      )}
      {parsing.isPending ? (
        <Card variant="filled">
          <Spinner />
          <Text variant="rowTitle" align="center">
            {t('source.reading', { name: source?.name })}
          </Text>
          <Text variant="secondary" align="center">
            {t('source.readingHint')}
          </Text>
        </Card>
      ) : (
        <Card variant="filled">
          <Button
            label={t('source.chooseFile')}
            icon="upload_file"
            variant={hasPastedText ? 'secondary' : 'primary'}
            onPress={parsePickedFile}
          />
          <Text variant="secondary" align="center">
            {t('source.fileLimit')}
          </Text>
        </Card>
      )}
      <ExportGuide />
      <FormTextField
        control={pasteForm.control}
        name="text"
        label={t('source.paste')}
        placeholder={t('source.pastePlaceholder')}
        hint={isTooLongForDraft ? t('source.tooLongForDraft') : undefined}
        multiline
        minLines={6}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </DraftFormScreen>
  );
}
