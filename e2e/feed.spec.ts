import { createTask, createUser } from '../server/test/factories';
import { expect, test } from './support/fixtures';

test('For You keeps the card being read in position when a refetch adds tasks above it', async ({
  server,
  openApp,
  apiAs,
}) => {
  const owner = await createUser(server.context);
  const user = await createUser(server.context);
  for (let number = 1; number <= 12; number += 1) {
    await createTask(server.context, owner, { title: `Earlier task number ${number}` });
  }
  const app = await openApp({ user });
  await app
    .getByText(/^Earlier task/)
    .first()
    .hover();
  await app.page.mouse.wheel(0, 900);
  const card = app.getByText(/^Earlier task/).nth(4);
  await expect(card).toBeInViewport();
  const title = app.getByText(await card.innerText(), { exact: true });
  const expectedBox = await title.boundingBox();

  const { id } = await createTask(server.context, owner, { title: 'A task that is newer' });
  await apiAs(user).PUT('/me/saved-tasks/{id}', { params: { path: { id } } });
  await app.page.waitForFunction(() => localStorage.getItem('apiCache')?.includes('that is newer'));

  expect((await title.boundingBox())?.y).toBeCloseTo(expectedBox!.y, -1);
});
