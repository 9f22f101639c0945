import type { NotificationKind } from "@/shared/contracts/notifications";
import { gameWording, type GameNotice } from "./game-wording";
import { officeWording, type OfficeNotice } from "./office-wording";
import { titleWording, type TitleNotice } from "./title-wording";
import { tvWording, type TvNotice } from "./tv-wording";
import type { Reader, Wording } from "./wording-types";

export type Notice = GameNotice | OfficeNotice | TitleNotice | TvNotice;

export function titleIdOf({ details }: Notice): number | undefined {
  return "showId" in details ? details.showId : "titleId" in details ? details.titleId : undefined;
}

type Worder<N> = (notice: N, reader: Reader, ownName?: string | null) => Wording;

const WORDERS: { [Kind in NotificationKind]: Worder<Notice & { kind: Kind }> } = {
  reminder: gameWording,
  result: gameWording,
  correction: gameWording,
  void: gameWording,
  episodeAired: tvWording,
  episodeMoved: tvWording,
  release: titleWording,
  streaming: titleWording,
  milestone: titleWording,
  arrived: titleWording,
  overdue: officeWording,
};

/** `ownName` is what the title is called in the reader's language. */
export function wordingOf(notice: Notice, reader: Reader, ownName?: string | null): Wording {
  return (WORDERS[notice.kind] as Worder<Notice>)(notice, reader, ownName);
}
