import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { type ActionMenu, ActionMenuContext, ActionMenuSheet } from '@/ui/ActionMenu';
import { DialogProvider } from '@/ui/Dialog';
import { ScreenLayer, SheetStackProvider } from '@/ui/Sheet/layers';
import { type ColorScheme, ThemeContext, themes } from '@/ui/theme';
import { ToastHost } from '@/ui/Toast';

import { type PlatformComponents, PlatformComponentsContext } from './platformComponents';

export type { DatePickerProps } from './platformComponents';

interface UiProviderProps extends PlatformComponents {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/**
 * Supplies the theme and hosts sheets, the dialog, the action menu and toasts.
 * Sheet content is rendered here through a portal, so every context that it reads must be provided
 * above this component, as must the gesture handler, safe area and keyboard providers.
 */
export function UiProvider({
  colorScheme,
  DatePicker,
  SheetTextInput,
  children,
}: UiProviderProps): ReactElement {
  const platformComponents = useMemo(
    () => ({ DatePicker, SheetTextInput }),
    [DatePicker, SheetTextInput],
  );
  const [actionMenu, setActionMenu] = useState<ActionMenu | null>(null);
  return (
    <ThemeContext value={themes[colorScheme]}>
      <PlatformComponentsContext value={platformComponents}>
        <DialogProvider>
          <ActionMenuContext value={setActionMenu}>
            <SheetStackProvider>
              <BottomSheetModalProvider>
                <ScreenLayer>{children}</ScreenLayer>
                {actionMenu && (
                  <ActionMenuSheet menu={actionMenu} onClose={() => setActionMenu(null)} />
                )}
              </BottomSheetModalProvider>
            </SheetStackProvider>
          </ActionMenuContext>
        </DialogProvider>
        <ToastHost />
      </PlatformComponentsContext>
    </ThemeContext>
  );
}
