import type { ReactElement } from 'react';

import type { TaskSummary } from '@/api/tasks';
import { TagLine } from '@/components/tags/TagLine';

type TaggedTask = Pick<TaskSummary, 'fields' | 'sharedTags'>;

/** A field always leads. The tags that the viewer shares follow, and then the remaining fields. */
function listCardTags({ fields, sharedTags }: TaggedTask): string[] {
  const sharedFields = fields.filter((label) => sharedTags.includes(label));
  const leadingFields = sharedFields.length > 0 ? sharedFields : fields.slice(0, 1);
  return [...new Set([...leadingFields, ...sharedTags, ...fields])];
}

export function TaskTagLine({ task }: { task: TaggedTask }): ReactElement {
  return <TagLine labels={listCardTags(task)} sharedTags={task.sharedTags} />;
}
