import type { ReactElement } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { AudienceCount } from '@/components/matching/AudienceCount';
import { FormTagField } from '@/components/tags/FormTagField';
import { TextTagSuggestions } from '@/components/tags/TextTagSuggestions';

import type { TaskFormValues } from './taskFormValues';

const TAG_FIELDS = {
  field: { name: 'fields', maxCount: limits.CreateTaskRequest.fields.maxItems },
  method: { name: 'techniques', maxCount: limits.CreateTaskRequest.techniques.maxItems },
  instrument: { name: 'instruments', maxCount: limits.CreateTaskRequest.instruments.maxItems },
} as const;

interface TagFieldProps {
  control: Control<TaskFormValues>;
  kind: keyof typeof TAG_FIELDS;
  /** The error for an empty list. Without it the list is optional. */
  requiredMessage?: string;
}

function TagField({ control, kind, requiredMessage }: TagFieldProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { name, maxCount } = TAG_FIELDS[kind];
  return (
    <FormTagField
      control={control}
      name={name}
      textName={`pendingText.${name}`}
      kind={kind}
      label={t(`labels.${name}`)}
      maxCount={maxCount}
      validate={(labels) => (labels.length === 0 ? requiredMessage : undefined)}
    />
  );
}

export function ExpertiseFields({ form }: { form: UseFormReturn<TaskFormValues> }): ReactElement {
  const { control } = form;
  const { t } = useTranslation('tasks');
  const [title, objective, fields, techniques, instruments] = useWatch({
    control,
    name: ['title', 'objective', 'fields', 'techniques', 'instruments'],
  });
  return (
    <>
      <TextTagSuggestions form={form} texts={[title, objective]} fields={TAG_FIELDS} />
      <TagField control={control} kind="field" requiredMessage={t('errors.fieldRequired')} />
      <TagField control={control} kind="method" />
      <TagField control={control} kind="instrument" />
      <AudienceCount fields={fields} techniques={techniques} instruments={instruments} />
    </>
  );
}
