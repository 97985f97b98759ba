import { SignInCodeScreen } from '@/app/auth/SignInCodeScreen';
import { SignInEmailScreen } from '@/app/auth/SignInEmailScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { AgreementHistoryScreen } from '@/app/collaborations/AgreementHistoryScreen';
import { AmendmentFormScreen } from '@/app/collaborations/AmendmentFormScreen';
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
import { HiddenProfileScreen } from '@/app/moderation/HiddenProfileScreen';
import { ReportScreen } from '@/app/moderation/ReportScreen';
import { StaffActionScreen } from '@/app/moderation/StaffActionScreen';
import { StaffAlertsScreen } from '@/app/moderation/StaffAlertsScreen';
import { StaffCaseScreen } from '@/app/moderation/StaffCaseScreen';
import { StaffScreen } from '@/app/moderation/StaffScreen';
import { SuspendedScreen } from '@/app/moderation/SuspendedScreen';
import { NetworkScreen } from '@/app/network/NetworkScreen';
import { NotificationSettingsScreen } from '@/app/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '@/app/notifications/NotificationsScreen';
import { OfferingFormScreen } from '@/app/offerings/OfferingFormScreen';
import { OfferingScreen } from '@/app/offerings/OfferingScreen';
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

import type { AccountState } from './accountState';
import type { ScreenDefinition, ScreenTable } from './types';

/** Every route of `types.ts` needs a row. The tabs appear in the order of theirs. */
const SCREENS: ScreenTable = {
  ForYou: {
    component: ForYouScreen,
    access: ['active'],
    presentation: 'tab',
    icon: 'sparkles',
    selectedIcon: 'sparkles-fill',
    link: 'feed',
  },
  Search: {
    component: SearchScreen,
    access: ['active'],
    presentation: 'tab',
    icon: 'search',
    link: 'search',
  },
  Messages: {
    component: MessagesScreen,
    access: ['active'],
    presentation: 'tab',
    icon: 'forum',
    selectedIcon: 'forum-fill',
    link: 'messages',
  },
  Collaborations: {
    component: CollaborationsScreen,
    access: ['active'],
    presentation: 'tab',
    icon: 'handshake',
    selectedIcon: 'handshake-fill',
    link: 'collaborations',
  },

  Welcome: { component: WelcomeScreen, access: ['signedOut'] },
  SignInEmail: { component: SignInEmailScreen, access: ['signedOut'] },
  SignInCode: { component: SignInCodeScreen, access: ['signedOut'] },
  ProfileSetup: { component: ProfileSetupScreen, access: ['profileIncomplete'] },
  Suspended: { component: SuspendedScreen, access: ['suspended'] },

  TaskWizard: { component: TaskWizardScreen, access: ['active'], presentation: 'modal' },
  Task: { component: TaskScreen, access: ['active'], link: 'tasks/:taskId' },
  EditTask: { component: EditTaskScreen, access: ['active'] },
  SavedTasks: { component: SavedTasksScreen, access: ['active'] },
  Questions: { component: QuestionsScreen, access: ['active'], link: 'tasks/:taskId/questions' },
  SuggestedResearchers: { component: SuggestedResearchersScreen, access: ['active'] },

  ProposalForm: { component: ProposalFormScreen, access: ['active'], presentation: 'modal' },
  Proposals: { component: ProposalsScreen, access: ['active'], link: 'tasks/:taskId/proposals' },
  Proposal: { component: ProposalScreen, access: ['active'], link: 'proposals/:proposalId' },
  CompareProposals: { component: CompareProposalsScreen, access: ['active'] },

  Conversation: {
    component: ConversationScreen,
    access: ['active'],
    link: 'conversations/:conversationId',
  },
  ImagePreview: { component: ImagePreviewScreen, access: ['active'], presentation: 'modal' },
  ConversationFiles: { component: ConversationFilesScreen, access: ['active'] },

  Collaboration: {
    component: CollaborationScreen,
    access: ['active'],
    link: 'collaborations/:collaborationId',
  },
  AmendmentForm: { component: AmendmentFormScreen, access: ['active'], presentation: 'modal' },
  AgreementHistory: {
    component: AgreementHistoryScreen,
    access: ['active'],
  },
  ReviewForm: {
    component: ReviewFormScreen,
    access: ['active'],
    presentation: 'modal',
    link: 'collaborations/:collaborationId/review',
  },

  Notifications: { component: NotificationsScreen, access: ['active'], link: 'notifications' },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    access: ['active'],
    link: 'settings/notifications',
  },

  Profile: { component: ProfileScreen, access: ['active'], link: 'users/:userId' },
  EditProfile: { component: EditProfileScreen, access: ['active'] },
  ProfileReviews: { component: ProfileReviewsScreen, access: ['active'] },
  ProfileTasks: { component: ProfileTasksScreen, access: ['active'] },
  ProfileCollaborations: { component: ProfileCollaborationsScreen, access: ['active'] },
  Publications: { component: PublicationsScreen, access: ['profileIncomplete', 'active'] },
  PublicationForm: { component: PublicationFormScreen, access: ['profileIncomplete', 'active'] },
  ImportPublications: {
    component: ImportPublicationsScreen,
    access: ['profileIncomplete', 'active'],
  },
  Offering: { component: OfferingScreen, access: ['active'] },
  OfferingForm: { component: OfferingFormScreen, access: ['active'] },
  Network: { component: NetworkScreen, access: ['active'], link: 'network' },

  Report: { component: ReportScreen, access: ['active'], presentation: 'modal' },
  Staff: { component: requireModerator(StaffScreen), access: ['active'], link: 'staff' },
  StaffAction: {
    component: requireModerator(StaffActionScreen),
    access: ['active'],
    presentation: 'modal',
  },
  StaffAlerts: { component: requireModerator(StaffAlertsScreen), access: ['active'] },
  StaffCase: { component: requireModerator(StaffCaseScreen), access: ['active'] },
  AuditLog: { component: requireModerator(AuditLogScreen), access: ['active'] },
  HiddenProfile: { component: HiddenProfileScreen, access: ['active'] },
  BlockedUsers: { component: BlockedUsersScreen, access: ['active'] },

  Settings: { component: SettingsScreen, access: ['active'], link: 'settings' },
  ChangeEmail: { component: ChangeEmailScreen, access: ['active'] },
  ChangeEmailCode: { component: ChangeEmailCodeScreen, access: ['active'] },
  Devices: { component: DevicesScreen, access: ['active'] },
  DeleteAccount: {
    component: DeleteAccountScreen,
    access: ['suspended', 'profileIncomplete', 'active'],
  },
};

/** Returns the screens that an account in `accountState` can open. */
export function getScreens(accountState: AccountState): ScreenDefinition[] {
  // ScreenTable has checked each name, and each component's props against its route.
  return Object.entries(SCREENS)
    .map(([name, definition]) => ({ name, ...definition }) as ScreenDefinition)
    .filter(({ access }) => access.includes(accountState));
}
