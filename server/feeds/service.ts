import { feedKind, type FeedKind, type ImportOptions, type ImportReport } from "@/shared/contracts/imports";
import { type Status } from "@/shared/contracts/admin";
import { inTransaction, type Context } from "@/server/base/context";
import type { ListKind } from "@/server/catalog/details/service";
import { Refusal } from "@/server/base/errors";
import { scoreDueRounds, settle } from "@/server/game/settlement/service";
import type { Import, Importer } from "./importers/importer";
import type { SettlementReport } from "@/shared/contracts/settlement";
import { suggestMatches } from "./matching/suggestions";
import { advance, trimLists } from "./progress";
import { storeChanges } from "./storing/changes";
import { Plan, recoverImport } from "./storing/plan";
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

/** After this many rows, query plans that were made for the smaller tables would be slow. */
const LARGE_IMPORT = 10_000;

/** Thrown to roll a dry run back. */
class Rehearsed extends Error {
  constructor(readonly settlement: SettlementReport) {
    super();
  }
}

function rehearseSettlement({ ctx, plan }: Import): Promise<SettlementReport> {
  return inTransaction(ctx, async (inner) => {
    for (const changes of plan.bearingOnRounds) await storeChanges(inner, changes);
    throw new Rehearsed(await scoreDueRounds(inner, { dryRun: true }));
  }).catch((error: unknown) => (error instanceof Rehearsed ? error.settlement : Promise.reject(error)));
}

function checkOptions(kind: FeedKind, { replace, merge }: ImportOptions): void {
  if (replace && merge) throw new Refusal("invalid", "Choose --replace or --merge, not both.");
  if (replace && kind !== "episodes" && kind !== "charts")
    throw new Refusal("invalid", "--replace is only for charts and episodes.");
  if (merge && kind !== "charts") throw new Refusal("invalid", "--merge is only for charts.");
}

function emptyReport(kind: FeedKind, dryRun: boolean): ImportReport {
  const counts = { rows: 0, created: 0, changed: 0, unchanged: 0, removed: 0, unlisted: 0 };
  const notes = { skipped: [], newTitles: [], warnings: [], unusedColumns: [], unmatched: [], charts: [] };
  return { kind, dryRun, ...counts, ...notes, settled: [], held: [] };
}

/** `vet` sees the report before anything is stored, and may throw to refuse the import. */
export async function importFeed(
  ctx: Context,
  kind: FeedKind,
  files: FeedFile[],
  options: ImportOptions,
  vet?: (report: ImportReport) => void,
): Promise<ImportReport> {
  checkOptions(kind, options);
  const report = emptyReport(kind, options.dryRun);
  const importer = await IMPORTERS[kind]();
  await ctx.store.exclusively("content", async () => {
    const job: Import = { ctx, options, report, plan: await Plan.begin(ctx, options.dryRun) };
    try {
      await importer(job, files);
      vet?.(report);
      if (options.dryRun) Object.assign(report, await rehearseSettlement(job));
      else await job.plan.store((share) => advance(job, "storing", share));
    } finally {
      ctx.importing.progress = null;
      await job.plan.discardUnlessChecked();
    }
  });
  trimLists(report);
  if (options.dryRun) await suggestMatches(ctx, report);
  // New titles are what a titles file is for, so only those that look like a stored one need a second look.
  if (kind === "titles") report.unmatched = report.unmatched.filter(({ likely }) => likely);
  if (options.dryRun) return report;

  await queries.recordImport(ctx.db, { kind, importedAt: ctx.now() });
  if (report.created + report.changed >= LARGE_IMPORT) await queries.refreshStatistics(ctx.db);
  // A chart is what settlement waits for, and a moved release can end a hold.
  return kind === "charts" || kind === "titles" ? { ...report, ...(await settle(ctx)) } : report;
}

/** Finishes or undoes an import whose process was killed. Returns whether it stored anything. */
export async function resumeImport(ctx: Context): Promise<boolean> {
  const isWaiting = !ctx.importing.progress && (await queries.lastStep(ctx.db));
  return isWaiting ? ctx.store.exclusively("content", () => recoverImport(ctx)) : false;
}

export async function feedFreshness(ctx: Context): Promise<Status["feeds"]> {
  const imports = await queries.lastImports(ctx.db);
  return feedKind.options.map((kind) => ({
    kind,
    importedAt: imports.find((one) => one.kind === kind)?.importedAt.toISOString() ?? null,
  }));
}
