import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { Schemas } from '@/api';
import { useTagSuggestions } from '@/api/tags';
import { useIsOnline } from '@/stores/connectivity';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useScrollToView } from '@/ui/Field/ErrorScrollArea';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { useSuggestionClearance } from '@/ui/Screen/caretClearance';
import { SearchField } from '@/ui/SearchField';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { playLightHaptic, spacing } from '@/ui/theme';
import { countCharacters } from '@/utils/text';

import { TagSuggestionRow } from './TagSuggestionRow';

const DEBOUNCE_MS = 150;
const VISIBLE_SUGGESTION_COUNT = 5;
/** Leaves the label, or the last row of chosen tags, visible above the search field. */
const TOP_CLEARANCE = 72;
const MAX_LABEL_LENGTH = 80;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

interface TagSearchProps {
  kind: Schemas['TagKind'];
  label: string;
  input: string;
  error: string | undefined;
  /** False while the user works in another picker. */
  isActive: boolean;
  chosenLabels: string[];
  onInputChange: (input: string) => void;
  onFocus: () => void;
  onSelect: (label: string) => void;
  onClose: () => void;
}

/** The open state of a `TagPicker`: its text field and suggestions. */
export function TagSearch({
  kind,
  label,
  input,
  error,
  isActive,
  chosenLabels,
  onInputChange,
  onFocus,
  onSelect,
  onClose,
}: TagSearchProps): ReactElement {
  const { t } = useTranslation(['tags', 'common']);
  const isOnline = useIsOnline();
  useSuggestionClearance();
  const text = input.trim();
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const queryText = text === '' ? '' : debouncedText;
  const { data, error: queryError } = useTagSuggestions(kind, queryText);

  const isUnavailable = !data && (!isOnline || queryError !== undefined);
  const isSettled = queryText === text && (data !== undefined || isUnavailable);
  const suggestions = (data?.items ?? [])
    .filter((tag) => tag.isExactMatch || !chosenLabels.includes(tag.label))
    .slice(0, VISIBLE_SUGGESTION_COUNT);
  const exactMatches = suggestions.filter((tag) => tag.isExactMatch);
  const isTooLong = countCharacters(text) > MAX_LABEL_LENGTH;
  const canAddCustom =
    isSettled && exactMatches.length === 0 && !isTooLong && LETTER_OR_DIGIT.test(text);

  function selectTag(tagLabel: string): void {
    playLightHaptic();
    onSelect(tagLabel);
  }

  /** Takes the exact match, else the typed text. An alias of several tags needs a choice. */
  function selectTypedTag(): void {
    if (exactMatches.length > 1) return;
    if (exactMatches[0]) selectTag(exactMatches[0].label);
    else if (canAddCustom) selectTag(text);
  }

  // A return key that precedes the suggestions for its text takes effect when they arrive.
  const submittedTextRef = useRef<string>(undefined);
  const resumeSubmit = useEffectEvent(() => {
    if (submittedTextRef.current === text) selectTypedTag();
    submittedTextRef.current = undefined;
  });
  useEffect(() => {
    if (isSettled) resumeSubmit();
  }, [isSettled]);

  function submitText(): void {
    if (input === '') onClose();
    else if (text === '') onInputChange('');
    else if (isSettled) selectTypedTag();
    else submittedTextRef.current = text;
  }

  function getCaption(): string | undefined {
    if (isUnavailable) return t('suggestionsUnavailable');
    if (exactMatches.length > 1) return t('ambiguous', { text: queryText });
    if (suggestions.length === 0)
      return isSettled && !canAddCustom ? t('noSuggestions') : undefined;
    if (queryText !== '') return undefined;
    if (suggestions.every((tag) => tag.userCount > 0)) return t('popular');
    const isUnused = suggestions.every((tag) => tag.userCount === 0);
    return t(isUnused ? `starters.${kind}` : 'suggested');
  }

  const viewRef = useRef<ViewInstance>(null);
  const scrollToView = useScrollToView();
  function revealSuggestions(): void {
    if (isActive && viewRef.current) void scrollToView?.(viewRef.current, TOP_CLEARANCE);
  }

  const caption = getCaption();
  return (
    <View ref={viewRef} style={styles.container} onLayout={revealSuggestions}>
      <SearchField
        label={label}
        placeholder={t(`placeholders.${kind}`)}
        value={input}
        onChangeText={onInputChange}
        onFocus={onFocus}
        error={isTooLong ? t('tooLong', { limit: MAX_LABEL_LENGTH }) : error}
        autoFocus={isActive}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        {...(input === '' && {
          trailing: (
            <Button
              label={t('common:actions.done')}
              variant="text"
              size="small"
              onPress={onClose}
            />
          ),
        })}
      />
      <Card testID="tag-suggestions">
        {caption && <Text variant="secondary">{caption}</Text>}
        {suggestions.map((tag) => (
          <TagSuggestionRow
            key={tag.label}
            tag={tag}
            isChosen={chosenLabels.includes(tag.label)}
            onPress={() => selectTag(tag.label)}
          />
        ))}
        {canAddCustom && (
          <ListRow
            compact
            title={t('addCustom', { text })}
            subtitle={t('addCustomHint')}
            accessibilityLabel={t('addCustom', { text })}
            trailing={<Icon name="add" />}
            onPress={() => selectTag(text)}
          />
        )}
        {!isSettled && suggestions.length === 0 && <Spinner />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm + spacing.xxs } });
