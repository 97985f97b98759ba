import { screen, userEvent, within } from '@testing-library/react-native';

import { renderUi } from '@/test/ui/renderUi';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';

import { Card } from '.';

async function renderCard(): Promise<{ onCardPress: jest.Mock; onChipPress: jest.Mock }> {
  const onCardPress = jest.fn();
  const onChipPress = jest.fn();
  const footer = (
    <>
      <Text>Owner</Text>
      <Chip label="Save" onPress={onChipPress} />
    </>
  );
  await renderUi(
    <Card accessibilityLabel="Open" onPress={onCardPress} footer={footer}>
      <Text>Title</Text>
    </Card>,
  );
  return { onCardPress, onChipPress };
}

test('Card renders a footer control outside its own button', async () => {
  await renderCard();
  expect(within(screen.getByRole('button', { name: 'Open' })).queryByText('Save')).toBeNull();
});

test('Card calls only the handler of a footer control when that control is pressed', async () => {
  const { onCardPress, onChipPress } = await renderCard();
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onChipPress).toHaveBeenCalledTimes(1);
  expect(onCardPress).not.toHaveBeenCalled();
});

test('Card calls onPress when footer text is pressed', async () => {
  const { onCardPress } = await renderCard();
  await userEvent.press(screen.getByText('Owner'));
  expect(onCardPress).toHaveBeenCalledTimes(1);
});
