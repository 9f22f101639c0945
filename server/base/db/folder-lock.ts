import fs from "node:fs";
import path from "node:path";
import { Refusal } from "../errors";
import type { Settings } from "../settings";

export type Owner = { url: string; token: string };

export function storeFolder({ settings, demo }: { settings: Settings; demo?: boolean }): string {
  return path.join(settings.DATA_DIR, demo ? "demo-store" : "store");
}

export class StoreInUse extends Refusal {
  constructor(folder: string) {
    super("unavailable", `Another boxoffice process is using ${folder}. Stop it, or set another DATA_DIR.`);
  }
}

/** Where the owner of a store says how to reach it. */
export function ownerFile(folder: string): string {
  return `${folder}.owner.json`;
}

/** An operating-system lock, so a killed process releases it. Returns the release. */
export function lockFolder(folder: string): () => void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The addon has no musl build, and PostgreSQL does not need it.
  const { tryLock } = require("fs-native-extensions") as typeof import("fs-native-extensions");
  fs.mkdirSync(path.dirname(folder), { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(`${folder}.lock`, "a", 0o600);
  if (!tryLock(descriptor)) {
    fs.closeSync(descriptor);
    throw new StoreInUse(folder);
  }
  // A killed owner's address may be someone else's by now.
  fs.rmSync(ownerFile(folder), { force: true });
  return () => {
    fs.rmSync(ownerFile(folder), { force: true });
    fs.closeSync(descriptor);
  };
}
