import type { Schemas } from '@/api';
import type { Unsubscribe } from '@/services';

export type ClientFrame = Schemas['ClientFrame'];
export type ServerFrame = Schemas['ServerFrame'];
export type FrameOfType<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;

const listeners = new Set<(frame: ServerFrame) => void>();

/** Calls `listener` for each frame from the server, after the cache has been updated. */
export function subscribeToFrames(listener: (frame: ServerFrame) => void): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function publishFrame(frame: ServerFrame): void {
  listeners.forEach((listener) => listener(frame));
}
