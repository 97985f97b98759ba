import assert from 'node:assert/strict';
import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { messages } from '../../src/db/schema/index.ts';
import { buildMessage } from '../../src/modules/conversations/getMessages.ts';
import { createConversationPair } from '../conversationFactories.ts';
import type { Deployment } from './Deployment.ts';
import type { Fault } from './faults.ts';
import { OutboxClient } from './OutboxClient.ts';
import { waitUntil } from './waitUntil.ts';

const CONVERSATION_COUNT = 20;

function computeSum(clients: OutboxClient[], getValue: (client: OutboxClient) => number): number {
  return clients.reduce((sum, client) => sum + getValue(client), 0);
}

/** Connects the first member of a new conversation to `firstUrl` and the other to `secondUrl`. */
async function createClientPair(
  context: Context,
  firstUrl: string,
  secondUrl: string,
): Promise<OutboxClient[]> {
  const { ada, ben, conversationId } = await createConversationPair(context);
  return [
    new OutboxClient(firstUrl, ada, conversationId),
    new OutboxClient(secondUrl, ben, conversationId),
  ];
}

/** Compares what `client` wrote, was acknowledged and received with what is stored. */
async function assertDelivery({ db }: Context, client: OutboxClient): Promise<void> {
  const rows = await db
    .select()
    .from(messages)
    .where(eq(messages.conversationId, client.conversationId))
    .orderBy(messages.sequence);
  const stored = rows.map((message) => buildMessage({ message, attachment: null }, client.user.id));
  const storedFromClient = stored.filter(({ senderId }) => senderId === client.user.id);

  assert.deepEqual(storedFromClient, client.acknowledgedMessages);
  assert.deepEqual(
    storedFromClient.map(({ clientId, body }) => ({ clientId, body })),
    client.writtenMessages,
  );
  await waitUntil(
    `user ${client.user.id} has received ${stored.length} messages`,
    () => client.getThread().length >= stored.length,
  );
  assert.deepEqual(client.getThread(), stored);
}

async function runRound(
  deployment: Deployment,
  clients: OutboxClient[],
  fault: Fault,
  messageCountPerClient: number,
): Promise<void> {
  const getPendingCount = (): number => computeSum(clients, (client) => client.pendingCount);
  await waitUntil('every client is connected', () => clients.every((client) => client.isConnected));
  clients.forEach((client) => client.writeMessages(messageCountPerClient));
  const injectionThreshold = getPendingCount() * 0.75;
  await waitUntil('a quarter is acknowledged', () => getPendingCount() <= injectionThreshold, 1);

  assert.ok(getPendingCount() > 0, 'the outboxes were empty before the fault was injected');
  console.log(`${fault.name}, with ${getPendingCount()} messages pending`);
  await fault.inject(deployment, clients[0].user.token);
  await waitUntil('every outbox is empty', () => getPendingCount() === 0);
}

/** Sends `messageCount` messages in equal rounds, with one fault in each. */
export async function checkDeliveryUnderFaults(
  deployment: Deployment,
  faults: Fault[],
  messageCount: number,
): Promise<void> {
  const { context, url } = deployment;
  const clients: OutboxClient[] = [];
  for (let index = 0; index < CONVERSATION_COUNT; index += 1) {
    clients.push(...(await createClientPair(context, url, url)));
  }
  for (const fault of faults) {
    await runRound(deployment, clients, fault, messageCount / faults.length / clients.length);
  }
  for (const client of clients) {
    await assertDelivery(context, client);
    client.stop();
  }
  const acknowledgedCount = computeSum(clients, (client) => client.acknowledgedMessages.length);
  const resendCount = computeSum(clients, (client) => client.transmissionCount) - acknowledgedCount;
  const reconnectionCount = computeSum(clients, (client) => client.connectionCount - 1);
  assert.equal(acknowledgedCount, messageCount);
  console.log(
    `ok: ${acknowledgedCount} messages stored and received once and in order, ` +
      `after ${resendCount} resends and ${reconnectionCount} reconnections`,
  );
}

/** Bypasses the load balancer, which could hide a process that has not recovered. */
export async function checkProcessRecovery(deployment: Deployment): Promise<void> {
  const [first, second] = deployment.processes.values();
  const clients = await createClientPair(deployment.context, first.url, second.url);
  clients.forEach((client) => client.writeMessages(10));
  await waitUntil('both outboxes are empty', () => clients.every((client) => !client.pendingCount));
  for (const client of clients) {
    await assertDelivery(deployment.context, client);
    client.stop();
  }
  console.log('ok: both processes send and deliver again without a restart');
}
