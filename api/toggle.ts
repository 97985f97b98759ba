import { useSessionStore } from '@/stores/session';
import { showToast } from '@/ui/Toast';

import { getUserMessage } from './errors';
import { invalidateResources, type Resource } from './resources';
import { checkOnline, type WriteAction } from './useWrite';

interface Toggle {
  /** Names what is toggled, such as `follow:7f3a`. */
  key: string;
  /** The opposite of what the screen shows. */
  value: boolean;
  /** Writes `value` into the cache. Must be idempotent. */
  apply(value: boolean): void;
  send(value: boolean): Promise<unknown>;
  action: WriteAction;
  changes: Resource[];
}

const pendingTogglesByKey = new Map<string, Toggle>();

/** Restores the pending values, which a response fetched in the meantime can lack. */
export function applyPendingToggles(): void {
  pendingTogglesByKey.forEach(({ apply, value }) => apply(value));
}

/**
 * Shows `toggle.value` at once, and sends one request at a time until the server has the last
 * tap's value. A failure restores the server's value and shows a toast. The call that started the
 * requests resolves with true if the server ends on that call's value, and later calls with false.
 */
export async function setToggle(toggle: Toggle): Promise<boolean> {
  if (!checkOnline(toggle.action)) return false;
  const { userId } = useSessionStore.getState();
  const isSameUser = (): boolean => useSessionStore.getState().userId === userId;
  const key = `${userId} ${toggle.key}`;
  const isSending = pendingTogglesByKey.has(key);
  pendingTogglesByKey.set(key, toggle);
  toggle.apply(toggle.value);
  if (isSending) return false;

  let confirmedValue = !toggle.value;
  try {
    let latest = toggle;
    while (latest.value !== confirmedValue && isSameUser()) {
      await latest.send(latest.value);
      confirmedValue = latest.value;
      latest = pendingTogglesByKey.get(key) ?? latest;
    }
  } catch (error) {
    if (isSameUser()) showToast(getUserMessage(error), { tone: 'error' });
  }
  pendingTogglesByKey.delete(key);
  if (!isSameUser()) return false;
  toggle.apply(confirmedValue);
  void invalidateResources(toggle.changes);
  return confirmedValue === toggle.value;
}
