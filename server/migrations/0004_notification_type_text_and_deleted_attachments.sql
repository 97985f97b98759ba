ALTER TABLE "notifications" ALTER COLUMN "type" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "is_attachment_deleted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
DROP TYPE "public"."notification_type";--> statement-breakpoint
-- Only a message with a file can have been sent without text.
UPDATE "messages" SET "is_attachment_deleted" = true
WHERE "body" = '' AND "deleted_at" IS NULL
  AND NOT EXISTS (SELECT FROM "attachments" WHERE "attachments"."message_id" = "messages"."id");
