import { createUserStore } from './userStores';

const MAX_RECENT_SEARCH_COUNT = 6;

/** The most recent first. */
export const useRecentSearchesStore = createUserStore<{ texts: string[] }>({
  name: 'recentSearches',
  initialState: { texts: [] },
});

export function addRecentSearch(text: string): void {
  if (text === '') return;
  useRecentSearchesStore.setState(({ texts }) => {
    const otherTexts = texts.filter((other) => other.toLowerCase() !== text.toLowerCase());
    return { texts: [text, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ texts: [] });
}
