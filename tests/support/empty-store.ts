import { openContext } from "@/server/base/context";
import { storeFolder } from "@/server/base/db/folder-lock";
import { readSettings } from "@/server/base/settings";
import { scratchStore } from "./scratch";

/** Making an embedded store takes seconds, so a run makes one, and each test file starts from a copy. */
export default async function makeEmptyStore() {
  // Each project runs this.
  if (process.env.EMPTY_STORE) return;
  const { env, remove } = await scratchStore(false);
  const ctx = await openContext({ settings: readSettings(env) });
  await ctx.store.close();
  process.env.EMPTY_STORE = storeFolder(ctx);
  return remove;
}
