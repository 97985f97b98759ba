import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { enumValues, limits } from '@/api/generated/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormTagField } from '@/components/tags/FormTagField';
import { TextTagSuggestions } from '@/components/tags/TextTagSuggestions';
import { CountryField, WorkModeField } from '@/components/tasks/form/LocationFields';
import { SettingsGroup, SettingsSwitchRow } from '@/ui/Settings';

import type { OfferingFormValues } from './offeringForm';

const TAG_FIELDS = {
  field: { name: 'fields', maxCount: limits.OfferingInput.fields.maxItems },
  method: { name: 'methods', maxCount: limits.OfferingInput.methods.maxItems },
  instrument: { name: 'instruments', maxCount: limits.OfferingInput.instruments.maxItems },
} as const;

export function OfferingFields({
  form,
}: {
  form: UseFormReturn<OfferingFormValues>;
}): ReactElement {
  const { control } = form;
  const { t } = useTranslation(['offerings', 'profile', 'tasks']);
  const { field: isAvailable } = useController({ control, name: 'isAvailable' });
  const texts = useWatch({ control, name: ['title', 'description'] });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        limits={limits.OfferingInput.title}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        limits={limits.OfferingInput.description}
        multiline
      />
      <SettingsGroup>
        <SettingsSwitchRow
          icon="event_available"
          label={t('form.isAvailable')}
          description={t('form.isAvailableDescription')}
          value={isAvailable.value}
          onChange={isAvailable.onChange}
        />
      </SettingsGroup>
      <TextTagSuggestions form={form} texts={texts} fields={TAG_FIELDS} />
      {enumValues.TagKind.map((kind) => {
        const { name, maxCount } = TAG_FIELDS[kind];
        return (
          <FormTagField
            key={kind}
            control={control}
            name={name}
            textName={`pendingText.${name}`}
            kind={kind}
            label={t(`profile:form.${name}`)}
            maxCount={maxCount}
            validate={(labels) =>
              kind === 'field' && labels.length === 0 ? t('tasks:errors.fieldRequired') : undefined
            }
          />
        );
      })}
      <WorkModeField control={control} name="workMode" />
      <CountryField control={control} name="country" textName="pendingText.country" />
    </>
  );
}
