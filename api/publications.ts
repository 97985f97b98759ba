import type { PathPattern } from './cache/updates';
import type { Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';

export type Publication = Schemas['Publication'];
export type ImportPreview = Schemas['ImportPreview'];
export type ParsedPublication = Schemas['ParsedPublication'];

export const PUBLICATION_DEPENDENT_PATHS: PathPattern[] = [
  '/users/{id}/publications',
  '/users/{id}',
  '/me',
];

export function usePublications(userId: string): PagedList<Publication> {
  return usePagedList('/users/{id}/publications', { path: { id: userId } });
}

export function useOwnPublication(id: string): Query<Publication> {
  return useQuery('/me/publications/{id}', { path: { id } });
}
