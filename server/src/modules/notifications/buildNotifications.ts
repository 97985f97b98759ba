import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { NotificationRow } from './notificationRows.ts';
import { NOTIFICATION_TYPES } from './notificationTypes.ts';
import { notificationTypeSchema, type Notification } from './schemas.ts';
import { SUBJECT_KINDS, type LoadedNotification, type SubjectDetails } from './subjectKinds.ts';

/** Reads each kind's subjects from that kind's table, in one statement for all kinds in `rows`. */
async function loadSubjects(
  context: Context,
  viewerId: string,
  rows: NotificationRow[],
): Promise<Map<string, SubjectDetails>> {
  const rowsByKind = Map.groupBy(
    rows,
    (row) => NOTIFICATION_TYPES[notificationTypeSchema.parse(row.type)].subjectKind,
  );
  const queries = [...rowsByKind].flatMap(([kind, kindRows]) => {
    const query = SUBJECT_KINDS[kind].buildQuery?.(viewerId);
    const ids = sql.param(kindRows.map((row) => row.refId));
    return query
      ? [sql`select * from (${query}) subject (id, details) where id = any(${ids})`]
      : [];
  });
  if (queries.length === 0) {
    return new Map();
  }
  const subjects = await context.db.execute<{ id: string; details: SubjectDetails }>(
    sql.join(queries, sql` union all `),
  );
  return new Map(subjects.rows.map(({ id, details }) => [id, details]));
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
