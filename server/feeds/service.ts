import { feedKind, type FeedKind, type ImportOptions, type ImportReport } from "@/shared/contracts/imports";
import { type Status } from "@/shared/contracts/admin";
import { changeContentAlone, type Context } from "@/server/base/context";
import type { ListKind } from "@/server/catalog/details/service";
import { Refusal } from "@/server/base/errors";
import { scoreDueRounds, settle } from "@/server/game/settlement/service";
import type { Importer } from "./importers/importer";
import * as queries from "./queries";
import type { FeedFile } from "./formats/rows";

const listFeed = (kind: ListKind) => async (): Promise<Importer> =>
  (await import("./importers/list-feeds")).LIST_IMPORTERS[kind];

// Loaded on first use: their parsers would add to the start of every command.
const IMPORTERS: Record<FeedKind, () => Promise<Importer>> = {
  titles: async () => (await import("./importers/titles")).importTitles,
  charts: async () => (await import("./importers/charts")).importCharts,
  episodes: async () => (await import("./importers/episodes")).importEpisodes,
  theaters: async () => (await import("./importers/theaters")).importTheaters,
  credits: listFeed("credits"),
  ratings: listFeed("ratings"),
  videos: listFeed("videos"),
  awards: listFeed("awards"),
  releases: listFeed("releases"),
  availability: listFeed("availability"),
  trending: listFeed("trending"),
  translations: listFeed("translations"),
};

/** Thrown to roll a dry run back. */
class DryRun extends Error {}

/** After this many rows, plans that were made for the smaller tables would be slow. */
const LARGE_IMPORT = 10_000;

/** `vet` sees the report before anything is stored, and may throw to refuse the import. */
export async function importFeed(
  ctx: Context,
  kind: FeedKind,
  files: FeedFile[],
  options: ImportOptions,
  vet?: (report: ImportReport) => void,
): Promise<ImportReport> {
  if (options.replace && kind !== "episodes") throw new Refusal("invalid", "--replace is only for episodes.");
  const { dryRun } = options;
  const report: ImportReport = {
    kind,
    dryRun,
    rows: 0,
    created: 0,
    changed: 0,
    unchanged: 0,
    removed: 0,
    skipped: [],
    newTitles: [],
    warnings: [],
    unusedColumns: [],
    unmatched: [],
    charts: [],
    settled: [],
    held: [],
  };
  const importer = await IMPORTERS[kind]();
  await changeContentAlone(ctx, async (inner) => {
    await queries.preferIndexes(inner.db);
    await importer(inner, files, options, report).finally(() => (ctx.importing.progress = null));
    vet?.(report);
    if (dryRun) {
      Object.assign(report, await scoreDueRounds(inner, { dryRun }));
      throw new DryRun();
    }
    await queries.recordImport(inner.db, { kind, importedAt: ctx.now() });
  }).catch((error: unknown) => (error instanceof DryRun ? undefined : Promise.reject(error)));
  if (dryRun) return report;
  if (report.created + report.changed >= LARGE_IMPORT) await queries.refreshStatistics(ctx.db);
  // A chart is what settlement waits for, and a moved release can end a hold.
  const { settled, held } = kind === "charts" || kind === "titles" ? await settle(ctx) : report;
  return { ...report, settled, held };
}

export async function feedFreshness(ctx: Context): Promise<Status["feeds"]> {
  const imports = await queries.lastImports(ctx.db);
  return feedKind.options.map((kind) => ({
    kind,
    importedAt: imports.find((one) => one.kind === kind)?.importedAt.toISOString() ?? null,
  }));
}
