import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { limits } from '@/api/generated/limits';
import { FileRow } from '@/components/files/FileRow';
import { useChooseFile } from '@/components/files/useChooseFile';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { addOutboxEntry, isOutboxFull, MAX_OUTBOX_ENTRY_COUNT } from '@/realtime/outbox';
import { useServices } from '@/services';
import type { StoredFile } from '@/stores/storedFiles';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { CharacterCounter } from '@/ui/TextField/CharacterCounter';
import { TextInput } from '@/ui/TextInput';
import { createStyles, sizes, spacing, typography } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { countCharacters } from '@/utils/text';

import { EMPTY_MESSAGE_DRAFT, getMessageDraftId } from './messageDraft';

const MAX_BODY_LENGTH = limits.SendMessageFrame.body.maxLength;
const COUNTER_THRESHOLD = MAX_BODY_LENGTH * 0.9;

/** Owns the draft, so that typing renders nothing else. */
export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation(['messages', 'files']);
  const styles = useStyles();
  const { fileStore } = useServices();
  const form = useDraftForm(getMessageDraftId(conversationId), EMPTY_MESSAGE_DRAFT);
  const [draft, file] = useWatch({ control: form.control, name: ['text', 'file'] });
  const chooseFile = useChooseFile(replaceFile);
  const characterCount = countCharacters(draft);
  const canSend = (characterCount > 0 || file !== null) && characterCount <= MAX_BODY_LENGTH;

  function replaceFile(nextFile: StoredFile | null): void {
    const previousFile = form.getValues('file');
    form.setValue('file', nextFile);
    if (previousFile) void fileStore.deleteFile(previousFile.id);
  }

  function sendMessage(): void {
    if (isOutboxFull()) {
      showToast(t('composer.outboxFull', { count: MAX_OUTBOX_ENTRY_COUNT }), { tone: 'error' });
      return;
    }
    // The watched values would not yet be empty for a second tap in the same frame.
    const values = form.getValues();
    const body = values.text.trim();
    if (body || values.file)
      addOutboxEntry({ conversationId, body, file: values.file ?? undefined });
    form.discardDraft();
  }

  return (
    <>
      {file && (
        <FileRow
          file={file}
          actions={
            <IconButton
              icon="close"
              variant="text"
              accessibilityLabel={t('files:remove', { name: file.fileName })}
              onPress={() => replaceFile(null)}
            />
          }
        />
      )}
      {characterCount >= COUNTER_THRESHOLD && (
        <Row justify="flex-end">
          <CharacterCounter text={draft} limit={MAX_BODY_LENGTH} />
        </Row>
      )}
      <Row align="flex-end" style={styles.controls}>
        <IconButton
          icon="attach_file"
          accessibilityLabel={t('files:attach')}
          onPress={() => void chooseFile()}
        />
        <View style={styles.field}>
          {/* An invisible copy of the text gives the field its height. */}
          <Text aria-hidden numberOfLines={5} style={[styles.text, styles.sizer]}>
            {`${draft}\u200b`}
          </Text>
          <TextInput
            multiline
            accessibilityLabel={t('composer.placeholder')}
            placeholder={t('composer.placeholder')}
            value={draft}
            onChangeText={(text) => form.setValue('text', text)}
            style={[styles.text, styles.input]}
          />
        </View>
        <IconButton
          icon="arrow_upward"
          variant="primary"
          accessibilityLabel={t('composer.send')}
          disabled={!canSend}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}

const TEXT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

const useStyles = createStyles(({ colors }) => ({
  controls: { gap: 8 },
  field: { flex: 1, borderRadius: sizes.touchTarget / 2, backgroundColor: colors.control },
  text: {
    paddingHorizontal: spacing.card,
    paddingTop: TEXT_PADDING,
    paddingBottom: TEXT_PADDING,
    lineHeight: typography.body.lineHeight,
  },
  sizer: { opacity: 0 },
  input: { position: 'absolute', inset: 0, textAlignVertical: 'top' },
}));
