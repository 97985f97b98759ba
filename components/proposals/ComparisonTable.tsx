import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Proposal } from '@/api/proposals';
import { formatContributionRoles } from '@/components/agreement/contributionRoles';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { formatPersonDetails, PersonRating } from '@/components/common/PersonRow';
import { Button } from '@/ui/Button';
import { IconLine } from '@/ui/IconLine';
import { Divider, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing, useIsNarrowScreen } from '@/ui/theme';
import { formatDate } from '@/utils/dates';

import { useOpenProposal } from './useOpenProposal';

// With three or more proposals the third column peeks in, which shows that the table scrolls.
const PEEK_WIDTH = 18;
// A narrower column breaks words such as "acknowledgement".
const MIN_COLUMN_WIDTH = 136;

interface TableRowProps {
  proposals: Proposal[];
  label?: string;
  edge?: 'top' | 'bottom';
  children(proposal: Proposal): ReactNode;
}

/** The table is laid out by rows, so that a long cell keeps the columns aligned. */
function TableRow({ proposals, label, edge, children }: TableRowProps): ReactElement {
  const { t } = useTranslation('proposals');
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const gap = isNarrow ? 'sm' : 'md';
  const visibleWidth =
    windowWidth - 2 * spacing.gutter - spacing[gap] - (proposals.length > 2 ? PEEK_WIDTH : 0);
  const width = Math.max(visibleWidth / 2, MIN_COLUMN_WIDTH) * Math.max(1, fontScale);
  return (
    <Row align="stretch" gap={gap}>
      {proposals.map((proposal) => (
        <View
          key={proposal.id}
          style={[styles.cell, isNarrow && styles.narrowCell, edge && styles[edge], { width }]}
        >
          {label && (
            <>
              <Divider />
              <Text
                style={styles.label}
                variant="label"
                tone="secondary"
                aria-label={t('compare.cellLabel', { name: proposal.proposer.displayName, label })}
              >
                {label}
              </Text>
            </>
          )}
          {children(proposal)}
        </View>
      ))}
    </Row>
  );
}

export function ComparisonTable({ proposals }: { proposals: Proposal[] }): ReactElement {
  const { t } = useTranslation('proposals');
  const styles = useStyles();
  const openProposal = useOpenProposal();
  return (
    <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.table}>
      <TableRow proposals={proposals} edge="top">
        {({ proposer }) => (
          <>
            <PersonAvatar person={proposer} />
            <Text variant="rowTitle" numberOfLines={2}>
              {proposer.displayName}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {formatPersonDetails(proposer)}
            </Text>
          </>
        )}
      </TableRow>
      <TableRow proposals={proposals} label={t('compare.date')}>
        {({ estimatedDate, task }) => (
          <>
            <Text weight="semibold">{formatDate(estimatedDate)}</Text>
            {task && estimatedDate > task.dueDate && (
              <IconLine icon="warning" hue="amber">
                {t('compare.late')}
              </IconLine>
            )}
          </>
        )}
      </TableRow>
      <TableRow proposals={proposals} label={t('compare.terms')}>
        {({ terms }) =>
          terms ? (
            <Text variant="secondary" tone="default" numberOfLines={6}>
              {terms}
            </Text>
          ) : (
            <Text variant="secondary">{t('compare.noTerms')}</Text>
          )
        }
      </TableRow>
      {proposals.some((proposal) => proposal.contributionRoles.length > 0) && (
        <TableRow proposals={proposals} label={t('compare.roles')}>
          {({ contributionRoles }) => (
            <Text variant="secondary" tone={contributionRoles.length > 0 ? 'default' : 'secondary'}>
              {formatContributionRoles(contributionRoles) || t('compare.noTerms')}
            </Text>
          )}
        </TableRow>
      )}
      <TableRow proposals={proposals} label={t('compare.rating')}>
        {({ proposer }) => <PersonRating person={proposer} />}
      </TableRow>
      <TableRow proposals={proposals} label={t('compare.completed')}>
        {({ proposerCompletedCount }) => <Text weight="semibold">{proposerCompletedCount}</Text>}
      </TableRow>
      <TableRow proposals={proposals} label={t('compare.publications')}>
        {({ proposerPublicationCount }) => (
          <Text weight="semibold">{proposerPublicationCount}</Text>
        )}
      </TableRow>
      <TableRow proposals={proposals} label={t('compare.sharedTags')}>
        {({ sharedTags }) =>
          sharedTags.length === 0 ? (
            <Text variant="secondary">{t('compare.noSharedTags')}</Text>
          ) : (
            sharedTags.map((label) => (
              <IconLine key={label} icon="check">
                {label}
              </IconLine>
            ))
          )
        }
      </TableRow>
      <TableRow proposals={proposals} edge="bottom">
        {(proposal) => (
          <Button
            size="small"
            variant="secondary"
            label={t('compare.open')}
            accessibilityLabel={t('compare.openLabel', { name: proposal.proposer.displayName })}
            onPress={() => openProposal(proposal)}
          />
        )}
      </TableRow>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  table: { flexDirection: 'column', paddingHorizontal: spacing.gutter },
  cell: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { marginTop: spacing.sm },
  narrowCell: { paddingHorizontal: spacing.md },
  top: {
    paddingTop: spacing.card,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottom: {
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
