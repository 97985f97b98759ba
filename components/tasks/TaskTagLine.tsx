import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskSummary } from '@/api/tasks';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Strong, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const VISIBLE_TAG_COUNT = 2;

type TaggedTask = Pick<TaskSummary, 'fields' | 'sharedTags'>;

/** A field always leads. The tags that the viewer shares follow, and then the remaining fields. */
function listCardTags({ fields, sharedTags }: TaggedTask): string[] {
  const sharedFields = fields.filter((label) => sharedTags.includes(label));
  const leadingFields = sharedFields.length > 0 ? sharedFields : fields.slice(0, 1);
  return [...new Set([...leadingFields, ...sharedTags, ...fields])];
}

/** "Materials chemistry, X-ray diffraction +2", with the tags that the viewer shares in bold. */
export function TaskTagLine({ task }: { task: TaggedTask }): ReactElement {
  const { t } = useTranslation('tags');
  const { colors } = useTheme();
  const labels = listCardTags(task);
  const omittedCount = labels.length - VISIBLE_TAG_COUNT;
  const isMatch = task.sharedTags.length > 0;
  return (
    <Row gap="xs">
      <Icon name={isMatch ? 'check_circle-fill' : 'school'} size={17} color={colors.accent} />
      <Text variant="secondary" tone={isMatch ? 'default' : 'secondary'} numberOfLines={1}>
        {labels.slice(0, VISIBLE_TAG_COUNT).map((label, index) => (
          <Fragment key={label}>
            {index > 0 && ', '}
            {task.sharedTags.includes(label) ? <Strong>{label}</Strong> : label}
          </Fragment>
        ))}
      </Text>
      {omittedCount > 0 && (
        <Row>
          <Text variant="secondary">{t('more', { count: omittedCount })}</Text>
        </Row>
      )}
    </Row>
  );
}
