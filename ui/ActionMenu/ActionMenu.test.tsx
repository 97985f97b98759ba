import { screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderUi } from '@/test/ui/renderUi';
import { Button } from '@/ui/Button';

import { type ActionMenu, useActionMenu } from '.';

function Trigger({ menu }: { menu: ActionMenu }): ReactElement {
  const actionMenu = useActionMenu();
  return <Button label="More" onPress={() => actionMenu.show(menu)} />;
}

test('useActionMenu runs the action and closes the menu when an item is pressed', async () => {
  const onPress = jest.fn();
  await renderUi(<Trigger menu={{ actions: [false, { label: 'Edit', icon: 'edit', onPress }] }} />);
  await userEvent.press(screen.getByRole('button', { name: 'More' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Edit')).toBeNull();
});
