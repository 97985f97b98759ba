import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderScreen';

import { CodeField } from './CodeField';

test('CodeField labels each of its six boxes when it is empty', async () => {
  await renderComponent(<CodeField label="Code" value="" onChange={jest.fn()} />);

  expect(screen.getAllByLabelText('Digit box')).toHaveLength(6);
});
