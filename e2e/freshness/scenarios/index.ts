import type { Scenario } from '../types';
import { account, profiles } from './accounts';
import { agreements } from './agreements';
import { collaborations } from './collaborations';
import { moderation } from './moderation';
import { conversations, network } from './network';
import { offerings } from './offerings';
import { staff } from './staff';
import { privateTasks, proposals, tasks } from './tasks';

export const SCENARIOS: Record<string, Scenario> = {
  tasks,
  privateTasks,
  proposals,
  collaborations,
  agreements,
  network,
  conversations,
  profiles,
  offerings,
  account,
  moderation,
  staff,
};

/** The writes that no case checks, each with the reason. */
export const EXEMPT_WRITES: Record<string, string> = {
  'POST /auth/code': 'It only sends an email.',
  'POST /me/email/code': 'It only sends an email.',
  'POST /auth/signout': 'It closes the screens of its own session. settings.spec.ts covers it.',
  'POST /me/publications/parse': 'It stores nothing.',
  'POST /tags/suggestions': 'It stores nothing.',
  'PUT /attachments/{id}': 'No screen shows the file until a task or proposal carries it.',
  'POST /conversations/{id}/attachments': 'No screen shows the file until a message carries it.',
};
