DROP INDEX "notifications_unread_ref_id_index";--> statement-breakpoint
CREATE INDEX "notifications_ref_id_index" ON "notifications" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "tags_public_index" ON "tags" USING btree ("kind") WHERE (not is_custom or user_count >= 3);--> statement-breakpoint
CREATE INDEX "tasks_not_open_tag_ids_index" ON "tasks" USING gin ("tag_ids" gin__int_ops) WHERE status <> 'open';--> statement-breakpoint
CREATE INDEX "users_created_at_index" ON "users" USING btree ("created_at");