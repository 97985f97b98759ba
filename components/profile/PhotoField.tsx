import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useDeletePhoto } from '@/api/users';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/Dialog';
import { Column, Row } from '@/ui/Layout';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { usePhotoUpload } from './usePhotoUpload';

const AVATAR_SIZE = 88;

/** Saves at once, apart from the form around it. */
export function PhotoField(): ReactElement {
  const { t } = useTranslation('profile');
  const me = useMe();
  const dialog = useDialog();
  const { choosePhoto, progress, failure, clearFailure } = usePhotoUpload();
  const deletion = useDeletePhoto();
  const hasPhoto = me.photoId !== null;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('photo.removeTitle'),
      message: t('photo.removeMessage'),
      confirmLabel: t('photo.removeLabel'),
      destructive: true,
    });
    if (isConfirmed && (await deletion.run())) {
      clearFailure();
      showToast(t('photo.removed'));
    }
  }

  return (
    <Column gap="sm">
      <Row gap="lg">
        <PersonAvatar person={me} size={AVATAR_SIZE} />
        {progress === undefined ? (
          <Row grow wrap gap="sm">
            <Button
              size="small"
              variant="secondary"
              label={t(hasPhoto ? 'photo.change' : 'photo.add')}
              disabled={deletion.isPending}
              onPress={() => void choosePhoto()}
            />
            {hasPhoto && (
              <Button
                size="small"
                variant="text"
                label={t('photo.remove')}
                accessibilityLabel={t('photo.removeLabel')}
                busy={deletion.isPending}
                onPress={() => void confirmRemoval()}
              />
            )}
          </Row>
        ) : (
          <Column grow gap="sm">
            <Text variant="secondary">{t('photo.uploading')}</Text>
            <ProgressBar
              accessibilityLabel={t('photo.uploading')}
              value={Math.round(progress * 100)}
              total={100}
            />
          </Column>
        )}
      </Row>
      {failure ? (
        <Row>
          <Text variant="secondary" hue="red" role="alert" grow>
            {failure.message}
          </Text>
          {failure.retry && (
            <Button
              size="small"
              variant="secondary"
              label={t('photo.retry')}
              onPress={failure.retry}
            />
          )}
        </Row>
      ) : (
        <Text variant="secondary">{t('photo.hint')}</Text>
      )}
    </Column>
  );
}
