import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resumeDraftUpload, startDraftUpload, useDraftUploadStore } from '@/realtime/draftUploads';
import { useServices } from '@/services';
import { useIsOnline } from '@/stores/connectivity';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import type { DraftFile } from './draftFiles';
import { FileRow } from './FileRow';
import { UploadProgress } from './UploadProgress';

export interface DraftFileRowProps {
  file: DraftFile;
  /** Who can read an open file. Without it, a file cannot be made private. */
  audience?: 'members' | 'invited';
  onChange(file: DraftFile): void;
  onRemove(): void;
}

export function DraftFileRow({
  file,
  audience,
  onChange,
  onRemove,
}: DraftFileRowProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { fileStore } = useServices();
  const isOnline = useIsOnline();
  const upload = useDraftUploadStore((uploads) => uploads[file.id]);
  const { fileName: name, isPrivate } = file;

  const resumeUpload = useEffectEvent(() => void resumeDraftUpload(fileStore, file));
  useEffect(() => resumeUpload(), [isOnline]);

  function getDetail(): string | undefined {
    if (upload)
      return t(`status.${upload.status === 'pending' && !isOnline ? 'offline' : upload.status}`);
    return audience && t(`audience.${isPrivate ? 'private' : audience}`);
  }

  const actions = (
    <Row gap="none">
      {audience && (
        <IconButton
          icon={isPrivate ? 'lock-fill' : 'lock_open'}
          variant="text"
          accessibilityLabel={t(isPrivate ? 'makeOpen' : 'makePrivate', { name })}
          onPress={() => onChange({ ...file, isPrivate: !isPrivate })}
        />
      )}
      <IconButton
        icon="close"
        variant="text"
        accessibilityLabel={t('remove', { name })}
        onPress={onRemove}
      />
    </Row>
  );

  return (
    <Column gap="none">
      <FileRow file={file} detail={getDetail()} actions={actions} />
      <UploadProgress file={file} />
      {upload?.status === 'failed' && (
        <Row>
          <Text grow variant="secondary" tone="danger" role="alert">
            {upload.message}
          </Text>
          {upload.canRetry && (
            <Button
              size="small"
              variant="tonal"
              icon="refresh"
              label={t('common:actions.retry')}
              accessibilityLabel={t('retry', { name })}
              onPress={() => void startDraftUpload(fileStore, file)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
