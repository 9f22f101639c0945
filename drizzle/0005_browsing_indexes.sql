CREATE OR REPLACE FUNCTION lower_each(words text[]) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 5 RETURN lower(words::text)::text[];--> statement-breakpoint
DROP INDEX "offers_region_service_index";--> statement-breakpoint
DROP INDEX "ratings_audience_index";--> statement-breakpoint
DROP INDEX "theaters_lat_index";--> statement-breakpoint
CREATE INDEX "titles_kind_id_index" ON "titles" USING btree ("kind","id");--> statement-breakpoint
CREATE INDEX "titles_genres" ON "titles" USING gin (lower_each("genres"));--> statement-breakpoint
CREATE INDEX "offers_region_type_service_index" ON "offers" USING btree ("region","type","service");--> statement-breakpoint
CREATE INDEX "ratings_audience_title_id_index" ON "ratings" USING btree ("audience","title_id");--> statement-breakpoint
CREATE INDEX "theaters_lat_lng_index" ON "theaters" USING btree ("lat","lng");