import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { REPORTED_USER } from '@/test/fixtures/moderation';
import { renderComponent } from '@/test/renderScreen';
import { Button } from '@/ui/Button';

import { useBlockUser } from './useBlockUser';

const BLOCK_RESULT = { activeCollaborations: [{ id: 'collaboration-1', title: 'Powder XRD' }] };

function BlockButton({ onBlocked }: { onBlocked?(): void }): ReactElement {
  const blockUser = useBlockUser();
  return <Button label="Start" onPress={() => blockUser(REPORTED_USER, onBlocked)} />;
}

async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) await fireEvent.press(await screen.findByRole('button', { name }));
}

test('useBlockUser cancels the active collaboration when the user accepts the offer', async () => {
  const api = new FakeApi()
    .on('put', '/users/{id}/block', BLOCK_RESULT)
    .on('post', '/collaborations/{id}/cancel', createPendingReply());
  await renderComponent(<BlockButton />, { api });

  await pressButtons('Start', 'Block', 'Cancel collaboration');

  await waitFor(() =>
    expect(api.getRequests('post', '/collaborations/{id}/cancel')).toMatchObject([
      { path: { id: 'collaboration-1' } },
    ]),
  );
});

test('useBlockUser keeps the collaboration when the user declines the offer', async () => {
  const api = new FakeApi().on('put', '/users/{id}/block', BLOCK_RESULT);
  await renderComponent(<BlockButton />, { api });

  await pressButtons('Start', 'Block', 'Keep it active');

  expect(api.getRequests('post', '/collaborations/{id}/cancel')).toEqual([]);
});

test('useBlockUser shows the error and skips onBlocked when the block fails', async () => {
  const onBlocked = jest.fn();
  const api = new FakeApi().on(
    'put',
    '/users/{id}/block',
    createErrorResponse(404, { message: 'Profile is gone' }),
  );
  await renderComponent(<BlockButton onBlocked={onBlocked} />, { api });

  await pressButtons('Start', 'Block');

  expect(await screen.findByText('Profile is gone')).toBeOnTheScreen();
  expect(onBlocked).not.toHaveBeenCalled();
});
