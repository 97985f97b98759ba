import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { fetchOffering, useOffering, useSaveOffering, type Offering } from '@/api/offerings';
import type { ScreenProps } from '@/app/navigation/types';
import { QueryScreen } from '@/components/common/QueryScreen';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { pickChanges } from '@/components/forms/formValues';
import { HiddenProfileNotice } from '@/components/forms/HiddenProfileNotice';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { OfferingFields } from '@/components/offerings/OfferingFields';
import {
  buildInitialValues,
  buildOfferingInput,
  buildSavedValues,
  getOfferingDraftId,
} from '@/components/offerings/offeringForm';
import { showToast } from '@/ui/Toast';

function OfferingForm({ offering }: { offering?: Offering }): ReactElement {
  const { t } = useTranslation(['offerings', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  const form = useDraftForm(
    getOfferingDraftId(offering?.id),
    offering ? buildSavedValues(offering) : buildInitialValues(me),
  );

  const submission = useSubmit(form, useSaveOffering(offering?.id), {
    buildInput: (values, savedValues) => ({
      values: buildOfferingInput(values),
      changes: pickChanges(buildOfferingInput(savedValues), buildOfferingInput(values)),
    }),
    create: offering ? undefined : { sentMessage: t('form.wentThrough') },
    fetchSavedValues: offering && (async () => buildSavedValues(await fetchOffering(offering.id))),
    onSuccess: () => {
      showToast(t('form.saved'));
      // `goBack` removes the top route, which can be another screen when the response arrives.
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <DraftFormScreen
      form={form}
      title={t(offering ? 'form.editTitle' : 'add')}
      footer={<SubmitButton submission={submission} label={t('common:actions.save')} />}
    >
      {!offering && <HiddenProfileNotice />}
      <OfferingFields form={form} />
    </DraftFormScreen>
  );
}

function OfferingEditor({ offeringId }: { offeringId: string }): ReactElement {
  const { t } = useTranslation('offerings');
  return (
    <QueryScreen query={useOffering(offeringId)} unavailableTitle={t('unavailableTitle')}>
      {(offering) => <OfferingForm offering={offering} />}
    </QueryScreen>
  );
}

export function OfferingFormScreen({ route }: ScreenProps<'OfferingForm'>): ReactElement {
  const offeringId = route.params?.offeringId;
  return offeringId ? <OfferingEditor offeringId={offeringId} /> : <OfferingForm />;
}
