import { invalidate } from './cache/revalidation';
import type { QueryPath, Schemas } from './types';

export type Resource = Extract<Schemas['ServerFrame'], { type: 'resource.changed' }>['resource'];

const TASK_LIST: Resource[] = ['task', 'proposal', 'user'];
const PROPOSAL: Resource[] = ['proposal', 'task', 'collaboration', 'user'];
/** Whether a conversation is read-only depends on connections, tasks, proposals and blocks. */
const CONVERSATION: Resource[] = [
  'conversation',
  'connection',
  'task',
  'proposal',
  'collaboration',
  'user',
];

/**
 * The resources whose change can alter the response of each GET path. Writes and
 * `resource.changed` frames both refetch by this table. A new path needs a row to compile.
 */
const RESOURCES_BY_PATH: Record<QueryPath, Resource[]> = {
  '/me': ['account', 'user'],
  '/me/sessions': ['account'],
  '/notification-preferences': ['account'],

  '/users/{id}': ['user', 'connection', 'collaboration', 'task'],
  '/users/{id}/publications': ['user'],
  '/me/publications/{id}': ['user'],
  '/users/{id}/offerings': ['user'],
  '/offerings/{id}': ['user'],
  '/me/followers': ['user'],
  '/me/following': ['user'],
  '/me/blocks': ['user'],
  '/connections': ['connection', 'user'],
  '/connections/counts': ['connection', 'user'],

  '/tasks/{id}': [...TASK_LIST, 'collaboration'],
  '/me/tasks': [...TASK_LIST, 'collaboration'],
  '/feed': TASK_LIST,
  '/search': TASK_LIST,
  '/me/saved-tasks': TASK_LIST,
  '/users/{id}/tasks': TASK_LIST,
  '/users/{id}/invitable-tasks': TASK_LIST,
  '/tasks/{id}/suggested-researchers': TASK_LIST,
  '/tasks/{id}/access': [...TASK_LIST, 'collaboration'],
  '/tasks/{id}/suggested-offerings': TASK_LIST,
  '/tasks/{id}/questions': ['task', 'user'],
  '/audience': ['user'],
  '/tags': ['task', 'user'],
  '/tags/common': ['user'],
  '/me/tag-suggestions': ['user'],

  '/proposals/{id}': PROPOSAL,
  '/me/proposals': PROPOSAL,
  '/tasks/{id}/proposals': PROPOSAL,

  '/collaborations': ['collaboration', 'user'],
  '/collaborations/{id}': ['collaboration', 'user'],
  '/collaborations/{id}/amendments': ['collaboration'],
  '/users/{id}/collaborations': ['collaboration', 'user'],
  '/users/{id}/reviews': ['collaboration', 'user'],

  '/conversations': CONVERSATION,
  '/conversations/{id}': CONVERSATION,
  '/conversations/unread-count': ['conversation', 'user'],
  '/conversations/{id}/messages': ['conversation'],
  '/conversations/{id}/attachments': ['conversation'],
  '/attachments/{id}': ['conversation', 'proposal', 'task'],

  '/notifications': ['notification', 'connection', 'user'],
  '/notifications/unread-count': ['notification', 'connection', 'user'],

  '/moderation/reports': ['moderation'],
  '/moderation/cases/{targetType}/{targetId}': ['moderation'],
  '/moderation/audit-log': ['moderation'],
  '/moderation/overview': ['moderation', ...TASK_LIST],
  '/moderation/tasks/{id}/researchers': ['moderation', ...TASK_LIST],
  '/moderation/tags': ['moderation', 'task', 'user'],

  '/me/idempotency-key': [],
  '/healthz': [],
  '/readyz': [],
};

/** Refetches every query that depends on one of `resources`. An unknown resource matches none. */
export function invalidateResources(resources: Resource[]): Promise<void> {
  const rows = Object.entries(RESOURCES_BY_PATH).filter((row): row is [QueryPath, Resource[]] =>
    row[1].some((resource) => resources.includes(resource)),
  );
  return invalidate(...rows.map(([path]) => path));
}
