import type { TitleKind } from "@/shared/contracts/common";
import { WATCH_LATER } from "@/shared/rules/merge";
import * as read from "@/server/feeds/formats/values";
import { foldWord } from "@/server/feeds/formats/words";
import type { History } from "../history";
import type { Cells, SheetLayout } from "./sheet";

/** The export writes a title's type in the account's language. */
const EPISODE = /episod|folge/;
const OTHER_KIND = /game|podcast|jeuvideo|videojuego|videospiel|videogioco/;
const SHOW = /serie/;

function readRow(history: History, row: Cells, isList: boolean): void {
  const name = row.name("title");
  const type = foldWord(row.raw("titletype"));
  if (OTHER_KIND.test(type)) return history.remark("otherKind", name);
  if (EPISODE.test(type)) return history.remark(isList ? "otherKind" : "episodeRating", name);
  const kind: TitleKind = SHOW.test(type) ? "tv" : "movie";
  const title = { kind, name, year: read.year(row.raw("year")), imdbId: read.imdbId(row.raw("const")) };
  const rating = row.rating("yourrating", 10);
  if (rating || !isList) history.view(title, { on: row.date("daterated"), rating, isVague: true });
  if (isList) history.list(title, { listId: WATCH_LATER, at: row.instant("created") });
}

/** The ratings, or with a `Position` the watchlist. */
export const IMDB: SheetLayout[] = [
  {
    source: "imdb",
    has: ["const", "title", "titletype"],
    open: (history, file) => (row) => readRow(history, row, file.has("position")),
  },
];
