ALTER TABLE "users" ADD COLUMN "mailbox" text;--> statement-breakpoint
CREATE INDEX "users_mailboxes" ON "users" USING btree ("mailbox") WHERE "users"."mailbox" is not null and "users"."banned_at" is null;--> statement-breakpoint
UPDATE "users" SET "mailbox" = CASE
  WHEN split_part("email", '@', 2) IN ('gmail.com', 'googlemail.com')
  THEN replace(split_part(split_part("email", '@', 1), '+', 1), '.', '') || '@gmail.com'
  ELSE split_part(split_part("email", '@', 1), '+', 1) || '@' || split_part("email", '@', 2) END
WHERE "email" IS NOT NULL;
