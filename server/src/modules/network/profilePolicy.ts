import type { Policy, Refusal } from '../../policy.ts';
import { reportPolicy } from '../users/reportPolicy.ts';
import type { Relationship } from './relationship.ts';

export const PROFILE_ACTIONS = [
  'edit',
  'follow',
  'unfollow',
  'connect',
  'message',
  'invite',
  'report',
  'block',
] as const;

type ProfileAction = (typeof PROFILE_ACTIONS)[number];

const SELF_REFUSALS: Record<Exclude<ProfileAction, 'edit' | 'report'>, Refusal> = {
  follow: { code: 'forbidden', userMessage: 'You cannot follow yourself' },
  unfollow: { code: 'forbidden', userMessage: 'You cannot follow yourself' },
  connect: { code: 'forbidden', userMessage: 'You cannot connect with yourself' },
  message: {
    code: 'invalid_input',
    userMessage: 'You can’t message yourself',
    fieldName: 'userId',
  },
  invite: { code: 'invalid_input', userMessage: 'You can’t invite yourself', fieldName: 'userId' },
  block: { code: 'forbidden', userMessage: 'You can’t block yourself' },
};

function findProfileRefusal(
  { viewerId, userId, isFollowing, connection, hasSharedWork }: Relationship,
  action: ProfileAction,
): Refusal | undefined {
  if (action === 'report') {
    return reportPolicy.findRefusal({ viewerId, authorId: userId }, action);
  }
  if (userId === viewerId) {
    return action === 'edit' ? undefined : SELF_REFUSALS[action];
  }
  if (action === 'edit') {
    return { code: 'forbidden', userMessage: 'You can edit only your own profile' };
  }
  if (action === 'follow' && isFollowing) {
    return { code: 'conflict', userMessage: 'You already follow this researcher' };
  }
  if (action === 'unfollow' && !isFollowing) {
    return { code: 'conflict', userMessage: 'You don’t follow this researcher' };
  }
  if (action === 'connect' && connection) {
    return { code: 'conflict', userMessage: 'You already have a connection or a request' };
  }
  if (action === 'message' && connection?.status !== 'accepted' && !hasSharedWork) {
    return { code: 'forbidden', userMessage: 'Connect to message' };
  }
  return undefined;
}

/** It is part of this module, not of profiles, because follows and connections are guarded by it. */
export const profilePolicy: Policy<Relationship, ProfileAction> = {
  actions: PROFILE_ACTIONS,
  findRefusal: findProfileRefusal,
  describeState: ({ userId }) => `profile ${userId}`,
};
