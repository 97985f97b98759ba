import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Collaboration, Milestone } from '@/api/collaborations';
import { limits } from '@/api/generated/limits';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { PressableScale } from '@/ui/PressableScale';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { sizes, spacing } from '@/ui/theme';

import { MilestoneRow } from './MilestoneRow';
import { MilestoneSheet } from './MilestoneSheet';
import type { MilestoneControls } from './useMilestones';

interface MilestonesSectionProps {
  collaboration: Collaboration;
  controls: MilestoneControls;
}

export function MilestonesSection({
  collaboration,
  controls: { milestones, setDone, deleteMilestone },
}: MilestonesSectionProps): ReactElement | null {
  const { t } = useTranslation(['collaborations', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState<{ milestone?: Milestone }>();

  const canEdit = collaboration.allowedActions.includes('edit_milestones');
  const canTick = canEdit || collaboration.allowedActions.includes('tick_milestones');
  const total = milestones.length;
  if (!canEdit && total === 0) return null;

  const done = milestones.filter((milestone) => milestone.done).length;
  const editableMode = canEdit && isEditing ? 'editing' : 'default';
  const editAction = {
    label: isEditing ? t('common:actions.done') : t('common:actions.edit'),
    accessibilityLabel: isEditing ? undefined : t('milestones.editAll'),
    onPress: () => setIsEditing(!isEditing),
  };

  return (
    <Section
      label={total > 0 ? t('milestones.labelWithProgress', { done, total }) : t('milestones.label')}
      action={canEdit && total > 0 ? editAction : undefined}
    >
      <Card style={styles.card}>
        {total === 0 && (
          <Text variant="secondary" style={styles.hint}>
            {t('milestones.hint')}
          </Text>
        )}
        {milestones.map((milestone) => (
          <MilestoneRow
            key={milestone.id}
            milestone={milestone}
            mode={canTick ? editableMode : 'readOnly'}
            onChange={(isDone) => setDone(milestone, isDone)}
            onDelete={() => deleteMilestone(milestone)}
            onEdit={canEdit ? () => setSheet({ milestone }) : undefined}
          />
        ))}
        {canEdit && total < limits.Collaboration.milestones.maxItems && (
          <PressableScale
            accessibilityLabel={t('milestones.add')}
            onPress={() => setSheet({})}
            style={styles.addButton}
          >
            <Icon name="add" size={23} />
            <Text tone="secondary">{t('milestones.add')}</Text>
          </PressableScale>
        )}
      </Card>
      {sheet && (
        <MilestoneSheet
          collaborationId={collaboration.id}
          // A milestone that is deleted meanwhile keeps its sheet, so that the text stays visible.
          milestone={milestones.find(({ id }) => id === sheet.milestone?.id) ?? sheet.milestone}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  hint: { paddingTop: spacing.md },
  addButton: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
