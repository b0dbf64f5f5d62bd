ALTER TABLE "attempts" DROP CONSTRAINT "attempts_item_revision_fk";
