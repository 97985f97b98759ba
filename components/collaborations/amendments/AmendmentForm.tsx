import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProposeAmendment, type Agreement } from '@/api/amendments';
import type { Collaboration } from '@/api/collaborations';
import { limits } from '@/api/generated/limits';
import { FormRolesField } from '@/components/agreement/FormRolesField';
import { getAmendmentDraftId } from '@/components/collaborations/collaborationDrafts';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { pickChanges } from '@/components/forms/formValues';
import { HiddenProfileNotice } from '@/components/forms/HiddenProfileNotice';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { Notice } from '@/ui/Notice';
import { showToast } from '@/ui/Toast';

type AmendmentValues = Agreement & { note: string };

/** The form stays when a change cannot be proposed, so that its text does too. */
function getUnavailableReason({
  status,
  pendingAmendment,
}: Collaboration): 'ended' | 'pending' | 'unavailable' {
  if (status !== 'active') return 'ended';
  return pendingAmendment ? 'pending' : 'unavailable';
}

export function AmendmentForm({ collaboration }: { collaboration: Collaboration }): ReactElement {
  const { t } = useTranslation(['collaborations', 'agreement']);
  const navigation = useNavigation();
  const { id, terms, deliverables, dueDate, contributionRoles, allowedActions } = collaboration;
  const name = collaboration.partner.displayName;
  const form = useDraftForm<AmendmentValues>(getAmendmentDraftId(id), {
    terms,
    deliverables,
    dueDate,
    contributionRoles,
    note: '',
  });
  const submission = useSubmit(form, useProposeAmendment(id), {
    buildInput: (values, savedValues) => pickChanges(savedValues, values),
    create: {
      sentMessage: t('amendmentForm.wentThrough'),
      onRecognized: () => navigation.goBack(),
    },
    onSuccess: () => {
      showToast(t('amendmentForm.sent', { name }));
      navigation.goBack();
    },
  });
  const isUnavailable =
    !allowedActions.includes('amend') && !collaboration.pendingAmendment?.isByViewer;

  return (
    <DraftFormScreen
      form={form}
      modal
      title={t('amendments.propose')}
      subtitle={t('amendmentForm.subtitle', { name })}
      footer={
        <SubmitButton submission={submission} icon="send" label={t('amendmentForm.submit')} />
      }
    >
      <HiddenProfileNotice />
      {isUnavailable && (
        <Notice icon="lock" hue="amber">
          {t(`amendmentForm.${getUnavailableReason(collaboration)}`, { name })}
        </Notice>
      )}
      <FormTextField
        control={form.control}
        name="terms"
        label={t('agreement:fields.terms')}
        placeholder={t('amendmentForm.termsPlaceholder')}
        limits={limits.NewAmendment.terms}
        optional
        multiline
        minLines={2}
      />
      <FormTextField
        control={form.control}
        name="deliverables"
        label={t('agreement:fields.deliverables')}
        limits={limits.NewAmendment.deliverables}
        multiline
        minLines={2}
      />
      <FormDateField control={form.control} name="dueDate" label={t('milestones.dateLabel')} />
      <FormRolesField control={form.control} name="contributionRoles" />
      <FormTextField
        control={form.control}
        name="note"
        label={t('amendmentForm.note')}
        placeholder={t('amendmentForm.notePlaceholder')}
        limits={limits.NewAmendment.note}
        optional
        multiline
        minLines={2}
      />
    </DraftFormScreen>
  );
}
