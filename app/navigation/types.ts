import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { TaskFormValues } from '@/components/tasks/form/taskFormValues';
import type { IconName } from '@/ui/Icon';

import type { CaseTarget, ReportTarget } from '@/api/moderation';

import type { AccountState } from './accountState';

export type TabParamList = {
  ForYou: undefined;
  Search: { scope?: 'tasks' | 'researchers' | 'offerings' } | undefined;
  Messages: undefined;
  Collaborations: { segment?: 'projects' | 'tasks' | 'proposals' } | undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInEmail: { email: string } | undefined;
  SignInCode: { email: string };
  ProfileSetup: undefined;
  Suspended: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** `prefill` replaces an existing draft only if the user agrees. */
  TaskWizard: { prefill?: Partial<TaskFormValues> } | undefined;
  Task: { taskId: string };
  EditTask: { taskId: string };
  SavedTasks: undefined;
  Questions: { taskId: string };
  SuggestedResearchers: { taskId: string };

  /** `proposalId` edits that proposal. `prefillProposalId` copies it into a new one. */
  ProposalForm: { taskId: string; proposalId?: string; prefillProposalId?: string };
  Proposals: { taskId: string };
  Proposal: { proposalId: string };
  CompareProposals: { taskId: string };

  Conversation: { conversationId: string };
  ImagePreview: { attachmentId: string };
  ConversationFiles: { conversationId: string };

  Collaboration: { collaborationId: string };
  AmendmentForm: { collaborationId: string };
  AgreementHistory: { collaborationId: string };
  ReviewForm: { collaborationId: string };

  Notifications: undefined;
  NotificationSettings: undefined;

  Profile: { userId: string };
  EditProfile: undefined;
  ProfileReviews: { userId: string };
  ProfileTasks: { userId: string };
  ProfileCollaborations: { userId: string };
  Publications: { userId: string };
  PublicationForm: { publicationId?: string } | undefined;
  ImportPublications: undefined;
  Offering: { offeringId: string };
  OfferingForm: { offeringId?: string } | undefined;
  Network: { segment?: 'connections' | 'requests' | 'followers' | 'following' } | undefined;

  Report: ReportTarget;
  Staff: { section: 'overview' | 'cases' | 'tags' } | undefined;
  StaffAction: ReportTarget & { action: 'hide' | 'remove_photo' | 'suspend'; authorName: string };
  StaffAlerts: { taskId: string; title: string };
  StaffCase: CaseTarget;
  AuditLog: undefined;
  BlockedUsers: undefined;
  HiddenProfile: undefined;

  Settings: undefined;
  ChangeEmail: undefined;
  ChangeEmailCode: { email: string };
  Devices: undefined;
  DeleteAccount: undefined;
};

type StackScreenName = Exclude<keyof RootStackParamList, 'Tabs'>;
export type ScreenName = StackScreenName | keyof TabParamList;

export type ScreenProps<Name extends ScreenName> = Name extends keyof TabParamList
  ? CompositeScreenProps<
      BottomTabScreenProps<TabParamList, Name>,
      StackScreenProps<RootStackParamList>
    >
  : Name extends StackScreenName
    ? StackScreenProps<RootStackParamList, Name>
    : never;

interface CommonDefinition {
  /** The states of the account in which the route exists. */
  access: [AccountState, ...AccountState[]];
  /** The path pattern of its deep link, which opens once the account is active. */
  link?: string;
}

interface TabDefinition extends CommonDefinition {
  name: keyof TabParamList;
  presentation: 'tab';
  icon: IconName;
  selectedIcon?: IconName;
}

interface StackDefinition extends CommonDefinition {
  name: StackScreenName;
  /** A card is the default. A modal slides up and cannot be swiped away. */
  presentation?: 'card' | 'modal';
}

export type ScreenDefinition = (TabDefinition | StackDefinition) & { component: ComponentType };

export type ScreenTable = {
  [Name in ScreenName]: { component: ComponentType<ScreenProps<Name>> } & Omit<
    Name extends keyof TabParamList ? TabDefinition : StackDefinition,
    'name'
  >;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
