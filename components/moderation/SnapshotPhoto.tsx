import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportedPhotoSource } from '@/api/images';
import { Avatar } from '@/ui/Avatar';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

const PHOTO_SIZE = 128;

/** Shows the report's own copy of the profile's photo. */
export function SnapshotPhoto({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <Column gap="sm">
      <Text variant="secondary">{t('case.photo')}</Text>
      <Avatar id={null} name="" photo={useReportedPhotoSource(reportId)} size={PHOTO_SIZE} />
    </Column>
  );
}
