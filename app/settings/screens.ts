import type { ScreenRegistry } from '@/app/navigation/types';

import { ChangeEmailCodeScreen } from './ChangeEmailCodeScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: SettingsScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangeEmailCode: ChangeEmailCodeScreen,
  Devices: DevicesScreen,
  DeleteAccount: DeleteAccountScreen,
} satisfies Partial<ScreenRegistry>;
