CREATE TABLE "sync_usage" (
	"user_id" integer NOT NULL,
	"collection" text NOT NULL,
	"records" integer NOT NULL,
	"bytes" bigint NOT NULL,
	"bytes_with_deleted" bigint NOT NULL,
	CONSTRAINT "sync_usage_user_id_collection_pk" PRIMARY KEY("user_id","collection")
);
--> statement-breakpoint
ALTER TABLE "sync_counters" ADD COLUMN "restored_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD COLUMN "purged_before_restore" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_records" ADD COLUMN "bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_usage" ADD CONSTRAINT "sync_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "clamped_edits_age" ON "clamped_edits" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sync_records_tombstones" ON "sync_records" USING btree ("deleted_at") WHERE "sync_records"."deleted_at" is not null;--> statement-breakpoint
UPDATE "sync_records" SET
  "record" = CASE "collection"
    WHEN 'watchlist-items' THEN '{"stopped": false}'::jsonb || "record"
    WHEN 'watched-episodes' THEN '{"watchedAt": null}'::jsonb || "record"
    ELSE "record" END,
  "bytes" = octet_length("record"::text);--> statement-breakpoint
INSERT INTO "sync_usage" ("user_id", "collection", "records", "bytes", "bytes_with_deleted")
SELECT "user_id", "collection", count(*) FILTER (WHERE "deleted_at" IS NULL),
  coalesce(sum("bytes") FILTER (WHERE "deleted_at" IS NULL), 0), sum("bytes")
FROM "sync_records" GROUP BY "user_id", "collection";
