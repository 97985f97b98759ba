import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { usePickerController } from '@/components/forms/usePickerController';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';

import type { TaskFormValues } from './taskFormValues';
import { CountryPicker } from '../CountryPicker';
import { WORK_MODE_ICONS } from '../TaskFacts';

export function LocationFields({ control }: { control: Control<TaskFormValues> }): ReactElement {
  const { t } = useTranslation('tasks');
  const { field: workMode } = useController({ control, name: 'workMode' });
  const countryProps = usePickerController(
    { control, name: 'country', textName: 'pendingText.country' },
    t('country.notChosen'),
  );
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
      <CountryPicker label={t('labels.country')} optional {...countryProps} />
    </>
  );
}
