import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createOwnedTask } from '@/test/fixtures/tasks';
import { renderScreen } from '@/test/renderScreen';

import { ShareTaskButton } from './ShareTaskButton';

const PATH = '/tasks/{id}';

async function pressShare(task = createOwnedTask(), api = new FakeApi()) {
  const result = await renderScreen(() => <ShareTaskButton task={task} />, { api });
  await fireEvent.press(screen.getByRole('button', { name: 'Share task' }));
  return result;
}

test('ShareTaskButton sends only the visibility when the owner turns the switch on', async () => {
  const api = new FakeApi().on('patch', PATH, createOwnedTask({ visibility: 'link' }));
  await pressShare(createOwnedTask(), api);

  await fireEvent.press(await screen.findByRole('switch', { name: 'Anyone with the link' }));

  await waitFor(() =>
    expect(api.getRequests('patch', PATH).map(({ body }) => body)).toEqual([
      { visibility: 'link' },
    ]),
  );
});

test('ShareTaskButton leaves the switch off and says why when the save fails', async () => {
  const api = new FakeApi().on('patch', PATH, createErrorResponse(500, { message: 'Not saved' }));
  await pressShare(createOwnedTask(), api);

  await fireEvent.press(await screen.findByRole('switch', { name: 'Anyone with the link' }));

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Anyone with the link' })).not.toBeChecked();
});

test('ShareTaskButton shares at once when the viewer may not change the link', async () => {
  const { services } = await pressShare(createOwnedTask({ allowedActions: [] }));

  expect(services.sharing.shareLink).toHaveBeenCalledTimes(1);
});
