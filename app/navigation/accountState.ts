import type { Schemas } from '@/api';

export type AccountState = 'signedOut' | 'suspended' | 'profileIncomplete' | 'active';

export function getAccountState(me: Schemas['Me'] | undefined): AccountState {
  if (!me) return 'signedOut';
  if (me.suspension) return 'suspended';
  return me.isProfileComplete ? 'active' : 'profileIncomplete';
}
