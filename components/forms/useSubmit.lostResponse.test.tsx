import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import type { Api } from '@/api';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { renderComponent } from '@/test/renderScreen';

import { SubmitButton } from './SubmitButton';
import { useSubmit } from './useSubmit';

const CONFLICT_MESSAGE = 'Your earlier attempt went through';
const VALUES = { title: 'Edited title', year: 2024 };

function updatePublication(api: Api, id: string, body: typeof VALUES) {
  return api.patch('/me/publications/{id}', { path: { id }, body });
}

function ExampleForm({ canUpdate }: { canUpdate: boolean }) {
  const form = useForm({ defaultValues: VALUES });
  const submission = useSubmit(form, (api, body) => api.post('/me/publications', { body }), {
    idempotencyKey: 'draft-key',
    updateCreated: canUpdate ? updatePublication : undefined,
  });
  return <SubmitButton submission={submission} label="Save" />;
}

async function submitWithReusedKey(
  canUpdate: boolean,
  updateReply: Response | Error,
): Promise<FakeApi> {
  const conflict = { code: 'idempotency_key_reused', message: CONFLICT_MESSAGE, createdId: 'p1' };
  const api = new FakeApi()
    .on('post', '/me/publications', createErrorResponse(409, conflict))
    .on('patch', '/me/publications/{id}', updateReply);
  await renderComponent(<ExampleForm canUpdate={canUpdate} />, { api });
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return api;
}

async function countKeysOfTwoAttempts(api: FakeApi): Promise<number> {
  await waitFor(() => expect(api.getRequests('post', '/me/publications')).toHaveLength(2));
  const requests = api.getRequests('post', '/me/publications');
  return new Set(requests.map(({ headers }) => headers.get('Idempotency-Key'))).size;
}

test('useSubmit applies the edits to what the earlier attempt created', async () => {
  const api = await submitWithReusedKey(true, new Response('{}'));

  await waitFor(() =>
    expect(api.getRequests('patch', '/me/publications/{id}')).toMatchObject([
      { path: { id: 'p1' }, body: VALUES },
    ]),
  );
  expect(screen.queryByText(CONFLICT_MESSAGE)).toBeNull();
});

test('useSubmit keeps the key when the response to the update is lost too', async () => {
  const api = await submitWithReusedKey(true, new Error('Connection reset'));

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await countKeysOfTwoAttempts(api)).toBe(1);
});

test.each([
  ['the form cannot update', false],
  ['the created resource is gone', true],
])('useSubmit tells the user and renews the key when %s', async (_condition, canUpdate) => {
  const api = await submitWithReusedKey(canUpdate, createErrorResponse(404));
  await screen.findByText(CONFLICT_MESSAGE);

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await countKeysOfTwoAttempts(api)).toBe(2);
});
