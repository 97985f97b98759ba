ALTER TABLE "attachments" ADD COLUMN "is_claimed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "attachments" SET "is_claimed" = true
WHERE "id" IN (SELECT "attachment_id" FROM "conversation_attachments" WHERE "message_id" IS NOT NULL);
