CREATE TABLE "puzzles" (
	"date" date PRIMARY KEY NOT NULL,
	"title_id" integer NOT NULL,
	"poster" text NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "puzzles" ADD CONSTRAINT "puzzles_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;