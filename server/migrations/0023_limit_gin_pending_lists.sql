ALTER INDEX "search_documents_tasks_lexemes_index" SET (gin_pending_list_limit = 512);--> statement-breakpoint
ALTER INDEX "search_documents_researchers_lexemes_index" SET (gin_pending_list_limit = 512);--> statement-breakpoint
ALTER INDEX "search_documents_offerings_lexemes_index" SET (gin_pending_list_limit = 512);--> statement-breakpoint
ALTER INDEX "tasks_open_tag_ids_index" SET (gin_pending_list_limit = 64);
