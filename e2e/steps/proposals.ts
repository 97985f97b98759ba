import type { Device } from '../support/Device';

export const APPROACH =
  'I run our diffractometer every week and can fit all of your samples into the next batch.';

export async function fillProposal(app: Device, estimatedDate: string): Promise<void> {
  await app.getByRole('textbox', { name: 'Your approach' }).fill(APPROACH);
  await app.getByRole('button', { name: /^Estimated completion/ }).click();
  await app.getByTestId('date-picker').fill(estimatedDate);
}

/** Starts and ends on the task's screen. */
export async function sendProposal(app: Device, estimatedDate: string): Promise<void> {
  await app.getByRole('button', { name: 'Send proposal' }).click();
  await fillProposal(app, estimatedDate);
  await app.getByRole('button', { name: 'Send proposal' }).click();
  await app.getByText('Proposal sent').waitFor();
}

/** Starts on the proposal's screen and ends on the collaboration's. */
export async function acceptProposal(app: Device): Promise<void> {
  await app.getByRole('button', { name: 'Accept', exact: true }).click();
  await app.getByRole('button', { name: 'Accept proposal' }).click();
  await app.getByRole('button', { name: 'Confirm completion' }).waitFor();
}

/** Starts on the task's screen. */
export async function askQuestion(app: Device, question: string): Promise<void> {
  await app.getByRole('button', { name: 'Ask a question' }).click();
  await app.getByRole('textbox', { name: 'Your question' }).fill(question);
  await app.getByRole('button', { name: 'Send question' }).click();
  await app.getByText(/^Waiting for an answer/).waitFor();
}
