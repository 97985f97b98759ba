CREATE TYPE "public"."email_code_purpose" AS ENUM('sign_in', 'change_email', 'delete_account');--> statement-breakpoint
CREATE TYPE "public"."collaboration_status" AS ENUM('active', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."conversation_kind" AS ENUM('direct', 'collaboration', 'similar_idea');--> statement-breakpoint
CREATE TYPE "public"."moderation_action_type" AS ENUM('dismiss', 'hide', 'restore', 'suspend', 'reinstate');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'harassment', 'impersonation', 'authorship_for_sale', 'personal_data', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('task', 'user', 'message', 'proposal', 'review', 'question');--> statement-breakpoint
CREATE TYPE "public"."connection_status" AS ENUM('pending', 'accepted', 'declined');--> statement-breakpoint
CREATE TYPE "public"."notification_category" AS ENUM('proposals', 'tasks', 'messages', 'similar_ideas', 'collaborations', 'reviews', 'network', 'moderation');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('proposal_received', 'proposal_declined', 'proposal_accepted', 'confirmation_needed', 'collaboration_completed', 'collaboration_cancelled', 'partner_suspended', 'review_due', 'review_released', 'task_edited', 'task_closed', 'task_overdue', 'task_expired', 'task_reopened', 'invitation', 'question_asked', 'question_answered', 'message', 'similar_idea_match', 'connection_request', 'connection_accepted', 'report_received', 'report_actioned', 'report_dismissed', 'content_hidden', 'content_restored');--> statement-breakpoint
CREATE TYPE "public"."decline_cause" AS ENUM('owner', 'other_accepted', 'task_closed');--> statement-breakpoint
CREATE TYPE "public"."proposal_status" AS ENUM('pending', 'accepted', 'declined', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."search_scope" AS ENUM('tasks', 'researchers');--> statement-breakpoint
CREATE TYPE "public"."tag_kind" AS ENUM('field', 'method', 'instrument');--> statement-breakpoint
CREATE TYPE "public"."task_offer" AS ENUM('coauthorship', 'acknowledgement', 'instrument_time', 'skill_exchange', 'paid_work');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('open', 'in_progress', 'completed', 'closed');--> statement-breakpoint
CREATE TYPE "public"."task_type" AS ENUM('instrument_run', 'methods_review', 'statistical_analysis', 'coauthor', 'other');--> statement-breakpoint
CREATE TYPE "public"."work_mode" AS ENUM('remote', 'samples_by_post', 'on_site');--> statement-breakpoint
CREATE TYPE "public"."career_stage" AS ENUM('phd', 'postdoc', 'early_career', 'lab_head', 'independent', 'other');--> statement-breakpoint
CREATE TABLE "email_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "email_changes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"previous_email" text NOT NULL,
	"undo_token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"notice_due_at" timestamp (3) with time zone,
	CONSTRAINT "email_changes_undo_token_hash_key" UNIQUE("undo_token_hash")
);
--> statement-breakpoint
CREATE TABLE "retained_email_hashes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"message_id" uuid,
	"file_name" text NOT NULL,
	"media_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attachments_message_id_key" UNIQUE("message_id")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" text NOT NULL,
	"purpose" "email_code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "collaborations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"task_id" uuid NOT NULL,
	"proposal_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"collaborator_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"status" "collaboration_status" DEFAULT 'active' NOT NULL,
	"title" text NOT NULL,
	"deliverables" text NOT NULL,
	"approach" text NOT NULL,
	"terms" text NOT NULL,
	"due_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"owner_confirmed_at" timestamp (3) with time zone,
	"collaborator_confirmed_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"cancelled_by_id" uuid,
	"cancellation_reason" text,
	"confirmation_reminder_count" integer DEFAULT 0 NOT NULL,
	"review_reminder_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "collaborations_proposal_id_key" UNIQUE("proposal_id"),
	CONSTRAINT "collaborations_conversation_id_key" UNIQUE("conversation_id")
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"collaboration_id" uuid NOT NULL,
	"title" text NOT NULL,
	"due_date" date,
	"done" boolean DEFAULT false NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"collaboration_id" uuid NOT NULL,
	"author_id" uuid,
	"subject_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"comment" text NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"released_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	"hidden_reason" text,
	CONSTRAINT "reviews_collaboration_id_subject_id_key" UNIQUE("collaboration_id","subject_id"),
	CONSTRAINT "reviews_rating_check" CHECK (rating between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "conversation_members" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"other_user_id" uuid NOT NULL,
	"last_read_sequence" integer DEFAULT 0 NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversation_members_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "conversation_kind" NOT NULL,
	"task_id" uuid,
	"direct_key" text,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_direct_key_key" UNIQUE("direct_key")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	"hidden_reason" text,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "messages_conversation_id_sequence_key" UNIQUE("conversation_id","sequence"),
	CONSTRAINT "messages_sender_id_client_id_key" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"task_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_task_id_user_id_key" UNIQUE("task_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "moderation_actions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"moderator_id" uuid NOT NULL,
	"action" "moderation_action_type" NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"target_user_id" uuid,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_attachments" (
	"report_id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "reports_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"reporter_id" uuid NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"target_user_id" uuid,
	"affected_user_id" uuid,
	"reason" "report_reason" NOT NULL,
	"details" text,
	"snapshot" jsonb,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" "connection_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"responded_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"muted_alert_categories" "notification_category"[] DEFAULT '{}' NOT NULL,
	"muted_email_categories" "notification_category"[] DEFAULT '{}' NOT NULL,
	"next_activity_email_at" timestamp (3) with time zone,
	"next_weekly_email_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"ref_id" uuid NOT NULL,
	"actor_id" uuid,
	"task_id" uuid,
	"event_count" integer DEFAULT 1 NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"email_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "education_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"degree" text NOT NULL,
	"institution" text NOT NULL,
	"start_year" integer NOT NULL,
	"end_year" integer
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"venue" text DEFAULT '' NOT NULL,
	"year" integer NOT NULL,
	"doi" text,
	"url" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"task_id" uuid NOT NULL,
	"proposer_id" uuid NOT NULL,
	"approach" text NOT NULL,
	"terms" text DEFAULT '' NOT NULL,
	"estimated_date" date NOT NULL,
	"status" "proposal_status" DEFAULT 'pending' NOT NULL,
	"decline_cause" "decline_cause",
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	"hidden_reason" text
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"task_id" uuid NOT NULL,
	"asker_id" uuid NOT NULL,
	"body" text NOT NULL,
	"answer" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	"hidden_reason" text
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"result" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "search_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"scope" "search_scope" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title_key" text NOT NULL,
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"document_id" uuid NOT NULL,
	"word" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "similar_idea_taps" (
	"task_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_active" boolean NOT NULL,
	"matched_user_id" uuid,
	"conversation_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "similar_idea_taps_task_id_user_id_pk" PRIMARY KEY("task_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "tags_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" "tag_kind" NOT NULL,
	"label" text NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"key" text NOT NULL,
	"alias_keys" text[] DEFAULT '{}' NOT NULL,
	"is_custom" boolean NOT NULL,
	"user_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "tags_kind_key_key" UNIQUE("kind","key")
);
--> statement-breakpoint
CREATE TABLE "saved_tasks" (
	"user_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_tasks_user_id_task_id_pk" PRIMARY KEY("user_id","task_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" "task_type" NOT NULL,
	"objective" text NOT NULL,
	"deliverables" text NOT NULL,
	"field_ids" integer[] DEFAULT '{}' NOT NULL,
	"technique_ids" integer[] DEFAULT '{}' NOT NULL,
	"instrument_ids" integer[] DEFAULT '{}' NOT NULL,
	"tag_ids" integer[] GENERATED ALWAYS AS (field_ids || technique_ids || instrument_ids) STORED NOT NULL,
	"start_date" date NOT NULL,
	"due_date" date NOT NULL,
	"open_to" "task_offer"[] DEFAULT '{}' NOT NULL,
	"work_mode" "work_mode",
	"country" text,
	"status" "task_status" DEFAULT 'open' NOT NULL,
	"proposal_count" integer DEFAULT 0 NOT NULL,
	"similar_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"overdue_reminded_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	"hidden_reason" text,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"email_domain" text,
	"display_name" text DEFAULT '' NOT NULL,
	"career_stage" "career_stage",
	"affiliation" text,
	"bio" text DEFAULT '' NOT NULL,
	"orcid" text,
	"field_ids" integer[] DEFAULT '{}' NOT NULL,
	"method_ids" integer[] DEFAULT '{}' NOT NULL,
	"instrument_ids" integer[] DEFAULT '{}' NOT NULL,
	"tag_ids" integer[] GENERATED ALWAYS AS (field_ids || method_ids || instrument_ids) STORED NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"capabilities" text[] DEFAULT '{}' NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL,
	"completed_count" integer DEFAULT 0 NOT NULL,
	"publication_count" integer DEFAULT 0 NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"following_count" integer DEFAULT 0 NOT NULL,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"profile_completed_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	"hidden_reason" text,
	"suspended_at" timestamp (3) with time zone,
	"suspension_reason" text,
	"deleted_at" timestamp (3) with time zone,
	"is_listed" boolean GENERATED ALWAYS AS (profile_completed_at is not null and hidden_at is null and suspended_at is null and deleted_at is null) STORED NOT NULL
);
--> statement-breakpoint
ALTER TABLE "email_changes" ADD CONSTRAINT "email_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_email_hashes" ADD CONSTRAINT "retained_email_hashes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_proposal_id_proposals_id_fk" FOREIGN KEY ("proposal_id") REFERENCES "public"."proposals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_collaborator_id_users_id_fk" FOREIGN KEY ("collaborator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_cancelled_by_id_users_id_fk" FOREIGN KEY ("cancelled_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_collaboration_id_collaborations_id_fk" FOREIGN KEY ("collaboration_id") REFERENCES "public"."collaborations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_collaboration_id_collaborations_id_fk" FOREIGN KEY ("collaboration_id") REFERENCES "public"."collaborations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_other_user_id_users_id_fk" FOREIGN KEY ("other_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_attachments" ADD CONSTRAINT "report_attachments_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_affected_user_id_users_id_fk" FOREIGN KEY ("affected_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "education_entries" ADD CONSTRAINT "education_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_proposer_id_users_id_fk" FOREIGN KEY ("proposer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_asker_id_users_id_fk" FOREIGN KEY ("asker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "similar_idea_taps" ADD CONSTRAINT "similar_idea_taps_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "similar_idea_taps" ADD CONSTRAINT "similar_idea_taps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "similar_idea_taps" ADD CONSTRAINT "similar_idea_taps_matched_user_id_users_id_fk" FOREIGN KEY ("matched_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "similar_idea_taps" ADD CONSTRAINT "similar_idea_taps_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_tasks" ADD CONSTRAINT "saved_tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_tasks" ADD CONSTRAINT "saved_tasks_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_changes_user_id_index" ON "email_changes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "email_changes_notice_due_at_index" ON "email_changes" USING btree ("notice_due_at") WHERE notice_due_at is not null;--> statement-breakpoint
CREATE INDEX "attachments_conversation_id_index" ON "attachments" USING btree ("conversation_id","created_at","id");--> statement-breakpoint
CREATE INDEX "attachments_uploader_id_index" ON "attachments" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "email_codes_email_hash_index" ON "email_codes" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "collaborations_one_active_key" ON "collaborations" USING btree ("task_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "collaborations_task_id_index" ON "collaborations" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "collaborations_owner_id_index" ON "collaborations" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "collaborations_collaborator_id_index" ON "collaborations" USING btree ("collaborator_id");--> statement-breakpoint
CREATE INDEX "collaborations_completed_at_index" ON "collaborations" USING btree ("completed_at");--> statement-breakpoint
CREATE INDEX "milestones_collaboration_id_index" ON "milestones" USING btree ("collaboration_id");--> statement-breakpoint
CREATE INDEX "reviews_subject_id_index" ON "reviews" USING btree ("subject_id","released_at","id");--> statement-breakpoint
CREATE INDEX "reviews_author_id_index" ON "reviews" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reviews_unreleased_index" ON "reviews" USING btree ("collaboration_id") WHERE released_at is null;--> statement-breakpoint
CREATE INDEX "conversation_members_user_id_index" ON "conversation_members" USING btree ("user_id","last_message_at","conversation_id");--> statement-breakpoint
CREATE INDEX "messages_sender_id_sent_at_index" ON "messages" USING btree ("sender_id","sent_at");--> statement-breakpoint
CREATE INDEX "invitations_user_id_index" ON "invitations" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "moderation_actions_sequence_key" ON "moderation_actions" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "moderation_actions_target_index" ON "moderation_actions" USING btree ("target_type","target_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open_key" ON "reports" USING btree ("reporter_id","target_type","target_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_target_index" ON "reports" USING btree ("target_type","target_id","sequence");--> statement-breakpoint
CREATE INDEX "reports_status_index" ON "reports" USING btree ("status",coalesce(resolved_at, created_at),"id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_user_id_index" ON "reports" USING btree ("target_user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "connections_pair_key" ON "connections" USING btree (least(requester_id, addressee_id),greatest(requester_id, addressee_id));--> statement-breakpoint
CREATE INDEX "connections_requester_id_index" ON "connections" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "connections_addressee_id_index" ON "connections" USING btree ("addressee_id");--> statement-breakpoint
CREATE INDEX "follows_follower_id_index" ON "follows" USING btree ("follower_id","created_at","followee_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_index" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "notification_preferences_next_weekly_email_at_index" ON "notification_preferences" USING btree ("next_weekly_email_at") WHERE next_weekly_email_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_unread_key" ON "notifications" USING btree ("user_id","type","ref_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_user_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_email_due_at_index" ON "notifications" USING btree ("email_due_at") WHERE not read and email_due_at is not null;--> statement-breakpoint
CREATE INDEX "education_entries_user_id_index" ON "education_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "publications_user_id_index" ON "publications" USING btree ("user_id","year","id");--> statement-breakpoint
CREATE UNIQUE INDEX "proposals_one_pending_key" ON "proposals" USING btree ("task_id","proposer_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "proposals_task_id_index" ON "proposals" USING btree ("task_id","created_at","id");--> statement-breakpoint
CREATE INDEX "proposals_task_id_proposer_id_index" ON "proposals" USING btree ("task_id","proposer_id");--> statement-breakpoint
CREATE INDEX "proposals_proposer_id_index" ON "proposals" USING btree ("proposer_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "questions_one_unanswered_key" ON "questions" USING btree ("task_id","asker_id") WHERE answered_at is null;--> statement-breakpoint
CREATE INDEX "questions_task_id_index" ON "questions" USING btree ("task_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_asker_id_index" ON "questions" USING btree ("asker_id");--> statement-breakpoint
CREATE INDEX "search_documents_created_at_index" ON "search_documents" USING btree ("scope","created_at","id");--> statement-breakpoint
CREATE INDEX "search_documents_title_key_index" ON "search_documents" USING btree ("title_key");--> statement-breakpoint
CREATE INDEX "search_documents_tasks_lexemes_index" ON "search_documents" USING gin ("lexemes") WHERE scope = 'tasks';--> statement-breakpoint
CREATE INDEX "search_documents_researchers_lexemes_index" ON "search_documents" USING gin ("lexemes") WHERE scope = 'researchers';--> statement-breakpoint
CREATE INDEX "search_words_document_id_index" ON "search_words" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "search_words_word_index" ON "search_words" USING btree ("word");--> statement-breakpoint
CREATE INDEX "search_words_trigram_index" ON "search_words" USING gist ("word" gist_trgm_ops) WHERE word <> '';--> statement-breakpoint
CREATE INDEX "similar_idea_taps_user_id_index" ON "similar_idea_taps" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tags_alias_keys_index" ON "tags" USING gin ("alias_keys");--> statement-breakpoint
CREATE INDEX "tasks_owner_id_index" ON "tasks" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tasks_open_created_at_index" ON "tasks" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "tasks_feed_index" ON "tasks" USING btree ("created_at","id","owner_id","field_ids","technique_ids","instrument_ids","tag_ids") WHERE status = 'open' and hidden_at is null and deleted_at is null;--> statement-breakpoint
CREATE INDEX "tasks_open_tag_ids_index" ON "tasks" USING gin ("tag_ids" gin__int_ops) WHERE status = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_key" ON "users" USING btree ("email") WHERE email is not null;--> statement-breakpoint
CREATE INDEX "users_moderator_index" ON "users" USING btree ("id") WHERE is_moderator;--> statement-breakpoint
CREATE INDEX "users_unlisted_index" ON "users" USING btree ("id") WHERE not is_listed;--> statement-breakpoint
CREATE INDEX "users_tag_ids_index" ON "users" USING gin ("tag_ids" gin__int_ops) WHERE is_listed;