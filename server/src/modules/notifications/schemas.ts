import { z } from '@hono/zod-openapi';
import { notificationCategory, taskOffer } from '../../db/schema/index.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { photoIdSchema } from '../users/userSummary.ts';
import { NOTIFICATION_TYPE_NAMES } from './notificationTypes.ts';

const categorySchema = z.enum(notificationCategory.enumValues).openapi('NotificationCategory');

export const notificationTypeSchema = z.enum(NOTIFICATION_TYPE_NAMES);

export const notificationSchema = z
  .object({
    id: idSchema,
    type: notificationTypeSchema,
    category: categorySchema,
    refId: idSchema,
    read: z.boolean(),
    createdAt: instantSchema,
    /** Null for a notice from Etal, and if the actor is no longer listed. */
    actor: z.object({ id: idSchema, displayName: z.string(), photoId: photoIdSchema }).nullable(),
    /** What happened, as a sentence. It never quotes a message or a proposal. */
    title: z.string(),
    taskTitle: z.string().nullable(),
    /** The path of the `etal://` link to the target; null if there is nothing to open. */
    link: z.string().nullable(),
    /** Shown before `link` is opened: a moderation outcome, or why the target is gone. */
    explanation: z.string().nullable(),
    /** False if the user has turned off alerts for `category`. */
    isAlertEnabled: z.boolean(),
  })
  .openapi('Notification');

export const unreadNotificationCountSchema = z
  .object({ unreadCount: z.int() })
  .openapi('UnreadNotificationCount');

export const readNotificationsInputSchema = z
  .object({
    /** Marks only the notifications about this resource; for a task, also those of its answers. */
    refId: idSchema.optional(),
  })
  .openapi('ReadNotificationsInput');

const channelsSchema = z.object({ alert: z.boolean(), email: z.boolean() });

const offerSchema = z.enum(taskOffer.enumValues);

export const preferencesSchema = z
  .object({
    categories: z.array(channelsSchema.extend({ category: categorySchema })),
    weeklyEmail: z.boolean(),
    /** Unless it is empty, match alerts and the weekly email need a task open to one of these. */
    openTo: z.array(offerSchema),
  })
  .openapi('NotificationPreferences');

export const preferenceChangesSchema = z
  .object({
    categories: z
      .array(channelsSchema.partial().extend({ category: categorySchema }))
      .max(notificationCategory.enumValues.length)
      .optional(),
    weeklyEmail: z.boolean().optional(),
    /** Adds offers to `openTo` or removes them. */
    offers: z
      .array(z.object({ offer: offerSchema, isSelected: z.boolean() }))
      .max(taskOffer.enumValues.length)
      .optional(),
  })
  .openapi('NotificationPreferenceChanges');

export type Notification = z.infer<typeof notificationSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferenceChanges = z.infer<typeof preferenceChangesSchema>;
