import { TextInput } from 'react-native';

import type { PushPermissionStatus, Services, TokenStorage } from '@/services';

import { FakePushGateway } from '../fakes/FakePushGateway';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStore } from './browserFileStore';
import { BrowserSharing } from './BrowserSharing';
import { PUSH_PERMISSION_STORAGE_KEY, TOKEN_STORAGE_KEY } from './previewWindow';

function createTokenStorage(key: string): TokenStorage {
  return {
    getToken: async () => localStorage.getItem(key),
    setToken: async (token) => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

export function createPreviewServices(defaultApiUrl: string): Services {
  const pushGateway = createPushGateway();
  const sharing = new BrowserSharing();
  window.etalPreview = { pushGateway, sharing };

  return {
    apiUrl: window.etalApiUrl ?? defaultApiUrl,
    deviceName: 'Browser preview',
    fetch: (request) => fetch(request),
    createWebSocketClass,
    tokenStorage: createTokenStorage(TOKEN_STORAGE_KEY),
    signedOutTokenStorage: createTokenStorage('etal.signedOutTokens'),
    setNativeColorScheme: () => undefined,
    pushGateway,
    crashReporter: { captureException: (error) => console.error(error) },
    filePicker: browserFilePicker,
    fileStore: browserFileStore,
    sharing,
    // A page keeps no copy of a picked file.
    deleteCachedFiles: async () => undefined,
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  };
}

/** The permission survives a reload, as it survives a restart on a phone. */
function createPushGateway(): FakePushGateway {
  const storedStatus = localStorage.getItem(
    PUSH_PERMISSION_STORAGE_KEY,
  ) as PushPermissionStatus | null;
  const pushGateway = new FakePushGateway(storedStatus ?? 'undetermined');
  window.addEventListener('pagehide', () => {
    localStorage.setItem(PUSH_PERMISSION_STORAGE_KEY, pushGateway.permissionStatus);
  });
  return pushGateway;
}

/** A browser cannot set handshake headers, so the dev server reads the token from a subprotocol. */
function createWebSocketClass(token: string): new (url: string) => WebSocket {
  return class SubprotocolWebSocket extends WebSocket {
    constructor(url: string) {
      super(url, ['bearer', token]);
    }
  };
}
