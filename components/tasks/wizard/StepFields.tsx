import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { BasicsFields } from '../form/BasicsFields';
import { DateFields } from '../form/DateFields';
import { DeliverablesField } from '../form/DeliverablesField';
import { ExpertiseFields } from '../form/ExpertiseFields';
import { LocationFields } from '../form/LocationFields';
import { ObjectiveField } from '../form/ObjectiveField';
import { OpenToField } from '../form/OpenToField';
import type { StepName } from './steps';
import type { TaskFormValues } from '../form/taskFormValues';

interface StepFieldsProps {
  form: UseFormReturn<TaskFormValues>;
  step: Exclude<StepName, 'review'>;
}

export function StepFields({ form, step }: StepFieldsProps): ReactElement {
  const { control } = form;
  switch (step) {
    case 'basics':
      return <BasicsFields control={control} />;
    case 'objective':
      return <ObjectiveField control={control} />;
    case 'expertise':
      return <ExpertiseFields form={form} />;
    case 'deliverables':
      return (
        <>
          <DeliverablesField form={form} />
          <OpenToField control={control} />
        </>
      );
    case 'timeline':
      return (
        <>
          <DateFields control={control} />
          <LocationFields control={control} />
        </>
      );
  }
}
