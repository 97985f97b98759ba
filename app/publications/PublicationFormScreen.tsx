import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { limits } from '@/api/generated/limits';
import {
  useDeletePublication,
  useOwnPublication,
  useSavePublication,
  type Publication,
} from '@/api/publications';
import type { ScreenProps } from '@/app/navigation/types';
import { QueryScreen } from '@/components/common/QueryScreen';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { pickChanges } from '@/components/forms/formValues';
import { FormYearField } from '@/components/forms/FormYearField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { useDialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { showToast } from '@/ui/Toast';

const LINK_INPUT_PROPS = {
  optional: true,
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

function buildRequestBody(
  values: Record<'title' | 'venue' | 'year' | 'doi' | 'url', string>,
): Schemas['PublicationInput'] {
  return { ...values, year: Number(values.year) };
}

function DeleteButton({
  publication,
  onDeleted,
}: {
  publication: Publication;
  onDeleted(): void;
}): ReactElement {
  const { t } = useTranslation(['publications', 'common']);
  const dialog = useDialog();
  const deletion = useDeletePublication(publication.id);

  function handleDeleted(): void {
    showToast(t('form.deleted'));
    onDeleted();
  }

  function confirmDeletion(): void {
    void dialog.confirm({
      title: t('form.deleteTitle'),
      message: publication.title,
      confirmLabel: t('common:actions.delete'),
      destructive: true,
      onConfirm: () => deletion.run(undefined, { onSuccess: handleDeleted }),
    });
  }

  return (
    <IconButton icon="delete" accessibilityLabel={t('form.delete')} onPress={confirmDeletion} />
  );
}

function PublicationForm({ publication }: { publication?: Publication }): ReactElement {
  const { t } = useTranslation(['publications', 'common']);
  const navigation = useNavigation();
  const form = useDraftForm(`publication:${publication?.id ?? 'new'}`, {
    title: publication?.title ?? '',
    venue: publication?.venue ?? '',
    year: String(publication?.year ?? ''),
    doi: publication?.doi ?? '',
    url: publication?.url ?? '',
  });
  const { control } = form;

  function closeScreen(): void {
    // `goBack` removes the top route, which can be another screen when the response arrives.
    if (navigation.isFocused()) navigation.goBack();
  }

  function closeWithoutSaving(): void {
    form.discardDraft();
    closeScreen();
  }

  const submission = useSubmit(form, useSavePublication(publication?.id), {
    buildInput: (values, savedValues) => ({
      values: buildRequestBody(values),
      changes: pickChanges(buildRequestBody(savedValues), buildRequestBody(values)),
    }),
    create: publication ? undefined : { sentMessage: t('form.wentThrough') },
    onSuccess: () => {
      showToast(t('form.saved'));
      closeScreen();
    },
  });

  return (
    <DraftFormScreen
      form={form}
      title={t(publication ? 'form.editTitle' : 'add')}
      actions={
        publication && <DeleteButton publication={publication} onDeleted={closeWithoutSaving} />
      }
      footer={<SubmitButton submission={submission} label={t('common:actions.save')} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        limits={limits.PublicationInput.title}
        multiline
        minLines={2}
      />
      <FormTextField
        control={control}
        name="venue"
        label={t('form.venue')}
        placeholder={t('form.venuePlaceholder')}
        limits={limits.PublicationInput.venue}
        optional
        autoCapitalize="words"
      />
      <FormYearField
        control={control}
        name="year"
        label={t('form.year')}
        range={limits.PublicationInput.year}
      />
      <FormTextField
        control={control}
        name="doi"
        label={t('form.doi')}
        placeholder={t('form.doiPlaceholder')}
        {...LINK_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="url"
        label={t('form.url')}
        placeholder={t('form.urlPlaceholder')}
        hint={t('form.urlHint')}
        {...LINK_INPUT_PROPS}
      />
    </DraftFormScreen>
  );
}

function PublicationEditor({ publicationId }: { publicationId: string }): ReactElement {
  const query = useOwnPublication(publicationId);
  return (
    <QueryScreen query={query}>
      {(publication) => <PublicationForm publication={publication} />}
    </QueryScreen>
  );
}

export function PublicationFormScreen({ route }: ScreenProps<'PublicationForm'>): ReactElement {
  const publicationId = route.params?.publicationId;
  return publicationId ? <PublicationEditor publicationId={publicationId} /> : <PublicationForm />;
}
