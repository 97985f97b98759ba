/**
 * - unrelated: has no relation to the owner;
 * - member: the owner's connection, proposer, asker and collaborator;
 * - owner: owns the profile, tasks, file, review and publication that the requests name;
 * - blocked: the member, after the owner has blocked them;
 * - suspended: the owner, after a suspension;
 * - moderator: an unrelated user with the moderator role.
 */
export const ROLES = [
  'anonymous',
  'unrelated',
  'member',
  'owner',
  'blocked',
  'suspended',
  'moderator',
] as const;

export type Role = (typeof ROLES)[number];

type Statuses = [number, number, number, number, number, number, number];

/** The status of each operation for each of `ROLES`. requests.ts says what is sent. */
// prettier-ignore
export const EXPECTED_STATUSES = {
  // Service and sign-in        anonymous unrelated member    owner     blocked   suspended moderator
  getLiveness:                 [200,      200,      200,      200,      200,      200,      200],
  getReadiness:                [200,      200,      200,      200,      200,      200,      200],
  requestSignInCode:           [204,      204,      204,      204,      204,      204,      204],
  signIn:                      [200,      200,      200,      200,      200,      200,      200],
  signOut:                     [401,      204,      204,      204,      204,      204,      204],

  // Account                    anonymous unrelated member    owner     blocked   suspended moderator
  getMe:                       [401,      200,      200,      200,      200,      200,      200],
  updateMe:                    [401,      200,      200,      200,      200,      403,      200],
  setProfilePhoto:             [401,      200,      200,      200,      200,      403,      200],
  deleteProfilePhoto:          [401,      200,      200,      200,      200,      403,      200],
  listSessions:                [401,      200,      200,      200,      200,      403,      200],
  revokeSession:               [401,      404,      404,      204,      404,      403,      404],
  revokeOtherSessions:         [401,      204,      204,      204,      204,      403,      204],
  requestEmailChange:          [401,      204,      204,      204,      204,      403,      204],
  changeEmail:                 [401,      200,      200,      200,      200,      403,      200],
  getIdempotencyKeyStatus:     [401,      200,      200,      200,      200,      403,      200],
  exportAccount:               [401,      200,      200,      200,      200,      200,      200],
  deleteAccount:               [401,      204,      204,      204,      204,      204,      204],

  // Profiles                   anonymous unrelated member    owner     blocked   suspended moderator
  getProfile:                  [401,      200,      200,      200,      404,      403,      200],
  downloadProfilePhoto:        [401,      200,      200,      200,      404,      403,      200],
  listUserTasks:               [401,      200,      200,      200,      404,      403,      200],
  listUserReviews:             [401,      200,      200,      200,      404,      403,      200],
  listUserCollaborations:      [401,      200,      200,      200,      404,      403,      200],
  listPublications:            [401,      200,      200,      200,      404,      403,      200],
  createPublication:           [401,      201,      201,      201,      201,      403,      201],
  getPublication:              [401,      404,      404,      200,      404,      403,      404],
  updatePublication:           [401,      404,      404,      200,      404,      403,      404],
  deletePublication:           [401,      204,      204,      204,      204,      403,      204],
  parsePublications:           [401,      200,      200,      200,      200,      403,      200],
  importPublications:          [401,      201,      201,      201,      201,      403,      201],

  // Offerings                  anonymous unrelated member    owner     blocked   suspended moderator
  listUserOfferings:           [401,      200,      200,      200,      404,      403,      200],
  getOffering:                 [401,      200,      200,      200,      404,      403,      200],
  createOffering:              [401,      201,      201,      201,      201,      403,      201],
  updateOffering:              [401,      403,      403,      200,      404,      403,      403],
  deleteOffering:              [401,      403,      403,      204,      204,      403,      403],
  listSuggestedOfferings:      [401,      403,      403,      200,      404,      403,      403],

  // Network                    anonymous unrelated member    owner     blocked   suspended moderator
  followUser:                  [401,      204,      204,      403,      404,      403,      204],
  unfollowUser:                [401,      204,      204,      204,      204,      403,      204],
  listFollowers:               [401,      200,      200,      200,      200,      403,      200],
  listFollowing:               [401,      200,      200,      200,      200,      403,      200],
  listConnections:             [401,      200,      200,      200,      200,      403,      200],
  getNetworkCounts:            [401,      200,      200,      200,      200,      403,      200],
  requestConnection:           [401,      201,      201,      403,      404,      403,      201],
  acceptConnection:            [401,      404,      403,      200,      404,      403,      404],
  declineConnection:           [401,      204,      403,      204,      204,      403,      204],
  withdrawConnection:          [401,      204,      204,      403,      204,      403,      204],
  removeConnection:            [401,      204,      204,      204,      204,      403,      204],

  // Feed, search and matching  anonymous unrelated member    owner     blocked   suspended moderator
  getFeed:                     [401,      200,      200,      200,      200,      403,      200],
  search:                      [401,      200,      200,      200,      200,      403,      200],
  listTags:                    [401,      200,      200,      200,      200,      403,      200],
  listCommonTags:              [401,      200,      200,      200,      200,      403,      200],
  suggestTags:                 [401,      200,      200,      200,      200,      403,      200],
  suggestProfileTags:          [401,      200,      200,      200,      200,      403,      200],
  getAudience:                 [401,      200,      200,      200,      200,      403,      200],
  listSuggestedResearchers:    [401,      403,      403,      200,      404,      403,      403],
  inviteResearcher:            [401,      403,      403,      201,      404,      403,      403],
  listInvitableTasks:          [401,      200,      200,      422,      404,      403,      200],
  setSimilarIdea:              [401,      200,      200,      403,      404,      403,      200],

  // Tasks                      anonymous unrelated member    owner     blocked   suspended moderator
  publishTask:                 [401,      201,      201,      201,      201,      403,      201],
  getTask:                     [401,      200,      200,      200,      404,      403,      200],
  updateTask:                  [401,      403,      403,      200,      404,      403,      403],
  closeTask:                   [401,      403,      403,      200,      404,      403,      403],
  deleteTask:                  [401,      403,      403,      204,      404,      403,      403],
  listTaskAccess:              [401,      403,      403,      200,      404,      403,      403],
  grantDetails:                [401,      403,      403,      204,      404,      403,      403],
  revokeDetails:               [401,      403,      403,      204,      404,      403,      403],
  listOwnTasks:                [401,      200,      200,      200,      200,      403,      200],
  listSavedTasks:              [401,      200,      200,      200,      200,      403,      200],
  saveTask:                    [401,      204,      204,      403,      404,      403,      204],
  unsaveTask:                  [401,      204,      204,      204,      204,      403,      204],

  // Questions                  anonymous unrelated member    owner     blocked   suspended moderator
  listQuestions:               [401,      200,      200,      200,      404,      403,      200],
  askQuestion:                 [401,      201,      201,      403,      404,      403,      201],
  answerQuestion:              [401,      404,      403,      200,      404,      403,      404],
  deleteQuestion:              [401,      404,      204,      204,      404,      403,      404],

  // Proposals                  anonymous unrelated member    owner     blocked   suspended moderator
  sendProposal:                [401,      201,      201,      403,      404,      403,      201],
  listTaskProposals:           [401,      403,      403,      200,      404,      403,      403],
  listOwnProposals:            [401,      200,      200,      200,      200,      403,      200],
  getProposal:                 [401,      404,      200,      200,      200,      403,      404],
  editProposal:                [401,      404,      200,      403,      409,      403,      404],
  acceptProposal:              [401,      404,      403,      200,      403,      403,      404],
  declineProposal:             [401,      404,      403,      200,      403,      403,      404],
  withdrawProposal:            [401,      404,      200,      403,      409,      403,      404],

  // Collaborations and reviews anonymous unrelated member    owner     blocked   suspended moderator
  listCollaborations:          [401,      200,      200,      200,      200,      403,      200],
  getCollaboration:            [401,      404,      200,      200,      200,      403,      404],
  confirmCompletion:           [401,      404,      200,      200,      200,      403,      404],
  withdrawConfirmation:        [401,      404,      200,      200,      200,      403,      404],
  cancelCollaboration:         [401,      404,      200,      200,      200,      403,      404],
  createMilestone:             [401,      404,      201,      201,      403,      403,      404],
  updateMilestone:             [401,      404,      200,      200,      200,      403,      404],
  deleteMilestone:             [401,      404,      204,      204,      403,      403,      404],
  submitReview:                [401,      404,      201,      201,      201,      403,      404],
  updateReview:                [401,      404,      404,      200,      404,      403,      404],
  replyToReview:               [401,      403,      403,      201,      403,      403,      403],
  listAmendments:              [401,      404,      200,      200,      200,      403,      404],
  proposeAmendment:            [401,      404,      201,      201,      403,      403,      404],
  acceptAmendment:             [401,      404,      200,      403,      200,      403,      404],
  declineAmendment:            [401,      404,      200,      403,      200,      403,      404],
  withdrawAmendment:           [401,      404,      403,      200,      403,      403,      404],
  escalateCollaboration:       [401,      404,      201,      403,      201,      403,      404],
  giveStatement:               [401,      404,      403,      200,      403,      403,      404],

  // Conversations and files    anonymous unrelated member    owner     blocked   suspended moderator
  listConversations:           [401,      200,      200,      200,      200,      403,      200],
  countUnreadMessages:         [401,      200,      200,      200,      200,      403,      200],
  openConversation:            [401,      403,      201,      422,      404,      403,      403],
  getConversation:             [401,      404,      200,      200,      200,      403,      404],
  listMessages:                [401,      404,      200,      200,      200,      403,      404],
  listAttachments:             [401,      404,      200,      200,      200,      403,      404],
  uploadAttachment:            [401,      404,      201,      201,      403,      403,      404],
  putAttachment:               [401,      200,      200,      200,      200,      403,      200],
  getAttachment:               [401,      404,      200,      200,      200,      403,      404],
  downloadAttachment:          [401,      404,      200,      200,      200,      403,      404],
  downloadThumbnail:           [401,      404,      200,      200,      200,      403,      404],
  deleteAttachment:            [401,      404,      403,      204,      403,      403,      404],

  // Notifications              anonymous unrelated member    owner     blocked   suspended moderator
  listNotifications:           [401,      200,      200,      200,      200,      403,      200],
  countUnreadNotifications:    [401,      200,      200,      200,      200,      403,      200],
  markNotificationsRead:       [401,      204,      204,      204,      204,      403,      204],
  markNotificationRead:        [401,      404,      404,      204,      404,      403,      404],
  getNotificationPreferences:  [401,      200,      200,      200,      200,      403,      200],
  updateNotificationPreferences:[401,      200,      200,      200,      200,      403,      200],

  // Blocks and moderation      anonymous unrelated member    owner     blocked   suspended moderator
  blockUser:                   [401,      200,      200,      403,      200,      403,      200],
  unblockUser:                 [401,      204,      204,      204,      204,      403,      204],
  listBlockedUsers:            [401,      200,      200,      200,      200,      403,      200],
  requestProfileReview:        [401,      409,      409,      204,      409,      403,      409],
  createReport:                [401,      201,      201,      403,      404,      403,      201],
  listModerationCases:         [401,      403,      403,      403,      403,      403,      200],
  getModerationCase:           [401,      403,      403,      403,      403,      403,      200],
  resolveReport:               [401,      403,      403,      403,      403,      403,      200],
  reverseResolution:           [401,      403,      403,      403,      403,      403,      200],
  downloadReportedAttachment:  [401,      403,      403,      403,      403,      403,      200],
  listAuditLog:                [401,      403,      403,      403,      403,      403,      200],
  actDirectly:                 [401,      403,      403,      403,      403,      403,      201],
  getModerationOverview:       [401,      403,      403,      403,      403,      403,      200],
  listAlertCandidates:         [401,      403,      403,      403,      403,      403,      200],
  sendStaffAlerts:             [401,      403,      403,      403,      403,      403,      200],
  listCustomTags:              [401,      403,      403,      403,      403,      403,      200],
  mergeCustomTag:              [401,      403,      403,      403,      403,      403,      204],
  renameCustomTag:             [401,      403,      403,      403,      403,      403,      204],
  removeCustomTag:             [401,      403,      403,      403,      403,      403,      204],
} satisfies Record<string, Statuses>;

export type OperationId = keyof typeof EXPECTED_STATUSES;

/**
 * For these roles, the owner's open tasks are invited-only and have private details.
 * - uninvited: the unrelated user;
 * - invitee: the unrelated user, after an invitation;
 * - grantedProposer: the member, with a grant.
 */
export const PRIVATE_TASK_ROLES = ['uninvited', 'invitee', 'grantedProposer'] as const;

export type PrivateTaskRole = (typeof PRIVATE_TASK_ROLES)[number];

/** An operation without a row answers these roles as it answers the unrelated user and the member. */
// prettier-ignore
export const PRIVATE_TASK_STATUSES: Partial<Record<OperationId, [number, number, number]>> = {
  //                            uninvited invitee   grantedProposer
  getTask:                     [404,      200,      200],
  updateTask:                  [404,      403,      403],
  closeTask:                   [404,      403,      403],
  deleteTask:                  [404,      403,      403],
  listTaskAccess:              [404,      403,      403],
  grantDetails:                [404,      403,      403],
  revokeDetails:               [404,      403,      403],
  saveTask:                    [404,      204,      204],
  listSuggestedResearchers:    [404,      403,      403],
  listSuggestedOfferings:      [404,      403,      403],
  inviteResearcher:            [404,      403,      403],
  setSimilarIdea:              [404,      200,      200],
  listQuestions:               [404,      200,      200],
  askQuestion:                 [404,      201,      201],
  sendProposal:                [404,      201,      201],
  listTaskProposals:           [404,      403,      403],
  createReport:                [404,      201,      201],
};
