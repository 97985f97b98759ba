import type { ConnectionState } from '../network/schemas.ts';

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

interface Relationship {
  isSelf: boolean;
  isFollowing: boolean;
  connection: ConnectionState | null;
}

/** Returns what a viewer can do on a profile that is visible to them. */
export function getProfileActions(relationship: Relationship): ProfileAction[] {
  const { isSelf, isFollowing, connection } = relationship;
  const isAllowed: Record<ProfileAction, boolean> = {
    edit: isSelf,
    follow: !isSelf && !isFollowing,
    unfollow: isFollowing,
    connect: !isSelf && connection === null,
    message: connection?.status === 'accepted',
    invite: !isSelf,
    report: !isSelf,
    block: !isSelf,
  };
  return PROFILE_ACTIONS.filter((action) => isAllowed[action]);
}
