import { act, waitFor } from '@testing-library/react-native';

import { useCollaborations } from '@/api/collaborations';
import { useConversation } from '@/api/conversations';
import { useDeviceSessions } from '@/api/devices';
import { useAuditLog } from '@/api/moderation';
import { useConnections } from '@/api/network';
import { useNotifications } from '@/api/notifications';
import { useOwnProposals } from '@/api/proposals';
import { useFeed } from '@/api/tasks';
import { useUser } from '@/api/users';
import { FakeApi } from '@/test/FakeApi';
import { CONVERSATION_ID, createConversation, createMessage } from '@/test/fixtures/messages';
import { createNotification } from '@/test/fixtures/notifications';
import { createProfile } from '@/test/fixtures/users';
import { renderReads } from '@/test/renderReads';

import { applyFrame } from './applyFrame';

const EMPTY_PAGE = { items: [], nextCursor: null };
const CHANGED_PAGE = { items: [{ id: 'new' }], nextCursor: null };

const createChange = (resource) => ({ type: 'resource.changed', resource, id: 'new' });
const receiveFrames = (...frames) =>
  act(async () => frames.forEach((frame) => applyFrame(frame, 'user-me')));

async function renderLoaded(api, useRead) {
  const { result } = await renderReads(api, useRead);
  await waitFor(() => expect(result.current.data).toBeDefined());
  return result;
}

test.each([
  ['task', '/feed', useFeed],
  ['proposal', '/me/proposals', useOwnProposals],
  ['collaboration', '/collaborations', useCollaborations],
  ['connection', '/connections', () => useConnections('accepted')],
  ['notification', '/notifications', useNotifications],
  ['account', '/me/sessions', useDeviceSessions],
  ['moderation', '/moderation/audit-log', useAuditLog],
])('applyFrame shows a changed %s in the open list at %s', async (resource, path, useList) => {
  const api = new FakeApi().on('get', path, EMPTY_PAGE);
  const result = await renderLoaded(api, useList);
  api.on('get', path, CHANGED_PAGE);

  await receiveFrames(createChange(resource));

  await waitFor(() => expect(result.current.data).toEqual(CHANGED_PAGE));
});

test('applyFrame shows a new follower on the open profile', async () => {
  const api = new FakeApi().on('get', '/users/{id}', createProfile({ followerCount: 0 }));
  const result = await renderLoaded(api, () => useUser('user-me'));
  api.on('get', '/users/{id}', createProfile({ followerCount: 1 }));

  await receiveFrames(createChange('user'));

  await waitFor(() => expect(result.current.data.followerCount).toBe(1));
});

test.each([
  ['it has changed', createChange('conversation')],
  [
    'another device has read a part of it',
    { type: 'conversation.read', conversationId: CONVERSATION_ID, userId: 'user-me', sequence: 2 },
  ],
])('applyFrame refetches the open conversation when %s', async (_condition, frame) => {
  const conversation = createConversation({ lastMessage: createMessage(5), unreadCount: 5 });
  const api = new FakeApi().on('get', '/conversations/{id}', conversation);
  const result = await renderLoaded(api, () => useConversation(CONVERSATION_ID));
  api.on('get', '/conversations/{id}', { ...conversation, unreadCount: 3 });

  await receiveFrames(frame);

  await waitFor(() => expect(result.current.data.unreadCount).toBe(3));
});

test('applyFrame shows a new notification in the open list', async () => {
  const notification = createNotification();
  const api = new FakeApi().on('get', '/notifications', EMPTY_PAGE);
  const result = await renderLoaded(api, useNotifications);
  api.on('get', '/notifications', { ...EMPTY_PAGE, items: [notification] });

  await receiveFrames({ type: 'notification.new', notification });

  await waitFor(() => expect(result.current.data.items).toEqual([notification]));
});

test.each([
  ['once for the frames of one write', ['task', 'proposal', 'user'], 2],
  ['not for an unrelated resource', ['account'], 1],
  ['not for a resource of a newer server', ['grant'], 1],
])('applyFrame refetches the feed %s', async (_condition, resources, expectedCount) => {
  jest.useFakeTimers();
  const api = new FakeApi().on('get', '/feed', EMPTY_PAGE);
  await renderLoaded(api, useFeed);

  await receiveFrames(...resources.map(createChange));
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(api.getRequests('get', '/feed')).toHaveLength(expectedCount);
});
