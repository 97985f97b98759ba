import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Chip, ChipRow } from '@/ui/Chip';
import { Column } from '@/ui/Layout';

import type { TaskFormValues } from './taskFormValues';

const SUGGESTION_KEYS = ['first', 'second', 'third'] as const;

/** Offers the usual deliverables of the chosen task type. A tap appends one as a line. */
export function DeliverablesField({ form }: { form: UseFormReturn<TaskFormValues> }): ReactElement {
  const { t } = useTranslation(['tasks', 'tags']);
  const { control } = form;
  const [type, text] = useWatch({ control, name: ['type', 'deliverables'] });
  const suggestions = SUGGESTION_KEYS.map((key) =>
    t(`hints.${type ?? 'other'}.deliverables.${key}`),
  ).filter((suggestion) => !text.includes(suggestion));

  function appendLine(line: string): void {
    form.setValue('deliverables', `${text.trimEnd()}\n${line}`.trimStart(), {
      shouldValidate: true,
    });
  }

  return (
    <Column>
      <FormTextField
        control={control}
        name="deliverables"
        label={t('labels.deliverables')}
        placeholder={t('hints.deliverables')}
        limits={limits.CreateTaskRequest.deliverables}
        multiline
        minLines={4}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              size="large"
              hue="mint"
              icon="add"
              label={suggestion}
              accessibilityLabel={t('tags:addSuggestion', { label: suggestion })}
              onPress={() => appendLine(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
