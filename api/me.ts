import { createContext, use } from 'react';

import { client, readData } from './client';
import type { Schemas } from './types';
import { useQuery, type Query } from './useQuery';

export const MeContext = createContext<Schemas['Me'] | undefined>(undefined);

/** Returns the signed-in user. */
export function useMe(): Schemas['Me'] {
  const me = use(MeContext);
  if (!me) throw new Error('useMe was called on a screen that is shown while signed out');
  return me;
}

/** The query behind `MeContext`. It is disabled while signed out. */
export function useMeQuery(isSignedIn: boolean): Query<Schemas['Me']> {
  return useQuery('/me', isSignedIn ? {} : null);
}

/** Bypasses the cache. */
export function fetchMe(): Promise<Schemas['Me']> {
  return readData(client.GET('/me'));
}
