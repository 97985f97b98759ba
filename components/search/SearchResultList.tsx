import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SearchResult, type SearchScope, useSearch } from '@/api/search';
import { PagedListView } from '@/components/common/PagedListView';
import { OfferingCard } from '@/components/offerings/OfferingCard';
import { getRowType, insertSectionRows, type SectionRow } from '@/components/tasks/sectionRows';
import { TaskCard } from '@/components/tasks/TaskCard';
import { addRecentSearch } from '@/stores/recentSearches';
import type { SearchFilters } from '@/stores/searchFilters';
import { IconLine } from '@/ui/IconLine';
import { CardSeparator, Column } from '@/ui/Layout';
import { SectionLabel } from '@/ui/Section';
import { CardsSkeleton, PersonCardsSkeleton, TextCardsSkeleton } from '@/ui/Skeleton';

import { ResearcherCard } from './ResearcherCard';
import { listActiveFilters } from './searchFilters';
import { SearchShortcuts } from './SearchShortcuts';

interface SearchResultListProps {
  scope: SearchScope;
  text: string;
  filters: SearchFilters;
  empty: ReactElement;
  onSelectShortcut: (text: string) => void;
}

const SKELETONS: Record<SearchScope, ReactElement> = {
  tasks: <CardsSkeleton />,
  researchers: <PersonCardsSkeleton />,
  offerings: <TextCardsSkeleton />,
};

type ResultRow = SearchResult | SectionRow<'full' | 'partial'>;

/** Only the partial matches get a label, which divides them from the full ones. */
function buildRows(results: SearchResult[]): ResultRow[] {
  return insertSectionRows(results, (result) =>
    result.isPartialMatch ? 'partial' : 'full',
  ).filter((row) => row.id !== 'full');
}

function PartialMatchesLabel(): ReactElement {
  const { t } = useTranslation('search');
  return <SectionLabel>{t('partialMatches')}</SectionLabel>;
}

function renderResult({ item }: { item: ResultRow }): ReactElement {
  if ('section' in item) return <PartialMatchesLabel />;
  if ('isAvailable' in item) return <OfferingCard offering={item} showsOwner />;
  return 'title' in item ? <TaskCard task={item} /> : <ResearcherCard researcher={item} />;
}

export function SearchResultList({
  scope,
  text,
  filters,
  empty,
  onSelectShortcut,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const list = useSearch(scope, text, filters);
  const hasResults = Boolean(list.data?.items.length);

  // Leaving the screen, as by opening a result, shows that the text was complete.
  useEffect(
    () => (hasResults ? navigation.addListener('blur', () => addRecentSearch(text)) : undefined),
    [navigation, hasResults, text],
  );

  function renderHeader(): ReactElement | null {
    if (text === '' && listActiveFilters(filters).length === 0) {
      // Shortcuts find nothing in an empty scope, and would push Retry off a small screen.
      if (list.data ? !hasResults : list.error) return null;
      return (
        <Column>
          <SearchShortcuts onSelect={onSelectShortcut} />
          <SectionLabel padded>{t(`browseTitles.${scope}`)}</SectionLabel>
        </Column>
      );
    }
    return list.data?.isCorrected ? (
      <View>
        <IconLine icon="info">{t('corrected', { text })}</IconLine>
        <CardSeparator />
      </View>
    ) : null;
  }

  return (
    <PagedListView
      // A new search starts at the top of the list.
      key={JSON.stringify([text, filters])}
      list={list}
      rows={list.data && buildRows(list.data.items)}
      getItemType={getRowType}
      header={renderHeader()}
      renderItem={renderResult}
      ItemSeparatorComponent={CardSeparator}
      skeleton={SKELETONS[scope]}
      empty={empty}
    />
  );
}
