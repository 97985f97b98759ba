/**
 * What `GET /me/export` and `DELETE /me` do with some columns of a table. Each class is a list of
 * column names, separated by white space. A column is erased if its row is deleted or it is emptied.
 */
export interface ColumnClasses {
  table: string;
  /** SQL for `<user id> in (…)`, which selects the user's rows. If absent, every row is checked. */
  userIds?: string;
  exportedAndErased?: string;
  /** Stays after the deletion, for another user or for staff. */
  exportedOnly?: string;
  /** Secrets, derived values, bookkeeping, and what must stay unknown to the user. */
  erasedOnly?: string;
  /** Neither exported nor erased. It holds no text of the user's, unless a comment says why. */
  retained?: string;
}

const TASK_OWNER = 'select owner_id from tasks where tasks.id = task_id';
const MEMBERS = 'owner_id, collaborator_id';

/** A table has several entries if its columns belong to different users. */
export const COLUMN_CLASSES: ColumnClasses[] = [
  {
    table: 'users',
    userIds: 'id',
    exportedAndErased: `email email_domain display_name career_stage affiliation country bio orcid field_ids
      method_ids instrument_ids skills capabilities review_count completed_count publication_count
      follower_count is_moderator photo_id`,
    exportedOnly: 'id created_at',
    erasedOnly: 'tag_ids rating_sum following_count hidden_reason is_listed',
    // A suspension outlasts the account, so that signing up again does not lift it.
    retained: 'profile_completed_at hidden_at suspended_at suspension_reason deleted_at',
  },
  { table: 'profile_photos', userIds: 'user_id', exportedAndErased: 'user_id content' },
  {
    table: 'education_entries',
    userIds: 'user_id',
    exportedAndErased: 'degree institution start_year end_year',
    erasedOnly: 'id user_id',
  },
  {
    table: 'publications',
    userIds: 'user_id',
    exportedAndErased: 'title venue year doi url keywords',
    erasedOnly: 'id user_id created_at',
  },
  {
    table: 'offerings',
    userIds: 'owner_id',
    exportedAndErased: `id owner_id title description field_ids method_ids instrument_ids work_mode
      country is_available hidden_reason created_at`,
    erasedOnly: 'tag_ids hidden_at',
  },
  {
    table: 'sessions',
    userIds: 'user_id',
    exportedAndErased: 'device_name created_at last_used_at',
    erasedOnly: 'id user_id token_hash',
  },
  { table: 'email_codes', erasedOnly: 'id email_hash purpose code_hash expires_at' },
  {
    table: 'email_changes',
    userIds: 'user_id',
    exportedAndErased: 'previous_email created_at',
    erasedOnly: 'id sequence user_id undo_token_hash expires_at notice_due_at',
  },
  { table: 'retained_email_hashes', retained: 'email_hash user_id' },
  {
    table: 'idempotency_keys',
    userIds: 'user_id',
    erasedOnly: 'user_id key request_hash result created_at',
  },
  { table: 'rate_limits', retained: 'key points expire' },

  {
    table: 'tasks',
    userIds: 'owner_id',
    exportedAndErased: `title objective deliverables field_ids technique_ids instrument_ids open_to
      work_mode country private_details hidden_reason`,
    exportedOnly: 'id owner_id type start_date due_date visibility status created_at',
    erasedOnly: 'tag_ids',
    retained:
      'next_task_id version proposal_count similar_count is_alert_due overdue_reminded_at hidden_at deleted_at',
  },
  {
    table: 'proposals',
    userIds: 'proposer_id',
    exportedAndErased: 'approach terms contribution_roles hidden_reason',
    exportedOnly: 'id task_id proposer_id estimated_date status created_at',
    retained: 'decline_cause version hidden_at',
  },
  { table: 'proposals', userIds: TASK_OWNER, erasedOnly: 'deliverables' },
  {
    table: 'questions',
    userIds: 'asker_id',
    exportedAndErased: 'task_id body hidden_reason created_at',
    erasedOnly: 'id asker_id hidden_at',
  },
  {
    table: 'questions',
    userIds: TASK_OWNER,
    exportedAndErased: 'answer answered_at answer_hidden_reason',
    erasedOnly: 'answer_hidden_at',
  },
  {
    table: 'invitations',
    userIds: `user_id, (${TASK_OWNER})`,
    exportedAndErased: 'task_id user_id created_at',
    erasedOnly: 'id',
  },
  { table: 'match_alerts', userIds: 'user_id', exportedAndErased: 'task_id user_id created_at' },
  {
    table: 'detail_grants',
    userIds: `user_id, (${TASK_OWNER})`,
    exportedAndErased: 'task_id user_id created_at',
  },
  { table: 'saved_tasks', userIds: 'user_id', exportedAndErased: 'user_id task_id created_at' },
  {
    table: 'similar_idea_taps',
    userIds: 'user_id',
    exportedAndErased: 'task_id user_id is_active matched_user_id conversation_id created_at',
  },

  // The agreement and the milestones are erased when the second member deletes their account.
  {
    table: 'collaborations',
    userIds: MEMBERS,
    exportedOnly: `id owner_id collaborator_id conversation_id status title deliverables approach
      terms contribution_roles due_date created_at completed_at cancelled_at delivered_at`,
    retained: `task_id proposal_id owner_confirmed_at collaborator_confirmed_at cancelled_by_id
      escalation_id confirmation_reminded_at confirmation_reminder_count review_reminder_count`,
  },
  { table: 'collaborations', userIds: 'cancelled_by_id', exportedAndErased: 'cancellation_reason' },
  // Of a deleted member's amendments, only the values that were agreed stay.
  {
    table: 'amendments',
    userIds: `select unnest(array[${MEMBERS}]) from collaborations where id = collaboration_id`,
    exportedOnly: `id collaboration_id status terms deliverables due_date contribution_roles
      previous_terms previous_deliverables previous_due_date previous_contribution_roles created_at
      resolved_at`,
    retained: 'sequence proposer_id hidden_at',
  },
  { table: 'amendments', userIds: 'proposer_id', exportedAndErased: 'note hidden_reason' },
  {
    table: 'milestones',
    userIds: `select unnest(array[${MEMBERS}]) from collaborations where id = collaboration_id`,
    exportedOnly: 'collaboration_id title due_date done',
    retained: 'id position created_at',
  },
  // A review stays on its subject's profile without its author, and goes with its subject.
  {
    table: 'reviews',
    userIds: 'author_id',
    exportedAndErased: 'author_id',
    exportedOnly: 'hidden_reason',
  },
  {
    table: 'reviews',
    userIds: 'subject_id',
    exportedAndErased: 'collaboration_id subject_id rating comment submitted_at released_at',
    erasedOnly: 'id hidden_at',
  },
  {
    table: 'review_replies',
    userIds: 'author_id',
    exportedAndErased: 'id author_id body created_at hidden_reason',
    erasedOnly: 'hidden_at',
  },

  {
    table: 'follows',
    userIds: 'follower_id, followee_id',
    exportedAndErased: 'follower_id followee_id created_at',
  },
  {
    table: 'connections',
    userIds: 'requester_id, addressee_id',
    exportedAndErased: 'requester_id addressee_id status created_at',
    erasedOnly: 'id responded_at withdrawn_at',
  },
  {
    table: 'blocks',
    userIds: 'blocker_id',
    exportedAndErased: 'blocker_id blocked_id blocked_name created_at',
  },
  {
    table: 'conversations',
    userIds: 'select user_id from conversation_members where conversation_id = conversations.id',
    exportedOnly: 'id kind created_at',
    retained: 'task_id direct_key last_sequence',
  },
  {
    table: 'conversation_members',
    userIds: 'user_id',
    exportedOnly: 'conversation_id user_id other_user_id',
    retained: 'last_read_sequence unread_count last_message_at',
  },
  {
    table: 'messages',
    userIds: 'sender_id',
    exportedAndErased: 'body hidden_reason',
    exportedOnly: 'id conversation_id sender_id sent_at',
    retained: 'client_id sequence is_attachment_deleted hidden_at deleted_at',
  },
  {
    table: 'attachments',
    userIds: 'uploader_id',
    exportedAndErased: 'file_name media_type content created_at',
    erasedOnly: 'id uploader_id byte_count is_claimed',
  },
  { table: 'attachment_thumbnails', erasedOnly: 'attachment_id content' },
  {
    table: 'conversation_attachments',
    userIds: 'select uploader_id from attachments where attachments.id = attachment_id',
    exportedAndErased: 'conversation_id message_id created_at',
    erasedOnly: 'attachment_id',
  },
  {
    table: 'task_attachments',
    userIds: TASK_OWNER,
    exportedAndErased: 'task_id is_private',
    erasedOnly: 'attachment_id position',
  },
  {
    table: 'proposal_attachments',
    userIds: 'select proposer_id from proposals where proposals.id = proposal_id',
    exportedAndErased: 'proposal_id',
    erasedOnly: 'attachment_id position',
  },
  {
    table: 'notifications',
    userIds: 'user_id',
    exportedAndErased: 'type read created_at',
    erasedOnly: 'id user_id ref_id actor_id task_id event_count email_due_at',
  },
  {
    table: 'notification_preferences',
    userIds: 'user_id',
    exportedAndErased: 'muted_alert_categories muted_email_categories open_to',
    erasedOnly: 'user_id next_activity_email_at next_match_email_at next_weekly_email_at',
  },

  // The evidence of a report, in `snapshot` and `report_attachments`, expires after its resolution.
  {
    table: 'reports',
    userIds: 'reporter_id',
    exportedAndErased: 'details',
    exportedOnly: 'reporter_id target_type target_id reason status created_at',
    retained: 'id sequence target_user_id affected_user_id snapshot resolved_at',
  },
  {
    table: 'reports',
    userIds: 'target_user_id',
    exportedAndErased: 'statement',
    exportedOnly: 'statement_at',
  },
  { table: 'report_attachments', retained: 'report_id file_index content' },
  {
    table: 'moderation_actions',
    retained:
      'id sequence moderator_id action target_type target_id target_user_id tag_label new_tag_label reason created_at notice_due_at',
  },

  // Tags are shared. The export has their labels, and a custom tag goes with its last use.
  {
    table: 'tags',
    retained:
      'id kind label aliases staff_aliases key alias_keys folded_names is_custom user_count',
  },
  { table: 'word_forms', retained: 'fragment replacement' },
  {
    table: 'search_documents',
    userIds: 'id, (select owner_id from tasks where tasks.id = search_documents.id)',
    erasedOnly: 'id scope created_at title_key lexemes',
  },
  {
    table: 'search_words',
    userIds: 'document_id, (select owner_id from tasks where tasks.id = document_id)',
    erasedOnly: 'document_id word',
  },
];
