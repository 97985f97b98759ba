import { signIn } from '../steps/signIn';
import { addTag } from '../steps/tags';
import { expect, test } from '../support/fixtures';

test('check 1: a name and one field lead to For You with the empty-state prompt', async ({
  server,
  openApp,
}) => {
  const app = await openApp({});
  await signIn(app, server, 'ada@example.org');

  await app.getByRole('textbox', { name: 'Name' }).fill('Ada Example');
  await app.getByRole('button', { name: 'Next' }).click();
  await addTag(app, 'Fields', 'Materials chemistry');
  await app.getByRole('button', { name: 'Finish now' }).click();

  await expect(app.getByRole('heading', { name: 'For You' })).toBeVisible();
  await expect(app.getByText('Add methods or instruments to improve matches')).toBeVisible();
});
