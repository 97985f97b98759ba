CREATE TABLE "proposal_attachments" (
	"proposal_id" uuid NOT NULL,
	"attachment_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "proposal_attachments_proposal_id_attachment_id_pk" PRIMARY KEY("proposal_id","attachment_id")
);
--> statement-breakpoint
CREATE TABLE "task_attachments" (
	"task_id" uuid NOT NULL,
	"attachment_id" uuid NOT NULL,
	"is_private" boolean NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "task_attachments_task_id_attachment_id_pk" PRIMARY KEY("task_id","attachment_id")
);
--> statement-breakpoint
ALTER TABLE "report_attachments" DROP CONSTRAINT "report_attachments_pkey";--> statement-breakpoint
ALTER TABLE "report_attachments" ADD COLUMN "file_index" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "report_attachments" ADD CONSTRAINT "report_attachments_report_id_file_index_pk" PRIMARY KEY("report_id","file_index");--> statement-breakpoint
ALTER TABLE "proposal_attachments" ADD CONSTRAINT "proposal_attachments_proposal_id_proposals_id_fk" FOREIGN KEY ("proposal_id") REFERENCES "public"."proposals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposal_attachments" ADD CONSTRAINT "proposal_attachments_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_attachments" ADD CONSTRAINT "task_attachments_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_attachments" ADD CONSTRAINT "task_attachments_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "proposal_attachments_attachment_id_index" ON "proposal_attachments" USING btree ("attachment_id");--> statement-breakpoint
CREATE INDEX "task_attachments_attachment_id_index" ON "task_attachments" USING btree ("attachment_id");
