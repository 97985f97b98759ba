import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';

import type { TaskFormValues } from './taskFormValues';

const OFFERS = limits.CreateTaskRequest.openTo.items.values;

export function OpenToField({ control }: { control: Control<TaskFormValues> }): ReactElement {
  const { t } = useTranslation('tasks');
  const { field } = useController({ control, name: 'openTo' });

  function toggleOffer(toggledOffer: (typeof OFFERS)[number]): void {
    field.onChange(
      OFFERS.filter((offer) => field.value.includes(offer) !== (offer === toggledOffer)),
    );
  }

  return (
    <Field label={t('labels.openTo')} hint={t('hints.openTo')} optional>
      <ChipRow>
        {OFFERS.map((offer) => (
          <Chip
            key={offer}
            role="checkbox"
            size="large"
            label={t(`offers.${offer}`)}
            ticked={field.value.includes(offer)}
            onPress={() => toggleOffer(offer)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
