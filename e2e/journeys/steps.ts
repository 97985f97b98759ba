import { getFutureDate } from '../../server/test/factories';
import { sendProposal } from '../steps/proposals';
import { signIn } from '../steps/signIn';
import { addTag } from '../steps/tags';
import { openNextStep, pickDate } from '../steps/tasks';
import type { Device } from '../support/Device';
import type { TestServer } from '../support/startTestServer';

/** Several devices and dozens of screens take longer than the default timeout. */
export const JOURNEY_TIMEOUT_MS = 240_000;

/** Leads from Welcome on a fresh install to For You. */
export async function signUp(
  app: Device,
  server: TestServer,
  { email, name, field }: { email: string; name: string; field: string },
): Promise<void> {
  await signIn(app, server, email);
  await app.getByRole('textbox', { name: 'Name' }).fill(name);
  await openNextStep(app);
  await addTag(app, 'Fields', field);
  await app.getByRole('button', { name: 'Finish now' }).click();
  await declinePrompt(app, 'Get new matching tasks by email?');
}

async function declinePrompt(app: Device, title: string): Promise<void> {
  await app.getByText(title).waitFor();
  await app.getByRole('button', { name: 'Not now' }).click();
  await app.getByText(title).waitFor({ state: 'hidden' });
}

/** Answers the prompt that follows a user's first task or proposal. */
function declinePushPrompt(app: Device): Promise<void> {
  return declinePrompt(app, 'Get an alert when someone answers?');
}

/** Opens the wizard from the tab bar and stops at step 3. */
export async function fillWizardUntilExpertise(
  app: Device,
  { title, type, objective }: { title: string; type: string; objective: string },
): Promise<void> {
  await app.getByRole('button', { name: 'Post a task' }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill(title);
  await app.getByRole('radio', { name: type }).click();
  await openNextStep(app);
  await app.getByRole('textbox', { name: 'Objective' }).fill(objective);
  await openNextStep(app);
}

/** Leads from step 3 of the wizard to the screen of the user's first task. */
export async function publishFirstTask(
  app: Device,
  server: TestServer,
  deliverables: string,
): Promise<void> {
  await openNextStep(app);
  await app.getByRole('textbox', { name: 'Deliverables' }).fill(deliverables);
  await openNextStep(app);
  await pickDate(app, 'Start date', getFutureDate(server.context, 7));
  await pickDate(app, 'Due date', getFutureDate(server.context, 30));
  await app.getByRole('button', { name: 'Review' }).click();
  await app.getByRole('button', { name: 'Publish' }).click();
  await declinePushPrompt(app);
}

/** Starts and ends on the task's screen. */
export async function sendFirstProposal(app: Device, server: TestServer): Promise<void> {
  await sendProposal(app, getFutureDate(server.context, 21));
  await declinePushPrompt(app);
}

export async function goBack(app: Device): Promise<void> {
  await app.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Starts on a tab. */
export async function openNotification(app: Device, title: string): Promise<void> {
  await app.getByRole('button', { name: /^Notifications/ }).click();
  await app.getByRole('heading', { name: 'Notifications' }).waitFor();
  await app.getByRole('button', { name: title }).click();
}
