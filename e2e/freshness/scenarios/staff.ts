import { resolveTags } from '../../../server/src/modules/tags/resolveTags';
import { createTask, createUser } from '../../../server/test/factories';
import type { Scenario } from '../types';

const TAGS_SCREEN = 'staff?section=tags';
const reason = 'A typo.';

export const staff: Scenario = {
  setUp: async ({ context }, { ben }) => {
    const labels = ['Eccology', 'Otolith chemestry', 'Dowsing'];
    const fieldIds = await resolveTags(context, 'field', labels, 'fields');
    const [mergedTag = '', renamedTag = '', removedTag = ''] = fieldIds.map(String);
    return {
      task: (await createTask(context, ben, { title: 'Count the newts', fieldIds })).id,
      researcher: (await createUser(context, { fieldIds })).id,
      mergedTag,
      renamedTag,
      removedTag,
    };
  },
  cases: [
    {
      by: 'ada',
      write: 'POST /moderation/tasks/:task/alerts',
      body: { userIds: [':researcher'] },
      ada: ['staff?section=overview > Count the newts'],
    },
    {
      by: 'ada',
      write: 'POST /moderation/tags/:mergedTag/merge',
      body: { label: 'Ecology', reason },
      ada: [TAGS_SCREEN],
      ben: ['tasks/:task'],
    },
    {
      by: 'ada',
      write: 'POST /moderation/tags/:renamedTag/rename',
      body: { label: 'Otolith chemistry', reason },
      ada: [TAGS_SCREEN],
      ben: ['tasks/:task'],
    },
    {
      by: 'ada',
      write: 'POST /moderation/tags/:removedTag/remove',
      body: { reason },
      ada: [TAGS_SCREEN],
      ben: ['tasks/:task'],
    },
    {
      by: 'ada',
      write: 'POST /moderation/actions',
      body: { targetType: 'task', targetId: ':task', action: 'hide', reason: 'An advertisement.' },
      ada: ['staff?section=overview', 'staff > Audit log'],
      ben: ['tasks/:task'],
    },
  ],
};
