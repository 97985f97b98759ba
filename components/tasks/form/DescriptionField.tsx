import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { FormTextField } from '@/components/forms/FormTextField';

import type { TaskFormValues } from './taskFormValues';

const MIN_LINES = { objective: 8, deliverables: 4 };

interface DescriptionFieldProps {
  control: Control<TaskFormValues>;
  name: 'objective' | 'deliverables';
}

/** A multiline field with a hint that fits the chosen task type. */
export function DescriptionField({ control, name }: DescriptionFieldProps): ReactElement {
  const { t } = useTranslation('tasks');
  const type = useWatch({ control, name: 'type' }) ?? 'other';
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`labels.${name}`)}
      hint={t(`hints.${type}.${name}`)}
      limits={limits.CreateTaskRequest[name]}
      multiline
      minLines={MIN_LINES[name]}
    />
  );
}
