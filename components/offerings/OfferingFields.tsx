import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { TAG_KINDS } from '@/components/profile/profileForm';
import { FormTagField } from '@/components/tags/FormTagField';
import { CountryField, WorkModeField } from '@/components/tasks/form/LocationFields';
import { SettingsGroup, SettingsSwitchRow } from '@/ui/Settings';

import type { OfferingFormValues } from './offeringForm';

const TAG_LIST_NAMES = ['fields', 'methods', 'instruments'] as const;

export function OfferingFields({
  control,
}: {
  control: Control<OfferingFormValues>;
}): ReactElement {
  const { t } = useTranslation(['offerings', 'profile', 'tasks']);
  const { field: isAvailable } = useController({ control, name: 'isAvailable' });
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
      {TAG_LIST_NAMES.map((name) => (
        <FormTagField
          key={name}
          control={control}
          name={name}
          textName={`pendingText.${name}`}
          kind={TAG_KINDS[name]}
          label={t(`profile:form.${name}`)}
          maxCount={limits.OfferingInput[name].maxItems}
          validate={(labels) =>
            name === 'fields' && labels.length === 0 ? t('tasks:errors.fieldRequired') : undefined
          }
        />
      ))}
      <WorkModeField control={control} name="workMode" />
      <CountryField control={control} name="country" textName="pendingText.country" />
    </>
  );
}
