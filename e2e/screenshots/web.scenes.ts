import { randomUUID } from 'node:crypto';

import { sendMatchAlerts } from '../../server/src/modules/matching/sendMatchAlerts';
import { updatePreferences } from '../../server/src/modules/notifications/preferences';
import { sendActivityEmails } from '../../server/src/modules/notifications/sendActivityEmails';
import { sendMatchEmails } from '../../server/src/modules/notifications/sendMatchEmails';
import { sendWeeklyEmails } from '../../server/src/modules/feed/sendWeeklyEmails';
import { DAY_MS } from '../../server/src/utils/time';
import { createConversationPair, createMessage } from '../../server/test/conversationFactories';
import { createTask, createUser } from '../../server/test/factories';
import { createProposalNotification } from '../../server/test/notificationFactories';
import type { Device } from '../support/Device';
import { test } from '../support/fixtures';
import { captureScreen } from './harness/captureScreen';

async function captureAtEachWidth(device: Device, fileStem: string): Promise<void> {
  for (const width of [320, 390, 1280]) {
    await device.page.setViewportSize({ width, height: 844 });
    await captureScreen(device, `web/${fileStem}.${width}`);
  }
}

// Emails and the server's pages are not screens of the app, so they have no states to declare.
test('web emails and pages', async ({ server, createDevice }) => {
  const { context, clock, mailer } = server;
  const { ada, ben, conversationId } = await createConversationPair(context);
  await updatePreferences(context, ben.id, { weeklyEmail: true });
  await createProposalNotification(context, ben);
  await createMessage(context, conversationId, ada);
  clock.advance(DAY_MS);
  await createTask(context, ada, { title: 'Powder XRD on 12 perovskite thin films' });
  await createTask(context, ada, { title: 'Mixed-effects model for a battery ageing study' });
  await sendActivityEmails(context);
  await sendMatchAlerts(context);
  clock.advance(6 * DAY_MS);
  await sendWeeklyEmails(context);
  await sendMatchEmails(context);

  const device = await createDevice();
  const { page } = device;
  for (const [index, name] of ['activity-email', 'weekly-email', 'match-email'].entries()) {
    await page.setContent(mailer.sentEmails[index]?.html ?? '');
    await captureAtEachWidth(device, `${name}.filled`);
  }
  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await page.getByRole('heading', { name: 'Unsubscribe?' }).waitFor();
  await captureAtEachWidth(device, 'unsubscribe.filled');
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await page.getByRole('heading', { name: 'You’re unsubscribed' }).waitFor();
  await captureAtEachWidth(device, 'unsubscribed.filled');
  await page.goto(`${server.url}/web/tasks/${randomUUID()}`);
  await captureAtEachWidth(device, 'open-task.filled');
});

test('web landing and task pages', async ({ server, createDevice }) => {
  const { context } = server;
  context.config.APP_STORE_URL = 'https://apps.example.org/etal';
  context.config.PLAY_STORE_URL = 'https://play.example.org/etal';
  const owner = await createUser(context, {
    displayName: 'Aditi Nair',
    affiliation: 'Example University',
  });
  const task = await createTask(context, owner, {
    visibility: 'link',
    title: '16S sequencing of 48 soil samples',
    objective:
      'Our drought experiment has 48 frozen cores, extracted and quantified. We need V4 libraries and one run.',
    fields: ['Microbiology'],
    techniques: ['Amplicon sequencing'],
    openTo: ['coauthorship'],
  });
  const longOwner = await createUser(context, {
    displayName: 'Александра Константиновна Воскресенская-Преображенская',
    affiliation: 'Институт общей и неорганической химии имени Н. С. Курнакова',
  });
  const longTask = await createTask(context, longOwner, {
    visibility: 'link',
    status: 'closed',
    type: 'coauthor',
    title: '十二世紀の写本に用いられた顔料のラマン分光分析と、その保存状態に関する予備的な調査',
    objective: `https://example.org/${'data'.repeat(20)}\n\n${task.objective}`,
    openTo: ['coauthorship', 'instrument_time', 'paid_work'],
  });

  const device = await createDevice();
  const pathsByName = {
    'landing.filled': '/',
    'task.filled': `/web/tasks/${task.id}`,
    'task.long': `/web/tasks/${longTask.id}`,
    'open-profile.filled': `/web/users/${owner.id}`,
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await device.page.goto(server.url + path);
    await captureAtEachWidth(device, name);
  }
});
