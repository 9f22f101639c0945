import type { Answer, Call, Received } from "@/shared/contracts";
import type { ChangeAction, ChangeDetails } from "@/shared/contracts/change-log";
import type { ImportReport } from "@/shared/contracts/imports";
import type { Context } from "@/server/base/context";
import { titlesById } from "@/server/catalog/titles/service";

/** A player is given by public id, never by name or address, which must not outlive the account. */
type Entry = { action: ChangeAction; details?: ChangeDetails; values?: ChangeDetails; player?: string };
type Describe<Input, Output> = (input: Input, answer: Output, ctx: Context) => Entry | null | Promise<Entry | null>;

/** From an id, or from a title as a command names it. */
async function nameOf(ctx: Context, title: number | string): Promise<string> {
  const id = typeof title === "number" ? title : Number(/^#(\d{1,9})$/.exec(title)?.[1]);
  return (id && (await titlesById(ctx, [id])).get(id)?.name) || String(title);
}

function imported(_input: unknown, { dryRun, kind, created, changed, removed, charts }: ImportReport): Entry | null {
  if (dryRun) return null;
  const [chart, another] = charts;
  if (!chart || another) return { action: "imported", details: { kind, created, changed, removed } };
  const details = { market: chart.market, weekend: chart.weekendStart };
  return { action: chart.final ? "finalPublished" : "estimatesPublished", details };
}

function playerChanged({ params: { id: player }, body }: Received<"PATCH /admin/players/{id}">): Entry {
  if ("banned" in body) return { action: body.banned ? "banned" : "unbanned", player };
  if ("organiser" in body) return { action: body.organiser ? "organiserAdded" : "organiserRemoved", player };
  if ("displayName" in body) return { action: "renamed", player };
  return { action: "premium", player, values: { until: body.premiumUntil?.slice(0, 10) ?? null } };
}

/** Null is a call that changed nothing. */
const ENTRIES: { [C in Call]?: Describe<Received<C>, Answer<C>> } = {
  "POST /admin/import/{kind}": imported,
  "POST /admin/publish/{kind}": imported,
  "POST /admin/poll": () => ({ action: "polled" }),
  "POST /admin/settle": (_, { dryRun, settled: [first] }) =>
    dryRun || !first ? null : { action: "settled", details: { weekend: first.weekendStart } },
  "POST /admin/link": async ({ body }, _, ctx) => ({
    action: "linked",
    details: { stray: await nameOf(ctx, body.stray), title: await nameOf(ctx, body.into) },
  }),
  "POST /admin/void": async ({ body }, _, ctx) => ({
    action: "voided",
    details: { ...body, title: await nameOf(ctx, body.title) },
  }),
  "POST /admin/confirm": async ({ body }, _, ctx) => ({
    action: "confirmed",
    details: { ...body, title: await nameOf(ctx, body.title) },
  }),

  "PATCH /admin/charts/{market}/{weekend}": ({ params, body }) => ({
    action: "chartMarked",
    details: params,
    values: body,
  }),
  "DELETE /admin/charts/{market}/{weekend}": ({ params }) => ({ action: "chartDeleted", details: params }),
  "POST /admin/charts/{market}/{weekend}/revert": ({ params }) => ({ action: "chartReverted", details: params }),
  "POST /admin/charts/{market}/{weekend}/move": ({ params, body }) => ({
    action: "chartMoved",
    details: { ...params, ...body },
  }),
  "PUT /admin/charts/{market}/{weekend}/rows/{titleId}": async ({ params, body: { titleId, ...values } }, _, ctx) => ({
    action: "rowSaved",
    details: { ...params, title: await nameOf(ctx, params.titleId) },
    values: titleId ? { ...values, film: await nameOf(ctx, titleId) } : values,
  }),
  "DELETE /admin/charts/{market}/{weekend}/rows/{titleId}": async ({ params }, _, ctx) => ({
    action: "rowRemoved",
    details: { ...params, title: await nameOf(ctx, params.titleId) },
  }),

  "POST /admin/titles": (_, { name }) => ({ action: "titleAdded", details: { title: name } }),
  "PATCH /admin/titles/{id}": ({ body }, { name }) => ({
    action: "titleEdited",
    details: { title: name },
    values: body,
  }),
  "POST /admin/titles/{id}/poster": (_, { name }) => ({ action: "poster", details: { title: name } }),
  "PUT /admin/titles/{id}/episodes": async ({ params, body }, _, ctx) => ({
    action: "episodesSaved",
    details: { title: await nameOf(ctx, params.id), count: body.episodes.length },
  }),
  "POST /admin/titles/{id}/episodes/remove": async ({ params, body }, _, ctx) => ({
    action: "episodesRemoved",
    details: { title: await nameOf(ctx, params.id), count: body.ids.length },
  }),
  "POST /admin/requests/close": (_, details) => ({ action: "requestClosed", details }),

  "PATCH /admin/settings": ({ body }) => ({ action: "settings", values: body }),
  "POST /admin/settings/invite": () => ({ action: "invite" }),
  "PATCH /admin/players/{id}": playerChanged,
  "POST /admin/organisers": ({ body: { organiser } }, params) => playerChanged({ params, body: { organiser } }),
  "POST /admin/premium": ({ body }, params) => playerChanged({ params, body: { premiumUntil: body.until } }),
  "PATCH /admin/leagues/{id}": ({ body }) => ({ action: "leagueRenamed", details: body }),
  "POST /admin/reports/dismiss": ({ body }, details) =>
    "playerId" in body ? { action: "nameCleared", player: body.playerId } : { action: "leagueCleared", details },
};

/** A call with no wording of its own is logged by its name, so that none goes unrecorded. */
export async function entryFor(ctx: Context, call: Call, input: unknown, answer: unknown): Promise<Entry | null> {
  const describe = ENTRIES[call] as Describe<unknown, unknown> | undefined;
  return describe ? describe(input, answer, ctx) : { action: "other", details: { call } };
}
