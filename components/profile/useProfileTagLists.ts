import type { UseFormReturn } from 'react-hook-form';

import { limits } from '@/api/generated/limits';
import { useTagLists, type TagLists } from '@/components/tags/useTagLists';

import type { ProfileFormValues } from './profileForm';

export function useProfileTagLists(form: UseFormReturn<ProfileFormValues>): TagLists {
  return useTagLists(form, {
    field: { name: 'fields', maxCount: limits.ProfileUpdate.fields.maxItems },
    method: { name: 'methods', maxCount: limits.ProfileUpdate.methods.maxItems },
    instrument: { name: 'instruments', maxCount: limits.ProfileUpdate.instruments.maxItems },
  });
}
