import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { fetchPublicationTags, type PublicationTag } from '@/api/tags';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { PublicationTagCard } from '@/components/tags/PublicationTagCard';
import { isTagOffered } from '@/components/tags/useTagLists';
import { Button } from '@/ui/Button';

import { TagListField } from './profileFields';
import { buildFormValues } from './profileForm';
import { useProfileSubmit } from './useProfileSubmit';
import { useProfileTagLists } from './useProfileTagLists';

/** Follows an import, and calls `onDone` at once if the publications suggest no new tag. */
export function ImportedTagsForm({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation(['publications', 'profile']);
  const form = useDraftForm('importedTags', buildFormValues(useMe()));
  const { control } = form;
  const lists = useProfileTagLists(form);
  const submission = useProfileSubmit(form, onDone);
  const [suggestions, setSuggestions] = useState<PublicationTag[]>();

  const showSuggestions = useEffectEvent((tags: PublicationTag[]) => {
    if (form.hasDraft || tags.some((tag) => isTagOffered(tag, lists))) setSuggestions(tags);
    else onDone();
  });
  useEffect(() => {
    void fetchPublicationTags()
      // The publications are saved, so a failure here only ends the import sooner.
      .catch(() => [])
      .then((tags) => showSuggestions(tags));
  }, []);

  return (
    <DraftFormScreen
      form={form}
      title={t('tags.title')}
      subtitle={t('tags.subtitle')}
      footer={
        form.hasDraft ? (
          <SubmitButton submission={submission} label={t('profile:edit.save')} />
        ) : (
          <Button label={t('tags.skip')} variant="secondary" onPress={onDone} />
        )
      }
    >
      <PublicationTagCard suggestions={suggestions} lists={lists} />
      <TagListField control={control} name="fields" />
      <TagListField control={control} name="methods" />
      <TagListField control={control} name="instruments" />
    </DraftFormScreen>
  );
}
