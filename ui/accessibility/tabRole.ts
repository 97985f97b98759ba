import { Platform, type Role } from 'react-native';

/** `tab` maps to no VoiceOver trait, so on iOS a tab is a button with a selected state. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
