import { expect, test } from 'vitest';
import {
  countNotificationEvents,
  createActiveCollaboration,
  createCompletedCollaboration,
  markUserDeleted,
  REVIEW_INPUT,
} from '../../../test/collaborationFixtures.ts';
import { createBlock } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notifications } from '../../db/schema/index.ts';
import { DAY_MS } from '../../utils/time.ts';
import type { NotificationType } from '../notifications/notificationTypes.ts';
import { sendConfirmationReminders, sendReviewReminders } from './reminders.ts';

const server = setUpTestServer();

/** Runs both jobs on each of the next 20 days and returns the days on which `user` got `type`. */
async function collectReminderDays(
  user: { id: string },
  type: NotificationType,
): Promise<number[]> {
  const reminderDays: number[] = [];
  for (let day = 1; day <= 20; day += 1) {
    await server.context.db.delete(notifications);
    server.clock.advance(DAY_MS);
    await sendConfirmationReminders(server.context);
    await sendReviewReminders(server.context);
    if ((await countNotificationEvents(server.context, user, type)) > 0) {
      reminderDays.push(day);
    }
  }
  return reminderDays;
}

test('sendConfirmationReminders reminds the partner 5 and 12 days after a confirmation', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`);

  expect(await collectReminderDays(collaborator, 'confirmation_needed')).toEqual([5, 12]);
});

test('sendConfirmationReminders sends nothing when the confirmation was withdrawn', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`);
  await server.as(owner).delete(`${path}/confirm`);

  expect(await collectReminderDays(collaborator, 'confirmation_needed')).toEqual([]);
});

test('sendConfirmationReminders restarts the schedule when a member confirms again', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`);
  server.clock.advance(6 * DAY_MS);
  await sendConfirmationReminders(server.context);
  await server.as(owner).delete(`${path}/confirm`);
  await server.as(owner).post(`${path}/confirm`);

  expect(await collectReminderDays(collaborator, 'confirmation_needed')).toEqual([5, 12]);
});

test('sendConfirmationReminders sends one reminder when three runs catch up after downtime', async () => {
  const { owner, collaborator, path } = await createActiveCollaboration(server.context);
  await server.as(owner).post(`${path}/confirm`);
  await server.context.db.delete(notifications);
  server.clock.advance(30 * DAY_MS);

  await Promise.all([1, 2, 3].map(() => sendConfirmationReminders(server.context)));

  expect(await countNotificationEvents(server.context, collaborator, 'confirmation_needed')).toBe(
    1,
  );
});

test('sendReviewReminders reminds a blocked member 7 and 12 days after completion', async () => {
  const { owner, collaborator } = await createCompletedCollaboration(server.context);
  await createBlock(server.context, owner, collaborator);

  expect(await collectReminderDays(collaborator, 'review_due')).toEqual([7, 12]);
});

test('sendReviewReminders sends nothing when the member has reviewed', async () => {
  const { owner, path } = await createCompletedCollaboration(server.context);
  await server.as(owner).post(`${path}/reviews`, REVIEW_INPUT);

  expect(await collectReminderDays(owner, 'review_due')).toEqual([]);
});

test('sendReviewReminders sends nothing when the partner is deleted', async () => {
  const { owner, collaborator } = await createCompletedCollaboration(server.context);
  await markUserDeleted(server.context, collaborator);

  expect(await collectReminderDays(owner, 'review_due')).toEqual([]);
});

test.each([
  [13, 1],
  [14, 0],
])(
  'sendReviewReminders after %i days of downtime sends %i reminders from three concurrent runs',
  async (dayCount, expectedCount) => {
    const { owner } = await createCompletedCollaboration(server.context);
    server.clock.advance(dayCount * DAY_MS);

    await Promise.all([1, 2, 3].map(() => sendReviewReminders(server.context)));

    expect(await countNotificationEvents(server.context, owner, 'review_due')).toBe(expectedCount);
  },
);
