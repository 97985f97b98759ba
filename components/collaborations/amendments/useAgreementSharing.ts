import { useMe, type Write } from '@/api';
import { useShareAgreement } from '@/api/amendments';

import { formatAgreementText } from './formatAgreementText';

export function useAgreementSharing(collaborationId: string): Write {
  const { displayName } = useMe();
  return useShareAgreement(collaborationId, (collaboration, amendments) =>
    formatAgreementText(collaboration, amendments, displayName),
  );
}
