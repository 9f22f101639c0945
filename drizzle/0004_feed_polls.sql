CREATE TABLE "feed_polls" (
	"name" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"next_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"error" text,
	"imported_at" timestamp with time zone,
	"etag" text,
	"last_modified" text,
	"content_digest" text,
	"ends_in_line_break" boolean DEFAULT false NOT NULL
);
