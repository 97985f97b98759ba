import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTask } from '@/api/tasks';
import { useDraftStore } from '@/stores/drafts';
import { Column } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { spacing } from '@/ui/theme';

import { ObsoleteTaskDrafts } from './detail/ObsoleteTaskDrafts';
import { listDraftTaskIds } from './taskDrafts';

function TaskDrafts({ taskId }: { taskId: string }): ReactElement | null {
  const { t } = useTranslation('tasks');
  if (!useTask(taskId).error?.isUnavailable) return null;
  return (
    <Column style={styles.section}>
      <Section label={t('mine.unavailableTask')}>
        <ObsoleteTaskDrafts taskId={taskId} />
      </Section>
    </Column>
  );
}

/** Shows the drafts on deleted and hidden tasks, whose screens no list leads to. */
export function UnavailableTaskDrafts(): ReactElement {
  const drafts = useDraftStore((state) => state.drafts);
  return (
    <>
      {listDraftTaskIds(Object.keys(drafts)).map((taskId) => (
        <TaskDrafts key={taskId} taskId={taskId} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.lg },
});
