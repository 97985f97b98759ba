import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Field } from '@/ui/Field';
import { RadioGroup } from '@/ui/RadioGroup';

import type { TaskFormValues } from './taskFormValues';
import { TASK_TYPE_STYLES } from '../TaskTypeChip';

export function BasicsFields({ control }: { control: Control<TaskFormValues> }): ReactElement {
  const { t } = useTranslation('tasks');
  const { field, fieldState } = useController({
    control,
    name: 'type',
    rules: { required: t('errors.typeRequired') },
  });
  const options = limits.CreateTaskRequest.type.values.map((type) => ({
    value: type,
    label: t(`types.${type}`),
    description: t(`typeDescriptions.${type}`),
    ...TASK_TYPE_STYLES[type],
  }));
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('labels.title')}
        placeholder={t(`hints.${field.value ?? 'other'}.title`)}
        limits={limits.CreateTaskRequest.title}
        enterKeyHint="done"
      />
      <Field label={t('labels.type')}>
        <RadioGroup
          accessibilityLabel={t('labels.type')}
          options={options}
          value={field.value}
          onChange={(type) => {
            field.onChange(type);
            field.onBlur();
          }}
          error={fieldState.error?.message}
        />
      </Field>
    </>
  );
}
