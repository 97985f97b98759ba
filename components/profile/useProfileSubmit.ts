import { useTranslation } from 'react-i18next';

import { fetchMe } from '@/api/me';
import { useUpdateProfile } from '@/api/users';
import { pickChanges } from '@/components/forms/formValues';
import type { DraftForm } from '@/components/forms/useDraftForm';
import { useSubmit, type Submission } from '@/components/forms/useSubmit';
import { showToast } from '@/ui/Toast';

import { buildFormValues, buildProfileUpdate, type ProfileFormValues } from './profileForm';

/** Saves what `form` has changed in a complete profile. */
export function useProfileSubmit(
  form: DraftForm<ProfileFormValues>,
  onSaved: () => void,
): Submission {
  const { t } = useTranslation('profile');
  return useSubmit(form, useUpdateProfile(), {
    buildInput: (values, saved) =>
      pickChanges(buildProfileUpdate(saved), buildProfileUpdate(values)),
    fetchSavedValues: async () => buildFormValues(await fetchMe()),
    onSuccess: () => {
      showToast(t('edit.saved'));
      onSaved();
    },
  });
}
