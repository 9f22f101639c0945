import fs from "node:fs/promises";
import path from "node:path";
import type { Context } from "@/server/base/context";
import type { Settings } from "@/server/base/settings";
import { addressesWithCodes } from "./code-queries";

const PRIVATE = { mode: 0o600 };

let lastWrite: Promise<unknown> = Promise.resolve();

/** A message that was added while the file was being rewritten would be lost. */
function inTurn(write: () => Promise<void>): Promise<void> {
  const turn = lastWrite.then(write);
  lastWrite = turn.catch(() => undefined);
  return turn;
}

export function outboxFile(settings: Settings): string {
  return path.join(settings.DATA_DIR, "outbox.jsonl");
}

/** Where a message goes when no gateway is set. */
export function addToOutbox({ settings }: Context, to: string, text: string): Promise<void> {
  if (settings.LOG_LEVEL !== "silent") console.log(`Message to ${to}: ${text}`);
  return inTurn(() => fs.appendFile(outboxFile(settings), `${JSON.stringify({ to, text })}\n`, PRIVATE));
}

const addressOf = (line: string): string => /^\{"to":"([^"]+)"/.exec(line)?.[1] ?? "";

/** Drops the messages to addresses that the store no longer has a code for: deleted accounts, and old sign-ins. */
export function pruneOutbox(ctx: Context): Promise<void> {
  const file = outboxFile(ctx.settings);
  return inTurn(async () => {
    const content = await fs.readFile(file, "utf8").catch((error: NodeJS.ErrnoException) => {
      if (error.code === "ENOENT") return "";
      throw error;
    });
    const lines = content.split("\n").filter(Boolean);
    const known = await addressesWithCodes(ctx.db, lines.map(addressOf));
    const kept = lines.filter((line) => known.has(addressOf(line)));
    if (kept.length === lines.length) return;
    // Swapped in whole, since a script may be reading it.
    await fs.writeFile(`${file}.new`, kept.map((line) => `${line}\n`).join(""), PRIVATE);
    await fs.rename(`${file}.new`, file);
  });
}
