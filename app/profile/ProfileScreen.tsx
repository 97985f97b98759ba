import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Query } from '@/api';
import { useUserCollaborations } from '@/api/collaborations';
import { useUserOfferings } from '@/api/offerings';
import { usePublications } from '@/api/publications';
import { useUserReviews } from '@/api/reviews';
import { useUser, useUserTasks, type Profile } from '@/api/users';
import type { ScreenProps } from '@/app/navigation/types';
import { ReviewCard } from '@/components/collaborations/ReviewCard';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { InviteToTaskSheet } from '@/components/matching/InviteToTaskSheet';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { useShareLink } from '@/components/notifications/useShareLink';
import { OfferingsSection } from '@/components/offerings/OfferingsSection';
import { CompletedCollaborationCard } from '@/components/profile/CompletedCollaborationCard';
import { BioSection, EducationSection, TagSection } from '@/components/profile/detailSections';
import { OwnProfileActions } from '@/components/profile/OwnProfileActions';
import { PreviewSection } from '@/components/profile/PreviewSection';
import { ProfileHeader, ProfileSkeleton } from '@/components/profile/ProfileHeader';
import { ProfileMenuButton } from '@/components/profile/ProfileMenuButton';
import { useContactActions } from '@/components/profile/useContactActions';
import { VisitorActions } from '@/components/profile/VisitorActions';
import { PublicationCard } from '@/components/publications/PublicationCard';
import { TaskCard } from '@/components/tasks/TaskCard';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

interface ProfileViewProps {
  profile: Profile;
  query: Query<Profile>;
  navigation: ScreenProps<'Profile'>['navigation'];
}

function ProfileView({ profile, query, navigation }: ProfileViewProps): ReactElement {
  const { t } = useTranslation(['profile', 'publications', 'moderation']);
  const shareLink = useShareLink();
  const userId = profile.id;
  const isOwn = profile.allowedActions.includes('edit');
  const [isInviting, setIsInviting] = useState(false);
  const { primaryAction, menuAction } = useContactActions(profile, () => setIsInviting(true));
  const offerings = useUserOfferings(userId);
  const publications = usePublications(userId);
  const reviews = useUserReviews(userId);
  const tasks = useUserTasks(userId);
  const collaborations = useUserCollaborations(userId);

  async function refreshAll(): Promise<void> {
    await Promise.all(
      [query, offerings, publications, reviews, tasks, collaborations].map((part) =>
        part.refresh(),
      ),
    );
  }

  const headerActions = (
    <>
      <IconButton
        icon="ios_share"
        accessibilityLabel={t('actions.share')}
        onPress={() => shareLink(`users/${userId}`, profile.displayName)}
      />
      {!isOwn && <ProfileMenuButton profile={profile} contactAction={menuAction} />}
    </>
  );
  const importButton = (
    <Button
      label={t('publications:import')}
      icon="upload_file"
      variant="outlined"
      size="small"
      onPress={() => navigation.navigate('ImportPublications')}
    />
  );

  return (
    <StackScrollScreen query={{ ...query, refresh: refreshAll }} actions={headerActions}>
      {profile.hiddenReason !== null && (
        <HiddenNotice
          reason={profile.hiddenReason}
          action={
            isOwn
              ? {
                  label: t('moderation:hiddenProfile.open'),
                  onPress: () => navigation.navigate('HiddenProfile'),
                }
              : undefined
          }
        />
      )}
      <ProfileHeader profile={profile} />
      {isOwn ? (
        <OwnProfileActions />
      ) : (
        profile.allowedActions.length > 0 && (
          <VisitorActions profile={profile} primaryAction={primaryAction} />
        )
      )}
      <OfferingsSection list={offerings} isOwn={isOwn} />
      <TagSection
        label={t('sections.expertise')}
        tags={[...profile.fields, ...profile.methods, ...profile.instruments]}
        sharedTags={profile.sharedTags}
      />
      <BioSection bio={profile.bio} />
      <PreviewSection
        label={t('sections.publications')}
        list={publications}
        previewCount={3}
        expectsItems={profile.publicationCount > 0}
        renderItem={(publication) => <PublicationCard publication={publication} />}
        onSeeAll={() => navigation.navigate('Publications', { userId })}
        empty={isOwn ? importButton : undefined}
      />
      <PreviewSection
        label={t('sections.reviews')}
        list={reviews}
        previewCount={2}
        expectsItems={profile.reviewCount > 0}
        renderItem={(review) => <ReviewCard review={review} subjectName={profile.displayName} />}
        onSeeAll={() => navigation.navigate('ProfileReviews', { userId })}
      />
      <TagSection label={t('sections.skills')} tags={profile.skills} />
      <TagSection label={t('sections.capabilities')} tags={profile.capabilities} />
      <PreviewSection
        label={t('sections.collaborations')}
        list={collaborations}
        previewCount={2}
        expectsItems={profile.completedCount > 0}
        renderItem={(collaboration) => <CompletedCollaborationCard collaboration={collaboration} />}
        onSeeAll={() => navigation.navigate('ProfileCollaborations', { userId })}
      />
      <PreviewSection
        label={t('sections.tasks')}
        list={tasks}
        previewCount={2}
        expectsItems={false}
        renderItem={(task) => <TaskCard task={task} />}
        onSeeAll={() => navigation.navigate('ProfileTasks', { userId })}
      />
      <EducationSection education={profile.education} />
      <Text variant="secondary" align="center" style={styles.memberSince}>
        {t('memberSince', { date: dayjs(profile.createdAt).format('MMMM YYYY') })}
      </Text>
      {isInviting && <InviteToTaskSheet user={profile} onClose={() => setIsInviting(false)} />}
    </StackScrollScreen>
  );
}

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('profile');
  const query = useUser(route.params.userId);
  return (
    <QueryScreen
      query={query}
      skeleton={<ProfileSkeleton />}
      unavailableTitle={t('unavailableTitle')}
    >
      {(profile) => (
        <ProfileView key={profile.id} profile={profile} query={query} navigation={navigation} />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ memberSince: { paddingTop: spacing.lg } });
