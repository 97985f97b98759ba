import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type AudienceTags, useAudience } from '@/api/matching';
import { useInviteColleague } from '@/components/network/useInviteColleague';
import { Notice } from '@/ui/Notice';
import { Strong } from '@/ui/Text';

/** Shows how many researchers have any of the tags. It is hidden while the count is unavailable. */
export function AudienceCount(tags: AudienceTags): ReactElement | null {
  const { t } = useTranslation('matching');
  const hasTags = Object.values(tags).some((labels) => labels.length > 0);
  const { data, error } = useAudience(hasTags ? tags : null);
  const inviteColleague = useInviteColleague();
  const isUnmatched = hasTags && data?.researcherCount === 0;

  function renderMessage(): ReactElement | string {
    if (!hasTags) return t('audience.prompt');
    if (!data) return t('audience.counting');
    if (isUnmatched) return t('audience.none');
    return (
      <Trans
        t={t}
        i18nKey="audience.count"
        count={data.researcherCount}
        components={{ strong: <Strong>{null}</Strong> }}
      />
    );
  }

  if (hasTags && error) return null;
  return (
    <View aria-live="polite">
      <Notice
        icon="groups"
        action={isUnmatched ? { ...inviteColleague, variant: 'secondary' } : undefined}
      >
        {renderMessage()}
      </Notice>
    </View>
  );
}
