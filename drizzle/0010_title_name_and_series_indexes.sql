DROP INDEX "titles_name_prefix";--> statement-breakpoint
CREATE INDEX "titles_by_name" ON "titles" USING btree ("folded_name" text_pattern_ops,"standing");--> statement-breakpoint
CREATE INDEX "titles_series_index" ON "titles" USING btree ("series") WHERE "titles"."series" is not null;