import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { FormTextField } from '@/components/forms/FormTextField';

import type { TaskFormValues } from './taskFormValues';

export function PrivateDetailsField({
  control,
}: {
  control: Control<TaskFormValues>;
}): ReactElement {
  const { t } = useTranslation('taskAccess');
  return (
    <FormTextField
      control={control}
      name="privateDetails"
      label={t('details.label')}
      placeholder={t('details.placeholder')}
      hint={t('details.hint')}
      limits={limits.CreateTaskRequest.privateDetails}
      optional
      multiline
      minLines={3}
    />
  );
}
