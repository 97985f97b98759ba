import type { Schemas } from '@/api';

import type { StackScreenName } from './types';

export type AccountState = 'signedOut' | 'suspended' | 'profileIncomplete' | 'active';

export function getAccountState(me: Schemas['Me'] | undefined): AccountState {
  if (!me) return 'signedOut';
  if (me.suspension) return 'suspended';
  return me.isProfileComplete ? 'active' : 'profileIncomplete';
}

export const MODAL_SCREEN_NAMES: StackScreenName[] = [
  'TaskWizard',
  'ProposalForm',
  'ImagePreview',
  'ReviewForm',
  'Report',
];

/** The first screen of a state is its initial route, except that `active` starts on the tabs. */
export const SCREEN_NAMES_BY_ACCOUNT_STATE: Record<AccountState, StackScreenName[]> = {
  signedOut: ['Welcome', 'SignInEmail', 'SignInCode'],
  suspended: ['Suspended', 'DeleteAccount'],
  profileIncomplete: [
    'ProfileSetup',
    'Publications',
    'PublicationForm',
    'ImportPublications',
    'DeleteAccount',
  ],
  active: [
    'Task',
    'EditTask',
    'SavedTasks',
    'Questions',
    'SuggestedResearchers',
    'Proposals',
    'Proposal',
    'CompareProposals',
    'Conversation',
    'ConversationFiles',
    'Collaboration',
    'Notifications',
    'NotificationSettings',
    'Profile',
    'EditProfile',
    'ProfileReviews',
    'ProfileTasks',
    'ProfileCollaborations',
    'Publications',
    'PublicationForm',
    'ImportPublications',
    'Network',
    'Staff',
    'StaffCase',
    'AuditLog',
    'BlockedUsers',
    'Settings',
    'ChangeEmail',
    'ChangeEmailCode',
    'Devices',
    'DeleteAccount',
    ...MODAL_SCREEN_NAMES,
  ],
};
