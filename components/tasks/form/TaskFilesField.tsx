import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { FormFilesField } from '@/components/files/FormFilesField';

import type { TaskFormValues } from './taskFormValues';

const MAX_FILE_COUNT = limits.CreateTaskRequest.files.maxItems;

export function TaskFilesField({ control }: { control: Control<TaskFormValues> }): ReactElement {
  const { t } = useTranslation('files');
  const visibility = useWatch({ control, name: 'visibility' });
  return (
    <FormFilesField
      control={control}
      name="files"
      maxCount={MAX_FILE_COUNT}
      hint={t('field.taskHint', { count: MAX_FILE_COUNT })}
      // The page behind a task's link shows no files.
      audience={visibility === 'invited' ? 'invited' : 'members'}
    />
  );
}
