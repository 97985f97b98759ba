import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe, type Schemas } from '@/api';
import { limits } from '@/api/generated/limits';
import type { ImportPreview, ParsedPublication } from '@/api/publications';
import { StackScreen } from '@/components/common/StackScreen';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { useListContentStyle } from '@/ui/Screen';
import { SectionLabel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { spacing, useTheme } from '@/ui/theme';

import { ImportFooter } from './ImportFooter';
import { formatPublicationDetails } from './PublicationCard';

const PUBLICATION_LIMIT = limits.PublicationImport.items.maxItems;

/** A string is a section label. */
type PreviewRow = ParsedPublication | Schemas['SkippedEntry'] | string;

interface ImportPreviewListProps {
  preview: ImportPreview;
  onBack(): void;
  onSaved(): void;
}

function isSelectable(item: ParsedPublication): boolean {
  return item.duplicateIn === null || item.addsDetails;
}

function buildSection(label: string, rows: PreviewRow[]): PreviewRow[] {
  return rows.length === 0 ? [] : [label, ...rows];
}

interface ExcludedRowProps {
  icon: ReactElement;
  title: string;
  reason: string;
}

/** An entry that cannot be selected. */
function ExcludedRow({ icon, title, reason }: ExcludedRowProps): ReactElement {
  return (
    <Row style={styles.excludedRow}>
      {icon}
      <Column grow gap="none">
        <Text tone="secondary" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary">{reason}</Text>
      </Column>
    </Row>
  );
}

/** Lets the user choose among a file's new works and updates, above its duplicates and unreadable entries. */
export function ImportPreviewList({
  preview: { items, skipped },
  onBack,
  onSaved,
}: ImportPreviewListProps): ReactElement {
  const { t } = useTranslation('publications');
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();
  const newItems = items.filter((item) => item.duplicateIn === null);
  const updates = items.filter((item) => item.addsDetails);
  const selectableItems = items.filter(isSelectable);
  const duplicates = items.filter((item) => !isSelectable(item));
  const { publicationCount } = useMe();
  // Fixed at the start, since the batches of a failed save raise the count but stay selected.
  const [capacity] = useState(PUBLICATION_LIMIT - publicationCount);
  const [selection, setSelection] = useState(() => new Set(selectableItems));
  const isAllSelected = selection.size === selectableItems.length;
  const selectedNewCount = newItems.filter((item) => selection.has(item)).length;

  function toggleItem(item: ParsedPublication): void {
    const nextSelection = new Set(selection);
    if (!nextSelection.delete(item)) nextSelection.add(item);
    setSelection(nextSelection);
  }

  function renderRow(row: PreviewRow): ReactElement {
    if (typeof row === 'string') {
      return (
        <Column style={styles.label}>
          <SectionLabel>{row}</SectionLabel>
        </Column>
      );
    }
    if ('reason' in row) {
      return (
        <ExcludedRow
          icon={<Icon name="error" color={colors.danger} />}
          title={row.label}
          reason={t('preview.skippedReason', row)}
        />
      );
    }
    if (row.duplicateIn && !row.addsDetails) {
      return (
        <ExcludedRow
          icon={<Icon name="content_copy" />}
          title={row.title}
          reason={t(`preview.duplicateIn.${row.duplicateIn}`)}
        />
      );
    }
    return (
      <Checkbox
        label={row.title}
        description={formatPublicationDetails(row)}
        checked={selection.has(row)}
        onChange={() => toggleItem(row)}
      />
    );
  }

  const header = (
    <Column gap="lg" style={styles.header}>
      {skipped.length > 0 && (
        <Notice icon="warning" hue="amber">
          {t('preview.skippedSummary', { count: skipped.length })}
        </Notice>
      )}
      {selectableItems.length === 0 ? (
        <Notice icon="info">{t('preview.nothingNew')}</Notice>
      ) : (
        <SectionLabel
          action={{
            label: t(isAllSelected ? 'preview.selectNone' : 'preview.selectAll'),
            onPress: () => setSelection(new Set(isAllSelected ? [] : selectableItems)),
          }}
        >
          {t('preview.selectedCount', { count: selection.size })}
        </SectionLabel>
      )}
    </Column>
  );
  const footer =
    selectableItems.length === 0 ? (
      <Button label={t('preview.chooseAnother')} variant="secondary" onPress={onBack} />
    ) : (
      <ImportFooter
        items={selectableItems.filter((item) => selection.has(item))}
        selectionError={
          selectedNewCount > capacity
            ? t('preview.overLimit', { limit: PUBLICATION_LIMIT, count: capacity })
            : undefined
        }
        onSaved={onSaved}
      />
    );

  return (
    <StackScreen
      onBack={onBack}
      title={t('preview.title', { count: items.length })}
      footer={footer}
    >
      <FlashList
        data={[
          ...newItems,
          ...buildSection(t('preview.updates', { count: updates.length }), updates),
          ...buildSection(t('preview.duplicates', { count: duplicates.length }), duplicates),
          ...buildSection(t('preview.skipped', { count: skipped.length }), skipped),
        ]}
        renderItem={({ item }) => renderRow(item)}
        extraData={selection}
        ListHeaderComponent={header}
        contentContainerStyle={contentStyle}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  excludedRow: { gap: 12, paddingVertical: spacing.sm },
  label: { paddingTop: spacing.gutter },
});
