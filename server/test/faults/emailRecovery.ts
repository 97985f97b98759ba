import assert from 'node:assert/strict';
import { inArray } from 'drizzle-orm';
import { PgBoss } from 'pg-boss';
import type { Context } from '../../src/context.ts';
import { notificationPreferences } from '../../src/db/schema/index.ts';
import { addMilliseconds, HOUR_MS } from '../../src/utils/time.ts';
import { createConversationPair, createMessage } from '../conversationFactories.ts';
import type { TestUser } from '../factories.ts';
import { scrapeMetrics } from '../scrapeMetrics.ts';
import type { Deployment } from './Deployment.ts';
import { waitUntil } from './waitUntil.ts';

const RECIPIENT_COUNT = 5;
const JOB_NAME = 'send-activity-emails';

/** Creates users whose message has been unread for an hour, so that an email to each is due. */
export async function createEmailRecipients(context: Context): Promise<TestUser[]> {
  const pastClock = { now: () => addMilliseconds(context.clock.now(), -HOUR_MS) };
  const recipients: TestUser[] = [];
  for (let index = 0; index < RECIPIENT_COUNT; index += 1) {
    const { ada, ben, conversationId } = await createConversationPair(context);
    await createMessage({ ...context, clock: pastClock }, conversationId, ada);
    recipients.push(ben);
  }
  return recipients;
}

export function waitForEmailFailure({ processes }: Deployment): Promise<void> {
  return waitUntil(`job ${JOB_NAME} has failed`, async () => {
    const scrapes = await Promise.all(processes.values().map(scrapeMetrics));
    return scrapes.some(
      (metrics) => metrics[`etal_job_runs_total{name="${JOB_NAME}",result="failure"}`],
    );
  });
}

/** Does now what takes minutes: the retry delays end and the schedule queues the job. */
export async function skipEmailRetryDelay(
  { db, clock, config }: Context,
  recipients: TestUser[],
): Promise<void> {
  const recipientIds = recipients.map(({ id }) => id);
  await db
    .update(notificationPreferences)
    .set({ nextActivityEmailAt: clock.now() })
    .where(inArray(notificationPreferences.userId, recipientIds));
  const boss = new PgBoss({
    connectionString: config.DATABASE_URL,
    schedule: false,
    supervise: false,
  });
  await boss.start();
  await boss.send(JOB_NAME);
  await boss.stop();
}

export async function checkEmailDelivery(
  { smtpServer }: Deployment,
  recipients: TestUser[],
): Promise<void> {
  const getEmailCounts = (): number[] =>
    recipients.map(
      ({ email }) =>
        smtpServer.receivedEmails.filter(({ to }) => [to].flat()[0]?.text === email).length,
    );
  await waitUntil('every recipient has an email', () => !getEmailCounts().includes(0));
  assert.deepEqual(getEmailCounts(), Array(recipients.length).fill(1));
  console.log(
    `ok: ${recipients.length} emails that failed during the SMTP outage arrived once each`,
  );
}
