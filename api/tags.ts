import useSWRImmutable from 'swr/immutable';

import { client, readData } from './client';
import type { QueryData, Schemas } from './types';
import { useQuery, type Query } from './useQuery';

export type TagReference = Schemas['TagReference'];

const TAG_SUGGESTION_LIMIT = 12;

/** Returns the tags that match `text`, or the most used tags while it is empty. */
export function useTagSuggestions(
  kind: Schemas['TagKind'],
  text: string,
): Query<QueryData<'/tags'>> {
  return useQuery('/tags', { query: { kind, q: text, limit: TAG_SUGGESTION_LIMIT } });
}

/**
 * Returns the tags that `text` names, or those of the previous text while it loads. The request is
 * a POST that no write can outdate, so it is neither revalidated nor saved with the cache.
 */
export function useTagsInText(text: string): TagReference[] {
  const { data } = useSWRImmutable(
    text.trim() === '' ? null : ['tagsInText', text],
    () => readData(client.POST('/tags/suggestions', { body: { text } })),
    { keepPreviousData: true, shouldRetryOnError: false, revalidateOnReconnect: true },
  );
  return text.trim() === '' ? [] : (data?.items ?? []);
}
