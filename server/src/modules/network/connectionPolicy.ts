import type { Policy, Refusal } from '../../policy.ts';
import { connectionActionSchema, type ConnectionAction, type ConnectionFilter } from './schemas.ts';

interface ViewedConnection {
  id: string;
  /** The viewer's list that the connection appears in. */
  filter: ConnectionFilter;
}

const REQUIRED_FILTERS: Record<ConnectionAction, ConnectionFilter> = {
  accept: 'incoming',
  decline: 'incoming',
  withdraw: 'outgoing',
  remove: 'accepted',
};

function findConnectionRefusal(
  { filter }: ViewedConnection,
  action: ConnectionAction,
): Refusal | undefined {
  if (filter === REQUIRED_FILTERS[action]) {
    return undefined;
  }
  if (filter === 'accepted') {
    return { code: 'conflict', userMessage: 'You are already connected' };
  }
  return action === 'remove'
    ? { code: 'conflict', userMessage: 'You are not connected yet' }
    : { code: 'forbidden', userMessage: 'Only the other person can do this' };
}

export const connectionPolicy: Policy<ViewedConnection, ConnectionAction> = {
  actions: connectionActionSchema.options,
  findRefusal: findConnectionRefusal,
  describeState: ({ id, filter }) => `${filter} connection ${id}`,
};
