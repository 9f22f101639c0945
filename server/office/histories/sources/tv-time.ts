import { localDate } from "@/shared/rules/calendar";
import { WATCH_LATER } from "@/shared/rules/merge";
import { readName } from "@/shared/rules/title-names";
import type { Sought } from "@/server/base/db/schema/histories";
import * as read from "@/server/feeds/formats/values";
import type { History } from "../history";
import type { Cells, SheetLayout } from "./sheet";

function showIn(row: Cells): Sought {
  const { name, year } = readName(row.name("seriesname", "tvshowname"));
  return { kind: "tv", name, year, tvdbId: read.numericId(row.raw("sid", "tvshowid")) };
}

/** The start of `key` says what kind of row it is. */
function readShowRecord(history: History, row: Cells): void {
  const key = row.raw("key").toLowerCase();
  if (key.startsWith("user-series")) {
    const stopped = row.isYes("isarchived") ?? false;
    if (stopped || row.isYes("isfollowed") || row.isYes("isforlater")) history.follow(showIn(row), { stopped });
  } else if (/^(re)?watch-episode/.test(key)) {
    const season = read.count(row.raw("seasonnumber", "sno"));
    const number = read.count(row.raw("episodenumber", "epno"));
    if (season === null || number === null) throw new read.BadValue("names no episode");
    history.mark(showIn(row), { season, number, at: row.instant("createdat") });
  } else if (row.raw("seriesname")) throw new read.BadValue("is of an unknown kind");
}

/** The older file of records is the only one with films. */
function readFilmRecord(history: History, row: Cells): void {
  if (!row.raw("moviename")) return;
  const year = /^(18|19|20)\d\d/.exec(row.raw("releasedate"))?.[0];
  const film: Sought = { kind: "movie", name: row.name("moviename"), year: read.year(year) };
  const at = row.instant("createdat");
  if (row.raw("type") === "towatch") history.list(film, { listId: WATCH_LATER, at });
  if (/^(re)?watch$/.test(row.raw("type")))
    history.view(film, { on: at && localDate(new Date(at), history.timeZone), rating: null });
}

export const TV_TIME: SheetLayout[] = [
  { source: "tvtime", has: ["key", "seriesname", "sid"], open: (history) => (row) => readShowRecord(history, row) },
  {
    source: "tvtime",
    has: ["type", "moviename", "createdat"],
    open: (history) => (row) => readFilmRecord(history, row),
  },
  {
    source: "tvtime",
    has: ["tvshowid", "tvshowname", "archived"],
    open: (history) => (row) => {
      if (row.isYes("active") !== false) history.follow(showIn(row), { stopped: row.isYes("archived") ?? false });
    },
  },
];
