import { isDeepStrictEqual } from 'node:util';
import { z } from '@hono/zod-openapi';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { attachments, taskAttachments, tasks } from '../../db/schema/index.ts';
import { isTaskFileVisible, type UserIdExpression } from '../../db/visibility.ts';
import { idSchema } from '../../http/schemas.ts';
import { attachmentSchema } from '../attachments/schemas.ts';
import {
  claimSharedAttachments,
  deleteUnlinkedAttachments,
  parseAttachmentJson,
  selectAttachmentJson,
  type AttachmentJson,
} from '../attachments/sharedAttachments.ts';

// The writes need the lock of the task's owner.

const MAX_FILE_COUNT = 5;

export const taskFileLinksSchema = z
  .array(z.object({ id: idSchema, isPrivate: z.boolean() }))
  .max(MAX_FILE_COUNT, `A task can have up to ${MAX_FILE_COUNT} files`)
  .refine(
    (files) => new Set(files.map((file) => file.id)).size === files.length,
    'A file can be attached only once',
  )
  .describe('Uploads of PUT /attachments/{id}, or files of the viewer’s other tasks');

export const taskFileSchema = z
  .object({ ...attachmentSchema.shape, isPrivate: z.boolean() })
  .openapi('TaskFile');

type TaskFileLinks = z.infer<typeof taskFileLinksSchema>;
type TaskFile = z.infer<typeof taskFileSchema>;

/** The files of `tasks` that the viewer may read, in the owner's order. */
export function selectTaskFiles(viewerId: UserIdExpression): SQL<TaskFile[]> {
  const subquery = sql`
    select jsonb_agg(
      ${selectAttachmentJson()} || jsonb_build_object('isPrivate', ${taskAttachments.isPrivate})
      order by ${taskAttachments.position})
    from ${taskAttachments} join ${attachments} on ${attachments.id} = ${taskAttachments.attachmentId}
    where ${taskAttachments.taskId} = ${tasks.id} and ${isTaskFileVisible(viewerId)}`;
  return sql`coalesce((${subquery}), '[]')`.mapWith(
    (files: (AttachmentJson & { isPrivate: boolean })[]) =>
      files.map((file) => ({ ...parseAttachmentJson(file), isPrivate: file.isPrivate })),
  );
}

export function hasPrivateFiles(): SQL<boolean> {
  const condition = sql`${taskAttachments.taskId} = ${tasks.id} and ${taskAttachments.isPrivate}`;
  return sql<boolean>`exists (select from ${taskAttachments} where ${condition})`;
}

function listFileLinks({ db }: Context, taskId: string): Promise<TaskFileLinks> {
  return db
    .select({ id: taskAttachments.attachmentId, isPrivate: taskAttachments.isPrivate })
    .from(taskAttachments)
    .where(eq(taskAttachments.taskId, taskId))
    .orderBy(taskAttachments.position);
}

async function insertFileLinks(
  { db }: Context,
  taskId: string,
  files: TaskFileLinks,
): Promise<void> {
  const rows = files.map(({ id, isPrivate }, position) => ({
    taskId,
    attachmentId: id,
    isPrivate,
    position,
  }));
  if (rows.length > 0) {
    await db.insert(taskAttachments).values(rows);
  }
}

/** Returns the ids of the files that the tasks had. */
async function deleteFileLinks({ db }: Context, taskIds: string[]): Promise<string[]> {
  const links = await db
    .delete(taskAttachments)
    .where(inArray(taskAttachments.taskId, taskIds))
    .returning();
  return links.map((link) => link.attachmentId);
}

function listOpenFiles(files: TaskFileLinks): TaskFileLinks {
  return files.filter((file) => !file.isPrivate);
}

/** Returns which files changed. They stay as they are if `files` is undefined. */
export async function setTaskFiles(
  context: Context,
  viewerId: string,
  taskId: string,
  files: TaskFileLinks | undefined,
): Promise<'none' | 'privateOnly' | 'open'> {
  if (!files) {
    return 'none';
  }
  const previousFiles = await listFileLinks(context, taskId);
  if (isDeepStrictEqual(files, previousFiles)) {
    return 'none';
  }
  await claimSharedAttachments(
    context,
    viewerId,
    files.map((file) => file.id),
    'files',
  );
  const previousIds = await deleteFileLinks(context, [taskId]);
  await insertFileLinks(context, taskId, files);
  await deleteUnlinkedAttachments(context, previousIds);
  return isDeepStrictEqual(listOpenFiles(files), listOpenFiles(previousFiles))
    ? 'privateOnly'
    : 'open';
}

/** Gives a new task the files of another task of the same owner. It uses no quota. */
export async function copyTaskFiles(
  context: Context,
  sourceTaskId: string,
  newTaskId: string,
): Promise<void> {
  await insertFileLinks(context, newTaskId, await listFileLinks(context, sourceTaskId));
}

/** A file that a copy of the task also has stays for that copy. */
export async function eraseTaskFiles(context: Context, taskIds: string[]): Promise<void> {
  await deleteUnlinkedAttachments(context, await deleteFileLinks(context, taskIds));
}
