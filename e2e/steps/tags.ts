import type { Device } from '../support/Device';

/** Types `text` into the TagPicker named `pickerLabel`, chooses the row `tagLabel` and closes it. */
export async function addTag(
  app: Device,
  pickerLabel: string,
  text: string,
  tagLabel = text,
): Promise<void> {
  await app.getByRole('button', { name: `Add to ${pickerLabel}` }).click();
  const searchbox = app.getByRole('searchbox', { name: `Search ${pickerLabel}` });
  await searchbox.fill(text);
  await app.getByTestId('tag-suggestions').getByText(tagLabel, { exact: true }).click();
  if (await searchbox.isVisible()) await searchbox.press('Enter');
}
