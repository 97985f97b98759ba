import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Column } from '@/ui/Layout';
import { Section } from '@/ui/Section';

import { AttachmentRow } from './AttachmentRow';

interface FilesSectionProps {
  files: (Schemas['Attachment'] & { isPrivate?: boolean })[];
}

/** The files of a task or proposal. Renders nothing if there are none. */
export function FilesSection({ files }: FilesSectionProps): ReactElement | null {
  const { t } = useTranslation('files');
  if (files.length === 0) return null;
  return (
    <Section label={t('title')}>
      <Column gap="none">
        {files.map((file) => (
          <AttachmentRow
            key={file.id}
            attachment={file}
            detail={file.isPrivate ? t('audience.private') : undefined}
          />
        ))}
      </Column>
    </Section>
  );
}
