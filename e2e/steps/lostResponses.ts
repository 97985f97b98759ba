import type { Context } from '../../server/src/context';
import { getFutureDate } from '../../server/test/factories';
import type { Device } from '../support/Device';
import { fillProposal } from './proposals';
import { fillWizardUntilTimeline, pickDate } from './tasks';

/** Starts on a tab, and ends on the wizard's review with the task published. */
export async function losePublishResponse(app: Device, context: Context): Promise<void> {
  await fillWizardUntilTimeline(app);
  await pickDate(app, 'Start date', getFutureDate(context, 7));
  await pickDate(app, 'Due date', getFutureDate(context, 30));
  await app.getByRole('button', { name: 'Review' }).click();
  await app.dropNextResponse('/tasks');
  await app.getByRole('button', { name: 'Publish' }).click();
  await app.getByRole('button', { name: 'Retry' }).waitFor();
}

/** Starts on the task's screen, and ends on the form with the proposal sent. */
export async function loseProposalResponse(
  app: Device,
  context: Context,
  taskId: string,
): Promise<void> {
  await app.getByRole('button', { name: 'Send proposal' }).click();
  await fillProposal(app, getFutureDate(context, 20));
  await app.dropNextResponse(`/tasks/${taskId}/proposals`);
  await app.getByRole('button', { name: 'Send proposal' }).click();
  await app.getByRole('button', { name: 'Retry' }).waitFor();
}
