import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { SnapshotFileRow } from './SnapshotFileRow';
import { SnapshotMessage } from './SnapshotMessage';
import { SnapshotPhoto } from './SnapshotPhoto';

interface SnapshotViewProps {
  report: Schemas['CaseReport'];
  authorName: string;
}

/** Shows the target as it was when `report` was sent. */
export function SnapshotView({ report, authorName }: SnapshotViewProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { snapshot, reporter } = report;
  if (!snapshot) {
    return (
      <Notice icon="history" variant="outlined">
        {t('case.erasedMessage')}
      </Notice>
    );
  }
  if (snapshot.messages.length > 0) {
    return (
      <Column gap="sm">
        {snapshot.messages.map((message) => (
          <SnapshotMessage
            key={message.id}
            reportId={report.id}
            message={message}
            senderName={message.isByReporter ? reporter.displayName : authorName}
          />
        ))}
      </Column>
    );
  }
  const isHeadlineRepeated = snapshot.properties.some(({ text }) => text === snapshot.headline);
  return (
    <Card>
      {!isHeadlineRepeated && <Text variant="cardTitle">{snapshot.headline}</Text>}
      {snapshot.photoId && <SnapshotPhoto reportId={report.id} />}
      {snapshot.properties.map(({ name, text }) => (
        <Column key={name} gap="none">
          <Text variant="secondary">{t(`properties.${name}`)}</Text>
          <Text>{text}</Text>
        </Column>
      ))}
      {snapshot.files?.map((file, fileIndex) => (
        <SnapshotFileRow key={file.id} reportId={report.id} file={file} fileIndex={fileIndex} />
      ))}
    </Card>
  );
}
