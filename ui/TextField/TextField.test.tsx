import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderUi } from '@/test/ui/renderUi';

import { TextField } from '.';

test('TextField hides the counter when the text is far from the limit', async () => {
  await renderUi(<TextField label="Bio" value="abc" characterLimit={10} />);
  expect(screen.queryByText('3 / 10')).toBeNull();
});

test('TextField counts trimmed code points when the text is near the limit', async () => {
  await renderUi(<TextField label="Bio" value=" 🔬🔬🔬🔬 " characterLimit={5} />);
  expect(screen.getByText('4 / 5')).toBeOnTheScreen();
});

test('TextField replaces the hint with an announced alert when it has an error', async () => {
  await renderUi(<TextField label="Bio" value="" hint="A few words" error="Too short" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('A few words')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too short');
});
