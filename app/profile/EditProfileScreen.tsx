import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useUpdateProfile } from '@/api/users';
import type { ScreenProps } from '@/app/navigation/types';
import { StackFormScreen } from '@/components/common/StackScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useFormRecovery } from '@/components/forms/useFormRecovery';
import { useSubmit } from '@/components/forms/useSubmit';
import { EducationField } from '@/components/profile/EducationField';
import {
  AffiliationField,
  BioField,
  CareerStageField,
  EmailBadgeField,
  NameField,
  OrcidField,
  TagListField,
} from '@/components/profile/profileFields';
import {
  buildFormValues,
  buildProfileChanges,
  type ProfileFieldProps,
} from '@/components/profile/profileForm';
import { TextListField } from '@/components/profile/TextListField';
import { PublicationLinks } from '@/components/publications/PublicationLinks';
import { FieldError } from '@/ui/Field';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';
import { showToast } from '@/ui/Toast';

/** The form is long, so the field that stopped a save can be out of view. */
function ErrorSummary({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  const { errors, isSubmitted } = useFormState({ control });
  const hasErrors = isSubmitted && Object.keys(errors).length > 0;
  return <FieldError message={hasErrors ? t('form.hasErrors') : undefined} />;
}

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation('profile');
  const me = useMe();
  const [savedValues, setSavedValues] = useState(() => buildFormValues(me));
  const form = useForm({ mode: 'onTouched', defaultValues: savedValues });
  const { control } = form;
  useDiscardGuard(form);
  useFormRecovery(form, 'profile');

  const submission = useSubmit(form, useUpdateProfile(), {
    buildInput: (values) => buildProfileChanges(savedValues, values),
    onSuccess: (updatedMe) => {
      setSavedValues(buildFormValues(updatedMe));
      showToast(t('edit.saved'));
      // `goBack` removes the top route, which can be another screen when the response arrives.
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <StackFormScreen
      title={t('edit.title')}
      footer={
        <>
          <ErrorSummary control={control} />
          <SubmitButton submission={submission} label={t('edit.save')} />
        </>
      }
    >
      <NameField control={control} />
      <TagListField control={control} name="fields" />
      <TagListField control={control} name="methods" />
      <TagListField control={control} name="instruments" />
      <TextListField control={control} name="skills" />
      <TextListField control={control} name="capabilities" />
      <CareerStageField control={control} />
      <AffiliationField control={control} />
      <EmailBadgeField control={control} />
      <BioField control={control} />
      <OrcidField control={control} />
      <EducationField control={control} />
      <PublicationLinks />
      <SettingsGroup label={t('edit.account')}>
        <SettingsRow
          icon="delete"
          label={t('edit.deleteAccount')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </StackFormScreen>
  );
}
