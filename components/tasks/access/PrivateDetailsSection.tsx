import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { LinkedText } from '@/components/common/LinkedText';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';

export function PrivateDetailsSection({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('taskAccess');
  const { hasPrivateDetails, privateDetails, allowedActions } = task;
  // The text is empty if only files are private.
  if (!hasPrivateDetails || privateDetails === '') return null;
  return (
    <Section label={t('details.label')}>
      {privateDetails === null ? (
        <Notice icon="lock" hue="gray">
          {t(
            allowedActions.includes('propose') ? 'details.lockedBeforeProposal' : 'details.locked',
          )}
        </Notice>
      ) : (
        <Card variant="filled">
          <LinkedText selectable>{privateDetails}</LinkedText>
          <IconLine icon="lock">
            {t(allowedActions.includes('grant') ? 'details.ownerNote' : 'details.readerNote')}
          </IconLine>
        </Card>
      )}
    </Section>
  );
}
