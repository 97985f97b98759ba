import { eq } from 'drizzle-orm';
import {
  emailChanges,
  matchAlerts,
  notifications,
  publications,
  reports,
  sessions,
} from '../../../db/schema/index.ts';
import { RESIZED_MEDIA_TYPE } from '../../../utils/resizeImage.ts';
import { getPreferences } from '../../notifications/preferences.ts';
import { listUserOfferings } from '../../offerings/getOfferings.ts';
import { getMe } from '../../profiles/getMe.ts';
import { findProfilePhoto } from '../../profiles/profilePhoto.ts';
import { selectTask, type SectionLoader } from './section.ts';

export const ACCOUNT_SECTIONS: Record<string, SectionLoader> = {
  profile: getMe,

  photo: async (context, userId) => {
    const content = await findProfilePhoto(context, userId);
    return content
      ? { mediaType: RESIZED_MEDIA_TYPE, base64Content: content.toString('base64') }
      : null;
  },

  publications: ({ db }, userId) =>
    db
      .select({
        title: publications.title,
        venue: publications.venue,
        year: publications.year,
        doi: publications.doi,
        url: publications.url,
        keywords: publications.keywords,
      })
      .from(publications)
      .where(eq(publications.userId, userId))
      .orderBy(publications.year, publications.id),

  offerings: (context, userId) => listUserOfferings(context, userId, userId),

  previousEmails: ({ db }, userId) =>
    db
      .select({ email: emailChanges.previousEmail, changedAt: emailChanges.createdAt })
      .from(emailChanges)
      .where(eq(emailChanges.userId, userId))
      .orderBy(emailChanges.sequence),

  devices: ({ db }, userId) =>
    db
      .select({
        deviceName: sessions.deviceName,
        createdAt: sessions.createdAt,
        lastUsedAt: sessions.lastUsedAt,
      })
      .from(sessions)
      .where(eq(sessions.userId, userId))
      .orderBy(sessions.createdAt),

  notificationPreferences: getPreferences,

  notifications: ({ db }, userId) =>
    db
      .select({
        type: notifications.type,
        read: notifications.read,
        createdAt: notifications.createdAt,
      })
      .from(notifications)
      .where(eq(notifications.userId, userId))
      .orderBy(notifications.createdAt),

  matchAlerts: ({ db }, userId) =>
    db
      .select({ task: selectTask(userId, matchAlerts.taskId), createdAt: matchAlerts.createdAt })
      .from(matchAlerts)
      .where(eq(matchAlerts.userId, userId))
      .orderBy(matchAlerts.createdAt),

  // The snapshot is another user's content.
  reports: ({ db }, userId) =>
    db
      .select({
        targetType: reports.targetType,
        targetId: reports.targetId,
        reason: reports.reason,
        details: reports.details,
        status: reports.status,
        createdAt: reports.createdAt,
      })
      .from(reports)
      .where(eq(reports.reporterId, userId))
      .orderBy(reports.sequence),
};
