import type { QueryData, Schemas } from './types';
import { useQuery, type Query } from './useQuery';

const TAG_SUGGESTION_LIMIT = 12;

/** Returns the tags that match `text`, or the most used tags while it is empty. */
export function useTagSuggestions(
  kind: Schemas['TagKind'],
  text: string,
): Query<QueryData<'/tags'>> {
  return useQuery('/tags', { query: { kind, q: text, limit: TAG_SUGGESTION_LIMIT } });
}
