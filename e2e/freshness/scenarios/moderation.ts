import { createTask } from '../../../server/test/factories';
import type { Scenario } from '../types';

export const moderation: Scenario = {
  setUp: async ({ context }, { ben }) => ({ task: (await createTask(context, ben)).id }),
  cases: [
    {
      by: 'cleo',
      write: 'POST /reports',
      body: { targetType: 'task', targetId: ':task', reason: 'spam' },
      creates: 'report',
      ada: ['staff'],
    },
    {
      by: 'ada',
      write: 'POST /moderation/reports/:report/resolve',
      body: { action: 'hide', reason: 'An advertisement.' },
      ada: ['staff', 'staff > Audit log'],
      ben: ['tasks/:task'],
    },
    {
      by: 'ada',
      write: 'POST /moderation/reports/:report/reverse',
      body: { action: 'restore', reason: 'A real task after all.' },
      ada: ['staff > Audit log'],
      ben: ['tasks/:task'],
    },
    {
      by: 'ada',
      write: 'POST /moderation/actions',
      body: { targetType: 'user', targetId: ':ben', action: 'hide', reason: 'A false name.' },
      ben: ['users/:ben'],
    },
    {
      by: 'ben',
      write: 'PUT /me/profile-review',
      ada: ['staff'],
      ben: ['users/:ben > What you can do'],
    },
  ],
};
