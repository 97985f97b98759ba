import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offering } from '@/api/offerings';
import { LocationLine } from '@/components/tasks/LocationLine';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';

function AvailabilityChip({ offering }: { offering: Offering }): ReactElement {
  const { t } = useTranslation('offerings');
  if (offering.hiddenReason !== null) {
    return <Chip label={t('hidden')} icon="visibility_off" hue="red" />;
  }
  return offering.isAvailable ? (
    <Chip label={t('available')} ticked />
  ) : (
    <Chip label={t('unavailable')} icon="schedule" hue="gray" />
  );
}

export function OfferingFacts({ offering }: { offering: Offering }): ReactElement {
  return (
    <Row wrap gap="sm">
      <AvailabilityChip offering={offering} />
      <LocationLine workMode={offering.workMode} country={offering.country} />
    </Row>
  );
}
