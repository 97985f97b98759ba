import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { limits } from '@/api/generated/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { validateList } from '@/components/forms/validation';
import { FormTagField } from '@/components/tags/FormTagField';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field, FieldError } from '@/ui/Field';
import { IconLine } from '@/ui/IconLine';
import { Column } from '@/ui/Layout';
import { SettingsGroup, SettingsSwitchRow } from '@/ui/Settings';

import { TAG_KINDS, type ProfileFieldProps } from './profileForm';

interface NameFieldProps extends ProfileFieldProps {
  autoFocus?: boolean;
  onSubmitEditing?(): void;
}

export function NameField(props: NameFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <FormTextField
      {...props}
      name="displayName"
      label={t('form.displayName')}
      placeholder={t('form.displayNamePlaceholder')}
      limits={limits.ProfileUpdate.displayName}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
    />
  );
}

export function AffiliationField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <FormTextField
      control={control}
      name="affiliation"
      label={t('form.affiliation')}
      placeholder={t('form.affiliationPlaceholder')}
      limits={limits.ProfileUpdate.affiliation}
      autoCapitalize="words"
      autoComplete="organization"
    />
  );
}

export function BioField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <FormTextField
      control={control}
      name="bio"
      label={t('form.bio')}
      placeholder={t('form.bioPlaceholder')}
      limits={limits.ProfileUpdate.bio}
      multiline
    />
  );
}

export function OrcidField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <FormTextField
      control={control}
      name="orcid"
      label={t('form.orcid')}
      placeholder={t('form.orcidPlaceholder')}
      hint={t('form.orcidHint')}
      icon="link"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

/** Pressing the chosen stage again clears it. */
export function CareerStageField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { field } = useController({ control, name: 'careerStage' });
  return (
    <Field label={t('form.careerStage')}>
      <ChipRow>
        {limits.ProfileUpdate.careerStage.values.map((stage) => (
          <Chip
            key={stage}
            label={
              stage === 'other' ? t('form.otherCareerStage') : t(`common:careerStages.${stage}`)
            }
            size="large"
            role="radio"
            selected={stage === field.value}
            onPress={() => field.onChange(stage === field.value ? null : stage)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function EmailBadgeField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  const domain = useMe().availableEmailDomain;
  const { field, fieldState } = useController({ control, name: 'showsEmailDomain' });
  if (domain === null)
    return <IconLine icon="verified">{t('form.emailBadgeUnavailable')}</IconLine>;
  return (
    <Column>
      <SettingsGroup>
        <SettingsSwitchRow
          icon="verified"
          label={t('form.emailBadge', { domain })}
          description={t('form.emailBadgeDescription')}
          value={field.value}
          onChange={field.onChange}
        />
      </SettingsGroup>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

export function TagListField({
  control,
  name,
}: ProfileFieldProps & { name: keyof typeof TAG_KINDS }): ReactElement {
  const { t } = useTranslation('profile');
  const listLimits = limits.ProfileUpdate[name];
  return (
    <FormTagField
      control={control}
      name={name}
      textName={`pendingText.${name}`}
      kind={TAG_KINDS[name]}
      label={t(`form.${name}`)}
      maxCount={listLimits.maxItems}
      validate={(labels) => validateList(labels, listLimits)}
    />
  );
}
