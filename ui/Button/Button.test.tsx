import { screen, userEvent } from '@testing-library/react-native';

import { renderUi } from '@/test/ui/renderUi';

import { Button } from '.';

test('Button calls onPress without arguments when pressed', async () => {
  const onPress = jest.fn();
  await renderUi(<Button label="Send" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(['busy', 'disabled'])('Button ignores presses when %s', async (state) => {
  const onPress = jest.fn();
  await renderUi(<Button label="Send" onPress={onPress} {...{ [state]: true }} />);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(onPress).not.toHaveBeenCalled();
});
