import type { Device } from '../support/Device';
import { addTag } from './tags';

export const WIZARD_TITLE = 'Raman maps of six pigment samples';

export async function pickDate(app: Device, label: string, date: string): Promise<void> {
  await app.getByRole('button', { name: label }).click();
  await app.getByTestId('date-picker').fill(date);
}

export async function openNextStep(app: Device): Promise<void> {
  await app.getByRole('button', { name: 'Next' }).click();
}

/** Opens the wizard from the tab bar and completes step 1. */
export async function startTask(app: Device): Promise<void> {
  await app.getByRole('button', { name: 'Post a task' }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill(WIZARD_TITLE);
  await app.getByRole('radio', { name: 'Instrument run' }).click();
  await openNextStep(app);
}

/** Opens the wizard from the tab bar and completes steps 1 to 4. */
export async function fillWizardUntilTimeline(app: Device): Promise<void> {
  await startTask(app);
  await app.getByRole('textbox', { name: 'Objective' }).fill('Identify the blue in each sample.');
  await openNextStep(app);
  await addTag(app, 'Fields', 'Materials chemistry');
  await openNextStep(app);
  await app.getByRole('textbox', { name: 'Deliverables' }).fill('Spectra and peak assignments.');
  await app.getByRole('checkbox', { name: 'Co-authorship' }).click();
  await openNextStep(app);
}

/** On the wizard's review, makes the task invited-only and adds the researcher `name`. */
export async function pickInvitee(app: Device, name: string): Promise<void> {
  await app.getByRole('radio', { name: 'Invited people only' }).click();
  await app.getByRole('button', { name: 'Add people' }).click();
  await app.getByRole('searchbox', { name: 'Search by name or expertise' }).fill(name);
  await app.getByRole('checkbox', { name }).click();
  await app.getByRole('button', { name: /^Done/ }).click();
}
