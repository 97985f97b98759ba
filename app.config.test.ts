import type { ConfigContext } from 'expo/config';

import getAppConfig from './app.config';
import { APP_LINK_PATHS } from './server/src/mail/appLinks';

const context = { config: { name: 'Etal' } } as ConfigContext;

// Babel binds EXPO_PUBLIC_ reads to the original process.env object, so it is changed in place.
function setEnvironment(nodeEnv: string, apiUrl: string | undefined) {
  Object.assign(process.env, { NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: apiUrl });
}

afterEach(() => setEnvironment('test', undefined));

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'getAppConfig throws in production when EXPO_PUBLIC_API_URL is %p',
  (apiUrl) => {
    setEnvironment('production', apiUrl);

    expect(() => getAppConfig(context)).toThrow('expected an https:// URL');
  },
);

test('getAppConfig associates the app with the host of an HTTPS API URL', () => {
  setEnvironment('production', 'https://api.example.com/');

  expect(getAppConfig(context)).toMatchObject({
    name: 'Etal',
    ios: { associatedDomains: ['applinks:api.example.com'] },
    android: {
      intentFilters: [
        {
          autoVerify: true,
          data: expect.arrayContaining([
            { scheme: 'https', host: 'api.example.com', path: '/web/feed' },
          ]),
        },
      ],
    },
  });
});

function getAndroidLinkFilters() {
  setEnvironment('production', 'https://api.example.com');
  return [getAppConfig(context).android?.intentFilters?.[0]?.data ?? []].flat();
}

function isOpenedOnAndroid(urlPath: string) {
  return getAndroidLinkFilters().some(({ path, pathPrefix }) =>
    pathPrefix ? urlPath.startsWith(pathPrefix) : urlPath === path,
  );
}

test('getAppConfig lists the same paths for Android as the server lists for iOS', () => {
  const androidPaths = getAndroidLinkFilters().map(
    ({ path, pathPrefix }) => path ?? `${pathPrefix}*`,
  );
  // An Android prefix also covers the paths below an id.
  const expectedPaths = APP_LINK_PATHS.map((path) => path.replace(/\*.*/, '*'));

  expect(new Set(androidPaths)).toEqual(new Set(expectedPaths));
});

test.each(['/', '/web/unsubscribe', '/web/undo-email-change', '/web/delete-account', '/web/terms'])(
  'getAppConfig leaves %s to the browser on Android',
  (path) => {
    expect(isOpenedOnAndroid(path)).toBe(false);
  },
);

test('getAppConfig needs no API URL in development', () => {
  setEnvironment('development', undefined);

  expect(getAppConfig(context)).toEqual({ name: 'Etal' });
});
