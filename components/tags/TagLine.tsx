import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineIcon } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { Strong, Text } from '@/ui/Text';

const TAG_COUNT_PER_LINE = 2;

interface TagLineProps {
  /** In order of importance. */
  labels: string[];
  sharedTags: string[];
  lineCount?: number;
}

/** "Materials chemistry, X-ray diffraction +2", with the tags that the viewer shares in bold. */
export function TagLine({ labels, sharedTags, lineCount = 1 }: TagLineProps): ReactElement | null {
  const { t } = useTranslation('tags');
  if (labels.length === 0) return null;
  const visibleCount = lineCount * TAG_COUNT_PER_LINE;
  const omittedCount = labels.length - visibleCount;
  const isMatch = sharedTags.length > 0;
  return (
    <Row gap="xs" align="flex-start">
      <LineIcon name={isMatch ? 'check_circle-fill' : 'school'} />
      <Text variant="secondary" tone={isMatch ? 'default' : 'secondary'} numberOfLines={lineCount}>
        {labels.slice(0, visibleCount).map((label, index) => (
          <Fragment key={label}>
            {index > 0 && ', '}
            {sharedTags.includes(label) ? <Strong>{label}</Strong> : label}
          </Fragment>
        ))}
      </Text>
      {omittedCount > 0 && (
        <Row style={styles.omittedCount}>
          <Text variant="secondary">{t('more', { count: omittedCount })}</Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ omittedCount: { alignSelf: 'flex-end' } });
