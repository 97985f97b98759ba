import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { limits } from '@/api/generated/limits';
import { useCreateReport, type ReportTarget } from '@/api/moderation';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { RadioGroup } from '@/ui/RadioGroup';

import { REASON_ICONS } from './appearance';

interface ReportFormProps {
  target: ReportTarget;
  onSent(report: Schemas['Report']): void;
}

type Reason = Schemas['ReportInput']['reason'];

interface ReportValues {
  reason: Reason | null;
  details: string;
}

function listReasons({ targetType }: ReportTarget): Reason[] {
  const isAboutReview = targetType === 'review' || targetType === 'review_reply';
  return limits.ReportInput.reason.values.filter(
    (reason) => isAboutReview || reason !== 'false_or_retaliatory',
  );
}

/** A reply has the id of its review and an answer that of its question, so each has its own prefix. */
function getDraftId({ targetType, targetId }: ReportTarget): string {
  if (targetType === 'answer') return `answerReport:${targetId}`;
  return `${targetType === 'review_reply' ? 'replyReport' : 'report'}:${targetId}`;
}

function getPrivacyKey({ targetType }: ReportTarget): 'messagePrivacy' | 'taskPrivacy' | 'privacy' {
  if (targetType === 'message') return 'messagePrivacy';
  return targetType === 'task' ? 'taskPrivacy' : 'privacy';
}

function buildReport(
  target: ReportTarget,
  { reason, details }: ReportValues,
): Schemas['ReportInput'] {
  if (reason === null) throw new Error('values.reason is null, expected a validated form');
  return { ...target, reason, details };
}

export function ReportForm({ target, onSent }: ReportFormProps): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const form = useDraftForm<ReportValues>(getDraftId(target), {
    reason: null,
    details: '',
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'reason',
    rules: { required: t('report.reasonRequired') },
  });
  const submission = useSubmit(form, useCreateReport(), {
    buildInput: (values) => buildReport(target, values),
    create: { sentMessage: t('report.wentThrough'), onRecognized: () => navigation.goBack() },
    onSuccess: onSent,
  });

  return (
    <DraftFormScreen
      form={form}
      modal
      overline={t('report.overline', { target: t(`targetNouns.${target.targetType}`) })}
      title={t('report.title')}
      subtitle={t(`report.${getPrivacyKey(target)}`)}
      footer={<SubmitButton submission={submission} icon="flag" label={t('report.submit')} />}
    >
      <RadioGroup
        variant="rows"
        accessibilityLabel={t('report.reasonLabel')}
        options={listReasons(target).map((reason) => ({
          value: reason,
          label: t(`reasons.${reason}`),
          icon: REASON_ICONS[reason],
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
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
    </DraftFormScreen>
  );
}
