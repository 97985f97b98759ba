export { CacheProvider } from './cache/CacheProvider';
export { ApiError, getUserMessage } from './errors';
export { useMe } from './me';
export type { Schemas } from './types';
export type { Query } from './useQuery';
export type { PagedList } from './usePagedList';
export type { RunOptions, Write } from './useWrite';
