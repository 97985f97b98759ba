CREATE TYPE "public"."amendment_status" AS ENUM('pending', 'accepted', 'declined', 'withdrawn', 'lapsed');--> statement-breakpoint
ALTER TYPE "public"."moderation_action_type" ADD VALUE 'close_as_delivered';--> statement-breakpoint
ALTER TYPE "public"."report_reason" ADD VALUE 'false_or_retaliatory' BEFORE 'other';--> statement-breakpoint
ALTER TYPE "public"."report_reason" ADD VALUE 'unconfirmed_delivery';--> statement-breakpoint
ALTER TYPE "public"."report_target_type" ADD VALUE 'amendment';--> statement-breakpoint
ALTER TYPE "public"."report_target_type" ADD VALUE 'review_reply';--> statement-breakpoint
ALTER TYPE "public"."report_target_type" ADD VALUE 'collaboration';--> statement-breakpoint
CREATE TABLE "amendments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "amendments_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"collaboration_id" uuid NOT NULL,
	"proposer_id" uuid NOT NULL,
	"status" "amendment_status" DEFAULT 'pending' NOT NULL,
	"terms" text,
	"deliverables" text,
	"due_date" date,
	"contribution_roles" "contribution_role"[],
	"previous_terms" text NOT NULL,
	"previous_deliverables" text NOT NULL,
	"previous_due_date" date NOT NULL,
	"previous_contribution_roles" "contribution_role"[] DEFAULT '{}' NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	"hidden_reason" text
);
--> statement-breakpoint
CREATE TABLE "review_replies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	"hidden_reason" text
);
--> statement-breakpoint
ALTER TABLE "collaborations" ADD COLUMN "escalation_id" uuid;--> statement-breakpoint
ALTER TABLE "collaborations" ADD COLUMN "delivered_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "collaborations" ADD COLUMN "confirmation_reminded_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "statement" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "statement_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "amendments" ADD CONSTRAINT "amendments_collaboration_id_collaborations_id_fk" FOREIGN KEY ("collaboration_id") REFERENCES "public"."collaborations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amendments" ADD CONSTRAINT "amendments_proposer_id_users_id_fk" FOREIGN KEY ("proposer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_replies" ADD CONSTRAINT "review_replies_id_reviews_id_fk" FOREIGN KEY ("id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_replies" ADD CONSTRAINT "review_replies_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "amendments_one_pending_key" ON "amendments" USING btree ("collaboration_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "amendments_collaboration_id_index" ON "amendments" USING btree ("collaboration_id","sequence");--> statement-breakpoint
CREATE INDEX "amendments_proposer_id_index" ON "amendments" USING btree ("proposer_id");--> statement-breakpoint
CREATE INDEX "review_replies_author_id_index" ON "review_replies" USING btree ("author_id");--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_escalation_id_reports_id_fk" FOREIGN KEY ("escalation_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- Until now, only its notification recorded the time of a reminder.
UPDATE "collaborations" SET "confirmation_reminded_at" = (
	SELECT max("created_at") FROM "notifications"
	WHERE "type" = 'confirmation_needed' AND "ref_id" = "collaborations"."id"
) WHERE "confirmation_reminder_count" > 0;
