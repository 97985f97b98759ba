import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferingList } from '@/api/offerings';
import { PreviewSection } from '@/components/profile/PreviewSection';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { OfferingCard } from './OfferingCard';

function AddOfferingFooter({ data }: Pick<OfferingList, 'data'>): ReactElement | null {
  const { t } = useTranslation('offerings');
  const navigation = useNavigation();
  if (!data) return null;
  if (!data.canAdd) return <Text variant="secondary">{t('limit')}</Text>;
  return (
    <>
      {data.items.length === 0 && <Text variant="secondary">{t('emptyMessage')}</Text>}
      <Button
        label={t('add')}
        icon="add"
        variant="outlined"
        size="small"
        onPress={() => navigation.navigate('OfferingForm')}
      />
    </>
  );
}

/** Every offering of a profile. Its owner can add more. */
export function OfferingsSection({
  list,
  isOwn,
}: {
  list: OfferingList;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation('offerings');
  const footer = isOwn ? <AddOfferingFooter data={list.data} /> : undefined;
  return (
    <PreviewSection
      label={t('title')}
      list={list}
      expectsItems={isOwn}
      renderItem={(offering) => <OfferingCard offering={offering} />}
      empty={footer}
      footer={footer}
    />
  );
}
