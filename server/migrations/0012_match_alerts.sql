-- The type is replaced, because a value from ADD VALUE cannot be used in the same transaction.
ALTER TYPE "notification_category" RENAME TO "previous_notification_category";--> statement-breakpoint
CREATE TYPE "notification_category" AS ENUM('proposals', 'tasks', 'matching_tasks', 'messages', 'similar_ideas', 'collaborations', 'reviews', 'network', 'moderation');--> statement-breakpoint
ALTER TABLE "notification_preferences"
	ALTER COLUMN "muted_alert_categories" DROP DEFAULT,
	ALTER COLUMN "muted_alert_categories" TYPE "notification_category"[] USING "muted_alert_categories"::text[]::"notification_category"[],
	ALTER COLUMN "muted_alert_categories" SET DEFAULT '{}',
	ALTER COLUMN "muted_email_categories" DROP DEFAULT,
	ALTER COLUMN "muted_email_categories" TYPE "notification_category"[] USING "muted_email_categories"::text[]::"notification_category"[],
	ALTER COLUMN "muted_email_categories" SET DEFAULT '{}';--> statement-breakpoint
-- A user who turned off the email of every category gets none of the new one.
UPDATE "notification_preferences" SET "muted_email_categories" = enum_range(NULL::"notification_category")
WHERE "muted_email_categories"::text[] @> enum_range(NULL::"previous_notification_category")::text[];--> statement-breakpoint
DROP TYPE "previous_notification_category";--> statement-breakpoint
CREATE TABLE "match_alerts" (
	"task_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "match_alerts_task_id_user_id_pk" PRIMARY KEY("task_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD COLUMN "open_to" "task_offer"[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD COLUMN "next_match_email_at" timestamp (3) with time zone;--> statement-breakpoint
-- Existing tasks cause no alerts.
ALTER TABLE "tasks" ADD COLUMN "is_alert_due" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ALTER COLUMN "is_alert_due" SET DEFAULT true;--> statement-breakpoint
ALTER TABLE "match_alerts" ADD CONSTRAINT "match_alerts_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_alerts" ADD CONSTRAINT "match_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "match_alerts_user_id_index" ON "match_alerts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "tasks_alert_due_index" ON "tasks" USING btree ("created_at") WHERE is_alert_due and status = 'open' and visibility <> 'invited';