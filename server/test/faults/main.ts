import { parseArgs } from 'node:util';
import { checkAlertDelivery, killAlertJob } from './alertRecovery.ts';
import { addAmendments, checkAmendments, createAmendmentCases } from './amendmentRecovery.ts';
import { Deployment } from './Deployment.ts';
import {
  checkEmailDelivery,
  createEmailRecipients,
  skipEmailRetryDelay,
  waitForEmailFailure,
} from './emailRecovery.ts';
import { FAULTS } from './faults.ts';
import { checkDeliveryUnderFaults, checkProcessRecovery } from './messageDelivery.ts';
import { checkStalledReaders } from './stalledReaders.ts';

const { values: options } = parseArgs({ options: { short: { type: 'boolean' } } });
const faults = options.short ? FAULTS : [...FAULTS, ...FAULTS];
const messageCount = options.short ? 1000 : 10_000;

// Child processes and files are removed in "exit" handlers, which a signal alone would skip.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(1));
}

const deployment = new Deployment();
await deployment.startServices();
const emailRecipients = await createEmailRecipients(deployment.context);
await Promise.all([deployment.startProcess(0), deployment.startProcess(1)]);
await waitForEmailFailure(deployment);
const alertCases = await killAlertJob(deployment);

const amendmentCases = await createAmendmentCases(deployment);
await checkDeliveryUnderFaults(
  deployment,
  faults.map((fault) => addAmendments(fault, amendmentCases)),
  messageCount,
);
await checkAmendments(deployment.context, amendmentCases);
await checkProcessRecovery(deployment);

deployment.isSmtpUp = true;
await skipEmailRetryDelay(deployment.context, emailRecipients);
await checkStalledReaders(deployment);
await checkEmailDelivery(deployment, emailRecipients);
await checkAlertDelivery(deployment.context, alertCases);

console.log(`The fault run passed in ${Math.round(process.uptime())} s`);
process.exit(0);
