import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import type { Decision, ModerationAction } from '@/api/moderation';
import { FormTextField } from '@/components/forms/FormTextField';
import { Checkbox } from '@/ui/Checkbox';

type DecisionValues = Required<Decision>;

export const EMPTY_DECISION: DecisionValues = { reason: '', hideContent: true };

interface DecisionFieldsProps {
  control: Control<DecisionValues>;
  action: ModerationAction;
  /** The author's name and the target's noun. */
  names: { name: string; target: string };
  offersHiding: boolean;
}

export function buildDecision(values: DecisionValues, offersHiding: boolean): Decision {
  return offersHiding ? values : { reason: values.reason };
}

export function DecisionFields({
  control,
  action,
  names,
  offersHiding,
}: DecisionFieldsProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { field } = useController({ control, name: 'hideContent' });
  const isReasonShownToAuthor = ['hide', 'remove_photo', 'suspend'].includes(action);
  return (
    <>
      <FormTextField
        control={control}
        name="reason"
        label={t('case.reasonLabel')}
        placeholder={t('case.reasonPlaceholder')}
        hint={t(isReasonShownToAuthor ? 'case.sharedReasonHint' : 'case.privateReasonHint', names)}
        limits={limits.ResolutionInput.reason}
        multiline
        minLines={3}
      />
      {offersHiding && (
        <Checkbox
          label={t('case.hideToo', names)}
          description={t('case.hideTooHint')}
          checked={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
