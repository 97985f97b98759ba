import { act, screen, userEvent } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { renderUi } from '@/test/ui/renderUi';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { Sheet } from '.';

function SheetExample(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Filters" onClose={() => setIsOpen(false)}>
        <Text>Content</Text>
      </Sheet>
    </>
  );
}

async function openSheet(): Promise<void> {
  await renderUi(<SheetExample />);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByText('Content');
}

afterEach(() => jest.restoreAllMocks());

test('Sheet removes its content when Close is pressed', async () => {
  await openSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByText('Content')).toBeNull();
});

test('Sheet shows its content again when reopened', async () => {
  await openSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('Sheet closes when the Android back button is pressed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;
  await act(async () => expect(handleBackPress()).toBe(true));
  expect(screen.queryByText('Content')).toBeNull();
});
