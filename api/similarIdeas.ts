import { invalidate, patchEntity } from './cache/updates';
import { api } from './client';
import type { Schemas } from './types';

export type SimilarIdeaTask = Pick<
  Schemas['TaskSummary'],
  'id' | 'similarCount' | 'similarIdea' | 'allowedActions' | 'status'
>;

type SimilarIdeaState = Schemas['SimilarIdeaState'];

interface PendingToggle {
  /** The last state that the server reported. */
  confirmed: SimilarIdeaState;
  desiredActive: boolean;
}

const pendingTogglesByTaskId = new Map<string, PendingToggle>();

function cacheState(taskId: string, { confirmed, desiredActive }: PendingToggle): void {
  patchEntity<SimilarIdeaTask>(taskId, {
    similarCount: confirmed.similarCount + Number(desiredActive) - Number(confirmed.active),
    similarIdea: { active: desiredActive, conversationId: confirmed.conversationId },
  });
}

/**
 * Toggles the cached state at once and sends one request at a time until the server has the last
 * state. The call that started the requests resolves with the id of a conversation that they
 * created, or rejects after restoring the confirmed state; calls made meanwhile resolve with null.
 */
export async function toggleSimilarIdea(task: SimilarIdeaTask): Promise<string | null> {
  const runningToggle = pendingTogglesByTaskId.get(task.id);
  if (runningToggle) {
    runningToggle.desiredActive = !runningToggle.desiredActive;
    cacheState(task.id, runningToggle);
    return null;
  }

  const toggle: PendingToggle = {
    confirmed: { similarCount: task.similarCount, ...task.similarIdea },
    desiredActive: !task.similarIdea.active,
  };
  pendingTogglesByTaskId.set(task.id, toggle);
  cacheState(task.id, toggle);
  try {
    while (toggle.confirmed.active !== toggle.desiredActive) {
      toggle.confirmed = await api.post('/tasks/{id}/similar', {
        path: { id: task.id },
        body: { active: toggle.desiredActive },
      });
    }
  } catch (error) {
    // The server can have stored the tap although its response was lost.
    void invalidate('/tasks/{id}', '/feed', '/search', '/users/{id}/tasks');
    throw error;
  } finally {
    pendingTogglesByTaskId.delete(task.id);
    cacheState(task.id, { ...toggle, desiredActive: toggle.confirmed.active });
  }
  return task.similarIdea.conversationId === null ? toggle.confirmed.conversationId : null;
}
