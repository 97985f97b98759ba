import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import type { ScreenProps } from '@/app/navigation/types';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { EducationField } from '@/components/profile/EducationField';
import { PhotoField } from '@/components/profile/PhotoField';
import {
  AffiliationField,
  BioField,
  CareerStageField,
  EmailBadgeField,
  NameField,
  OrcidField,
  TagListField,
} from '@/components/profile/profileFields';
import { buildFormValues } from '@/components/profile/profileForm';
import { TextListField } from '@/components/profile/TextListField';
import { useProfileSubmit } from '@/components/profile/useProfileSubmit';
import { PublicationLinks } from '@/components/publications/PublicationLinks';
import { CountryField } from '@/components/tasks/form/LocationFields';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation('profile');
  const form = useDraftForm('profile', buildFormValues(useMe()));
  const { control } = form;

  const submission = useProfileSubmit(form, () => {
    // `goBack` removes the top route, which can be another screen when the response arrives.
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <DraftFormScreen
      form={form}
      title={t('edit.title')}
      footer={<SubmitButton submission={submission} label={t('edit.save')} />}
    >
      <PhotoField />
      <NameField control={control} />
      <TagListField control={control} name="fields" />
      <TagListField control={control} name="methods" />
      <TagListField control={control} name="instruments" />
      <TextListField control={control} name="skills" />
      <TextListField control={control} name="capabilities" />
      <CareerStageField control={control} />
      <AffiliationField control={control} />
      <CountryField control={control} name="country" textName="pendingText.country" />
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
    </DraftFormScreen>
  );
}
