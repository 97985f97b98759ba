export {
  findListItem,
  getQueryData,
  invalidate,
  patchEntity,
  setQueryData,
  updateListItems,
} from './cache/updates';
export { api, type Api } from './client';
export { ApiError, getUserMessage } from './errors';
export { useMe } from './me';
export type { ListItem, Schemas } from './types';
export type { Query } from './useCachedRequest';
export { usePagedList, type PagedList } from './usePagedList';
export { useQuery } from './useQuery';
export { useWrite, type Write, type WriteOptions } from './useWrite';
