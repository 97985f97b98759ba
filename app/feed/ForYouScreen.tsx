import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api';
import { useFeed, type TaskSummary } from '@/api/tasks';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { TabScreen } from '@/components/common/TabScreen';
import { EmptyFeed } from '@/components/feed/EmptyFeed';
import { getRowType, insertSectionRows } from '@/components/tasks/sectionRows';
import { TaskCard } from '@/components/tasks/TaskCard';
import { CardSeparator } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { SectionLabel } from '@/ui/Section';
import { CardsSkeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

function getSection(task: TaskSummary): 'matches' | 'others' {
  return task.sharedTags.length > 0 ? 'matches' : 'others';
}

export function ForYouScreen({ navigation }: ScreenProps<'ForYou'>): ReactElement {
  const { t } = useTranslation(['feed', 'tasks']);
  const me = useMe();
  const feed = useFeed();

  // Matches rank above all other tasks, so the first task shows whether there are any.
  const firstTask = feed.data?.items[0];
  const firstSection = firstTask && getSection(firstTask);
  const lacksExpertise = me.methods.length === 0 && me.instruments.length === 0;
  const showsPrompt = firstSection !== undefined && (lacksExpertise || firstSection === 'others');

  const prompt = {
    icon: 'tune',
    title: t('prompt.title'),
    action: { label: t('prompt.action'), onPress: () => navigation.navigate('EditProfile') },
  } as const;
  const savedTasksLink = {
    label: t('tasks:saved.title'),
    onPress: () => navigation.navigate('SavedTasks'),
  };

  return (
    <TabScreen title={t('title')}>
      <PagedListView
        list={feed}
        rows={feed.data && insertSectionRows(feed.data.items, getSection)}
        getItemType={getRowType}
        renderItem={({ item, index }) =>
          'section' in item ? (
            <SectionLabel action={index === 0 ? savedTasksLink : undefined}>
              {t(`sections.${item.section}`)}
            </SectionLabel>
          ) : (
            <TaskCard task={item} />
          )
        }
        ItemSeparatorComponent={CardSeparator}
        header={
          <>
            {showsPrompt && (
              <View style={styles.prompt}>
                <Notice {...prompt} />
              </View>
            )}
            {!firstTask && (
              <SectionLabel padded action={savedTasksLink}>
                {t('sections.all')}
              </SectionLabel>
            )}
          </>
        }
        skeleton={<CardsSkeleton count={3} />}
        empty={<EmptyFeed prompt={prompt} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingBottom: spacing.gutter },
});
