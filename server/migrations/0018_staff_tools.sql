ALTER TYPE "public"."moderation_action_type" ADD VALUE 'merge_tag';--> statement-breakpoint
ALTER TYPE "public"."moderation_action_type" ADD VALUE 'rename_tag';--> statement-breakpoint
ALTER TYPE "public"."moderation_action_type" ADD VALUE 'remove_tag';--> statement-breakpoint
ALTER TYPE "public"."report_reason" ADD VALUE 'found_by_staff';--> statement-breakpoint
ALTER TYPE "public"."report_target_type" ADD VALUE 'answer';--> statement-breakpoint
ALTER TABLE "moderation_actions" ALTER COLUMN "target_type" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "moderation_actions" ALTER COLUMN "target_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD COLUMN "tag_label" text;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD COLUMN "new_tag_label" text;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD COLUMN "notice_due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "answer_hidden_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "answer_hidden_reason" text;--> statement-breakpoint
ALTER TABLE "tags" ADD COLUMN "staff_aliases" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "moderation_actions_notice_index" ON "moderation_actions" USING btree ("notice_due_at") WHERE notice_due_at is not null;