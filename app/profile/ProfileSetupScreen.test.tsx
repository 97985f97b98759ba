import { fireEvent, screen } from '@testing-library/react-native';

import { buildFormValues } from '@/components/profile/profileForm';
import { getDraft, saveDraft } from '@/stores/drafts';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { ProfileSetupScreen } from './ProfileSetupScreen';

const me = createMe({ displayName: '', fields: [], emailDomain: null, isProfileComplete: false });

async function renderFieldsStep(api: FakeApi, fields: string[]): Promise<void> {
  const values = { ...buildFormValues(me), displayName: 'Ada Example', fields };
  await renderScreen(ProfileSetupScreen, {
    api,
    me,
    beforeRender: () => saveDraft('profileSetup', { values, step: 'fields' }),
  });
}

test('ProfileSetupScreen stays on the first step while the name is too short', async () => {
  await renderScreen(ProfileSetupScreen, { me });
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'A');

  await pressButton('Next');

  expect(await screen.findByText('Use at least 2 characters')).toBeOnTheScreen();
});

test('ProfileSetupScreen shows no error when the blank name loses the focus', async () => {
  await renderScreen(ProfileSetupScreen, { me });

  await fireEvent(await screen.findByLabelText('Name'), 'blur');

  expect(screen.queryByText('Use at least 2 characters')).not.toBeOnTheScreen();
});

test('ProfileSetupScreen shows the error when a name that is too short loses the focus', async () => {
  await renderScreen(ProfileSetupScreen, { me });
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'A');

  await fireEvent(screen.getByLabelText('Name'), 'blur');

  expect(await screen.findByText('Use at least 2 characters')).toBeOnTheScreen();
});

test('ProfileSetupScreen clears the error of a blank name once a name is typed', async () => {
  await renderScreen(ProfileSetupScreen, { me });
  await pressButton('Next');
  await screen.findByText('Use at least 2 characters');

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Ada');

  expect(screen.queryByText('Use at least 2 characters')).not.toBeOnTheScreen();
});

test('ProfileSetupScreen stores typed text in the draft', async () => {
  await renderScreen(ProfileSetupScreen, { me });

  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Ada');

  expect(getDraft('profileSetup')?.values.displayName).toBe('Ada');
});

test('ProfileSetupScreen does not finish without a field', async () => {
  const api = new FakeApi();
  await renderFieldsStep(api, []);

  await pressButton('Finish now');

  expect(await screen.findByText('Choose at least 1')).toBeOnTheScreen();
  expect(api.getRequests('patch', '/me')).toEqual([]);
});

test('ProfileSetupScreen returns to the step of a property that the server refuses', async () => {
  const refusal = createErrorResponse(422, { fieldErrors: { orcid: 'This iD has a typo' } });
  await renderFieldsStep(new FakeApi().on('patch', '/me', refusal), ['History']);

  await pressButton('Finish now');

  expect(await screen.findByText('This iD has a typo')).toBeOnTheScreen();
});

test('ProfileSetupScreen keeps the draft and offers Retry when the save fails', async () => {
  await renderFieldsStep(new FakeApi().on('patch', '/me', new Error('offline')), ['History']);

  await pressButton('Finish now');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getDraft('profileSetup')?.values.fields).toEqual(['History']);
});

test('ProfileSetupScreen does not finish while a later step holds a tag that is not chosen', async () => {
  const api = new FakeApi();
  await renderFieldsStep(api, ['History']);
  await pressButton('Next');
  await pressButton('Add to Methods');
  await fireEvent.changeText(screen.getByLabelText('Search Methods'), 'Palaeo');
  await pressButton('Back');

  await pressButton('Finish now');

  expect(await screen.findByText(/^Choose a suggestion/)).toBeOnTheScreen();
  expect(api.getRequests('patch', '/me')).toEqual([]);
});

test('ProfileSetupScreen still requires a field after the suggestions have loaded', async () => {
  const api = new FakeApi().on('get', '/tags/common', { items: [{ kind: 'field', label: 'Law' }] });
  await renderFieldsStep(api, []);
  await screen.findByText('Broad disciplines');

  await pressButton('Next');

  expect(await screen.findByText('Choose at least 1')).toBeOnTheScreen();
});
