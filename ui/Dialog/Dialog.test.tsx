import { act, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderUi } from '@/test/ui/renderUi';
import { Button } from '@/ui/Button';

import { useDialog } from '.';

/** Returns a mock that receives the result of `confirm`, or its error. */
async function openDialog(onConfirm: () => unknown): Promise<jest.Mock> {
  const onSettled = jest.fn();
  function Trigger(): ReactElement {
    const dialog = useDialog();
    const options = { title: 'Are you sure?', confirmLabel: 'Accept', onConfirm };
    return (
      <Button label="Open" onPress={() => dialog.confirm(options).then(onSettled, onSettled)} />
    );
  }
  await renderUi(<Trigger />);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  return onSettled;
}

test('confirm resolves to false without calling onConfirm when cancelled', async () => {
  const onConfirm = jest.fn();
  const onSettled = await openDialog(onConfirm);
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(onSettled).toHaveBeenCalledWith(false);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('confirm stays busy until onConfirm resolves, then closes and resolves to true', async () => {
  const action = Promise.withResolvers<void>();
  const onSettled = await openDialog(() => action.promise);
  await userEvent.press(screen.getByRole('button', { name: 'Accept' }));
  expect(screen.getByRole('button', { name: 'Accept' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();

  await act(async () => action.resolve());
  expect(onSettled).toHaveBeenCalledWith(true);
  expect(screen.queryByText('Are you sure?')).toBeNull();
});

test('confirm closes and rejects when onConfirm rejects', async () => {
  const error = new Error('request failed');
  const onSettled = await openDialog(() => Promise.reject(error));
  await userEvent.press(screen.getByRole('button', { name: 'Accept' }));
  expect(onSettled).toHaveBeenCalledWith(error);
  expect(screen.queryByText('Are you sure?')).toBeNull();
});
