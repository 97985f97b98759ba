import type { ReactElement, ReactNode } from 'react';

import type { Agreement } from '@/api/amendments';
import { AgreementRow } from '@/components/agreement/AgreementRow';
import { Card } from '@/ui/Card';

import { listAgreementValues } from './describeAgreement';

interface AgreementCardProps {
  agreement: Agreement;
  /** Rendered below the values. */
  children?: ReactNode;
}

export function AgreementCard({ agreement, children }: AgreementCardProps): ReactElement {
  return (
    <Card variant="filled">
      {listAgreementValues(agreement).map(({ label, value }) => (
        <AgreementRow key={label} label={label}>
          {value}
        </AgreementRow>
      ))}
      {children}
    </Card>
  );
}
