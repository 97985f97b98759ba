import { render, type RenderResult } from '@testing-library/react-native';
import { createInstance } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import ui from '@/locales/en/ui.json';
import { type DatePickerProps, UiProvider } from '@/ui/UiProvider';

const i18n = createInstance();
void i18n.init({ lng: 'en', resources: { en: { ui } }, interpolation: { escapeValue: false } });

function FakeDatePicker({ accessibilityLabel, onChange }: DatePickerProps): ReactElement {
  return <TextInput aria-label={accessibilityLabel} onChangeText={onChange} />;
}

function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <UiProvider colorScheme="light" DatePicker={FakeDatePicker} SheetTextInput={TextInput}>
          {children}
        </UiProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

export function renderUi(element: ReactElement): Promise<RenderResult> {
  return render(element, { wrapper: Providers });
}
