import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { RadioGroup } from '@/ui/RadioGroup';

import { VISIBILITY_ICONS } from '../visibilityIcons';
import type { TaskFormValues } from './taskFormValues';

export function VisibilityField({ control }: { control: Control<TaskFormValues> }): ReactElement {
  const { t } = useTranslation('taskAccess');
  const { field } = useController({ control, name: 'visibility' });
  const options = limits.CreateTaskRequest.visibility.values.map((visibility) => ({
    value: visibility,
    label: t(`visibility.${visibility}.label`),
    description: t(`visibility.${visibility}.description`),
    icon: VISIBILITY_ICONS[visibility],
  }));
  return (
    <RadioGroup
      accessibilityLabel={t('visibility.label')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
