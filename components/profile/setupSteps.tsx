import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { PublicationLinks } from '@/components/publications/PublicationLinks';

import { EducationField } from './EducationField';
import { PhotoField } from './PhotoField';
import {
  AffiliationField,
  BioField,
  CareerStageField,
  EmailBadgeField,
  NameField,
  OrcidField,
} from './profileFields';
import type { ProfileFormValues } from './profileForm';
import { ExpertiseStep, FieldsStep } from './setupTagSteps';

interface StepProps {
  form: UseFormReturn<ProfileFormValues>;
  onNext(): void;
}

export interface SetupStep {
  key: 'name' | 'fields' | 'expertise' | 'career' | 'work';
  fieldNames: (keyof ProfileFormValues)[];
  Fields(props: StepProps): ReactElement;
}

/** The steps after these are optional. */
export const REQUIRED_STEP_COUNT = 2;

export const SETUP_STEPS: [SetupStep, ...SetupStep[]] = [
  {
    key: 'name',
    fieldNames: ['displayName'],
    Fields: ({ form: { control }, onNext }) => (
      <>
        <NameField control={control} autoFocus onSubmitEditing={onNext} />
        <PhotoField />
      </>
    ),
  },
  {
    key: 'fields',
    fieldNames: ['fields'],
    Fields: FieldsStep,
  },
  {
    key: 'expertise',
    fieldNames: ['methods', 'instruments', 'skills', 'capabilities', 'pendingText'],
    Fields: ExpertiseStep,
  },
  {
    key: 'career',
    fieldNames: ['careerStage', 'affiliation', 'showsEmailDomain', 'education'],
    Fields: ({ form: { control } }) => (
      <>
        <CareerStageField control={control} />
        <AffiliationField control={control} />
        <EmailBadgeField control={control} />
        <EducationField control={control} />
      </>
    ),
  },
  {
    key: 'work',
    fieldNames: ['bio', 'orcid'],
    Fields: ({ form: { control } }) => (
      <>
        <PublicationLinks />
        <BioField control={control} />
        <OrcidField control={control} />
      </>
    ),
  },
];

/** Returns the index of the first step that shows one of `propertyPaths`, or -1. */
export function findStepIndex(propertyPaths: string[]): number {
  return SETUP_STEPS.findIndex(({ fieldNames }) =>
    fieldNames.some((name) => propertyPaths.some((path) => path.split('.')[0] === name)),
  );
}

export const SETUP_DRAFT_ID = 'profileSetup';
