import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { enumValues } from '@/api/generated/limits';
import type { SearchScope } from '@/api/search';
import type { ScreenProps } from '@/app/navigation/types';
import { TabScreen } from '@/components/common/TabScreen';
import { SearchEmptyState } from '@/components/search/SearchEmptyState';
import { getScopeFilters, listActiveFilters } from '@/components/search/searchFilters';
import { SearchFilterSheet } from '@/components/search/SearchFilterSheet';
import { SearchResultList } from '@/components/search/SearchResultList';
import { addRecentSearch } from '@/stores/recentSearches';
import { setSearchFilters, useSearchFiltersStore } from '@/stores/searchFilters';
import { Chip } from '@/ui/Chip';
import { ChipScroller } from '@/ui/FilterChips';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { SearchField } from '@/ui/SearchField';
import { SegmentedControl } from '@/ui/SegmentedControl';

const DEBOUNCE_MS = 250;

/** The server ignores the rest, and a long paste would exceed the size of a URL. */
const MAX_TEXT_LENGTH = 200;

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('search');
  // A deep link can carry any value.
  const scope = enumValues.SearchScope.find((value) => value === route.params?.scope) ?? 'tasks';
  const [input, setInput] = useState('');
  const filters = useSearchFiltersStore((state) => state.filters);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  const typedText = [...input.trim()].slice(0, MAX_TEXT_LENGTH).join('');
  const [text, debounce] = useDebounce(typedText, DEBOUNCE_MS);
  const scopeFilters = getScopeFilters(scope, filters);
  const activeFilters = listActiveFilters(scopeFilters);
  const hasFilters = activeFilters.length > 0;

  function setScope(nextScope: SearchScope): void {
    navigation.setParams({ scope: nextScope });
  }

  function submitText(): void {
    debounce.flush();
    addRecentSearch(typedText);
  }

  const toolbar = (
    <Column>
      <Row>
        <Column grow>
          <SearchField
            label={t(`fieldLabels.${scope}`)}
            placeholder={t(`placeholders.${scope}`)}
            value={input}
            onChangeText={setInput}
            onSubmitEditing={submitText}
          />
        </Column>
        <IconButton
          icon="tune"
          size="large"
          variant={hasFilters ? 'primary' : 'tonal'}
          accessibilityLabel={
            hasFilters
              ? t('filters.buttonWithCount', { count: activeFilters.length })
              : t('filters.button')
          }
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </Row>
      <SegmentedControl
        accessibilityLabel={t('scopeLabel')}
        options={enumValues.SearchScope.map((value) => ({ value, label: t(`scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {hasFilters && (
        <ChipScroller>
          {activeFilters.map(({ name, label }) => (
            <Chip
              key={name}
              label={label}
              size="large"
              onRemove={() => setSearchFilters({ ...filters, [name]: undefined })}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );

  return (
    <TabScreen title={t('title')} toolbar={toolbar}>
      <SearchResultList
        // The previous results that are kept while loading must not be of the other scope.
        key={scope}
        scope={scope}
        text={text}
        filters={scopeFilters}
        onSelectShortcut={setInput}
        empty={
          <SearchEmptyState
            scope={scope}
            hasText={text !== ''}
            hasFilters={hasFilters}
            onClearFilters={() => setSearchFilters({})}
            onChangeScope={setScope}
          />
        }
      />
      <SearchFilterSheet
        scope={scope}
        isOpen={isFilterSheetOpen}
        filters={filters}
        onChange={setSearchFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </TabScreen>
  );
}
