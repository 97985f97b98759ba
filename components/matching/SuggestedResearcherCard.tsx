import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { PersonRating, PersonRow } from '@/components/common/PersonRow';
import { TagLine } from '@/components/tags/TagLine';
import { Card } from '@/ui/Card';

import { InviteButton } from './InviteButton';

interface SuggestedResearcherCardProps {
  taskId: string;
  researcher: Schemas['SuggestedResearcher'];
}

export function SuggestedResearcherCard({
  taskId,
  researcher,
}: SuggestedResearcherCardProps): ReactElement {
  const { t } = useTranslation('matching');
  return (
    <Card>
      <PersonRow
        compact
        person={researcher}
        details={researcher.reviewCount > 0 && <PersonRating person={researcher} />}
        actions={
          <InviteButton
            key={researcher.id}
            taskId={taskId}
            user={researcher}
            state={researcher.invitationState}
            hasPrivateDetails={researcher.hasPrivateDetails}
            accessibilityLabel={t('invitation.inviteLabel', { name: researcher.displayName })}
          />
        }
      />
      <TagLine labels={researcher.sharedTags} sharedTags={researcher.sharedTags} lineCount={2} />
    </Card>
  );
}
