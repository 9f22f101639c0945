import type { TitleRef } from "@/shared/contracts/common";
import type { TierList } from "@/shared/contracts/sync";
import { chunks } from "@/shared/lists";
import { titleKey } from "@/shared/rules/title-names";
import type { Context } from "@/server/base/context";
import type { Extras } from "@/server/base/db/schema/histories";
import { Refusal } from "@/server/base/errors";
import type { UploadedFile } from "@/server/base/http/route";
import { toRef } from "@/server/catalog/titles/service";
import type { DateOrder } from "@/server/feeds/formats/dates";
import { visitEach } from "@/server/feeds/formats/pace";
import { hasPremium } from "@/server/members/accounts/premium";
import type { Account } from "@/server/members/accounts/service";
import { liveAmong } from "@/server/members/sync/lookup";
import { recordsOf } from "@/server/members/sync/service";
import { History } from "./history";
import { candidatesFor, matchTitles } from "./matching";
import { DEEDS_PER_STEP, NO_COUNTS, Planner } from "./planning";
import * as queries from "./queries";
import { readHistory } from "./reading";

const IMPORTS_KEPT = 30;
const MAX_WAITING_BYTES = 50_000_000;

/** Drops the last preview, and the oldest imports that have nothing left to do but be undone. */
async function makeRoom(ctx: Context, userId: number): Promise<void> {
  const imports = await queries.importsOf(ctx.db, userId);
  const started = imports.filter(({ state }) => state !== "reading" && state !== "preview");
  const open = (
    await queries.tallies(
      ctx.db,
      started.map(({ id }) => id),
    )
  ).filter(({ state }) => state !== "done");
  const kept = started.filter(({ id }, at) => at < IMPORTS_KEPT - 1 || open.some(({ importId }) => importId === id));
  if (kept.length >= 2 * IMPORTS_KEPT || open.reduce((sum, { bytes }) => sum + bytes, 0) > MAX_WAITING_BYTES)
    throw new Refusal("too_large", "Too much is waiting from earlier imports. Undo one first.").because("backlog");
  await queries.deleteImports(
    ctx.db,
    imports.filter((one) => !kept.includes(one)).map(({ id }) => id),
  );
}

/** A tier list is one record, so it cannot wait for a title: those that are not here are named and left out. */
async function matchTierLists(ctx: Context, account: Account, history: History): Promise<Extras["tierlists"]> {
  if (!(await hasPremium(ctx, account))) {
    for (const { name } of history.tierLists) history.remark("tierList", name);
    return [];
  }
  const lists: Extras["tierlists"] = [];
  for (const list of history.tierLists) {
    const tiers: Record<string, TitleRef[]> = {};
    for (const [tier, sought] of Object.entries(list.tiers)) {
      const found = sought.length ? await candidatesFor(ctx, sought) : [];
      tiers[tier] = found.flatMap((titles) => (titles.length === 1 ? titles.map(toRef) : []));
      for (const [at, { name }] of sought.entries()) if (found[at]?.length !== 1) history.remark("tierTitle", name);
    }
    lists.push({ ...list, tiers: tiers as TierList["tiers"] });
  }
  return lists;
}

/** The lists, tier lists and games that the account lacks. A list that it has by name takes the imported titles. */
async function newExtras(
  ctx: Context,
  account: Account,
  history: History,
): Promise<{ extras: Extras; listIds: Map<string, string> }> {
  const given = history.extras.watchlists;
  const own = await recordsOf(ctx, account.id, "watchlists");
  const others = own.filter((list) => !given.some(({ id }) => id === list.id));
  const listIds = new Map<string, string>();
  for (const { id, name } of given) {
    const same = own.find((list) => list.id === id) ?? others.find((list) => list.name === name);
    if (same) listIds.set(id, same.id);
  }
  async function lacking<T extends { id: string }>(collection: keyof Extras, records: T[]): Promise<T[]> {
    const live = await liveAmong(
      ctx,
      account.id,
      collection,
      records.map(({ id }) => id),
    );
    return records.filter(({ id }) => !live.has(id));
  }
  const extras = {
    watchlists: given.filter(({ id }) => !listIds.has(id)),
    tierlists: await lacking("tierlists", await matchTierLists(ctx, account, history)),
    streak: await lacking("streak", history.extras.streak),
  };
  return { extras, listIds };
}

async function rowsOf(
  history: History,
  importId: number,
  listIds: Map<string, string>,
): Promise<queries.StoredTitle[]> {
  const rows: Pick<queries.StoredTitle, "key" | "sought" | "foldedName" | "deeds">[] = [];
  const vagueRows: typeof rows = [];
  await visitEach(history.byTitle(), ({ key, sought, deeds }) => {
    for (const deed of deeds) if (deed.type === "listing") deed.listId = listIds.get(deed.listId) ?? deed.listId;
    const isVague = deeds.some((deed) => deed.type === "viewing" && deed.isVague);
    for (const part of chunks(deeds, DEEDS_PER_STEP))
      (isVague ? vagueRows : rows).push({ key, sought, foldedName: titleKey(sought.name), deeds: part });
  });
  // A mere rating comes last, since another source's viewing of the title makes its entry needless.
  return [...rows, ...vagueRows].map((row, position) => ({
    ...row,
    importId,
    position,
    state: "waiting",
    titleId: null,
    candidates: [],
    lacking: 0,
    added: {},
    lastSeen: null,
  }));
}

function* inSteps(rows: queries.StoredTitle[]): Generator<queries.StoredTitle[]> {
  let start = 0;
  let deeds = 0;
  for (const [at, row] of rows.entries()) {
    deeds += row.deeds.length;
    if (deeds < DEEDS_PER_STEP && at + 1 < rows.length) continue;
    yield rows.slice(start, at + 1);
    start = at + 1;
    deeds = 0;
  }
}

/** Reads and matches the files, and stores what they would add. Returns the import's id. */
export async function previewHistory(
  ctx: Context,
  account: Account,
  files: UploadedFile[],
  dateOrder?: DateOrder,
): Promise<number> {
  await makeRoom(ctx, account.id);
  const history = new History(ctx.now(), account.timeZone);
  await readHistory(history, files, dateOrder);
  const { extras, listIds } = await newExtras(ctx, account, history);
  const planner = new Planner(account.id, { ...NO_COUNTS, others: Object.values(extras).flat().length });
  const { counts } = planner;
  const { remarks } = history;
  const sources = [...history.sources];
  const { id } = await queries.createImport(ctx.db, {
    userId: account.id,
    state: "reading",
    sources,
    counts,
    remarks,
    extras,
    createdAt: ctx.now(),
  });

  for (const step of inSteps(await rowsOf(history, id, listIds))) {
    const rows = await matchTitles(ctx, step);
    await planner.preview(ctx, rows);
    await queries.saveTitles(ctx.db, rows);
  }
  await queries.updateImport(ctx.db, id, { state: "preview", counts, remarks });
  return id;
}
