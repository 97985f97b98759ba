import useSWRImmutable from 'swr/immutable';

import { client, readData } from './client';
import type { QueryData, Schemas } from './types';
import { useQuery, type Query } from './useQuery';

export type PublicationTag = Schemas['PublicationTag'];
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

/** Returns the broad disciplines without `fields`, or else the methods and instruments common there. */
export function useCommonTags(fields: string[]): Query<QueryData<'/tags/common'>> {
  return useQuery('/tags/common', { query: { fields } });
}

/** Returns the tags that the user's publications show. False `isEnabled` disables the request. */
export function usePublicationTags(isEnabled: boolean): Query<QueryData<'/me/tag-suggestions'>> {
  return useQuery('/me/tag-suggestions', isEnabled ? {} : null);
}

/** Bypasses the cache, which can be from before an import. */
export async function fetchPublicationTags(): Promise<PublicationTag[]> {
  return (await readData(client.GET('/me/tag-suggestions'))).items;
}
