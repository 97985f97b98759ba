CREATE TABLE "word_forms" (
	"fragment" text PRIMARY KEY NOT NULL,
	"replacement" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tags" ADD COLUMN "folded_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "tags_vocabulary_keys_index" ON "tags" USING gin ((alias_keys || key)) WHERE not is_custom;