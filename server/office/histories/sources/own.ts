import { z } from "zod";
import { id, instant, line, titleRef, type TitleRef } from "@/shared/contracts/common";
import { syncEndpoints, type Records } from "@/shared/contracts/sync";
import type { Sought } from "@/server/base/db/schema/histories";
import { Refusal } from "@/server/base/errors";
import { itemsOf } from "@/server/feeds/formats/json";
import { isObject } from "@/server/feeds/formats/json-columns";
import { visitEach } from "@/server/feeds/formats/pace";
import { each } from "@/server/feeds/formats/rows";
import type { History } from "../history";

export const EXPORT_FILE = "movie-box-office-tracker.json";
export const EXPORT_FORMAT = { format: "movie-box-office-tracker", version: 1 };

const MOST_EXTRAS = { watchlists: 1000, tierlists: 1000, streak: 25_000 };

/** A stored mark names only ids, which mean nothing on another server. */
const exportedMark = z.object({
  show: titleRef,
  episodeId: id,
  season: z.int().min(0),
  number: z.int().nullable(),
  name: line(500).nullable(),
  watchedAt: instant.nullable(),
});
export type ExportedMark = z.infer<typeof exportedMark>;

type Plain = "diary" | "watchlists" | "watchlist-items" | "tierlists" | "streak";

const soughtBy = ({ id: ownId, kind, name, year }: TitleRef): Sought => ({ kind, name, year, ownId });

export const isOwnExport = (value: unknown): value is Record<string, unknown> =>
  isObject(value) && value.format === EXPORT_FORMAT.format;

export async function readOwnExport(history: History, file: Record<string, unknown>): Promise<void> {
  if (file.version !== EXPORT_FORMAT.version) throw new Refusal("invalid", "A newer version made this export.");
  for (const [part, most] of Object.entries(MOST_EXTRAS))
    if (itemsOf(file[part]).length > most) throw new Refusal("too_large", `An account holds up to ${most} of ${part}.`);
  history.sources.add("own");

  function visit<T>(part: string, parse: (item: unknown) => T | undefined, take: (record: T) => void): Promise<void> {
    return visitEach(each(itemsOf(file[part])), (item, at) => {
      const record = parse(item);
      if (record) take(record);
      else history.remark("unreadable", `${part}:${at + 1}`);
    });
  }
  /** Each record is held to the rules that a device's would be. */
  function visitRecords<C extends Plain>(collection: C, take: (record: Records[C]) => void): Promise<void> {
    const { body } = syncEndpoints[`PUT /${collection as Plain}`];
    return visit(
      collection,
      (item) => body.safeParse({ records: [item] }).data?.records[0] as Records[C] | undefined,
      take,
    );
  }

  await visitRecords("diary", ({ id: ownId, title, watchedOn: on, rating, note, rewatch }) =>
    history.view(soughtBy(title), { ownId, on, rating, note, rewatch }),
  );
  await visitRecords("watchlists", (list) =>
    history.extras.watchlists.push({ id: list.id, name: list.name, position: list.position }),
  );
  await visitRecords("watchlist-items", ({ title, listId, addedAt: at, position, muted, stopped }) =>
    history.list(soughtBy(title), { listId, at, position, muted, stopped }),
  );
  await visitRecords("tierlists", (list) => {
    const tiers = Object.entries(list.tiers).map(([tier, titles]) => [tier, titles.map(soughtBy)]);
    history.tierLists.push({
      id: list.id,
      name: list.name,
      kind: list.kind,
      version: list.version,
      tiers: Object.fromEntries(tiers),
    });
  });
  await visitRecords("streak", (play) => {
    if (play.id <= history.utcToday)
      history.extras.streak.push({ id: play.id, guesses: play.guesses, result: play.result });
  });
  await visit(
    "watched-episodes",
    (item) => exportedMark.safeParse(item).data,
    ({ show, episodeId: ownId, watchedAt: at, ...episode }) => history.mark(soughtBy(show), { ...episode, ownId, at }),
  );
}
