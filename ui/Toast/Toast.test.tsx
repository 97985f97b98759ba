import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { renderUi } from '@/test/ui/renderUi';

import { showToast } from '.';

beforeEach(async () => {
  jest.useFakeTimers();
  await renderUi(<View />);
});

afterEach(() => jest.useRealTimers());

test('showToast shows and announces its message', async () => {
  await act(async () => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

test('showToast replaces the visible toast when called again', async () => {
  await act(async () => showToast('Saved'));
  await act(async () => showToast('Sent'));
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('showToast runs the action and dismisses the toast when the action is pressed', async () => {
  const onPress = jest.fn();
  await act(async () => showToast('Deleted', { action: { label: 'Undo', onPress } }));
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('showToast drops a low-priority toast while a normal one is visible', async () => {
  await act(async () => showToast('Not saved'));
  await act(async () => showToast('New message', { isLowPriority: true }));
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.queryByText('New message')).toBeNull();
});
