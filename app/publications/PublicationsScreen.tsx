import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { seedPublication, usePublications, type Publication } from '@/api/publications';
import { useUser } from '@/api/users';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import {
  EditablePublicationCard,
  PublicationCard,
} from '@/components/publications/PublicationCard';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { CardSeparator } from '@/ui/Layout';
import { TextCardsSkeleton } from '@/ui/Skeleton';

export function PublicationsScreen({
  route,
  navigation,
}: ScreenProps<'Publications'>): ReactElement {
  const { t } = useTranslation('publications');
  const { userId } = route.params;
  const me = useMe();
  const isOwn = userId === me.id;
  const otherUser = useUser(isOwn ? null : userId).data;
  const list = usePublications(userId);

  function openImport(): void {
    navigation.navigate('ImportPublications');
  }

  function openEditor(publication: Publication): void {
    seedPublication(publication);
    navigation.navigate('PublicationForm', { publicationId: publication.id });
  }

  const ownSubtitle =
    me.publicationCount > 0 ? t('ownCount', { count: me.publicationCount }) : undefined;
  const ownActions = (
    <>
      <IconButton icon="upload_file" accessibilityLabel={t('import')} onPress={openImport} />
      <IconButton
        icon="add"
        accessibilityLabel={t('add')}
        onPress={() => navigation.navigate('PublicationForm')}
      />
    </>
  );

  return (
    <StackScreen
      title={t('title')}
      subtitle={isOwn ? ownSubtitle : otherUser?.displayName}
      actions={isOwn ? ownActions : undefined}
    >
      <PagedListView
        list={list}
        renderItem={({ item }) =>
          isOwn ? (
            <EditablePublicationCard publication={item} onEdit={() => openEditor(item)} />
          ) : (
            <PublicationCard publication={item} />
          )
        }
        ItemSeparatorComponent={CardSeparator}
        skeleton={<TextCardsSkeleton count={4} />}
        empty={
          <EmptyState
            icon="menu_book"
            title={t('empty.title')}
            message={t(isOwn ? 'empty.ownMessage' : 'empty.otherMessage')}
            action={
              isOwn ? { label: t('import'), icon: 'upload_file', onPress: openImport } : undefined
            }
          />
        }
      />
    </StackScreen>
  );
}
