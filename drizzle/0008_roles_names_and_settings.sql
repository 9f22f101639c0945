CREATE TABLE "email_choices" (
	"user_id" integer PRIMARY KEY NOT NULL,
	"enabled" boolean NOT NULL,
	"app_url" text NOT NULL,
	"unsubscribe_key" text NOT NULL,
	CONSTRAINT "email_choices_unsubscribeKey_unique" UNIQUE("unsubscribe_key")
);
--> statement-breakpoint
CREATE TABLE "game_settings" (
	"name" text PRIMARY KEY NOT NULL,
	"stored" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hidden_players" (
	"user_id" integer NOT NULL,
	"hidden_id" integer NOT NULL,
	CONSTRAINT "hidden_players_user_id_hidden_id_pk" PRIMARY KEY("user_id","hidden_id")
);
--> statement-breakpoint
CREATE TABLE "name_reports" (
	"reporter_id" integer NOT NULL,
	"player_id" integer,
	"league_id" integer,
	"name" text NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "name_reports_once" UNIQUE NULLS NOT DISTINCT("player_id","league_id","name","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "organiser_links" (
	"key_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "read" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "email_due_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "email_tries" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "name_key" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "name_chosen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "organiser" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "banned_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "email_choices" ADD CONSTRAINT "email_choices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_players" ADD CONSTRAINT "hidden_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_players" ADD CONSTRAINT "hidden_players_hidden_id_users_id_fk" FOREIGN KEY ("hidden_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_league_id_leagues_id_fk" FOREIGN KEY ("league_id") REFERENCES "public"."leagues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hidden_players_hidden_id_index" ON "hidden_players" USING btree ("hidden_id");--> statement-breakpoint
CREATE INDEX "name_reports_reporter_id_index" ON "name_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "name_reports_league_id_index" ON "name_reports" USING btree ("league_id");--> statement-breakpoint
CREATE INDEX "announcements_created_at_index" ON "announcements" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_to_email" ON "notifications" USING btree ("email_due_at") WHERE "notifications"."email_due_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_name_key_index" ON "users" USING btree ("name_key");--> statement-breakpoint
CREATE INDEX "users_organisers" ON "users" USING btree ("id") WHERE "users"."organiser";--> statement-breakpoint
UPDATE "notifications" SET "read" = true;--> statement-breakpoint
UPDATE "users" SET "name_chosen" = true WHERE "display_name" !~ '^(Player|Jugador|Joueur|Spieler|Giocatore|Jogador|Игрок|Oyuncu|لاعب|खिलाड़ी|プレイヤー|플레이어|玩家) ?[0-9٠-٩]+$';
