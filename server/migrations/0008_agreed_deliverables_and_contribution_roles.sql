CREATE TYPE "public"."contribution_role" AS ENUM('conceptualization', 'data_curation', 'formal_analysis', 'funding_acquisition', 'investigation', 'methodology', 'project_administration', 'resources', 'software', 'supervision', 'validation', 'visualization', 'writing_original_draft', 'writing_review_editing');--> statement-breakpoint
ALTER TABLE "collaborations" ADD COLUMN "contribution_roles" "contribution_role"[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "deliverables" text;--> statement-breakpoint
-- An accepted proposal takes the agreed deliverables, and any other the task's current ones.
-- Those of a deleted task stay erased.
UPDATE "proposals" SET "deliverables" = coalesce(
  (SELECT "deliverables" FROM "collaborations"
    WHERE "proposal_id" = "proposals"."id" AND "tasks"."deleted_at" IS NULL),
  "tasks"."deliverables")
FROM "tasks" WHERE "tasks"."id" = "proposals"."task_id";--> statement-breakpoint
ALTER TABLE "proposals" ALTER COLUMN "deliverables" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "contribution_roles" "contribution_role"[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
-- The proposal of a cancelled collaboration no longer counts.
UPDATE "tasks" SET "proposal_count" = "proposal_count" - "cancelled"."row_count"
FROM (
  SELECT "proposals"."task_id", count(*) AS "row_count"
  FROM "proposals" JOIN "collaborations" ON "collaborations"."proposal_id" = "proposals"."id"
  WHERE "proposals"."status" = 'accepted' AND "collaborations"."status" = 'cancelled'
  GROUP BY "proposals"."task_id"
) "cancelled"
WHERE "cancelled"."task_id" = "tasks"."id";
