import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import type { Schemas } from '@/api';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createConnection, createProfile } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';
import { addDays, getToday } from '@/utils/dates';

import { ProfileScreen } from './ProfileScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const EMPTY_PAGE = { items: [], nextCursor: null };

function createApi(overrides: Partial<Schemas['Profile']> = {}): FakeApi {
  return new FakeApi()
    .on('get', '/users/{id}', createProfile(overrides))
    .on('get', '/users/{id}/offerings', { ...EMPTY_PAGE, canAdd: false })
    .on('get', '/users/{id}/publications', EMPTY_PAGE)
    .on('get', '/users/{id}/reviews', EMPTY_PAGE)
    .on('get', '/users/{id}/tasks', EMPTY_PAGE)
    .on('get', '/users/{id}/collaborations', EMPTY_PAGE);
}

function renderProfile(api: FakeApi): ReturnType<typeof renderScreen> {
  return renderScreen(ProfileScreen, { params: { userId: 'user-lena' }, api });
}

async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

test('ProfileScreen shows "New on Etal" and the figures above zero for a newcomer', async () => {
  await renderProfile(createApi({ publicationCount: 61, createdAt: addDays(getToday(), -90) }));

  expect(await screen.findByText('New on Etal')).toBeOnTheScreen();
  expect(screen.getByText('61 publications')).toBeOnTheScreen();
  expect(screen.queryByText(/follower|completed/i)).toBeNull();
});

test('ProfileScreen omits "New on Etal" for an account older than 90 days', async () => {
  await renderProfile(createApi({ publicationCount: 61, createdAt: addDays(getToday(), -91) }));

  expect(await screen.findByText('61 publications')).toBeOnTheScreen();
  expect(screen.queryByText('New on Etal')).toBeNull();
});

test('ProfileScreen shows the track record instead of "New on Etal"', async () => {
  await renderProfile(
    createApi({ completedCount: 4, reviewCount: 3, ratingAvg: 4.62, createdAt: getToday() }),
  );

  expect(await screen.findByLabelText('4.6, 3 reviews')).toBeOnTheScreen();
  expect(screen.queryByText('New on Etal')).toBeNull();
});

test.each([
  ['Invite to a task', 'Message', createProfile().allowedActions],
  ['Message', 'Invite to a task', [...createProfile().allowedActions, 'message' as const]],
])('ProfileScreen leads with %s and has %s in the menu', async (primary, other, allowedActions) => {
  await renderProfile(createApi({ allowedActions }));
  await screen.findByRole('button', { name: primary });
  expect(screen.queryByRole('button', { name: other })).toBeNull();

  await pressControl('More actions');

  expect(await screen.findByRole('button', { name: other })).toBeOnTheScreen();
});

test('ProfileScreen opens the ORCID record when its chip is pressed', async () => {
  await renderProfile(createApi({ orcid: '0000-0000-0000-108X' }));

  await pressControl(/ORCID/, 'link');

  expect(openURL).toHaveBeenCalledWith('https://orcid.org/0000-0000-0000-108X');
});

test('ProfileScreen opens the link of a publication when it is pressed', async () => {
  const link = 'https://doi.org/10.5555/X';
  const items = [
    { id: 'p1', title: 'Tides', venue: '', year: 2020, doi: '10.5555/X', url: null, link },
  ];
  await renderProfile(
    createApi().on('get', '/users/{id}/publications', { items, nextCursor: null }),
  );

  await pressControl(/Tides/, 'link');

  expect(openURL).toHaveBeenCalledWith(link);
});

test('ProfileScreen restores Follow when the request fails', async () => {
  const api = createApi().on('put', '/users/{id}/follow', createErrorResponse(500));
  await renderProfile(api);

  await pressControl('Follow Lena Brandt');

  await waitFor(() => expect(api.getRequests('put', '/users/{id}/follow')).toHaveLength(1));
  expect(await screen.findByRole('button', { name: 'Follow Lena Brandt' })).toBeOnTheScreen();
  expect(screen.queryByText('1 follower')).toBeNull();
});

test('ProfileScreen offers to connect when Message is pressed for an unrelated user', async () => {
  const api = createApi().on(
    'post',
    '/connections',
    createConnection({ allowedActions: ['withdraw'] }),
  );
  await renderProfile(api);

  await pressControl('More actions');
  await pressControl('Message');
  const dialog = within(await screen.findByLabelText('Connect to message?'));
  await fireEvent.press(dialog.getByRole('button', { name: 'Connect' }));

  await waitFor(() =>
    expect(api.getRequests('post', '/connections')).toMatchObject([
      { body: { addresseeId: 'user-lena' } },
    ]),
  );
});

test('ProfileScreen opens the shared conversation when Message is pressed for a collaborator', async () => {
  const api = createApi({ allowedActions: ['message'] }).on('post', '/conversations', {
    id: 'chat',
  });
  const { getCurrentRoute } = await renderProfile(api);

  await pressControl('Message');

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ conversationId: 'chat' }));
});

test('ProfileScreen shows Accept instead of Connect for an incoming request', async () => {
  await renderProfile(createApi({ connection: createConnection() }));

  expect(await screen.findByRole('button', { name: 'Accept Lena Brandt' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
});

test('ProfileScreen shares the address of the profile’s web page', async () => {
  const { services } = await renderProfile(createApi());

  await pressControl('Share profile');

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    url: `${services.apiUrl}/web/users/user-lena`,
    title: 'Lena Brandt',
  });
});

test('ProfileScreen opens Report for the user from the menu', async () => {
  const { getCurrentRoute } = await renderProfile(createApi());

  await pressControl('More actions');
  await pressControl('Report');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { targetType: 'user', targetId: 'user-lena' },
    }),
  );
});

test('ProfileScreen opens the requests from the own profile when one is waiting', async () => {
  const api = createApi({ allowedActions: ['edit'] }).on('get', '/connections/counts', {
    connectionCount: 0,
    incomingCount: 1,
  });
  const { getCurrentRoute } = await renderProfile(api);

  await screen.findByText('1 request');
  await pressControl(/Network/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Network', params: { segment: 'requests' } });
});

test('ProfileScreen explains that the profile is unavailable on a 404', async () => {
  await renderProfile(new FakeApi());

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
});
