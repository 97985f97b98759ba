import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/users';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { Chip, ChipRow } from '@/ui/Chip';
import { Column, Row } from '@/ui/Layout';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { StatRow } from '@/ui/StatRow';
import { Text } from '@/ui/Text';
import { sizes } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { getCountryName } from '@/utils/countries';
import { getDaysUntil } from '@/utils/dates';
import { openExternalUrl } from '@/utils/openExternalUrl';

import { useProfileFigures } from './useProfileFigures';

const AVATAR_SIZE = 88;
/** A longer name is set in a smaller face. */
const MAX_LARGE_NAME_LENGTH = 32;
const MAX_NEWCOMER_AGE_DAYS = 90;

export function ProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { displayName, careerStage, affiliation, emailDomain, orcid, country } = profile;
  const figures = useProfileFigures(profile);
  const hasTrackRecord = profile.reviewCount > 0 || profile.completedCount > 0;
  const isNewcomer = !hasTrackRecord && -getDaysUntil(profile.createdAt) <= MAX_NEWCOMER_AGE_DAYS;
  const chipFigures = hasTrackRecord ? [] : figures;
  const details = [
    careerStage && t(`common:careerStages.${careerStage}`),
    affiliation,
    country && getCountryName(country),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Column align="center" gap="sm">
      <PersonAvatar person={profile} size={AVATAR_SIZE} />
      <Text
        variant={displayName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'name'}
        weight="displayLight"
        align="center"
      >
        {displayName}
      </Text>
      {details !== '' && (
        <Text variant="secondary" align="center">
          {details}
        </Text>
      )}
      {(isNewcomer ||
        chipFigures.length > 0 ||
        Boolean(emailDomain ?? orcid ?? profile.followsViewer)) && (
        <ChipRow centered>
          {emailDomain !== null && (
            <Chip
              label={emailDomain}
              icon="verified"
              hue="mint"
              accessibilityLabel={t('emailBadgeLabel', { domain: emailDomain })}
              onPress={() =>
                showToast(t('emailBadgeExplanation', { domain: emailDomain }), { tone: 'info' })
              }
            />
          )}
          {orcid !== null && (
            <Chip
              label={t('orcid')}
              icon="link"
              role="link"
              accessibilityLabel={t('orcidLabel', { orcid })}
              onPress={() => openExternalUrl(`https://orcid.org/${orcid}`)}
            />
          )}
          {isNewcomer && <Chip label={t('newcomer')} />}
          {chipFigures.map(({ name, summary, onPress }) => (
            <Chip key={name} label={summary} onPress={onPress} />
          ))}
          {profile.followsViewer && <Chip label={t('followsYou')} hue="gray" />}
        </ChipRow>
      )}
      {hasTrackRecord && <StatRow stats={figures} />}
    </Column>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column align="center" gap="lg">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius="pill" />
        <SkeletonBlock width="60%" height={34} />
        <SkeletonBlock width="45%" height={16} />
        <Row gap="lg">
          {[1, 2, 3, 4].map((key) => (
            <SkeletonBlock key={key} width={54} height={40} />
          ))}
        </Row>
        <SkeletonBlock width="100%" height={sizes.touchTarget} radius="pill" />
        <SkeletonBlock width="100%" height={110} radius="card" />
        <SkeletonBlock width="100%" height={110} radius="card" />
      </Column>
    </Skeleton>
  );
}
