import { inArray } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { detailGrants, invitations, proposals, questions, tasks } from '../../db/schema/index.ts';
import { eraseTaskFiles } from './taskFiles.ts';

/**
 * Erases the text and files of tasks that are locked and not open. It keeps their rows, which other users'
 * proposals, collaborations and conversations reference.
 */
export async function eraseTasks(context: Context, taskIds: string[]): Promise<void> {
  const { db } = context;
  for (const table of [questions, invitations, detailGrants]) {
    await db.delete(table).where(inArray(table.taskId, taskIds));
  }
  await eraseTaskFiles(context, taskIds);
  await db.update(proposals).set({ deliverables: '' }).where(inArray(proposals.taskId, taskIds));
  await db
    .update(tasks)
    .set({
      deletedAt: context.clock.now(),
      title: '',
      objective: '',
      deliverables: '',
      privateDetails: '',
      fieldIds: [],
      techniqueIds: [],
      instrumentIds: [],
      openTo: [],
      workMode: null,
      country: null,
      hiddenReason: null,
    })
    .where(inArray(tasks.id, taskIds));
}
