import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderScreen';
import { openExternalUrl } from '@/utils/openExternalUrl';

import { LinkedText } from './LinkedText';

jest.mock('@/utils/openExternalUrl');

test('LinkedText opens a link that is tapped', async () => {
  await renderComponent(<LinkedText>Protocol: 10.1000/xyz123.</LinkedText>);

  await fireEvent.press(screen.getByRole('link', { name: '10.1000/xyz123' }));

  expect(openExternalUrl).toHaveBeenCalledWith('https://doi.org/10.1000/xyz123');
});
