CREATE TABLE "confirmed_grosses" (
	"weekend_start" date NOT NULL,
	"title_id" integer NOT NULL,
	"gross_usd" bigint NOT NULL,
	CONSTRAINT "confirmed_grosses_weekend_start_title_id_gross_usd_pk" PRIMARY KEY("weekend_start","title_id","gross_usd")
);
--> statement-breakpoint
CREATE TABLE "holdover_rounds" (
	"weekend_start" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "closed_rounds" ADD COLUMN "estimates" jsonb;--> statement-breakpoint
ALTER TABLE "closed_rounds" ADD COLUMN "held" jsonb;--> statement-breakpoint
ALTER TABLE "leagues" ADD COLUMN "season" jsonb;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD COLUMN "as_holdover" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "confirmed_grosses" ADD CONSTRAINT "confirmed_grosses_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- A season's board is now named after the last weekend that it sums.
UPDATE "boards" season SET "period" = season."period" || '/' || latest.weekend
FROM (
	SELECT to_char("period"::date, 'YYYY-"Q"Q') AS season, max("period") AS weekend
	FROM "boards" WHERE "live" AND NOT "provisional" AND "period" NOT LIKE '%Q%' GROUP BY 1
) latest
WHERE season."live" AND season."period" = latest.season;
