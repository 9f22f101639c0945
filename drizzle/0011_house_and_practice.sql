CREATE TABLE "house_rounds" (
	"weekend_start" date PRIMARY KEY NOT NULL,
	"forecasts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "practice_days" (
	"date" date PRIMARY KEY NOT NULL,
	"weekend_start" date NOT NULL
);
