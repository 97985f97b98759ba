import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setAppearance, usePreferencesStore } from '@/stores/preferences';
import { RadioGroup } from '@/ui/RadioGroup';
import { SettingsRow } from '@/ui/Settings';
import { Sheet } from '@/ui/Sheet';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('settings');
  const appearance = usePreferencesStore((state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="contrast"
        label={t('appearance.label')}
        value={t(`appearance.${appearance}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('appearance.label')}>
        <RadioGroup
          accessibilityLabel={t('appearance.label')}
          options={[
            {
              value: 'system',
              label: t('appearance.system'),
              description: t('appearance.systemDescription'),
              icon: 'mobile',
            },
            { value: 'light', label: t('appearance.light'), icon: 'light_mode' },
            { value: 'dark', label: t('appearance.dark'), icon: 'dark_mode' },
          ]}
          value={appearance}
          onChange={(value) => {
            setAppearance(value);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
