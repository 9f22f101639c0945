import type { Account } from "../accounts/service";
import { gameWording, type GameNotice } from "./game-wording";
import { titleWording, type TitleNotice } from "./title-wording";
import { tvWording, type TvNotice } from "./tv-wording";
import type { Wording } from "./wording-types";

export type Notice = GameNotice | TitleNotice | TvNotice;

export function titleIdOf({ details }: Notice): number | undefined {
  return "showId" in details ? details.showId : "titleId" in details ? details.titleId : undefined;
}

/** `ownName` is what the title is called in the reader's language. */
export function wordingOf(notice: Notice, reader: Account, ownName?: string | null): Wording {
  switch (notice.kind) {
    case "episodeAired":
    case "episodeMoved":
      return tvWording(notice, reader, ownName);
    case "release":
    case "streaming":
    case "milestone":
      return titleWording(notice, reader, ownName);
    default:
      return gameWording(notice, reader, ownName);
  }
}
