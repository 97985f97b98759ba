import type { Schemas } from '@/api';

type Conversation = Schemas['Conversation'];

export type DisplayKind = Conversation['kind'] | 'cancelled';

/** The conversation of a cancelled collaboration keeps its kind, and is labelled as cancelled. */
export function getDisplayKind({ kind, collaborationStatus }: Conversation): DisplayKind {
  return collaborationStatus === 'cancelled' ? 'cancelled' : kind;
}
