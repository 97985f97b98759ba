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

interface OfferingFactsProps {
  offering: Offering;
  /** Shortens the work mode and omits the country, to fit beside a button. */
  compact?: boolean;
}

export function OfferingFacts({ offering, compact = false }: OfferingFactsProps): ReactElement {
  return (
    <Row wrap gap="sm">
      <AvailabilityChip offering={offering} />
      <LocationLine
        workMode={offering.workMode}
        country={compact ? null : offering.country}
        compact={compact}
      />
    </Row>
  );
}
