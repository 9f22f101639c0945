import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Client } from "pg";

export const onPostgres = process.env.TEST_ENGINE === "postgres";

export async function administer(statement: string): Promise<void> {
  const client = new Client(process.env.DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for a store of its own. On PostgreSQL that is a new database, so the one in DATABASE_URL is never touched. */
export async function scratchStore(postgres = onPostgres) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "boxoffice-"));
  const name = `scratch_${randomUUID().replaceAll("-", "")}`;
  if (postgres) await administer(`create database ${name}`);
  const url = postgres ? Object.assign(new URL(process.env.DATABASE_URL ?? ""), { pathname: name }).href : "";
  return {
    env: {
      DATA_DIR: folder,
      DATABASE_URL: url,
      PORT: "0",
      ADMIN_TOKEN: "admin",
      RATE_LIMIT_PER_MINUTE: "0",
      FETCH_MEDIA: "false",
      LOG_LEVEL: "silent",
    },
    async remove() {
      if (postgres) await administer(`drop database ${name} with (force)`);
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
