import type { TitleRef } from "@/shared/contracts/common";
import type { HistoryCounts } from "@/shared/contracts/histories";
import { groupBy, unique } from "@/shared/lists";
import { DAY_MS } from "@/shared/rules/calendar";
import { WATCH_LATER, watchlistItemId } from "@/shared/rules/merge";
import type { Context } from "@/server/base/context";
import type { Deed, Listing, Viewing } from "@/server/base/db/schema/histories";
import { toRef } from "@/server/catalog/titles/service";
import { storedEpisodes } from "@/server/catalog/tv/storing";
import type { NewRecord } from "@/server/members/sync/bulk";
import { diaryDaysOf, liveAmong } from "@/server/members/sync/lookup";
import { idFrom } from "./history";
import { currentTitles, episodeFinder } from "./matching";
import type { StoredTitle } from "./queries";

/** Few enough that a request which waits for one step is still answered promptly. */
export const DEEDS_PER_STEP = 400;
export const NO_COUNTS: HistoryCounts = { diary: 0, episodes: 0, follows: 0, listed: 0, others: 0, known: 0 };

type TitleCollection = "diary" | "watchlist-items" | "watched-episodes";
type Addition = { collection: TitleCollection; countedAs: keyof HistoryCounts; record: NewRecord<TitleCollection> };
/** `waiting` are the marks whose episodes the catalogue lacks. */
export type Plan = { row: StoredTitle; additions: Addition[]; waiting: Deed[] };

function entryFor(title: TitleRef, { on, repeat = 0, ownId, rating, note = "", rewatch = false }: Viewing): Addition {
  const id = ownId ?? idFrom(`viewing ${title.id} ${on} ${repeat}`);
  const record: NewRecord<"diary"> = { id, title, watchedOn: on, rating, note, rewatch };
  return { collection: "diary", countedAs: "diary", record };
}

function itemFor(
  title: TitleRef,
  { listId, at, position, muted = false, stopped = false }: Listing,
  now: Date,
): Addition {
  const addedAt = at ?? now.toISOString();
  // With no order of their own, the newest come first, after those that were added by hand.
  const age = Math.round((+now - Date.parse(addedAt)) / DAY_MS);
  const id = watchlistItemId(listId, title.id);
  const record: NewRecord<"watchlist-items"> = {
    id,
    listId,
    title,
    addedAt,
    position: position ?? age,
    muted,
    stopped,
  };
  return {
    collection: "watchlist-items",
    countedAs: title.kind === "tv" && listId === WATCH_LATER ? "follows" : "listed",
    record,
  };
}

/** Works out which records an account lacks. It remembers those that it has planned, and counts them. */
export class Planner {
  private readonly planned = new Set<string>();
  private readonly plannedTitles = new Set<number>();

  constructor(
    private readonly userId: number,
    readonly counts: HistoryCounts,
  ) {}

  /** Takes rows that are ready, and so have their titles. */
  async plan(ctx: Context, rows: StoredTitle[]): Promise<Plan[]> {
    const titleOf = await currentTitles(ctx, unique(rows.map((row) => row.titleId as number)));
    const idsWith = (type: Deed["type"]): number[] =>
      unique(
        rows
          .filter(({ deeds }) => deeds.some((deed) => deed.type === type))
          .map((row) => titleOf(row.titleId as number).id),
      );
    const episodes = await storedEpisodes(ctx, idsWith("mark"));
    const diary = groupBy(await diaryDaysOf(ctx, this.userId, idsWith("viewing")), ({ titleId }) => titleId);

    const plans = rows.map((row) => {
      const title = toRef(titleOf(row.titleId as number));
      const days = diary.get(title.id)?.map(({ watchedOn }) => watchedOn) ?? [];
      const findEpisode = episodeFinder(episodes.get(title.id) ?? []);
      const plan: Plan = { row, additions: [], waiting: [] };
      for (const deed of row.deeds) {
        if (deed.type === "listing") plan.additions.push(itemFor(title, deed, ctx.now()));
        if (deed.type === "viewing" && this.isNewViewing(title.id, deed, days))
          plan.additions.push(entryFor(title, deed));
        if (deed.type !== "mark") continue;
        const episode = findEpisode(deed);
        const record = { id: String(episode?.id), showId: title.id, watchedAt: deed.at };
        if (episode) plan.additions.push({ collection: "watched-episodes", countedAs: "episodes", record });
        else plan.waiting.push(deed);
      }
      return plan;
    });
    await this.dropKnown(ctx, plans);
    return plans;
  }

  /** Only counts, and notes in each row how many of its episodes are lacking. */
  async preview(ctx: Context, rows: StoredTitle[]): Promise<void> {
    const ready = rows.filter(({ state }) => state === "ready");
    for (const { row, waiting } of await this.plan(ctx, ready)) row.lacking = waiting.length;
  }

  private isNewViewing(titleId: number, { on, repeat = 0, isVague }: Viewing, days: string[]): boolean {
    const isKnown = isVague
      ? days.length > 0 || this.plannedTitles.has(titleId)
      : days.filter((day) => day === on).length > repeat;
    this.plannedTitles.add(titleId);
    this.counts.known += Number(isKnown);
    return !isKnown;
  }

  private async dropKnown(ctx: Context, plans: Plan[]): Promise<void> {
    const all = plans.flatMap(({ additions }) => additions);
    for (const [collection, additions] of groupBy(all, (addition) => addition.collection)) {
      const ids = additions.map(({ record }) => record.id);
      for (const id of await liveAmong(ctx, this.userId, collection, ids)) this.planned.add(id);
    }
    for (const plan of plans) {
      plan.additions = plan.additions.filter(({ record, countedAs }) => {
        const isNew = !this.planned.has(record.id);
        this.planned.add(record.id);
        this.counts[isNew ? countedAs : "known"] += 1;
        return isNew;
      });
    }
  }
}
