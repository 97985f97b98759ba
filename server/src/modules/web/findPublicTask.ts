import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { tasks, users, type TaskRow } from '../../db/schema/index.ts';
import { isTaskListed } from '../../db/visibility.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';

/** All that a visitor without an account can read. The privacy page lists it. */
export interface PublicTask extends Pick<
  TaskRow,
  'id' | 'ownerId' | 'title' | 'type' | 'status' | 'objective' | 'startDate' | 'dueDate' | 'openTo'
> {
  ownerName: string;
  ownerAffiliation: string | null;
  ownerPhotoId: string | null;
  tagLabels: string[];
}

export async function findPublicTask(
  context: Context,
  taskId: string,
): Promise<PublicTask | undefined> {
  const [task] = await context.db
    .select({
      id: tasks.id,
      ownerId: tasks.ownerId,
      title: tasks.title,
      type: tasks.type,
      status: tasks.status,
      objective: tasks.objective,
      startDate: tasks.startDate,
      dueDate: tasks.dueDate,
      openTo: tasks.openTo,
      ownerName: users.displayName,
      ownerAffiliation: users.affiliation,
      ownerPhotoId: users.photoId,
      tagLabels: selectTagLabels(tasks.tagIds),
    })
    .from(tasks)
    .innerJoin(users, eq(users.id, tasks.ownerId))
    .where(and(eq(tasks.id, taskId), eq(tasks.visibility, 'link'), isTaskListed(tasks.ownerId)));
  return task;
}
