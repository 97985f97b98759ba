import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, isInIdList } from '../../db/database.ts';
import type { NotificationRow } from './notificationRows.ts';
import { NOTIFICATION_TYPES } from './notificationTypes.ts';
import { notificationTypeSchema, type Notification } from './schemas.ts';
import { SUBJECT_KINDS, type LoadedNotification, type SubjectDetails } from './subjectKinds.ts';

const getSubjectsQuery = cachePreparedQuery((db) => {
  const queries = Object.values(SUBJECT_KINDS).flatMap(
    (kind) => kind.buildQuery?.(sql.placeholder('viewerId')) ?? [],
  );
  return db
    .select({ id: sql<string>`id`, details: sql<SubjectDetails>`details` })
    .from(sql`(${sql.join(queries, sql` union all `)}) subject (id, details)`)
    .where(isInIdList(sql`id`, 'refIds'))
    .prepare('get_notification_subjects');
});

/** Looks up the subjects in the tables of all kinds, whose ids are distinct. */
async function loadSubjects(
  context: Context,
  viewerId: string,
  rows: NotificationRow[],
): Promise<Map<string, SubjectDetails>> {
  const refIds = rows.map((row) => row.refId);
  const subjects = await getSubjectsQuery(context.db).execute({ viewerId, refIds });
  return new Map(subjects.map(({ id, details }) => [id, details]));
}

function getActorName({ actor }: NotificationRow): string {
  if (actor?.isListed) {
    return actor.displayName;
  }
  return actor?.deletedAt ? 'A former researcher' : 'A researcher';
}

function buildNotification(loaded: LoadedNotification): Notification {
  const { actor } = loaded;
  const type = notificationTypeSchema.parse(loaded.type);
  const definition = NOTIFICATION_TYPES[type];
  const target =
    definition.getTarget?.(loaded) ?? SUBJECT_KINDS[definition.subjectKind].getTarget(loaded);
  return {
    id: loaded.id,
    type,
    category: definition.category,
    refId: loaded.refId,
    read: loaded.read,
    createdAt: loaded.createdAt.toISOString(),
    actor: actor?.isListed
      ? { id: actor.id, displayName: actor.displayName, photoId: actor.photoId }
      : null,
    title: definition.formatTitle(getActorName(loaded), loaded),
    taskTitle: loaded.subject?.taskTitle ?? loaded.taskTitle,
    link: target.link,
    explanation: target.explanation ?? definition.formatExplanation?.(loaded) ?? null,
    isAlertEnabled: !loaded.mutedAlertCategories?.includes(definition.category),
  };
}

/** Adds the wording and the target to the viewer's `rows`. */
export async function buildNotifications(
  context: Context,
  viewerId: string,
  rows: NotificationRow[],
): Promise<Notification[]> {
  const subjects = await loadSubjects(context, viewerId, rows);
  return rows.map((row) => buildNotification({ ...row, subject: subjects.get(row.refId) }));
}
