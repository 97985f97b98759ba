import type { Control } from 'react-hook-form';

import type { Schemas } from '@/api';
import type { ProfileFormValues } from '@/stores/profileSetupDraft';

export type { ProfileFormValues };

export interface ProfileFieldProps {
  control: Control<ProfileFormValues>;
}

export function buildFormValues(me: Schemas['Me']): ProfileFormValues {
  return {
    displayName: me.displayName,
    careerStage: me.careerStage,
    affiliation: me.affiliation ?? '',
    bio: me.bio,
    orcid: me.orcid ?? '',
    showsEmailDomain: me.emailDomain !== null,
    fields: me.fields,
    methods: me.methods,
    instruments: me.instruments,
    skills: me.skills,
    capabilities: me.capabilities,
    education: me.education.map(({ degree, institution, startYear, endYear }) => ({
      degree,
      institution,
      startYear,
      endYear,
    })),
    pendingText: { skills: '', capabilities: '' },
  };
}

/** Returns `entries` with `text` appended, unless it is blank or already there. */
export function appendEntry(entries: string[], text: string): string[] {
  const entry = text.trim();
  const isPresent = entries.some((other) => other.toLowerCase() === entry.toLowerCase());
  return entry === '' || isPresent ? entries : [...entries, entry];
}

export function buildProfileUpdate({
  pendingText,
  ...values
}: ProfileFormValues): Schemas['ProfileUpdate'] {
  return {
    ...values,
    skills: appendEntry(values.skills, pendingText.skills),
    capabilities: appendEntry(values.capabilities, pendingText.capabilities),
  };
}

/** Omits unchanged properties, so that a save keeps what another device has changed meanwhile. */
export function buildProfileChanges(
  savedValues: ProfileFormValues,
  values: ProfileFormValues,
): Schemas['ProfileUpdate'] {
  const savedUpdate: Record<string, unknown> = buildProfileUpdate(savedValues);
  return Object.fromEntries(
    Object.entries(buildProfileUpdate(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(savedUpdate[name]),
    ),
  );
}
