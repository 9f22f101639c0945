CREATE TABLE "import_steps" (
	"position" integer PRIMARY KEY NOT NULL,
	"is_last" boolean NOT NULL,
	"changes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "previous_charts" (
	"market" text NOT NULL,
	"weekend_start" date NOT NULL,
	"final" boolean NOT NULL,
	"published_at" timestamp with time zone,
	"rows" jsonb NOT NULL,
	CONSTRAINT "previous_charts_market_weekend_start_pk" PRIMARY KEY("market","weekend_start")
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text COLLATE "C" NOT NULL,
	"standing" integer NOT NULL,
	"title_id" integer NOT NULL,
	"year" integer,
	"words" text NOT NULL,
	CONSTRAINT "search_words_word_standing_title_id_pk" PRIMARY KEY("word","standing","title_id")
);
--> statement-breakpoint
CREATE TABLE "lapsed_offers" (
	"region" text NOT NULL,
	"title_id" integer NOT NULL,
	"service" text NOT NULL,
	"type" text NOT NULL,
	"lapsed_on" date NOT NULL,
	CONSTRAINT "lapsed_offers_region_title_id_service_type_pk" PRIMARY KEY("region","title_id","service","type")
);
--> statement-breakpoint
DROP INDEX "titles_name_trigrams";--> statement-breakpoint
DROP INDEX "translations_name_trigrams";--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "published_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "episodes" ADD COLUMN "feed_values" jsonb;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "imdb_id" text;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "tvdb_id" text;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "tmdb_id" text;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "standing" integer;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "year_is_derived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "budget" bigint;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "certificate" text;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "series" text;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "votes" integer;--> statement-breakpoint
ALTER TABLE "titles" ADD COLUMN "feed_values" jsonb;--> statement-breakpoint
ALTER TABLE "lapsed_offers" ADD CONSTRAINT "lapsed_offers_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "search_words_standing_title_id_index" ON "search_words" USING btree ("standing","title_id");--> statement-breakpoint
CREATE INDEX "titles_unindexed" ON "titles" USING btree ("id") WHERE "titles"."standing" is null;--> statement-breakpoint
CREATE INDEX "titles_imdb_id_index" ON "titles" USING btree ("imdb_id") WHERE "titles"."imdb_id" is not null;--> statement-breakpoint
CREATE INDEX "titles_tvdb_id_index" ON "titles" USING btree ("tvdb_id") WHERE "titles"."tvdb_id" is not null;--> statement-breakpoint
CREATE INDEX "titles_tmdb_id_index" ON "titles" USING btree ("tmdb_id") WHERE "titles"."tmdb_id" is not null;--> statement-breakpoint
CREATE INDEX "titles_merged_into_index" ON "titles" USING btree ("merged_into") WHERE "titles"."merged_into" is not null;--> statement-breakpoint
CREATE INDEX "translations_folded_name_index" ON "translations" USING btree ("folded_name");--> statement-breakpoint
UPDATE "titles" SET "charted_year" = run.year
FROM (
	SELECT "title_id", min(extract(year FROM "weekend_start" - 7 * (least(coalesce("week_no", 1), 5000) - 1)))::int AS year
	FROM "chart_rows" GROUP BY "title_id"
) run
WHERE run."title_id" = "titles"."id";--> statement-breakpoint
UPDATE "titles" SET "year" = derived.year, "year_is_derived" = true
FROM (
	SELECT "id", coalesce(
		least(extract(year FROM "release_date")::int, "charted_year"),
		(SELECT min("year") FROM "seasons" WHERE "show_id" = "titles"."id" AND "number" > 0)
	) AS year
	FROM "titles" WHERE "year" IS NULL AND "kind" <> 'person'
) derived
WHERE derived."id" = "titles"."id" AND derived.year IS NOT NULL;--> statement-breakpoint
UPDATE "theaters" SET "folded_city" = translate(
	replace(replace(replace(replace("folded_city", 'œ', 'oe'), 'æ', 'ae'), 'ß', 'ss'), 'þ', 'th'),
	'łøıđðħςァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ', 'loiddhσぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖ'
)
WHERE "folded_city" ~ '[^a-z0-9]';
