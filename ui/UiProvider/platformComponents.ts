import { type ComponentType, createContext, type Ref, use } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';

export interface DatePickerProps {
  /** A calendar date as `YYYY-MM-DD`. */
  value: string | null;
  /** The earliest selectable date as `YYYY-MM-DD`. */
  minimumDate?: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
  accessibilityLabel: string;
}

export type SheetTextInputProps = TextInputProps & { ref?: Ref<TextInputInstance> };

/** Components that need a device, supplied by the entry point. */
export interface PlatformComponents {
  /** Rendered by `DateField` while it is open. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Replaces `TextInput` inside a `Sheet`, so that the sheet follows the keyboard. */
  SheetTextInput: ComponentType<SheetTextInputProps>;
}

export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  const components = use(PlatformComponentsContext);
  if (!components) throw new Error('usePlatformComponents was called outside UiProvider');
  return components;
}
