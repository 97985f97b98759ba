import { createContext, type ReactElement, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  destructive?: boolean;
  onPress: () => void;
}

export interface ActionMenu {
  title?: string;
  /** Replaces "Cancel" in a menu that has an action of that name. */
  cancelLabel?: string;
  /** Falsy entries are skipped, so that a caller can write `canEdit && editAction`. */
  actions: readonly (MenuAction | false | null | undefined)[];
}

export const ActionMenuContext = createContext<((menu: ActionMenu) => void) | null>(null);

/** Opens the app's one action menu, so that rows need no overlay of their own. */
export function useActionMenu(): { show: (menu: ActionMenu) => void } {
  const show = use(ActionMenuContext);
  if (!show) throw new Error('useActionMenu was called outside UiProvider');
  return useMemo(() => ({ show }), [show]);
}

interface ActionMenuSheetProps {
  menu: ActionMenu;
  onClose: () => void;
}

export function ActionMenuSheet({ menu, onClose }: ActionMenuSheetProps): ReactElement {
  const { t } = useTranslation('ui');
  const actions = menu.actions.filter((action): action is MenuAction => Boolean(action));
  return (
    <Sheet isOpen hidesTitle title={menu.title ?? t('actions')} onClose={onClose}>
      {menu.title ? (
        <Text variant="cardTitle" numberOfLines={2}>
          {menu.title}
        </Text>
      ) : null}
      <SettingsGroup>
        {actions.map((action) => (
          <SettingsRow
            key={action.label}
            {...action}
            trailingIcon={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </SettingsGroup>
      <Button variant="outlined" label={menu.cancelLabel ?? t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
