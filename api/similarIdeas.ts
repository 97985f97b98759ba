import { client, readData } from './client';
import { updateCachedTask } from './tasks';
import { setToggle } from './toggle';
import type { Schemas } from './types';

export type SimilarIdeaTask = Pick<
  Schemas['TaskSummary'],
  'id' | 'similarCount' | 'similarIdea' | 'allowedActions' | 'status'
>;

/** Resolves with the id of the conversation that this tap created, or with null. */
export async function toggleSimilarIdea({
  id,
  similarCount,
  similarIdea,
}: SimilarIdeaTask): Promise<string | null> {
  let confirmed: Schemas['SimilarIdeaState'] = { similarCount, ...similarIdea };
  await setToggle({
    key: `similarIdea:${id}`,
    value: !similarIdea.active,
    apply: (active) =>
      updateCachedTask(id, {
        similarCount: confirmed.similarCount + Number(active) - Number(confirmed.active),
        similarIdea: { active, conversationId: confirmed.conversationId },
      }),
    send: async (active) => {
      confirmed = await readData(
        client.POST('/tasks/{id}/similar', { params: { path: { id } }, body: { active } }),
      );
    },
    action: 'similarIdea',
    changes: ['task'],
  });
  return similarIdea.conversationId === null ? confirmed.conversationId : null;
}
