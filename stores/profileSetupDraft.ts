import type { Schemas } from '@/api';

import { createUserStore } from './userStores';

export interface ProfileFormValues {
  displayName: string;
  careerStage: Schemas['Me']['careerStage'];
  affiliation: string;
  bio: string;
  orcid: string;
  showsEmailDomain: boolean;
  fields: string[];
  methods: string[];
  instruments: string[];
  skills: string[];
  capabilities: string[];
  education: Schemas['EducationInput'][];
  /** Text that was typed for a list but not yet added to it. Saving adds it. */
  pendingText: { skills: string; capabilities: string };
}

interface ProfileSetupDraftState {
  values: ProfileFormValues | null;
  stepIndex: number;
}

const EMPTY_DRAFT: ProfileSetupDraftState = { values: null, stepIndex: 0 };

export const useProfileSetupDraftStore = createUserStore({
  name: 'profileSetupDraft',
  initialState: EMPTY_DRAFT,
  hasUnsentWork: ({ values }) => Boolean(values?.displayName),
});

export function saveProfileSetupDraft(changes: Partial<ProfileSetupDraftState>): void {
  useProfileSetupDraftStore.setState(changes);
}

export function deleteProfileSetupDraft(): void {
  useProfileSetupDraftStore.setState(EMPTY_DRAFT);
}
