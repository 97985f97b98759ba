import type { ConfigContext } from 'expo/config';

/** Adds build-time validation to the static configuration in app.json. */
export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  if (process.env.NODE_ENV === 'production') {
    assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL ?? '');
  }
  return config;
}

function assertHttpsApiUrl(apiUrl: string): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}", expected an https:// URL for a production build`,
    );
  }
}
