import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagChips } from '@/components/tags/TagChips';
import { Card } from '@/ui/Card';
import { ChipRow } from '@/ui/Chip';
import { FieldError } from '@/ui/Field';
import { IconLine } from '@/ui/IconLine';
import { Column } from '@/ui/Layout';
import { SectionLabel } from '@/ui/Section';
import { Text } from '@/ui/Text';

import type { TaskFormValues } from '../form/taskFormValues';
import { formatOffers } from '../formatTask';
import { TaskFacts } from '../TaskFacts';
import { TaskTypeChip } from '../TaskTypeChip';
import type { StepName } from './steps';

interface ReviewSectionProps {
  label: string;
  onEdit: () => void;
  children: ReactNode;
}

function ReviewSection({ label, onEdit, children }: ReviewSectionProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const action = {
    label: t('common:actions.edit'),
    accessibilityLabel: t('wizard.editSection', { label }),
    onPress: onEdit,
  };
  return (
    <Card>
      <SectionLabel action={action}>{label}</SectionLabel>
      {children}
    </Card>
  );
}

interface ReviewStepProps {
  values: TaskFormValues;
  timelineError: string | undefined;
  onEdit: (step: StepName) => void;
}

export function ReviewStep({ values, timelineError, onEdit }: ReviewStepProps): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <Column>
      <ReviewSection label={t('labels.title')} onEdit={() => onEdit('basics')}>
        <Text variant="cardTitle">{values.title}</Text>
        <ChipRow>{values.type && <TaskTypeChip type={values.type} />}</ChipRow>
      </ReviewSection>
      <ReviewSection label={t('labels.timeline')} onEdit={() => onEdit('timeline')}>
        <TaskFacts task={{ ...values, openTo: [] }} showsDeadline={!timelineError} />
        <FieldError message={timelineError} />
      </ReviewSection>
      <ReviewSection label={t('labels.objective')} onEdit={() => onEdit('objective')}>
        <Text>{values.objective.trim()}</Text>
      </ReviewSection>
      <ReviewSection label={t('labels.expertise')} onEdit={() => onEdit('expertise')}>
        <TagChips tags={[...values.fields, ...values.techniques, ...values.instruments]} />
      </ReviewSection>
      <ReviewSection label={t('labels.deliverables')} onEdit={() => onEdit('deliverables')}>
        <Text>{values.deliverables.trim()}</Text>
        {values.openTo.length > 0 && (
          <IconLine icon="handshake">{formatOffers(values.openTo)}</IconLine>
        )}
      </ReviewSection>
      <Text variant="secondary" align="center">
        {t('wizard.publishNote')}
      </Text>
    </Column>
  );
}
