import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TagChips } from '@/components/tags/TagChips';
import { Card } from '@/ui/Card';
import { ChipRow } from '@/ui/Chip';
import { IconLine } from '@/ui/IconLine';
import { Column } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { SectionLabel } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { InviteesField } from '../form/InviteesField';
import { PrivateDetailsField } from '../form/PrivateDetailsField';
import { TaskFilesField } from '../form/TaskFilesField';
import type { TaskFormValues } from '../form/taskFormValues';
import { VisibilityField } from '../form/VisibilityField';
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
  control: Control<TaskFormValues>;
  values: TaskFormValues;
  timelineError: string | undefined;
  onEdit: (step: StepName) => void;
}

function TaskReview({
  values,
  timelineError,
  onEdit,
}: Omit<ReviewStepProps, 'control'>): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <Column>
      <Text variant="heading">{t('wizard.reviewHeading')}</Text>
      <ReviewSection label={t('labels.title')} onEdit={() => onEdit('basics')}>
        <Text variant="cardTitle">{values.title}</Text>
        <ChipRow>{values.type && <TaskTypeChip type={values.type} />}</ChipRow>
      </ReviewSection>
      <ReviewSection label={t('labels.timeline')} onEdit={() => onEdit('timeline')}>
        <TaskFacts task={{ ...values, openTo: [] }} showsDeadline={!timelineError} />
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

export function ReviewStep({ control, ...reviewProps }: ReviewStepProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { timelineError, onEdit } = reviewProps;
  return (
    <>
      {timelineError && (
        <Notice
          icon="event"
          hue="red"
          action={{ label: t('wizard.changeDates'), onPress: () => onEdit('timeline') }}
        >
          {timelineError}
        </Notice>
      )}
      <VisibilityField control={control} />
      <InviteesField control={control} />
      <TaskFilesField control={control} />
      <PrivateDetailsField control={control} />
      <TaskReview {...reviewProps} />
    </>
  );
}
