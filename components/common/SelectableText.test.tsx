import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { renderUi } from '@/test/ui/renderUi';

import { SelectableText } from './SelectableText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('SelectableText leaves left-to-right text to the selection of the platform', async () => {
  await renderUi(<SelectableText>Letters, 1694–1702</SelectableText>);
  expect(screen.getByText('Letters, 1694–1702')).toHaveProp('selectable', true);
});

test('SelectableText copies an isolated number range without control characters', async () => {
  await renderUi(<SelectableText>مخطوطات 1694–1702</SelectableText>);
  await fireEvent(screen.getByText('مخطوطات \u20661694–1702\u2069'), 'longPress');
  expect(setStringAsync).toHaveBeenCalledWith('مخطوطات 1694–1702');
});
