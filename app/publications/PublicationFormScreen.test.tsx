import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { PublicationFormScreen } from './PublicationFormScreen';

const publication = {
  id: 'p1',
  title: 'Tides',
  venue: '',
  year: 2020,
  doi: null,
  url: null,
  link: null,
};

async function renderEditor(api: FakeApi): ReturnType<typeof renderScreen> {
  api.on('get', '/me/publications/{id}', publication);
  return renderScreen(PublicationFormScreen, { params: { publicationId: 'p1' }, api });
}

test('PublicationFormScreen asks for a year before it creates a publication', async () => {
  const api = new FakeApi();
  await renderScreen(PublicationFormScreen, { api });
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Tides');

  await pressButton('Save');

  expect(await screen.findByText('Enter a year, like 2024')).toBeOnTheScreen();
  expect(api.getRequests('post', '/me/publications')).toEqual([]);
});

test('PublicationFormScreen sends only the edited year, which keeps a venue that was changed elsewhere', async () => {
  const api = new FakeApi().on('patch', '/me/publications/{id}', publication);
  await renderEditor(api);
  await fireEvent.changeText(await screen.findByLabelText('Year'), '2021');

  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('patch', '/me/publications/{id}')[0]?.body).toEqual({ year: 2021 }),
  );
});

test('PublicationFormScreen goes back after a confirmed deletion', async () => {
  const { getCurrentRoute } = await renderEditor(
    new FakeApi().on('delete', '/me/publications/{id}', undefined),
  );

  await pressButton('Delete publication');
  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Tabs' }));
});
