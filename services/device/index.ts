import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { modelName } from 'expo-device';
import { Appearance } from 'react-native';

import type { Services } from '../types';
import { deleteCachedFiles } from './cachedFiles';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { createPushGateway } from './pushGateway';
import { sharing } from './sharing';
import { createTokenStorage } from './tokenStorage';
import { createWebSocketClass } from './webSocket';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    deviceName: modelName ?? undefined,
    fetch: (request) => fetch(request),
    createWebSocketClass,
    tokenStorage: createTokenStorage('sessionToken'),
    signedOutTokenStorage: createTokenStorage('signedOutTokens'),
    setNativeColorScheme: Appearance.setColorScheme,
    pushGateway: createPushGateway(),
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    filePicker,
    fileStore,
    sharing,
    deleteCachedFiles,
    DatePicker,
    // The library types its ref as the TextInput component instead of the instance.
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
  };
}
