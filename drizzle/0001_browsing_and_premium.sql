CREATE TABLE "awards" (
	"title_id" integer NOT NULL,
	"position" integer NOT NULL,
	"award" text NOT NULL,
	"category" text,
	"year" integer,
	"won" boolean NOT NULL,
	CONSTRAINT "awards_title_id_position_pk" PRIMARY KEY("title_id","position")
);
--> statement-breakpoint
CREATE TABLE "credits" (
	"title_id" integer NOT NULL,
	"position" integer NOT NULL,
	"person_id" integer NOT NULL,
	"department" text NOT NULL,
	"role" text,
	CONSTRAINT "credits_title_id_position_pk" PRIMARY KEY("title_id","position")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"title_id" integer NOT NULL,
	"position" integer NOT NULL,
	"region" text NOT NULL,
	"service" text NOT NULL,
	"type" text NOT NULL,
	"url" text NOT NULL,
	"app_url" text,
	CONSTRAINT "offers_title_id_position_pk" PRIMARY KEY("title_id","position")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"title_id" integer NOT NULL,
	"position" integer NOT NULL,
	"critic_a" text,
	"critic_b" integer,
	"critic_c" integer,
	"critic_a_name" text,
	"critic_b_name" text,
	"critic_c_name" text,
	"audience" double precision,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ratings_title_id_pk" PRIMARY KEY("title_id")
);
--> statement-breakpoint
CREATE TABLE "releases" (
	"title_id" integer NOT NULL,
	"position" integer NOT NULL,
	"country" text NOT NULL,
	"date" date NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "releases_title_id_position_pk" PRIMARY KEY("title_id","position")
);
--> statement-breakpoint
CREATE TABLE "theaters" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text,
	"city" text,
	"folded_city" text
);
--> statement-breakpoint
CREATE TABLE "translations" (
	"title_id" integer NOT NULL,
	"position" integer NOT NULL,
	"language" text NOT NULL,
	"name" text,
	"folded_name" text,
	"overview" text,
	CONSTRAINT "translations_title_id_language_pk" PRIMARY KEY("title_id","language")
);
--> statement-breakpoint
CREATE TABLE "trending" (
	"title_id" integer NOT NULL,
	"position" integer NOT NULL,
	"region" text NOT NULL,
	CONSTRAINT "trending_region_position_pk" PRIMARY KEY("region","position")
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"title_id" integer NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "videos_title_id_position_pk" PRIMARY KEY("title_id","position")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "premium_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "awards" ADD CONSTRAINT "awards_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credits" ADD CONSTRAINT "credits_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credits" ADD CONSTRAINT "credits_person_id_titles_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "releases" ADD CONSTRAINT "releases_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "translations" ADD CONSTRAINT "translations_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trending" ADD CONSTRAINT "trending_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credits_person_id_index" ON "credits" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "offers_region_service_index" ON "offers" USING btree ("region","service");--> statement-breakpoint
CREATE INDEX "ratings_audience_index" ON "ratings" USING btree ("audience");--> statement-breakpoint
CREATE INDEX "theaters_lat_index" ON "theaters" USING btree ("lat");--> statement-breakpoint
CREATE INDEX "theaters_folded_city_index" ON "theaters" USING btree ("folded_city");--> statement-breakpoint
CREATE INDEX "translations_name_trigrams" ON "translations" USING gin ("folded_name" gin_trgm_ops);