import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { enumValues, limits } from '@/api/generated/limits';
import { useCreateReport, type ReportTarget } from '@/api/moderation';
import { StackFormScreen } from '@/components/common/StackScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useFormRecovery } from '@/components/forms/useFormRecovery';
import { useSubmit } from '@/components/forms/useSubmit';
import { FieldError } from '@/ui/Field';
import { RadioGroup } from '@/ui/RadioGroup';

import { REASON_ICONS } from './appearance';

interface ReportFormProps {
  target: ReportTarget;
  onSent(report: Schemas['Report']): void;
}

interface ReportValues {
  reason: Schemas['ReportReason'];
  details: string;
}

export function ReportForm({ target, onSent }: ReportFormProps): ReactElement {
  const { t } = useTranslation('moderation');
  const form = useForm<ReportValues>({ mode: 'onTouched', defaultValues: { details: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'reason',
    rules: { required: t('report.reasonRequired') },
  });
  const submission = useSubmit(form, useCreateReport(), {
    buildInput: (values) => ({ ...target, ...values }),
    onSuccess: onSent,
  });
  useDiscardGuard(form);
  useFormRecovery(form, `report:${target.targetId}`);

  return (
    <StackFormScreen
      modal
      overline={t('report.overline', { target: t(`targetNouns.${target.targetType}`) })}
      title={t('report.title')}
      subtitle={t(target.targetType === 'message' ? 'report.messagePrivacy' : 'report.privacy')}
      footer={
        <>
          {/* On a small phone the end of the list of reasons is below the fold. */}
          <FieldError message={fieldState.error?.message} />
          <SubmitButton submission={submission} icon="flag" label={t('report.submit')} />
        </>
      }
    >
      <RadioGroup
        variant="rows"
        accessibilityLabel={t('report.reasonLabel')}
        options={enumValues.ReportReason.map((reason) => ({
          value: reason,
          label: t(`reasons.${reason}`),
          icon: REASON_ICONS[reason],
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FormTextField
        control={form.control}
        name="details"
        label={t('report.detailsLabel')}
        placeholder={t('report.detailsPlaceholder')}
        limits={limits.ReportInput.details}
        optional
        multiline
        minLines={3}
      />
    </StackFormScreen>
  );
}
