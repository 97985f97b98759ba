import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversationFiles } from '@/api/attachments';
import { IconLine } from '@/ui/IconLine';
import { Column } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { RowsSkeleton } from '@/ui/Skeleton';

import { ConversationFileRow } from './ConversationFileRow';

const PREVIEW_COUNT = 3;

/** The latest files of a conversation, as a section of another screen. */
export function ConversationFilesSection({
  conversationId,
}: {
  conversationId: string;
}): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { data, error } = useConversationFiles(conversationId);
  const isEmpty = data?.items.length === 0;
  const seeAllAction = {
    label: t('files.seeAll'),
    onPress: () => navigation.navigate('ConversationFiles', { conversationId }),
  };

  return (
    <Section label={t('files.title')} action={isEmpty ? undefined : seeAllAction}>
      <Column gap="none">
        {!data && !error && <RowsSkeleton count={1} />}
        {!data && error && <IconLine icon="cloud_off">{t('files.loadFailed')}</IconLine>}
        {isEmpty && <IconLine icon="attach_file">{t('files.emptyMessage')}</IconLine>}
        {data?.items.slice(0, PREVIEW_COUNT).map((attachment) => (
          <ConversationFileRow key={attachment.id} attachment={attachment} />
        ))}
      </Column>
    </Section>
  );
}
