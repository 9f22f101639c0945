import { useMemo, type ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useMyShows, useUpNext } from "@/hooks/use-my-shows";
import { useFollows } from "@/hooks/use-shows";
import { useViewer } from "@/hooks/use-time";
import { daysAway } from "@/lib/i18n/episode-phrases";
import { dotted } from "@/lib/i18n/phrases";
import type { TitleRef } from "@/shared/contracts/common";
import type { Episode } from "@/shared/contracts/tv";
import { episodeCode } from "@/shared/episode-wording";
import type { MyShow } from "@/shared/rules/my-shows";
import { nextToAir } from "@/shared/rules/schedule";
import { PosterTile } from "../titles/poster-tile";
import { CardList } from "../ui/card";
import { Rail } from "../ui/rail";
import { SectionHeader } from "../ui/section-header";
import { Loaded, Waiting } from "../ui/states";
import { UpNextRow } from "./up-next-row";

const UP_NEXT_SHOWN = 3;
const POSTERS_SHOWN = 20;

type Tile = { entry: { show: TitleRef }; next?: Episode };

function ShowRail({ tiles }: { tiles: Tile[] }): ReactElement {
  const locale = useLocale();
  const viewer = useViewer();
  // A tile is narrow, and would leave "PM" alone on a line.
  const timeOf = ({ airsAt }: Episode): string | null =>
    airsAt && locale.format.time(airsAt, viewer.timeZone).replaceAll(" ", "\u00a0");
  return (
    <Rail items={tiles.slice(0, POSTERS_SHOWN)} keyOf={({ entry }) => entry.show.id}>
      {({ entry, next }) => (
        <PosterTile
          title={entry.show}
          caption={next && daysAway(next, viewer, locale)}
          detail={next ? dotted(episodeCode(next, locale), timeOf(next)) : locale.t("shows.state.notStarted")}
        />
      )}
    </Rail>
  );
}

/** The first of Up next, then the followed shows that air soonest, then those not started. */
function Followed({ shows }: { shows: MyShow[] }): ReactElement {
  const viewer = useViewer();
  const { upNext, hold } = useUpNext(shows);
  const tiles = useMemo(() => {
    const active = shows.filter(({ stopped }) => !stopped);
    const coming = nextToAir(active, viewer);
    const dated = new Set(coming.map(({ entry }) => entry));
    const waiting = active.filter((entry) => entry.state === "notStarted" && !dated.has(entry));
    return [...coming, ...waiting.map((entry) => ({ entry }))];
  }, [shows, viewer]);
  return (
    <>
      {upNext.length > 0 && (
        <CardList>
          {upNext.slice(0, UP_NEXT_SHOWN).map((entry) => (
            <UpNextRow key={entry.show.id} entry={entry} onTick={hold} />
          ))}
        </CardList>
      )}
      {tiles.length > 0 && <ShowRail tiles={tiles} />}
    </>
  );
}

function MyShowsPart(): ReactElement | null {
  const { t } = useLocale();
  const go = useGo();
  const { shows, query } = useMyShows();
  if (shows?.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("shows.next")} action={{ label: t("shows.title"), onPress: () => go.push("MyShows") }} />
      {shows ? <Followed shows={shows} /> : <Waiting query={query} rows={2} />}
    </>
  );
}

function AiringNext(): ReactElement | null {
  const { t } = useLocale();
  const go = useGo();
  const viewer = useViewer();
  const followsNone = useFollows(false).follows.length === 0;
  const query = useRead("GET /tv/airing", { query: { tz: viewer.timeZone } });
  const tiles = nextToAir(query.data?.shows ?? [], viewer);
  if (query.data && tiles.length === 0) return null;
  const action = { label: t("shows.title"), onPress: () => go.push("MyShows") };
  return (
    <>
      <SectionHeader title={t("home.airingNext")} action={followsNone ? action : undefined} />
      <Loaded query={query} rows={2}>
        {() => <ShowRail tiles={tiles} />}
      </Loaded>
    </>
  );
}

/** Home's TV section. It draws nothing where there is nothing. */
export function HomeShows(): ReactElement {
  return (
    <>
      <MyShowsPart />
      <AiringNext />
    </>
  );
}
