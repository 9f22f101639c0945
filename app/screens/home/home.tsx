import type { ReactElement } from "react";
import { Discovery } from "@/components/home/discovery";
import { LockCard } from "@/components/predictions/lock-card";
import { LatestResult } from "@/components/predictions/result-card";
import { SampleEntry } from "@/components/profile/sample-entry";
import { PosterTile } from "@/components/titles/poster-tile";
import { HomeShows } from "@/components/tv/home-shows";
import { IconButton } from "@/components/ui/button";
import { Rail } from "@/components/ui/rail";
import { Header, Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Loaded } from "@/components/ui/states";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useUnreadCount } from "@/hooks/use-inbox";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend, useRound } from "@/hooks/use-rounds";
import { useViewer } from "@/hooks/use-time";
import { localDate } from "@/shared/rules/calendar";

export function HomeScreen(): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const user = useUser();
  const { now, timeZone } = useViewer();
  const weekend = useCurrentWeekend();
  const unread = useUnreadCount();
  const play = (): void => go.navigate("PlayTab", { screen: "Play", params: { weekend }, pop: true });

  return (
    <Screen>
      <Header
        title={t("home.title")}
        subtitle={format.date(localDate(now, timeZone), "day")}
        actions={
          <>
            {user && (
              <IconButton icon="bell" label={t("inbox.title")} count={unread} onPress={() => go.push("Inbox")} />
            )}
            <IconButton icon="search" label={t("search.title")} onPress={() => go.push("Search")} />
          </>
        }
      />
      <SampleEntry />
      <LatestResult />
      <SectionHeader
        title={t("play.weekendOf", { dates: format.weekend(weekend) })}
        action={{ label: t("home.predict"), onPress: play }}
      />
      <Loaded query={useRound(weekend)} rows={2}>
        {(round) => (
          <>
            <LockCard round={round} onPress={play} />
            <Rail items={round.openers} keyOf={({ id }) => id}>
              {(opener) => <PosterTile title={opener} caption={format.date(opener.releaseDate, "day")} />}
            </Rail>
          </>
        )}
      </Loaded>
      <HomeShows />
      <Discovery />
    </Screen>
  );
}
