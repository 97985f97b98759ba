import { createContext, use } from 'react';

import type { Schemas } from './types';

export const MeContext = createContext<Schemas['Me'] | undefined>(undefined);

/** Returns the signed-in user. Update it with `setQueryData('/me', {}, user)` or `invalidate`. */
export function useMe(): Schemas['Me'] {
  const me = use(MeContext);
  if (!me) throw new Error('useMe was called on a screen that is shown while signed out');
  return me;
}
