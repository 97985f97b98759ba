import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { FormTextField } from '@/components/forms/FormTextField';

import type { TaskFormValues } from './taskFormValues';

/** Its example and hint fit the chosen task type. */
export function ObjectiveField({ control }: { control: Control<TaskFormValues> }): ReactElement {
  const { t } = useTranslation('tasks');
  const type = useWatch({ control, name: 'type' }) ?? 'other';
  return (
    <FormTextField
      control={control}
      name="objective"
      label={t('labels.objective')}
      placeholder={t(`hints.${type}.objectiveExample`)}
      hint={t(`hints.${type}.objective`)}
      limits={limits.CreateTaskRequest.objective}
      multiline
      minLines={8}
    />
  );
}
