import { pipeline as connect, type Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import splitLines from "split2";
import { z } from "zod";
import type { Answer } from "@/shared/contracts";
import { changeContentAlone, signal, type Context } from "@/server/base/context";
import type { Database } from "@/server/base/db/store";
import { loggable, Refusal } from "@/server/base/errors";
import type { Stream } from "@/server/base/http/route";
import { noteRestore } from "@/server/members/sync/service";
import * as queries from "./queries";
import { spooled } from "./spool";

const FORMAT = "boxoffice-backup";
const CHUNK_BYTES = 1024 * 1024;
const MAX_LINE = 400 * CHUNK_BYTES;
const BATCH = /^\{"table":"(\w+)","rows":(.*)\}$/s;
/** A server writes these by itself, so they do not keep a store from counting as empty. */
const HOUSEKEEPING = ["feed_polls", "sign_in_codes", "announcements", "organiser_links", "office_changes"];

/** A backup is gzipped JSON Lines: this, and then batches of rows. */
const heading = z.object({
  format: z.literal(FORMAT),
  createdAt: z.string(),
  /** How many migrations the store had had, which fixes the shape of its rows. */
  migrations: z.int().min(1),
  sequences: z.record(z.string(), z.int()),
});

type Heading = z.infer<typeof heading>;

async function* linesOf(db: Database, createdAt: string): AsyncGenerator<string> {
  const sequences = await queries.sequences(db);
  yield `${JSON.stringify({ format: FORMAT, createdAt, migrations: queries.migrations().length, sequences } satisfies Heading)}\n`;
  for (const table of await queries.ourTables(db))
    for await (const rows of queries.batchesOf(db, table)) yield `{"table":"${table}","rows":[${rows.join()}]}\n`;
}

export async function backUp(ctx: Context): Promise<Stream> {
  const { body, bytes } = await spooled((file) =>
    ctx.store.inSnapshot((db) => pipeline(linesOf(db, ctx.now().toISOString()), createGzip({ level: 3 }), file)),
  );
  const headers = { "content-type": "application/gzip", "content-length": String(bytes), "cache-control": "no-store" };
  return { status: 200, headers, body };
}

const notRestored = (cause: string): Refusal => new Refusal("invalid", `Nothing was restored. ${cause}`);
const NOT_A_BACKUP = "The file is not a boxoffice backup, or is damaged or cut off.";

async function* unpacked(file: Readable): AsyncGenerator<string, undefined> {
  try {
    // Errors reach the reader through the last stream.
    yield* connect(
      file,
      createGunzip({ chunkSize: CHUNK_BYTES }),
      splitLines({ maxLength: MAX_LINE }),
      () => undefined,
    );
  } catch {
    throw notRestored(NOT_A_BACKUP);
  }
}

function headingOf(line = ""): Heading {
  try {
    return heading.parse(JSON.parse(line));
  } catch {
    throw notRestored(NOT_A_BACKUP);
  }
}

async function loadBatches(db: Database, lines: AsyncIterable<string>): Promise<number> {
  const suspended = new Map<string, string[]>();
  let rows = 0;
  for await (const line of lines) {
    const [, table, batch] = BATCH.exec(line) ?? [];
    if (!table || !batch) throw notRestored(NOT_A_BACKUP);
    if (!suspended.has(table)) suspended.set(table, await queries.suspendKeysAndIndexes(db, table));
    rows += await queries.insertRows(db, table, batch);
  }
  await queries.runAll(db, [...suspended.values()].flat());
  return rows;
}

/** The tables are rebuilt as the backup knew them, filled, and then migrated, all in one transaction. */
export async function restore(ctx: Context, upload: Readable): Promise<Answer<"POST /admin/restore">> {
  const { body } = await spooled((file) => pipeline(upload, file));
  const lines = unpacked(body);
  return changeContentAlone(ctx, async (inner) => {
    const { db } = inner;
    const { createdAt, migrations, sequences } = headingOf((await lines.next()).value);
    const known = queries.migrations();
    if (migrations > known.length) throw notRestored("A later release made this backup. Upgrade first.");
    const filled = await queries.lockAndFindFilled(db, HOUSEKEEPING);
    if (filled) throw notRestored(`The store is not empty: it holds ${filled}. Set a new DATA_DIR or DATABASE_URL.`);
    await queries.dropTables(db);
    await queries.runAll(db, known.slice(0, migrations).flat());
    // The checksum comes last, so damage may first show as rows that do not load.
    const rows = await loadBatches(db, lines).catch((error: unknown) => {
      throw error instanceof Refusal
        ? error
        : notRestored(`Its rows did not load, so it may be damaged: ${loggable(error).cause}`);
    });
    await queries.setSequences(db, sequences);
    await queries.runAll(db, known.slice(migrations).flat());
    await noteRestore(inner);
    await queries.analyze(db);
    signal(inner, "everyone", "everything");
    return { createdAt, rows };
  }).finally(() => body.destroy());
}
