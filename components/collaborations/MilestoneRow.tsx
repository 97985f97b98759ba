import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Milestone } from '@/api/collaborations';
import { Checkbox } from '@/ui/Checkbox';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';
import { formatDate, getDaysUntil } from '@/utils/dates';

/** The checkbox and the gap before its label. */
const TITLE_INDENT = 35;

interface MilestoneRowProps {
  milestone: Milestone;
  /** `editing` replaces the date with the edit and delete buttons. */
  mode: 'readOnly' | 'default' | 'editing';
  onChange(done: boolean): void;
  onEdit?(): void;
  onDelete(): void;
}

export function MilestoneRow({
  milestone: { title, dueDate, done },
  mode,
  onChange,
  onEdit,
  onDelete,
}: MilestoneRowProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const isOverdue = mode !== 'readOnly' && !done && dueDate !== null && getDaysUntil(dueDate) < 0;
  const isLargeText = useIsLargeText();
  const isEditing = mode === 'editing' && onEdit !== undefined;
  const dateText = !isEditing && dueDate !== null && (
    <Text variant="secondary" tone={isOverdue ? 'danger' : 'secondary'}>
      {isOverdue ? t('dates.overdue', { date: formatDate(dueDate) }) : formatDate(dueDate)}
    </Text>
  );
  return (
    <Row gap="xs">
      <Column grow gap="none">
        <Checkbox
          strikesThrough
          label={title}
          checked={done}
          disabled={mode === 'readOnly'}
          onChange={onChange}
          onLongPress={onEdit}
        />
        {isLargeText && <View style={styles.dateLine}>{dateText}</View>}
      </Column>
      {isEditing && (
        <>
          <IconButton
            icon="edit"
            variant="text"
            accessibilityLabel={t('milestones.edit', { title })}
            onPress={onEdit}
          />
          <IconButton
            icon="delete"
            variant="text"
            accessibilityLabel={t('milestones.delete', { title })}
            onPress={onDelete}
          />
        </>
      )}
      {!isLargeText && dateText}
    </Row>
  );
}

const styles = StyleSheet.create({ dateLine: { paddingLeft: TITLE_INDENT } });
