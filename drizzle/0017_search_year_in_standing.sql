ALTER TABLE "search_words" DROP COLUMN "year";--> statement-breakpoint
DELETE FROM "search_words";--> statement-breakpoint
UPDATE "titles" SET "standing" = NULL WHERE "standing" IS NOT NULL;
