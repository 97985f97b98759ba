import { type Notification, setNotificationHandler } from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  { platform: 'android', expected: true },
  { platform: 'ios', expected: false },
] as const)(
  'createPushGateway sets shouldPlaySound to $expected for a foreground banner on $platform',
  async ({ platform, expected }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    createPushGateway();
    const handler = jest.mocked(setNotificationHandler).mock.lastCall?.[0];

    const behavior = await handler?.handleNotification({} as Notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: expected });
  },
);
