DROP INDEX "review_cards_user_id_exam_id_version_index";--> statement-breakpoint
DROP INDEX "seen_items_user_id_exam_id_version_index";--> statement-breakpoint
DROP INDEX "study_days_user_id_exam_id_version_index";--> statement-breakpoint
CREATE INDEX "review_cards_user_id_exam_id_version_index" ON "review_cards" USING btree ("user_id","exam_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "seen_items_user_id_exam_id_version_index" ON "seen_items" USING btree ("user_id","exam_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "study_days_user_id_exam_id_version_index" ON "study_days" USING btree ("user_id","exam_id","version") WHERE version > 0;