import { WATCH_LATER } from "@/shared/rules/merge";
import type { Sought } from "@/server/base/db/schema/histories";
import { Refusal } from "@/server/base/errors";
import * as read from "@/server/feeds/formats/values";
import type { Cells, SheetLayout } from "./sheet";

const FILM = ["name", "year", "letterboxduri"];
/** Well past what a note keeps, so that a long review is still noticed as one. */
const LONGEST_REVIEW = 10_000;

const filmIn = (row: Cells): Sought => ({ kind: "movie", name: row.name("name"), year: read.year(row.raw("year")) });

function reviewIn(row: Cells): string {
  const written = row.words("review").slice(0, LONGEST_REVIEW);
  return read.prose(written.replace(/[\0\ufffd\p{Cs}]/gu, "")) ?? "";
}

/** `Date` is the day on which an entry was logged. */
const diaryOrReviews: SheetLayout = {
  source: "letterboxd",
  has: [...FILM, "watcheddate"],
  open: (history) => (row) =>
    history.view(filmIn(row), {
      on: row.date("watcheddate", "date"),
      rating: row.rating("rating", 5),
      rewatch: row.isYes("rewatch") ?? false,
      note: reviewIn(row),
    }),
};

/** The ratings, the films watched, the watchlist and the likes. The last three differ only in their file's name. */
const films: SheetLayout = {
  source: "letterboxd",
  has: [...FILM, "date"],
  open(history, { name, has }) {
    if (has("rating") || /watched[^/]*$/i.test(name))
      return (row) =>
        history.view(filmIn(row), { on: row.date("date"), rating: row.rating("rating", 5), isVague: true });
    if (/watchlist[^/]*$/i.test(name))
      return (row) => history.list(filmIn(row), { listId: WATCH_LATER, at: row.instant("date") });
    if (/films[^/]*$/i.test(name)) return null;
    throw new Refusal("invalid", "Name the file watched.csv or watchlist.csv, to say which it is.").because(
      "file_name",
    );
  },
};

/** A small table above the films names the list. */
const list: SheetLayout = {
  source: "letterboxd",
  has: ["position", "name", "year", "url", "description"],
  open(history, { name, above }) {
    const at = above.findIndex((cells) => cells.includes("Name"));
    const listId = history.openList(above[at + 1]?.[above[at]?.indexOf("Name") ?? -1] ?? name);
    return (row) => history.list(filmIn(row), { listId, at: null, position: read.count(row.raw("position")) ?? 0 });
  },
};

export const LETTERBOXD = [diaryOrReviews, films, list];
