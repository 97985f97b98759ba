import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { LinkedText } from '@/components/common/LinkedText';
import { TagChips } from '@/components/tags/TagChips';
import { Section } from '@/ui/Section';

export function TaskDescription({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const techniquesAndInstruments = [...task.techniques, ...task.instruments];
  return (
    <>
      <Section label={t('labels.objective')}>
        <LinkedText selectable>{task.objective}</LinkedText>
      </Section>
      {techniquesAndInstruments.length > 0 && (
        <Section label={t('labels.techniquesAndInstruments')}>
          <TagChips tags={techniquesAndInstruments} sharedTags={task.sharedTags} />
        </Section>
      )}
      <Section label={t('labels.deliverables')}>
        <LinkedText selectable>{task.deliverables}</LinkedText>
      </Section>
      <Section label={t('labels.fields')}>
        <TagChips tags={task.fields} sharedTags={task.sharedTags} />
      </Section>
    </>
  );
}
