ALTER TYPE "public"."report_reason" ADD VALUE 'profile_corrected';--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "blocked_name" text;--> statement-breakpoint
UPDATE "blocks" SET "blocked_name" = "users"."display_name" FROM "users" WHERE "users"."id" = "blocks"."blocked_id";
