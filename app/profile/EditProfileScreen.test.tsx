import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { EditProfileScreen } from './EditProfileScreen';

async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function expectSavedBody(api: FakeApi, expectedBody: object): Promise<void> {
  await pressButton('Save changes');
  await waitFor(() => expect(api.getRequests('patch', '/me')[0]?.body).toEqual(expectedBody));
}

test('EditProfileScreen sends only the changed properties', async () => {
  const api = new FakeApi().on('patch', '/me', createMe());
  await renderScreen(EditProfileScreen, { api });

  await fillField('Bio', 'I grow crystals.');

  await expectSavedBody(api, { bio: 'I grow crystals.' });
});

test('EditProfileScreen saves a skill that was typed but not added', async () => {
  const api = new FakeApi().on('patch', '/me', createMe());
  await renderScreen(EditProfileScreen, { api, me: createMe({ skills: ['R'] }) });

  await fillField('Skills', 'Python');

  await expectSavedBody(api, { skills: ['R', 'Python'] });
});

test('EditProfileScreen adds an education entry once its years are in order', async () => {
  const api = new FakeApi().on('patch', '/me', createMe());
  await renderScreen(EditProfileScreen, { api });
  await pressButton('Add education');
  await fillField('Degree', 'PhD');
  await fillField('Institution', 'Example University');
  await fillField('Start year', '2019');
  await fillField('End year', '2018');

  await pressButton('Done');
  expect(await screen.findByText('Can’t be before the start year')).toBeOnTheScreen();
  await fillField('End year', '');
  await pressButton('Done');

  await expectSavedBody(api, {
    education: [
      { degree: 'PhD', institution: 'Example University', startYear: 2019, endYear: null },
    ],
  });
});

test('EditProfileScreen shows a refused ORCID iD beside its field and keeps the text', async () => {
  const refusal = createErrorResponse(422, { fieldErrors: { orcid: 'This iD has a typo' } });
  await renderScreen(EditProfileScreen, { api: new FakeApi().on('patch', '/me', refusal) });
  await fillField('ORCID iD', '0000-0000-0000-1081');

  await pressButton('Save changes');

  expect(await screen.findByText('This iD has a typo')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('0000-0000-0000-1081')).toBeOnTheScreen();
});

test('EditProfileScreen offers no badge for a public mail provider', async () => {
  await renderScreen(EditProfileScreen, {
    me: createMe({ emailDomain: null, availableEmailDomain: null }),
  });

  expect(await screen.findByText(/address at your institution/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('EditProfileScreen opens DeleteAccount from "Delete account"', async () => {
  const { getCurrentRoute } = await renderScreen(EditProfileScreen, {});

  await pressButton('Delete account');

  expect(getCurrentRoute()).toMatchObject({ name: 'DeleteAccount' });
});

test('EditProfileScreen keeps the top route when a save succeeds while another screen is open', async () => {
  let resolveReply: (me: Schemas['Me']) => void = () => undefined;
  const reply = new Promise<Schemas['Me']>((resolve) => (resolveReply = resolve));
  const api = new FakeApi().on('patch', '/me', () => reply);
  const { getCurrentRoute } = await renderScreen(EditProfileScreen, { api });
  await fillField('Bio', 'I grow crystals.');
  await expectSavedBody(api, { bio: 'I grow crystals.' });
  await pressButton('Delete account');

  await act(() => resolveReply(createMe()));

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(getCurrentRoute()).toMatchObject({ name: 'DeleteAccount' });
});

test('EditProfileScreen keeps a skill that another device added after the profile was cached', async () => {
  const api = new FakeApi().on('patch', '/me', createMe());
  await renderScreen(EditProfileScreen, { api, me: createMe({ skills: ['R'] }) });
  api.on('get', '/me', createMe({ skills: ['R', 'Julia'], bio: 'Changed elsewhere' }));

  await fillField('Skills', 'Python');
  await pressButton('Add to Skills');

  await expectSavedBody(api, { skills: ['R', 'Python', 'Julia'] });
});

test('EditProfileScreen does not save while a method is typed and not chosen', async () => {
  const api = new FakeApi();
  await renderScreen(EditProfileScreen, { api });
  await pressButton('Add to Methods');
  await fillField('Search Methods', 'Palaeo');

  await pressButton('Save changes');

  expect(await screen.findByText(/^Choose a suggestion/)).toBeOnTheScreen();
  expect(api.getRequests('patch', '/me')).toEqual([]);
});
