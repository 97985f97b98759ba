import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { setPreference, type NotificationPreferences } from '@/api/notifications';
import { Chip, ChipRow } from '@/ui/Chip';
import { Column } from '@/ui/Layout';
import { SectionLabel } from '@/ui/Section';
import { Text } from '@/ui/Text';

const OFFERS = limits.CreateTaskRequest.openTo.items.values;

/** Limits match alerts and the weekly email to tasks that are open to a selected offer. */
export function OfferFilter({ openTo }: Pick<NotificationPreferences, 'openTo'>): ReactElement {
  const { t } = useTranslation(['notifications', 'tasks']);
  return (
    <Column>
      <SectionLabel>{t('settings.openTo')}</SectionLabel>
      <ChipRow>
        {OFFERS.map((offer) => (
          <Chip
            key={offer}
            role="checkbox"
            size="large"
            label={t(`tasks:offers.${offer}`)}
            ticked={openTo.includes(offer)}
            onPress={() =>
              void setPreference(
                (isSelected) => ({ offers: [{ offer, isSelected }] }),
                !openTo.includes(offer),
              )
            }
          />
        ))}
      </ChipRow>
      <Text variant="secondary">{t('settings.openToNote')}</Text>
    </Column>
  );
}
