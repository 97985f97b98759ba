import type { Task } from '@/api/tasks';
import type { IconName } from '@/ui/Icon';

export const VISIBILITY_ICONS: Record<Task['visibility'], IconName> = {
  members: 'groups',
  link: 'link',
  invited: 'mail',
};
