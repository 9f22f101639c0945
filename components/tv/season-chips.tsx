import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { useIsWatched } from "@/hooks/use-marks";
import { seasonName } from "@/lib/i18n/episode-phrases";
import { dotted } from "@/lib/i18n/phrases";
import type { Season } from "@/shared/contracts/guide";
import { isYearSeason, SPECIALS } from "@/shared/rules/episodes";
import { specialsLast, seasonsAround } from "@/shared/rules/guide";
import { fromRuns } from "@/shared/rules/id-runs";
import { IconButton } from "../ui/button";
import { CardList } from "../ui/card";
import { Chip } from "../ui/chip";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";

type Props = { seasons: Season[]; selected: Season; onSelect(number: number): void };

export function SeasonChips({ seasons, selected, onSelect }: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const isWatched = useIsWatched();
  const [listsAll, setListsAll] = useState(false);
  // Where three chips do not fit, the season before gives way to the next.
  const [room, setRoom] = useState(Infinity);
  const [widest, setWidest] = useState(0);
  const ordered = specialsLast(seasons);
  const watchedIn = (season: Season): number => fromRuns(season.episodeIds).filter(isWatched).length;

  function summaryOf(season: Season): string {
    const { number, year, episodeCount } = season;
    if (episodeCount === 0) return t("tv.noEpisodes");
    return dotted(
      year !== null && number !== SPECIALS && !isYearSeason(number) && format.plain(year),
      t("tv.episodes", { count: episodeCount }),
      t("tv.progress", { watched: watchedIn(season), total: episodeCount }),
    );
  }

  function choose({ number }: Season): void {
    setListsAll(false);
    onSelect(number);
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}
        onContentSizeChange={(width) => setWidest(Math.max(widest, width))}
      >
        {seasonsAround(ordered, selected, widest > room + 1 ? 2 : 3).map((season) => (
          <Chip
            key={season.number}
            label={seasonName(season.number, locale)}
            icon={season.episodeCount > 0 && watchedIn(season) === season.episodeCount ? "check" : undefined}
            selected={season === selected}
            onPress={() => choose(season)}
          />
        ))}
      </ScrollView>
      {ordered.length > 2 && <IconButton icon="list" label={t("tv.allSeasons")} onPress={() => setListsAll(true)} />}
      {listsAll && (
        <Sheet title={t("tv.allSeasons")} onClose={() => setListsAll(false)}>
          <CardList>
            {ordered.map((season) => (
              <Row
                key={season.number}
                title={seasonName(season.number, locale)}
                detail={summaryOf(season)}
                onPress={() => choose(season)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </View>
  );
}
