import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { IconAvatar } from '@/ui/Avatar';
import { ListRow } from '@/ui/ListRow';

interface EducationRowProps {
  entry: Schemas['EducationInput'];
  /** Makes the row an edit button. */
  onPress?(): void;
  actions?: ReactNode;
}

export function EducationRow({ entry, onPress, actions }: EducationRowProps): ReactElement {
  const { t } = useTranslation('profile');
  const { degree, institution, startYear, endYear } = entry;
  const years = endYear
    ? t('education.years', { startYear, endYear })
    : t('education.ongoingYears', { startYear });
  return (
    <ListRow
      compact
      leading={<IconAvatar icon="school" />}
      title={degree}
      subtitle={`${institution} · ${years}`}
      titleLines={4}
      subtitleLines={6}
      accessibilityLabel={t('education.editLabel', { degree })}
      onPress={onPress}
      actions={actions}
    />
  );
}
