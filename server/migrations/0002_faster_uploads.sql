ALTER TABLE "attempts" DROP CONSTRAINT "attempts_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "review_cards" DROP CONSTRAINT "review_cards_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "seen_items" DROP CONSTRAINT "seen_items_user_id_users_id_fk";
--> statement-breakpoint
-- Every upload rewrites a summary of 2 to 6 kB. This keeps it uncompressed, with room in its page.
ALTER TABLE "exam_progress" SET (toast_tuple_target = 8160, fillfactor = 50);
