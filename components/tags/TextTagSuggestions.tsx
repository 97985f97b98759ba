import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { limits } from '@/api/generated/limits';
import { useTagsInText } from '@/api/tags';

import { TagSuggestionCard } from './TagSuggestionCard';
import { useTagLists, type TagForm, type TagListFields } from './useTagLists';

const DEBOUNCE_MS = 600;

interface TextTagSuggestionsProps<Values extends FieldValues> {
  form: TagForm<Values>;
  /** What the user has written in the form, such as its title and its description. */
  texts: string[];
  fields: TagListFields<Values>;
}

/** "From what you wrote". It shows nothing while there is nothing to offer, as when offline. */
export function TextTagSuggestions<Values extends FieldValues>({
  form,
  texts,
  fields,
}: TextTagSuggestionsProps<Values>): ReactElement {
  const { t } = useTranslation('tags');
  const text = [...texts.join('\n')].slice(0, limits.TagSuggestionRequest.text.maxLength).join('');
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const suggestions = useTagsInText(debouncedText);
  const lists = useTagLists(form, fields);
  return (
    <TagSuggestionCard
      title={t('fromText')}
      icon="stars_2"
      suggestions={suggestions}
      lists={lists}
      canAddAll
    />
  );
}
