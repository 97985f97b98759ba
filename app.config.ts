import type { ConfigContext } from 'expo/config';

type AppConfig = ConfigContext['config'];

// Android takes the paths that the app opens from here, and iOS from the server's association file.
// Unsubscribing, undoing and deleting must stay in the browser, so `/web/` as a whole is not listed.
const LINK_PATH_PREFIXES = ['tasks', 'proposals', 'conversations', 'collaborations', 'users'];
const LINK_PATHS = [
  'feed',
  'messages',
  'collaborations',
  'network',
  'notifications',
  'settings',
  'settings/notifications',
  'staff',
];

/** Lets the app open the links of `host`: universal links on iOS, App Links on Android. */
function addAppLinks(config: AppConfig, host: string): AppConfig {
  const data = [
    ...LINK_PATH_PREFIXES.map((name) => ({ scheme: 'https', host, pathPrefix: `/web/${name}/` })),
    ...LINK_PATHS.map((path) => ({ scheme: 'https', host, path: `/web/${path}` })),
  ];
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        { action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data },
      ],
    },
  };
}

/** Adds what depends on the API's URL to the static configuration in app.json. */
export default function getAppConfig({ config }: ConfigContext): AppConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:') {
    return addAppLinks(config, new URL(apiUrl).hostname);
  }
  if (process.env.NODE_ENV === 'production') {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}", expected an https:// URL for a production build`,
    );
  }
  return config;
}
