-- Rows for every table of version 0.1.0, as stored on 2026-06-15. Triggers fill the search tables.
-- Never change a row to make a test pass. Add one only for a state that 0.1.0 could store.

-- The UUID of a named row. getRowId in releasedDatabase.ts computes the same.
CREATE FUNCTION pg_temp.id(name text) RETURNS uuid
RETURN overlay(overlay(md5(name) PLACING '4' FROM 13) PLACING '8' FROM 17)::uuid;

SET LOCAL TIME ZONE 'UTC';

INSERT INTO tags (kind, label, key, is_custom, user_count) VALUES
  ('field', 'Materials chemistry', 'materialschemistry', false, 3),
  ('method', 'X-ray diffraction', 'xraydiffraction', false, 1),
  ('instrument', 'Müller furnace', 'mullerfurnace', true, 1);

INSERT INTO users (id, email, email_domain, display_name, career_stage, affiliation, bio, orcid, field_ids, method_ids, instrument_ids, skills, capabilities, rating_sum, review_count, completed_count, publication_count, follower_count, following_count, created_at, profile_completed_at) VALUES
  (pg_temp.id('ada'), 'ada@example.edu', 'example.edu', 'Ada Østergård', 'postdoc', 'Aarhus University', E'I grow oxides.\n酸化物を育てています。', '0000-0002-1825-0097', '{1}', '{2}', '{3}', '{Python}', '{"Sample preparation"}', 4, 1, 1, 1, 1, 0, '2026-05-01', '2026-05-01'),
  (pg_temp.id('ben'), 'ben@example.org', NULL, 'Ben Okafor', 'phd', NULL, '', NULL, '{1}', '{}', '{}', '{}', '{}', 5, 1, 1, 0, 0, 1, '2026-05-02', '2026-05-02');
INSERT INTO users (id, email, display_name, field_ids, is_moderator, created_at, profile_completed_at, hidden_at, hidden_reason, suspended_at, suspension_reason, deleted_at) VALUES
  (pg_temp.id('moderator'), 'mina@example.org', 'Mina Park', '{1}', true, '2026-05-01', '2026-05-01', NULL, NULL, NULL, NULL, NULL),
  (pg_temp.id('suspended'), 'sol@example.org', 'Sol Vega', '{1}', false, '2026-05-03', '2026-05-03', '2026-06-02', 'Advertising', '2026-06-02', 'Selling authorship', NULL),
  (pg_temp.id('deleted'), NULL, '', '{}', false, '2026-05-04', '2026-05-04', NULL, NULL, NULL, NULL, '2026-06-12');

INSERT INTO education_entries (id, user_id, degree, institution, start_year, end_year) VALUES
  (pg_temp.id('education'), pg_temp.id('ada'), 'PhD', 'ETH Zürich', 2018, 2022);
INSERT INTO publications (id, user_id, title, venue, year, doi, url, created_at) VALUES
  (pg_temp.id('publication'), pg_temp.id('ada'), 'Strain in perovskite films', 'Oxide Letters', 2024, '10.1000/182', 'https://example.org/strain', '2026-05-01');

-- The token of a session is its user's name.
INSERT INTO sessions (id, user_id, token_hash, device_name, created_at, last_used_at)
SELECT pg_temp.id(name || ' session'), pg_temp.id(name), rtrim(translate(encode(sha256(name::bytea), 'base64'), '+/', '-_'), '='), 'Pixel 9', '2026-05-05', '2026-06-15'
FROM unnest(ARRAY['ada', 'ben', 'moderator', 'suspended']) name;
INSERT INTO email_codes (id, email_hash, purpose, code_hash, expires_at) VALUES
  (pg_temp.id('email code'), 'hash-of-an-address', 'sign_in', 'hash-of-a-code', '2026-06-15 00:10');
INSERT INTO email_changes (id, user_id, previous_email, undo_token_hash, created_at, expires_at, notice_due_at) VALUES
  (pg_temp.id('email change'), pg_temp.id('ada'), 'ada@old.example.edu', 'hash-of-a-token', '2026-06-14', '2026-06-21', '2026-06-15');
INSERT INTO retained_email_hashes (email_hash, user_id) VALUES ('hash-of-a-former-address', pg_temp.id('deleted'));
INSERT INTO idempotency_keys (user_id, key, request_hash, result, created_at) VALUES
  (pg_temp.id('ada'), 'key-1', 'hash-of-a-request', pg_temp.id('open task'), '2026-06-15');
INSERT INTO rate_limits (key, points, expire) VALUES ('tasks:hash-of-a-user', 2, 1781568000000);

INSERT INTO tasks (id, owner_id, title, type, objective, deliverables, field_ids, technique_ids, instrument_ids, start_date, due_date, open_to, work_mode, country, status, proposal_count, similar_count, created_at, overdue_reminded_at, hidden_at, hidden_reason, deleted_at) VALUES
  (pg_temp.id('open task'), pg_temp.id('ada'), 'Phase analysis of oxide powders', 'instrument_run', 'Check that the powders are a single phase.', 'Raw patterns', '{1}', '{2}', '{3}', '2026-07-01', '2026-08-01', '{coauthorship,paid_work}', 'on_site', 'DK', 'open', 2, 1, '2026-06-01', NULL, NULL, NULL, NULL),
  (pg_temp.id('active task'), pg_temp.id('ada'), 'Review of a sintering protocol', 'methods_review', 'Find the weak steps.', 'Comments', '{1}', '{}', '{}', '2026-06-01', '2026-07-01', '{}', 'remote', NULL, 'in_progress', 1, 0, '2026-05-20', NULL, NULL, NULL, NULL),
  (pg_temp.id('completed task'), pg_temp.id('ada'), 'Grain size statistics', 'statistical_analysis', 'Fit the distributions.', 'A notebook', '{1}', '{}', '{}', '2026-05-10', '2026-05-30', '{}', NULL, NULL, 'completed', 1, 0, '2026-05-06', NULL, NULL, NULL, NULL),
  (pg_temp.id('hidden task'), pg_temp.id('suspended'), 'Authorship available', 'coauthor', 'Buy a place.', 'Nothing', '{1}', '{}', '{}', '2026-05-04', '2026-05-05', '{}', NULL, NULL, 'closed', 0, 0, '2026-05-04', '2026-05-07', '2026-06-02', 'Selling authorship', NULL),
  (pg_temp.id('deleted task'), pg_temp.id('deleted'), '', 'other', '', '', '{}', '{}', '{}', '2026-06-01', '2026-07-01', '{}', NULL, NULL, 'closed', 0, 0, '2026-05-25', NULL, NULL, NULL, '2026-06-12');
INSERT INTO proposals (id, task_id, proposer_id, approach, terms, estimated_date, status, decline_cause, version, created_at, hidden_at, hidden_reason) VALUES
  (pg_temp.id('pending proposal'), pg_temp.id('open task'), pg_temp.id('ben'), 'I can measure all of the powders next week and fit the patterns.', 'Co-authorship', '2026-07-20', 'pending', NULL, 2, '2026-06-10', NULL, NULL),
  (pg_temp.id('cancelled proposal'), pg_temp.id('open task'), pg_temp.id('moderator'), 'Our diffractometer is free in July, and I can run every sample.', '', '2026-07-15', 'accepted', NULL, 1, '2026-06-02', NULL, NULL),
  (pg_temp.id('active proposal'), pg_temp.id('active task'), pg_temp.id('ben'), 'I will read the protocol twice and comment on each of its steps.', 'An acknowledgement', '2026-06-25', 'accepted', NULL, 1, '2026-05-21', NULL, NULL),
  (pg_temp.id('completed proposal'), pg_temp.id('completed task'), pg_temp.id('ben'), 'I will fit log-normal distributions and send the whole notebook.', '', '2026-05-25', 'accepted', NULL, 1, '2026-05-07', NULL, NULL),
  (pg_temp.id('hidden proposal'), pg_temp.id('active task'), pg_temp.id('suspended'), 'Visit our shop for papers on every subject, at very low prices.', '', '2026-06-25', 'declined', 'other_accepted', 1, '2026-05-21', '2026-06-02', 'Advertising'),
  (pg_temp.id('declined proposal'), pg_temp.id('deleted task'), pg_temp.id('ben'), 'I have done this kind of work before and can start on Monday.', '', '2026-06-25', 'declined', 'task_closed', 1, '2026-05-26', NULL, NULL);
INSERT INTO questions (id, task_id, asker_id, body, answer, created_at, answered_at, hidden_at, hidden_reason) VALUES
  (pg_temp.id('answered question'), pg_temp.id('open task'), pg_temp.id('ben'), 'Are the powders air-sensitive?', 'Two of them are.', '2026-06-05', '2026-06-06', NULL, NULL),
  (pg_temp.id('hidden question'), pg_temp.id('open task'), pg_temp.id('suspended'), 'Do you want to buy a paper?', NULL, '2026-06-01', NULL, '2026-06-02', 'Advertising');
INSERT INTO invitations (id, task_id, user_id, created_at) VALUES
  (pg_temp.id('invitation'), pg_temp.id('open task'), pg_temp.id('ben'), '2026-06-04');
INSERT INTO saved_tasks (user_id, task_id, created_at) VALUES (pg_temp.id('ben'), pg_temp.id('open task'), '2026-06-04');

INSERT INTO conversations (id, kind, task_id, direct_key, last_sequence, created_at) VALUES
  (pg_temp.id('direct conversation'), 'direct', NULL, least(pg_temp.id('ada'), pg_temp.id('ben')) || ':' || greatest(pg_temp.id('ada'), pg_temp.id('ben')) || ':', 4, '2026-06-01'),
  (pg_temp.id('active conversation'), 'collaboration', pg_temp.id('active task'), NULL, 0, '2026-05-22'),
  (pg_temp.id('completed conversation'), 'collaboration', pg_temp.id('completed task'), NULL, 0, '2026-05-08'),
  (pg_temp.id('cancelled conversation'), 'collaboration', pg_temp.id('open task'), NULL, 0, '2026-06-03'),
  (pg_temp.id('match conversation'), 'similar_idea', pg_temp.id('open task'), NULL, 1, '2026-06-08');
INSERT INTO conversation_members (conversation_id, user_id, other_user_id, last_read_sequence, unread_count, last_message_at)
SELECT pg_temp.id(name || ' conversation'), pg_temp.id(member), pg_temp.id(other), read_sequence, unread_count, time::timestamptz FROM (VALUES
  ('direct', 'ada', 'ben', 4, 0, '2026-06-14'), ('direct', 'ben', 'ada', 3, 1, '2026-06-14'),
  ('active', 'ada', 'ben', 0, 0, '2026-05-22'), ('active', 'ben', 'ada', 0, 0, '2026-05-22'),
  ('completed', 'ada', 'ben', 0, 0, '2026-05-08'), ('completed', 'ben', 'ada', 0, 0, '2026-05-08'),
  ('cancelled', 'ada', 'moderator', 0, 0, '2026-06-03'), ('cancelled', 'moderator', 'ada', 0, 0, '2026-06-03'),
  ('match', 'ben', 'deleted', 1, 0, '2026-06-09'), ('match', 'deleted', 'ben', 1, 0, '2026-06-09')
) membership (name, member, other, read_sequence, unread_count, time);
INSERT INTO messages (id, conversation_id, sender_id, client_id, sequence, body, sent_at, hidden_at, hidden_reason, deleted_at) VALUES
  (pg_temp.id('text message'), pg_temp.id('direct conversation'), pg_temp.id('ben'), pg_temp.id('client 1'), 1, 'Hello! 2θ = 31.7° 🙂', '2026-06-11', NULL, NULL, NULL),
  (pg_temp.id('hidden message'), pg_temp.id('direct conversation'), pg_temp.id('ben'), pg_temp.id('client 2'), 2, 'The donor is called Jo.', '2026-06-12', '2026-06-13', 'Personal data', NULL),
  (pg_temp.id('message without its file'), pg_temp.id('direct conversation'), pg_temp.id('ada'), pg_temp.id('client 3'), 3, '', '2026-06-13', NULL, NULL, NULL),
  (pg_temp.id('file message'), pg_temp.id('direct conversation'), pg_temp.id('ada'), pg_temp.id('client 4'), 4, '', '2026-06-14', NULL, NULL, NULL),
  (pg_temp.id('erased message'), pg_temp.id('match conversation'), pg_temp.id('deleted'), pg_temp.id('client 5'), 1, '', '2026-06-09', NULL, NULL, '2026-06-12');
INSERT INTO attachments (id, conversation_id, uploader_id, message_id, file_name, media_type, byte_count, content, created_at) VALUES
  (pg_temp.id('sent file'), pg_temp.id('direct conversation'), pg_temp.id('ada'), pg_temp.id('file message'), 'sent.csv', 'text/csv', 3, '1,2', '2026-06-01'),
  (pg_temp.id('unsent file'), pg_temp.id('direct conversation'), pg_temp.id('ada'), NULL, 'unsent.bin', 'application/octet-stream', 3, '\x00ff80', '2026-06-02');
-- Ben was matched with the deleted user.
INSERT INTO similar_idea_taps (task_id, user_id, is_active, matched_user_id, conversation_id, created_at) VALUES
  (pg_temp.id('open task'), pg_temp.id('ben'), true, NULL, pg_temp.id('match conversation'), '2026-06-08');
INSERT INTO conversations (id, kind, task_id, created_at) VALUES (pg_temp.id('standing match conversation'), 'similar_idea', pg_temp.id('active task'), '2026-05-21');
INSERT INTO conversation_members (conversation_id, user_id, other_user_id, last_message_at) VALUES
  (pg_temp.id('standing match conversation'), pg_temp.id('ben'), pg_temp.id('moderator'), '2026-05-21'),
  (pg_temp.id('standing match conversation'), pg_temp.id('moderator'), pg_temp.id('ben'), '2026-05-21');
INSERT INTO similar_idea_taps (task_id, user_id, is_active, matched_user_id, conversation_id, created_at) VALUES
  (pg_temp.id('active task'), pg_temp.id('ben'), false, pg_temp.id('moderator'), pg_temp.id('standing match conversation'), '2026-05-21'),
  (pg_temp.id('active task'), pg_temp.id('moderator'), false, pg_temp.id('ben'), pg_temp.id('standing match conversation'), '2026-05-21');

INSERT INTO collaborations (id, task_id, proposal_id, owner_id, collaborator_id, conversation_id, status, title, deliverables, approach, terms, due_date, created_at, owner_confirmed_at, collaborator_confirmed_at, completed_at, cancelled_at, cancelled_by_id, cancellation_reason, confirmation_reminder_count, review_reminder_count)
SELECT pg_temp.id(name || ' collaboration'), tasks.id, proposals.id, owner_id, proposer_id, pg_temp.id(name || ' conversation'), name::collaboration_status, title, deliverables, approach, terms, due_date, proposals.created_at + interval '1 day',
  owner_time::timestamptz, collaborator_time::timestamptz, owner_time::timestamptz, cancel_time::timestamptz, pg_temp.id(canceller), reason, confirmation_reminders, review_reminders
FROM (VALUES
  ('active', NULL, '2026-06-10', NULL, NULL, NULL, 1, 0),
  ('completed', '2026-05-28', '2026-05-27', NULL, NULL, NULL, 0, 1),
  ('cancelled', NULL, NULL, '2026-06-04', 'moderator', 'The instrument broke.', 0, 0)
) state (name, owner_time, collaborator_time, cancel_time, canceller, reason, confirmation_reminders, review_reminders)
JOIN proposals ON proposals.id = pg_temp.id(name || ' proposal') JOIN tasks ON tasks.id = task_id;
INSERT INTO milestones (id, collaboration_id, title, due_date, done, position, created_at) VALUES
  (pg_temp.id('done milestone'), pg_temp.id('active collaboration'), 'First reading', '2026-06-10', true, 0, '2026-05-23'),
  (pg_temp.id('open milestone'), pg_temp.id('active collaboration'), 'Second reading', NULL, false, 1, '2026-05-23');
INSERT INTO reviews (id, collaboration_id, author_id, subject_id, rating, comment, submitted_at, released_at) VALUES
  (pg_temp.id('review of ada'), pg_temp.id('completed collaboration'), pg_temp.id('ben'), pg_temp.id('ada'), 4, 'Clear questions and tidy data.', '2026-06-04', '2026-06-05'),
  (pg_temp.id('review of ben'), pg_temp.id('completed collaboration'), pg_temp.id('ada'), pg_temp.id('ben'), 5, 'Careful fits, delivered early.', '2026-06-05', '2026-06-05');

INSERT INTO follows (follower_id, followee_id, created_at) VALUES (pg_temp.id('ben'), pg_temp.id('ada'), '2026-05-05');
INSERT INTO connections (id, requester_id, addressee_id, status, created_at, responded_at, withdrawn_at) VALUES
  (pg_temp.id('accepted connection'), pg_temp.id('ben'), pg_temp.id('ada'), 'accepted', '2026-05-05', '2026-05-06', NULL),
  (pg_temp.id('declined connection'), pg_temp.id('suspended'), pg_temp.id('ben'), 'declined', '2026-05-05', '2026-05-06', '2026-05-07');
INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (pg_temp.id('ben'), pg_temp.id('suspended'), '2026-05-07');

INSERT INTO notifications (id, user_id, type, ref_id, actor_id, task_id, event_count, read, created_at, email_due_at) VALUES
  (pg_temp.id('proposal notification'), pg_temp.id('ada'), 'proposal_received', pg_temp.id('pending proposal'), pg_temp.id('ben'), pg_temp.id('open task'), 1, false, '2026-06-10', NULL),
  (pg_temp.id('review notification'), pg_temp.id('ada'), 'review_released', pg_temp.id('completed collaboration'), NULL, pg_temp.id('completed task'), 1, true, '2026-06-05', NULL),
  (pg_temp.id('message notification'), pg_temp.id('ben'), 'message', pg_temp.id('direct conversation'), pg_temp.id('ada'), NULL, 2, false, '2026-06-14', '2026-06-14 00:15');
INSERT INTO notification_preferences (user_id, muted_alert_categories, muted_email_categories, next_activity_email_at, next_weekly_email_at) VALUES
  (pg_temp.id('ada'), '{network}', '{messages}', '2026-06-15 01:00', '2026-06-20');

INSERT INTO reports (id, reporter_id, target_type, target_id, target_user_id, affected_user_id, reason, details, snapshot, status, created_at, resolved_at) VALUES
  (pg_temp.id('open report'), pg_temp.id('ben'), 'message', pg_temp.id('erased message'), pg_temp.id('deleted'), NULL, 'spam', 'It is an advertisement.',
    jsonb_build_object('headline', 'Buy now', 'properties', '[]'::jsonb, 'messages', jsonb_build_array(jsonb_build_object(
      'id', pg_temp.id('erased message'), 'isByReporter', false, 'isReported', true, 'body', 'Buy now', 'sentAt', '2026-06-09T00:00:00.000Z',
      'attachment', jsonb_build_object('id', pg_temp.id('erased file'), 'uploaderId', pg_temp.id('deleted'), 'fileName', 'prices.txt', 'mediaType', 'text/plain', 'byteCount', 6, 'isImage', false, 'createdAt', '2026-06-09T00:00:00.000Z')))),
    'open', '2026-06-10', NULL),
  (pg_temp.id('resolved report'), pg_temp.id('ada'), 'question', pg_temp.id('hidden question'), pg_temp.id('suspended'), pg_temp.id('ada'), 'authorship_for_sale', NULL,
    '{"headline": "Do you want to buy a paper?", "properties": [{"name": "question", "text": "Do you want to buy a paper?"}], "messages": []}', 'resolved', '2026-06-01', '2026-06-02');
INSERT INTO report_attachments (report_id, content) VALUES (pg_temp.id('open report'), 'Prices');
INSERT INTO moderation_actions (id, moderator_id, action, target_type, target_id, target_user_id, reason, created_at) VALUES
  (pg_temp.id('suspension'), pg_temp.id('moderator'), 'suspend', 'question', pg_temp.id('hidden question'), pg_temp.id('suspended'), 'Selling authorship', '2026-06-02');
