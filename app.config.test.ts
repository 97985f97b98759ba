import type { ConfigContext } from 'expo/config';

import getAppConfig from './app.config';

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

test('getAppConfig returns the configuration in production when the API URL is HTTPS', () => {
  setEnvironment('production', 'https://api.example.com');

  expect(getAppConfig(context)).toEqual({ name: 'Etal' });
});

test('getAppConfig needs no API URL in development', () => {
  setEnvironment('development', undefined);

  expect(getAppConfig(context)).toEqual({ name: 'Etal' });
});
