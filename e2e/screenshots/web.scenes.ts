import { randomUUID } from 'node:crypto';

import { updatePreferences } from '../../server/src/modules/notifications/preferences';
import { sendActivityEmails } from '../../server/src/modules/notifications/sendActivityEmails';
import { sendWeeklyEmails } from '../../server/src/modules/feed/sendWeeklyEmails';
import { DAY_MS } from '../../server/src/utils/time';
import { createConversationPair, createMessage } from '../../server/test/conversationFactories';
import { createTask } from '../../server/test/factories';
import { createProposalNotification } from '../../server/test/notificationFactories';
import { test } from '../support/fixtures';
import { captureScreen } from './harness/captureScreen';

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
  clock.advance(6 * DAY_MS);
  await sendWeeklyEmails(context);

  const device = await createDevice({ contextOptions: { viewport: { width: 390, height: 760 } } });
  const { page } = device;
  for (const [index, name] of ['activity-email', 'weekly-email'].entries()) {
    await page.setContent(mailer.sentEmails[index]?.html ?? '');
    await captureScreen(device, `web/${name}.filled.390`);
  }
  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await page.getByRole('heading', { name: 'Unsubscribe?' }).waitFor();
  await captureScreen(device, 'web/unsubscribe.filled.390');
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await page.getByRole('heading', { name: 'You’re unsubscribed' }).waitFor();
  await captureScreen(device, 'web/unsubscribed.filled.390');
  await page.goto(`${server.url}/web/tasks/${randomUUID()}`);
  await captureScreen(device, 'web/open-task.filled.390');
});
