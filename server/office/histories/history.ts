import { createHash } from "node:crypto";
import type { HistoryRemark, HistorySource } from "@/shared/contracts/histories";
import { groupBy } from "@/shared/lists";
import { addDays, utcDate } from "@/shared/rules/calendar";
import { EARLIEST_WATCH_DATE, MAX_LIST_NAME_LENGTH, MAX_NOTE_LENGTH, storable } from "@/shared/rules/diary";
import { WATCH_LATER } from "@/shared/rules/merge";
import type { Deed, Extras, Listing, Mark, Sought, Viewing } from "@/server/base/db/schema/histories";
import { Refusal } from "@/server/base/errors";

/** Enough for the fullest account's own export. */
const MAX_DEEDS = 500_000;
const MAX_TITLES = 100_000;
const MOST_EXAMPLES = 5;

type TierListToMatch = Omit<Extras["tierlists"][number], "tiers"> & { tiers: Record<string, Sought[]> };
type TitleDeeds = { key: string; sought: Sought; deeds: Deed[] };

type Gathered = {
  sought: Sought;
  deeds: Map<string, Deed>;
  vague?: Viewing;
  /** It is said to be watched, so some file should list its episodes. */
  expectsMarks?: boolean;
};

const hexDigest = (text: string): string => createHash("sha256").update(text).digest("hex");

/** The same for the same text, so that a second import finds what the first one added. */
export function idFrom(text: string): string {
  return hexDigest(text).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** What the files of one upload say, gathered by title. Files overlap, so each deed is kept once. */
export class History {
  readonly sources = new Set<HistorySource>();
  readonly extras: Extras = { watchlists: [], tierlists: [], streak: [] };
  readonly tierLists: TierListToMatch[] = [];
  readonly remarks: HistoryRemark[] = [];
  readonly utcToday: string;
  private readonly titles = new Map<string, Gathered>();
  private readonly viewingsInFile = new Map<string, number>();
  private readonly lastDay: string;
  private deedCount = 0;

  constructor(
    now: Date,
    readonly timeZone: string,
  ) {
    this.utcToday = utcDate(now);
    this.lastDay = addDays(this.utcToday, 1);
  }

  startFile(): void {
    this.viewingsInFile.clear();
  }

  remark(reason: HistoryRemark["reason"], example: string): void {
    const remark = this.remarks.find((one) => one.reason === reason) ?? { reason, count: 0, examples: [] };
    if (!remark.count) this.remarks.push(remark);
    remark.count += 1;
    if (remark.count <= MOST_EXAMPLES) remark.examples.push(storable(example.slice(0, 100)));
  }

  view(sought: Sought, given: Omit<Viewing, "type" | "on"> & { on: string | null }): void {
    const { on, note = "" } = given;
    if (!on || (!given.ownId && (on < EARLIEST_WATCH_DATE || on > this.lastDay)))
      return this.remark("undated", sought.name);
    if (note.length > MAX_NOTE_LENGTH) this.remark("longNote", sought.name);
    const kept = given.ownId ? note : storable(note.slice(0, MAX_NOTE_LENGTH));
    const viewing: Viewing = { ...given, type: "viewing", on, note: kept };
    const title = this.gather(sought);
    if (given.isVague) {
      // The day on which it was first noted is the nearest to the day that it was seen.
      const [first = viewing] = [title.vague ?? viewing, viewing].sort((a, b) => a.on.localeCompare(b.on));
      title.vague = { ...first, rating: viewing.rating ?? title.vague?.rating ?? null };
      return;
    }
    const day = `${JSON.stringify(sought)} ${on}`;
    const repeat = this.viewingsInFile.get(day) ?? 0;
    this.viewingsInFile.set(day, repeat + 1);
    const slot = `viewing ${on} ${repeat}`;
    const other = (title.deeds.get(slot) ?? viewing) as Viewing;
    title.deeds.set(slot, { ...viewing, repeat, rating: viewing.rating ?? other.rating, note: kept || other.note });
  }

  list(sought: Sought, listing: Omit<Listing, "type">): void {
    const { deeds } = this.gather(sought);
    const slot = `listing ${listing.listId}`;
    const other = deeds.get(slot) as Listing | undefined;
    deeds.set(slot, { ...other, ...listing, type: "listing", at: listing.at ?? other?.at ?? null });
  }

  follow(sought: Sought, { stopped }: { stopped?: boolean } = {}): void {
    this.list(sought, { listId: WATCH_LATER, at: null, ...(stopped && { stopped }) });
  }

  /** An episode that was watched twice is marked with the first time. */
  mark(sought: Sought, mark: Omit<Mark, "type">): void {
    const { deeds } = this.gather(sought);
    const slot = `mark ${mark.season} ${mark.number} ${mark.ownId}`;
    const other = deeds.get(slot) as Mark | undefined;
    if (!other?.at || (mark.at && mark.at < other.at)) deeds.set(slot, { ...mark, type: "mark" });
  }

  expectMarks(sought: Sought): void {
    this.gather(sought).expectsMarks = true;
  }

  /** Returns the id of the list with that name. */
  openList(written: string): string {
    const name = storable(written.replace(/\s+/g, " ").slice(0, MAX_LIST_NAME_LENGTH)) || "…";
    const id = idFrom(`list ${name}`);
    const { watchlists } = this.extras;
    if (!watchlists.some((list) => list.id === id)) watchlists.push({ id, name, position: watchlists.length + 1 });
    return id;
  }

  *byTitle(): Generator<TitleDeeds> {
    for (const [identity, { sought, deeds: slots, vague, expectsMarks }] of this.titles) {
      const deeds = [...slots.values()];
      const byType = groupBy(deeds, ({ type }) => type);
      const viewings = ((byType.get("viewing") ?? []) as Viewing[]).sort((a, b) => a.on.localeCompare(b.on));
      for (const [at, viewing] of viewings.entries()) viewing.rewatch ??= at > 0;
      const latest = viewings.at(-1);
      if (vague && !latest) deeds.push(vague);
      if (vague && latest && viewings.every(({ rating }) => rating === null)) latest.rating = vague.rating;
      if (expectsMarks && !byType.has("mark")) this.remark("noEpisodes", sought.name);
      yield { key: hexDigest(identity).slice(0, 20), sought, deeds };
    }
  }

  private gather(sought: Sought): Gathered {
    this.deedCount += 1;
    if (this.deedCount > MAX_DEEDS || this.titles.size > MAX_TITLES)
      throw new Refusal("too_large", `A history may have ${MAX_DEEDS} rows, about ${MAX_TITLES} titles.`);
    const identity = JSON.stringify(sought);
    const title = this.titles.get(identity) ?? { sought, deeds: new Map() };
    this.titles.set(identity, title);
    return title;
  }
}
