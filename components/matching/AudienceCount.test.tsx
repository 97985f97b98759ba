import { screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { renderComponent } from '@/test/renderScreen';

import { AudienceCount } from './AudienceCount';

test.each([
  [0, /^Nobody matches yet/],
  [1, '1 researcher matches so far'],
  [5200, '5,200 researchers match so far'],
])('AudienceCount describes a count of %i', async (researcherCount, expectedText) => {
  const api = new FakeApi().on('get', '/audience', { researcherCount });
  await renderComponent(<AudienceCount fields={['History']} techniques={[]} instruments={[]} />, {
    api,
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('AudienceCount asks for a field when there are no tags', async () => {
  await renderComponent(<AudienceCount fields={[]} techniques={[]} instruments={[]} />);

  expect(screen.getByText(/^Add a field/)).toBeOnTheScreen();
});
