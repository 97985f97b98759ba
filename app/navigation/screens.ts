import type { ComponentType } from 'react';

import { SignInCodeScreen } from '@/app/auth/SignInCodeScreen';
import { SignInEmailScreen } from '@/app/auth/SignInEmailScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { CollaborationScreen } from '@/app/collaborations/CollaborationScreen';
import { CollaborationsScreen } from '@/app/collaborations/CollaborationsScreen';
import { ReviewFormScreen } from '@/app/collaborations/ReviewFormScreen';
import { ForYouScreen } from '@/app/feed/ForYouScreen';
import { SuggestedResearchersScreen } from '@/app/matching/SuggestedResearchersScreen';
import { ConversationFilesScreen } from '@/app/messages/ConversationFilesScreen';
import { ConversationScreen } from '@/app/messages/ConversationScreen';
import { ImagePreviewScreen } from '@/app/messages/ImagePreviewScreen';
import { MessagesScreen } from '@/app/messages/MessagesScreen';
import { AuditLogScreen } from '@/app/moderation/AuditLogScreen';
import { BlockedUsersScreen } from '@/app/moderation/BlockedUsersScreen';
import { ReportScreen } from '@/app/moderation/ReportScreen';
import { StaffCaseScreen } from '@/app/moderation/StaffCaseScreen';
import { StaffScreen } from '@/app/moderation/StaffScreen';
import { SuspendedScreen } from '@/app/moderation/SuspendedScreen';
import { NetworkScreen } from '@/app/network/NetworkScreen';
import { NotificationSettingsScreen } from '@/app/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '@/app/notifications/NotificationsScreen';
import { EditProfileScreen } from '@/app/profile/EditProfileScreen';
import { ProfileCollaborationsScreen } from '@/app/profile/ProfileCollaborationsScreen';
import { ProfileReviewsScreen } from '@/app/profile/ProfileReviewsScreen';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { ProfileSetupScreen } from '@/app/profile/ProfileSetupScreen';
import { ProfileTasksScreen } from '@/app/profile/ProfileTasksScreen';
import { CompareProposalsScreen } from '@/app/proposals/CompareProposalsScreen';
import { ProposalFormScreen } from '@/app/proposals/ProposalFormScreen';
import { ProposalScreen } from '@/app/proposals/ProposalScreen';
import { ProposalsScreen } from '@/app/proposals/ProposalsScreen';
import { ImportPublicationsScreen } from '@/app/publications/ImportPublicationsScreen';
import { PublicationFormScreen } from '@/app/publications/PublicationFormScreen';
import { PublicationsScreen } from '@/app/publications/PublicationsScreen';
import { QuestionsScreen } from '@/app/questions/QuestionsScreen';
import { SearchScreen } from '@/app/search/SearchScreen';
import { ChangeEmailCodeScreen } from '@/app/settings/ChangeEmailCodeScreen';
import { ChangeEmailScreen } from '@/app/settings/ChangeEmailScreen';
import { DeleteAccountScreen } from '@/app/settings/DeleteAccountScreen';
import { DevicesScreen } from '@/app/settings/DevicesScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { EditTaskScreen } from '@/app/tasks/EditTaskScreen';
import { SavedTasksScreen } from '@/app/tasks/SavedTasksScreen';
import { TaskScreen } from '@/app/tasks/TaskScreen';
import { TaskWizardScreen } from '@/app/tasks/TaskWizardScreen';
import { requireModerator } from '@/components/moderation/requireModerator';

import type { ScreenName, ScreenRegistry } from './types';

const screens: ScreenRegistry = {
  AuditLog: requireModerator(AuditLogScreen),
  BlockedUsers: BlockedUsersScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangeEmailCode: ChangeEmailCodeScreen,
  Collaboration: CollaborationScreen,
  Collaborations: CollaborationsScreen,
  CompareProposals: CompareProposalsScreen,
  Conversation: ConversationScreen,
  ConversationFiles: ConversationFilesScreen,
  DeleteAccount: DeleteAccountScreen,
  Devices: DevicesScreen,
  EditProfile: EditProfileScreen,
  EditTask: EditTaskScreen,
  ForYou: ForYouScreen,
  ImagePreview: ImagePreviewScreen,
  ImportPublications: ImportPublicationsScreen,
  Messages: MessagesScreen,
  Network: NetworkScreen,
  NotificationSettings: NotificationSettingsScreen,
  Notifications: NotificationsScreen,
  Profile: ProfileScreen,
  ProfileCollaborations: ProfileCollaborationsScreen,
  ProfileReviews: ProfileReviewsScreen,
  ProfileSetup: ProfileSetupScreen,
  ProfileTasks: ProfileTasksScreen,
  Proposal: ProposalScreen,
  ProposalForm: ProposalFormScreen,
  Proposals: ProposalsScreen,
  PublicationForm: PublicationFormScreen,
  Publications: PublicationsScreen,
  Questions: QuestionsScreen,
  Report: ReportScreen,
  ReviewForm: ReviewFormScreen,
  SavedTasks: SavedTasksScreen,
  Search: SearchScreen,
  Settings: SettingsScreen,
  SignInCode: SignInCodeScreen,
  SignInEmail: SignInEmailScreen,
  Staff: requireModerator(StaffScreen),
  StaffCase: requireModerator(StaffCaseScreen),
  SuggestedResearchers: SuggestedResearchersScreen,
  Suspended: SuspendedScreen,
  Task: TaskScreen,
  TaskWizard: TaskWizardScreen,
  Welcome: WelcomeScreen,
};

export function getScreenComponent(name: ScreenName): ComponentType {
  // ScreenRegistry has checked each component's props against its route.
  return screens[name] as ComponentType;
}
