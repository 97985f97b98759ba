import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { AudienceCount } from '@/components/matching/AudienceCount';
import { TagPicker } from '@/components/tags/TagPicker';
import type { TaskFormValues } from '@/stores/taskDraft';

const TAG_KINDS = { fields: 'field', techniques: 'method', instruments: 'instrument' } as const;

interface TagFieldProps {
  control: Control<TaskFormValues>;
  name: keyof typeof TAG_KINDS;
  /** The error for an empty list. Without it the list is optional. */
  requiredMessage?: string;
}

function TagField({ control, name, requiredMessage }: TagFieldProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: requiredMessage },
  });
  return (
    <TagPicker
      kind={TAG_KINDS[name]}
      label={t(`labels.${name}`)}
      value={field.value}
      onChange={(labels) => {
        field.onChange(labels);
        field.onBlur();
      }}
      maxCount={limits.CreateTaskRequest[name].maxItems}
      error={fieldState.error?.message}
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
