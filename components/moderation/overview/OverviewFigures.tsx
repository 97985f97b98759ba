import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Overview } from '@/api/staff';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { SectionLabel } from '@/ui/Section';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { StatRow } from '@/ui/StatRow';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';

import { SignUpChart } from './SignUpChart';

const STAGES = ['postedCount', 'proposedToCount', 'acceptedCount', 'completedCount'] as const;

function formatDuration(seconds: number): string {
  const hours = seconds / 3600;
  if (hours < 1) return t('moderation:overview.minutes', { value: Math.ceil(seconds / 60) });
  if (hours < 48) return t('moderation:overview.hours', { value: Math.round(hours) });
  return t('moderation:overview.days', { value: Math.round(hours / 24) });
}

function FigureCard({ value, caption }: { value: string | null; caption: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card variant="filled" style={isLargeText ? styles.largeTextFigure : styles.figure}>
      <Column gap="none" accessible>
        <Text variant="title" role="none">
          {value ?? t('moderation:overview.noValue')}
        </Text>
        <Text variant="secondary">{caption}</Text>
      </Column>
    </Card>
  );
}

export function OverviewFigures({ overview }: { overview: Overview }): ReactElement {
  const { tasks, signUps } = overview;
  const { shareProposedWithinWeek: share, medianSecondsToFirstProposal: median } = tasks;
  return (
    <Column gap="lg">
      <SectionLabel>{t('moderation:overview.period')}</SectionLabel>
      <Row wrap align="stretch">
        <FigureCard
          value={
            share === null
              ? null
              : t('moderation:overview.percent', { value: Math.round(share * 100) })
          }
          caption={t(share === null ? 'moderation:overview.noShare' : 'moderation:overview.share')}
        />
        <FigureCard
          value={median === null ? null : formatDuration(median)}
          caption={t(
            median === null ? 'moderation:overview.noMedian' : 'moderation:overview.median',
          )}
        />
      </Row>
      <StatRow
        stats={STAGES.map((stage) => ({
          value: tasks[stage],
          label: t(`moderation:overview.stages.${stage}`),
        }))}
      />
      <SignUpChart weeks={signUps} />
    </Column>
  );
}

export function OverviewSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={100} />
      <Row justify="space-between">
        <SkeletonBlock width="48%" height={106} radius="card" />
        <SkeletonBlock width="48%" height={106} radius="card" />
      </Row>
      <Row justify="space-around">
        {STAGES.map((stage) => (
          <SkeletonBlock key={stage} width={54} height={44} />
        ))}
      </Row>
      <SkeletonBlock height={138} radius="card" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1 }, largeTextFigure: { width: '100%' } });
