import { Zip, ZipDeflate } from "fflate";
import Papa from "papaparse";
import type { TitleRef } from "@/shared/contracts/common";
import type { DiaryEntry } from "@/shared/contracts/sync";
import { chunks, groupBy, unique } from "@/shared/lists";
import type { Context } from "@/server/base/context";
import { refsOf } from "@/server/catalog/titles/service";
import { storedEpisodes } from "@/server/catalog/tv/storing";
import { visitEach } from "@/server/feeds/formats/pace";
import { leaguesOf } from "@/server/game/leagues/service";
import { historyOf } from "@/server/game/predictions/looking-back";
import { toUser, type Account } from "@/server/members/accounts/service";
import { subscriptionOf } from "@/server/members/billing/service";
import { preferencesOf } from "@/server/members/notifications/service";
import { recordsOf } from "@/server/members/sync/service";
import { EXPORT_FILE, EXPORT_FORMAT, type ExportedMark } from "./sources/own";

const DIARY_COLUMNS = ["Date", "Name", "Year", "Letterboxd URI", "Rating", "Rewatch", "Review", "Tags", "Watched Date"];
const FORMULA = /^\s*[-=+@]|^[\t\r]/;
const SHOWS_PER_STEP = 20;
const RECORDS_PER_STEP = 500;

async function marksOf(ctx: Context, userId: number): Promise<ExportedMark[]> {
  const byShow = groupBy(await recordsOf(ctx, userId, "watched-episodes"), ({ showId }) => showId);
  const marks: ExportedMark[] = [];
  for (const showIds of chunks([...byShow.keys()], SHOWS_PER_STEP)) {
    const episodes = await storedEpisodes(ctx, showIds);
    for (const show of await refsOf(ctx, showIds)) {
      const times = new Map(byShow.get(show.id)?.map(({ id, watchedAt = null }) => [Number(id), watchedAt]));
      for (const { id: episodeId, season, number, name } of episodes.get(show.id) ?? []) {
        const watchedAt = times.get(episodeId);
        if (watchedAt !== undefined) marks.push({ show, episodeId, season, number, name, watchedAt });
      }
    }
  }
  return marks;
}

/** A record holds its title as it was shown then, perhaps translated or with no year. Importers need today's. */
async function withCurrentTitles<T extends { title: TitleRef }>(ctx: Context, records: T[]): Promise<T[]> {
  const current = new Map<number, TitleRef>();
  for (const ids of chunks(unique(records.map(({ title }) => title.id)), RECORDS_PER_STEP))
    for (const title of await refsOf(ctx, ids)) current.set(title.id, title);
  return records.map((record) => ({ ...record, title: current.get(record.title.id) ?? record.title }));
}

async function tierListsOf(ctx: Context, userId: number): Promise<object[]> {
  const lists = await recordsOf(ctx, userId, "tierlists");
  for (const titles of lists.flatMap(({ tiers }) => Object.values(tiers))) {
    const current = await withCurrentTitles(
      ctx,
      titles.map((title) => ({ title })),
    );
    titles.splice(0, titles.length, ...current.map(({ title }) => title));
  }
  return lists;
}

/** One record to a line, in pieces, so that a long history never holds up the server. */
function* jsonText(facts: object, lists: Record<string, unknown[]>): Generator<string> {
  yield JSON.stringify(facts, null, 1).slice(0, -"\n}".length);
  for (const [name, records] of Object.entries(lists)) {
    yield `,\n "${name}": [`;
    for (const [at, step] of chunks(records, RECORDS_PER_STEP).entries())
      yield (at ? "," : "") + step.map((record) => `\n  ${JSON.stringify(record)}`).join(",");
    yield "\n ]";
  }
  yield "\n}\n";
}

function* diaryText(diary: DiaryEntry[]): Generator<string> {
  // The byte order mark tells a spreadsheet that this is UTF-8.
  yield `\ufeff${DIARY_COLUMNS.join(",")}\r\n`;
  for (const step of chunks(diary, RECORDS_PER_STEP)) {
    const rows = step.map(({ watchedOn, title, rating, rewatch, note }) => [
      watchedOn,
      title.name,
      title.year,
      "",
      rating,
      rewatch ? "Yes" : "",
      note,
      "",
      watchedOn,
    ]);
    yield `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
  }
}

async function zipped(files: Record<string, Iterable<string>>): Promise<Buffer> {
  const parts: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
  });
  for (const [name, pieces] of Object.entries(files)) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    await visitEach(pieces, (piece) => entry.push(Buffer.from(piece)));
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  return Buffer.concat(parts);
}

export async function exportAccount(ctx: Context, account: Account): Promise<Buffer> {
  const { id } = account;
  const diary = await withCurrentTitles(ctx, await recordsOf(ctx, id, "diary"));
  diary.sort((a, b) => a.watchedOn.localeCompare(b.watchedOn));
  const facts = {
    ...EXPORT_FORMAT,
    exportedAt: ctx.now(),
    account: toUser(account),
    subscription: await subscriptionOf(ctx, account),
    notifications: preferencesOf(account),
  };
  const lists = {
    diary,
    watchlists: await recordsOf(ctx, id, "watchlists"),
    "watchlist-items": await withCurrentTitles(ctx, await recordsOf(ctx, id, "watchlist-items")),
    "watched-episodes": await marksOf(ctx, id),
    tierlists: await tierListsOf(ctx, id),
    streak: await recordsOf(ctx, id, "streak"),
    predictions: await historyOf(ctx, account),
    leagues: await leaguesOf(ctx, account),
  };
  return zipped({ [EXPORT_FILE]: jsonText(facts, lists), "diary.csv": diaryText(diary) });
}
