import type { MiddlewareHandler } from 'hono';
import { ApiError, PROFILE_HIDDEN_MESSAGE } from '../errors.ts';
import type { Environment } from './environment.ts';
import type { Viewer } from './viewer.ts';

/**
 * Each level requires more than the one before it:
 * - public: nothing;
 * - session: a valid session, even of a suspended user;
 * - unsuspended: not suspended, though the profile may be incomplete;
 * - member: a complete profile;
 * - listed: a profile that staff have not hidden, for a write that addresses other users;
 * - moderator: the moderator role, even with a hidden profile.
 */
export type AccessLevel = 'public' | 'session' | 'unsuspended' | 'member' | 'listed' | 'moderator';

function assertAccess(viewer: Viewer, level: AccessLevel): void {
  if (level === 'session') {
    return;
  }
  if (viewer.isSuspended) {
    throw new ApiError('account_suspended', 'Your account is suspended');
  }
  if (level !== 'unsuspended' && !viewer.isProfileComplete) {
    throw new ApiError('profile_incomplete', 'Add your name and a field to continue');
  }
  if (level === 'listed' && viewer.isHidden) {
    throw new ApiError('profile_hidden', PROFILE_HIDDEN_MESSAGE);
  }
  if (level === 'moderator' && !viewer.isModerator) {
    throw new ApiError('forbidden', 'Only Etal staff can do this');
  }
}

export function requireAccess(
  level: Exclude<AccessLevel, 'public'>,
): MiddlewareHandler<Environment> {
  return async (c, next) => {
    const token = c.req.header('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const viewer = token ? await c.var.authenticateToken(c.var.context, token) : undefined;
    if (!viewer) {
      throw new ApiError('unauthenticated', 'Sign in to continue');
    }
    assertAccess(viewer, level);
    c.set('viewer', viewer);
    await next();
  };
}
