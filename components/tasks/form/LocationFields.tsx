import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import type { TaskFormValues } from '@/stores/taskDraft';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';

import { CountryPicker } from '../CountryPicker';
import { WORK_MODE_ICONS } from '../TaskFacts';

export function LocationFields({ control }: { control: Control<TaskFormValues> }): ReactElement {
  const { t } = useTranslation('tasks');
  const { field: workMode } = useController({ control, name: 'workMode' });
  const { field: country } = useController({ control, name: 'country' });
  return (
    <>
      <Field label={t('labels.workMode')} optional>
        <ChipRow>
          {limits.CreateTaskRequest.workMode.values.map((mode) => (
            <Chip
              key={mode}
              role="radio"
              size="large"
              label={t(`workModes.${mode}`)}
              icon={WORK_MODE_ICONS[mode]}
              selected={workMode.value === mode}
              onPress={() => workMode.onChange(workMode.value === mode ? null : mode)}
            />
          ))}
        </ChipRow>
      </Field>
      <CountryPicker
        label={t('labels.country')}
        optional
        value={country.value}
        onChange={country.onChange}
      />
    </>
  );
}
