import type { FeedKind, ImportOptions, ImportReport } from "@/shared/contracts/imports";
import type { Check, Choices } from "@/shared/contracts/publishing";
import { splitAssignment } from "@/shared/rules/assignments";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import type { UploadedFile } from "@/server/base/http/route";
import { chartRowsOf } from "@/server/catalog/charts/service";
import { previewFeed } from "@/server/feeds/preview";
import { entrantsOf } from "@/server/game/predictions/closing";
import { confirmGross } from "@/server/game/settlement/doubts";
import { changeThenSettle } from "@/server/game/settlement/releasing";
import { runImport } from "../imports/service";
import * as queries from "./queries";

type Pasted = { kind: FeedKind; files: UploadedFile[]; choices: Choices };
type Understood = { options: ImportOptions; preview: Check["preview"]; layout: string };

/** A file that calls itself an estimate has said whether it is final. */
const OPPOSITES: Record<string, string> = { final: "estimate" };

/** A value that is refused counts too: a chart for Friday to Monday must not pass as the assumed weekend's. */
function isStated({ rows }: Check["preview"], assumption: string): boolean {
  const [field] = splitAssignment(assumption);
  const fields = [field, OPPOSITES[field] ?? field];
  return rows.some(({ values, faults }) =>
    fields.some((one) => (values[one] ?? null) !== null || faults.some((fault) => fault.field === one)),
  );
}

/** The same file and choices always give the same options, so what is published is what was checked. */
async function understand(ctx: Context, { kind, files, choices }: Pasted): Promise<Understood> {
  const [file, another] = files;
  if (!file || another) throw new Refusal("invalid", "Send one file at a time.");
  const { assume, match, ...given } = choices;
  const matches = match.map(splitAssignment).map(([id, name]) => ({ name, titleId: Number(id) || null }));
  const plain = { ...given, matches, dryRun: false };

  const unmapped = await previewFeed(kind, file, { ...plain, map: [] });
  const map = given.map.length ? given.map : await queries.findMap(ctx.db, kind, unmapped.layout);
  const mapped = map.length ? await previewFeed(kind, file, { ...plain, map }) : unmapped;
  const assumed = assume.filter((assumption) => !isStated(mapped, assumption));
  // An ambiguous column shows as not used, until the organiser gives it a meaning.
  const unused = mapped.unclear.filter((field) => !mapped.missing.includes(field)).map((field) => `${field}=`);
  const options = { ...plain, map: [...map, ...unused], set: [...assumed, ...given.set] };
  const preview = assumed.length ? await previewFeed(kind, file, options) : mapped;
  return { options, preview, layout: unmapped.layout };
}

function tryOut(ctx: Context, { kind, files }: Pasted, options: ImportOptions): Promise<ImportReport | Refusal> {
  return runImport(ctx, kind, files, { ...options, dryRun: true }).catch((error: unknown) => {
    if (error instanceof Refusal) return error;
    throw error;
  });
}

async function playersOf(ctx: Context, { charts }: ImportReport): Promise<number> {
  let players = 0;
  for (const { market, weekendStart } of charts) if (market === "US") players += await entrantsOf(ctx, weekendStart);
  return players;
}

export async function checkFeed(ctx: Context, pasted: Pasted): Promise<Check> {
  const { options, preview } = await understand(ctx, pasted);
  const check = { preview, map: options.map, report: null, refusal: null, needsReplace: false, players: 0 };
  const hasBadCell = preview.rows.some(({ faults }) => faults.some(({ blocking }) => blocking));
  if (preview.missing.length) return check;

  const asGiven = await tryOut(ctx, pasted, options);
  const mayNeedReplace = asGiven instanceof Refusal && pasted.kind === "charts" && !options.merge && !hasBadCell;
  const outcome = mayNeedReplace ? await tryOut(ctx, pasted, { ...options, replace: true }) : asGiven;
  if (outcome instanceof Refusal) return { ...check, refusal: { message: outcome.message, rows: outcome.rows ?? [] } };
  return { ...check, report: outcome, needsReplace: mayNeedReplace, players: await playersOf(ctx, outcome) };
}

/** New films get their ids only as they are stored, so each confirmed row is found again by its rank and gross. */
async function confirmRows(ctx: Context, planned: ImportReport["charts"], confirmed: string[]): Promise<void> {
  for (const { weekendStart, rows } of planned.filter(({ market }) => market === "US")) {
    const right = rows.filter(({ line, weekendGross }) => confirmed.includes(`${line}=${weekendGross}`));
    for (const { titleId, rank, weekendGross } of await chartRowsOf(ctx, "US", weekendStart)) {
      if (right.some((row) => row.rank === rank && row.weekendGross === weekendGross))
        await confirmGross(ctx, weekendStart, titleId, weekendGross);
    }
  }
}

export async function publishFeed(ctx: Context, pasted: Pasted, confirmed: string[]): Promise<ImportReport> {
  const { kind, files } = pasted;
  const { options, layout, preview } = await understand(ctx, pasted);
  // Only a dry run lists the charts, which confirmations need, and by which the log names their weekends.
  const needsPlan = kind === "charts" && (confirmed.length > 0 || preview.rowCount === preview.rows.length);
  const charts = needsPlan ? (await runImport(ctx, kind, files, { ...options, dryRun: true })).charts : [];
  const report = { ...(await runImport(ctx, kind, files, options)), charts };
  if (options.map.length) await queries.saveMap(ctx.db, kind, layout, options.map);
  if (!confirmed.length) return report;
  const { settled, held } = await changeThenSettle(ctx, (inner) => confirmRows(inner, charts, confirmed));
  return { ...report, settled: [...report.settled, ...settled], held };
}
