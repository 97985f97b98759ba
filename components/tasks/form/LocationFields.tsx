import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type Control,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import type { Task } from '@/api/tasks';
import { usePickerController, type PickerNames } from '@/components/forms/usePickerController';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';

import type { TaskFormValues } from './taskFormValues';
import { CountryPicker } from '../CountryPicker';
import { WORK_MODE_ICONS } from '../LocationLine';

interface WorkModeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Task['workMode']>;
}

export function WorkModeField<Values extends FieldValues>(
  props: WorkModeFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('tasks');
  const { field } = useController(props);
  return (
    <Field label={t('labels.workMode')} optional>
      <ChipRow>
        {limits.CreateTaskRequest.workMode.values.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            size="large"
            label={t(`workModes.${mode}`)}
            icon={WORK_MODE_ICONS[mode]}
            selected={field.value === mode}
            onPress={() => field.onChange(field.value === mode ? null : mode)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function CountryField<Values extends FieldValues>(
  names: PickerNames<Values, FieldPathByValue<Values, string | null>>,
): ReactElement {
  const { t } = useTranslation('tasks');
  const pickerProps = usePickerController(names, t('country.notChosen'));
  return <CountryPicker label={t('labels.country')} optional {...pickerProps} />;
}

export function LocationFields({ control }: { control: Control<TaskFormValues> }): ReactElement {
  return (
    <>
      <WorkModeField control={control} name="workMode" />
      <CountryField control={control} name="country" textName="pendingText.country" />
    </>
  );
}
