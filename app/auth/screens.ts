import type { ScreenRegistry } from '@/app/navigation/types';

import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInEmailScreen } from './SignInEmailScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authScreens = {
  Welcome: WelcomeScreen,
  SignInEmail: SignInEmailScreen,
  SignInCode: SignInCodeScreen,
} satisfies Partial<ScreenRegistry>;
