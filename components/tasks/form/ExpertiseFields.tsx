import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { AudienceCount } from '@/components/matching/AudienceCount';
import { FormTagField } from '@/components/tags/FormTagField';

import type { TaskFormValues } from './taskFormValues';

const TAG_KINDS = { fields: 'field', techniques: 'method', instruments: 'instrument' } as const;

interface TagFieldProps {
  control: Control<TaskFormValues>;
  name: keyof typeof TAG_KINDS;
  /** The error for an empty list. Without it the list is optional. */
  requiredMessage?: string;
}

function TagField({ control, name, requiredMessage }: TagFieldProps): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <FormTagField
      control={control}
      name={name}
      textName={`pendingText.${name}`}
      kind={TAG_KINDS[name]}
      label={t(`labels.${name}`)}
      maxCount={limits.CreateTaskRequest[name].maxItems}
      validate={(labels) => (labels.length === 0 ? requiredMessage : undefined)}
    />
  );
}

export function ExpertiseFields({ control }: { control: Control<TaskFormValues> }): ReactElement {
  const { t } = useTranslation('tasks');
  const [fields, techniques, instruments] = useWatch({
    control,
    name: ['fields', 'techniques', 'instruments'],
  });
  return (
    <>
      <TagField control={control} name="fields" requiredMessage={t('errors.fieldRequired')} />
      <TagField control={control} name="techniques" />
      <TagField control={control} name="instruments" />
      <AudienceCount fields={fields} techniques={techniques} instruments={instruments} />
    </>
  );
}
