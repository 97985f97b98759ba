import type { Control } from 'react-hook-form';

import type { Schemas } from '@/api';

export const TAG_KINDS = { fields: 'field', methods: 'method', instruments: 'instrument' } as const;

export interface ProfileFormValues {
  displayName: string;
  careerStage: Schemas['Me']['careerStage'];
  affiliation: string;
  country: string | null;
  bio: string;
  orcid: string;
  showsEmailDomain: boolean;
  fields: string[];
  methods: string[];
  instruments: string[];
  skills: string[];
  capabilities: string[];
  education: Schemas['EducationInput'][];
  /** Text that is typed for a list and not yet in it. Saving adds a skill or a capability. */
  pendingText: Record<keyof typeof TAG_KINDS | 'skills' | 'capabilities' | 'country', string>;
}

export interface ProfileFieldProps {
  control: Control<ProfileFormValues>;
}

export function buildFormValues(me: Schemas['Me']): ProfileFormValues {
  return {
    displayName: me.displayName,
    careerStage: me.careerStage,
    affiliation: me.affiliation ?? '',
    country: me.country,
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
    pendingText: {
      skills: '',
      capabilities: '',
      fields: '',
      methods: '',
      instruments: '',
      country: '',
    },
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
