import type { Schemas } from '@/api';

type Conversation = Schemas['Conversation'];

export type DisplayKind = Conversation['kind'] | 'cancelled' | 'delivered';

/** The conversation of a cancelled collaboration keeps its kind, and is labelled by how it ended. */
export function getDisplayKind({
  kind,
  collaborationStatus,
  isDelivered,
}: Conversation): DisplayKind {
  if (isDelivered) return 'delivered';
  return collaborationStatus === 'cancelled' ? 'cancelled' : kind;
}
