// Fits the weights that the house starts from, on the public charts and openings up to 2022.
import fs from "node:fs";
import path from "node:path";
import { openContext } from "@/server/base/context";
import { readSettings } from "@/server/base/settings";
import { readFeedFiles } from "@/server/feeds/formats/files";
import { importFeed } from "@/server/feeds/service";
import { historyBefore } from "@/server/game/forecast/history";
import { fitModels } from "@/server/game/forecast/models";
import type { Model } from "@/server/game/forecast/regression";
import { importOptions } from "@/shared/contracts/imports";
import { scratchStore } from "@/tests/support/scratch";

const FIRST_HELD_BACK = "2023-01-06";
const TARGET = "server/game/forecast/starting-weights.json";
const NOTHING: Model = { guess: {}, centre: {}, miss: {} };

async function main(data: string): Promise<void> {
  const { env, remove } = await scratchStore();
  const ctx = await openContext({ settings: readSettings(env) });
  await importFeed(ctx, "titles", await readFeedFiles([path.join(data, "openings")]), importOptions.parse({}));
  await importFeed(ctx, "charts", await readFeedFiles([path.join(data, "charts-json")]), importOptions.parse({}));
  const history = await historyBefore(ctx, FIRST_HELD_BACK);
  // These weights serve any later year, so every year counts alike.
  const models = await fitModels(history, () => 0, { openers: NOTHING, holdovers: NOTHING });
  await ctx.store.close();
  await remove();

  const rounded = (_key: string, value: unknown): unknown => (typeof value === "number" ? +value.toFixed(3) : value);
  fs.writeFileSync(TARGET, `${JSON.stringify(models, rounded, 2)}\n`);
}

void main(process.argv[2] ?? "");
