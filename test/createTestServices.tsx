import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { FakePushGateway } from '@/dev/fakes/FakePushGateway';
import type { DatePickerProps, FileStore, Services, TokenStorage } from '@/services';

import { FAKE_API_URL, type FakeApi } from './FakeApi';

function createTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createFileStore(): FileStore {
  const bytesById = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    writeFile: async (id, bytes) => void bytesById.set(id, bytes),
    readFile: async (id) => bytesById.get(id) ?? null,
    deleteFile: async (id) => void bytesById.delete(id),
    listFileIds: async () => [...bytesById.keys()],
  };
}

/** A test picks a date with `fireEvent.changeText(screen.getByTestId('date-picker'), date)`. */
function FakeDatePicker({ onChange }: DatePickerProps): ReactElement {
  return <TextInput testID="date-picker" onChangeText={onChange} />;
}

/** A socket that stays in the CONNECTING state. */
class PendingWebSocket extends EventTarget {
  readyState = 0;
  send = jest.fn();
  close = jest.fn();
}

export function createTestServices(api: FakeApi, overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: FAKE_API_URL,
    deviceName: 'Test phone',
    fetch: api.fetch,
    createWebSocketClass: () => PendingWebSocket as unknown as typeof WebSocket,
    setNativeColorScheme: jest.fn(),
    tokenStorage: createTokenStorage(),
    signedOutTokenStorage: createTokenStorage(),
    pushGateway: new FakePushGateway(),
    crashReporter: { captureException: (error) => console.error(error) },
    filePicker: { pickDocument: jest.fn(async () => null), pickImage: jest.fn(async () => null) },
    fileStore: createFileStore(),
    sharing: {
      shareLink: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      openFile: jest.fn(async () => undefined),
      createSharedFile: jest.fn(async () => ({ append: jest.fn(), share: jest.fn() })),
      deleteSharedFile: jest.fn(async () => undefined),
    },
    deleteCachedFiles: jest.fn(async () => undefined),
    DatePicker: FakeDatePicker,
    SheetTextInput: TextInput,
    ...overrides,
  };
}
