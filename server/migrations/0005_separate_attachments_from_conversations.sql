CREATE TABLE "conversation_attachments" (
	"attachment_id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"message_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversation_attachments_message_id_key" UNIQUE("message_id")
);
--> statement-breakpoint
ALTER TABLE "attachments" DROP CONSTRAINT "attachments_message_id_key";--> statement-breakpoint
ALTER TABLE "attachments" DROP CONSTRAINT "attachments_conversation_id_conversations_id_fk";
--> statement-breakpoint
ALTER TABLE "attachments" DROP CONSTRAINT "attachments_message_id_messages_id_fk";
--> statement-breakpoint
DROP INDEX "attachments_conversation_id_index";--> statement-breakpoint
ALTER TABLE "conversation_attachments" ADD CONSTRAINT "conversation_attachments_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_attachments" ADD CONSTRAINT "conversation_attachments_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_attachments" ADD CONSTRAINT "conversation_attachments_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "conversation_attachments_conversation_id_index" ON "conversation_attachments" USING btree ("conversation_id","created_at","attachment_id");--> statement-breakpoint
INSERT INTO "conversation_attachments" ("attachment_id", "conversation_id", "message_id", "created_at")
SELECT "id", "conversation_id", "message_id", "created_at" FROM "attachments";--> statement-breakpoint
ALTER TABLE "attachments" DROP COLUMN "conversation_id";--> statement-breakpoint
ALTER TABLE "attachments" DROP COLUMN "message_id";