CREATE TYPE "public"."task_visibility" AS ENUM('members', 'link', 'invited');--> statement-breakpoint
CREATE TABLE "detail_grants" (
	"task_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "detail_grants_task_id_user_id_pk" PRIMARY KEY("task_id","user_id")
);
--> statement-breakpoint
DROP INDEX "tasks_feed_index";--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "visibility" "task_visibility" DEFAULT 'members' NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "private_details" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "next_task_id" uuid;--> statement-breakpoint
ALTER TABLE "detail_grants" ADD CONSTRAINT "detail_grants_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "detail_grants" ADD CONSTRAINT "detail_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "detail_grants_user_id_index" ON "detail_grants" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_next_task_id_tasks_id_fk" FOREIGN KEY ("next_task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tasks_next_task_id_index" ON "tasks" USING btree ("next_task_id") WHERE next_task_id is not null;--> statement-breakpoint
CREATE INDEX "tasks_feed_index" ON "tasks" USING btree ("created_at","id","owner_id","field_ids","technique_ids","instrument_ids","tag_ids","visibility") WHERE status = 'open' and hidden_at is null and deleted_at is null;