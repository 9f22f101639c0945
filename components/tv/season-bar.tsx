import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useLocale, type Locale } from "@/hooks/use-locale";
import { useIsWatched, useMarkWatched } from "@/hooks/use-synced";
import { dotted } from "@/lib/i18n/phrases";
import type { Season } from "@/shared/contracts/tv";
import { SPECIALS } from "@/shared/rules/episodes";
import { fromRuns } from "@/shared/rules/id-runs";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Chip } from "../ui/chip";
import { Bar } from "../ui/figures";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

/** As many as fit on a phone beside the chip that lists them all. */
const CHIPS = 2;
const FIRST_YEAR = 1900;

function seasonName({ number }: Season, { t, format }: Locale): string {
  return number === SPECIALS
    ? t("tv.specials")
    : number >= FIRST_YEAR
      ? format.plain(number)
      : t("tv.season", { number });
}

type Props = {
  showId: number;
  seasons: Season[];
  selected: Season;
  airedIds: number[];
  onSelect(number: number): void;
  onJump?(): void;
};

export function SeasonBar({ showId, seasons, selected, airedIds, onSelect, onJump }: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const isWatched = useIsWatched();
  const mark = useMarkWatched(showId);
  const [listsAll, setListsAll] = useState(false);
  const watchedIn = (season: Season): number => fromRuns(season.episodeIds).filter(isWatched).length;
  const progress = (season: Season): string =>
    t("tv.progress", { watched: watchedIn(season), total: season.episodeCount });
  const yearOf = ({ year, number }: Season): string | false =>
    year !== null && number !== SPECIALS && number < FIRST_YEAR && format.plain(year);
  const ordered = [...seasons].sort((a, b) => Number(a.number === SPECIALS) - Number(b.number === SPECIALS));
  const from = Math.max(0, ordered.indexOf(selected) - 1);
  const chips = ordered.length <= CHIPS + 1 ? ordered : ordered.slice(from, from + CHIPS);
  const allWatched = airedIds.every(isWatched);

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-2">
        {chips.map((season) => (
          <Chip
            key={season.number}
            label={seasonName(season, locale)}
            icon={season.episodeCount > 0 && watchedIn(season) === season.episodeCount ? "check" : undefined}
            selected={season === selected}
            onPress={() => onSelect(season.number)}
          />
        ))}
        {chips.length < ordered.length && <Chip label={t("tv.allSeasons")} onPress={() => setListsAll(true)} />}
      </View>
      {selected.episodeCount > 0 && (
        <View className="flex-row items-center gap-3 pt-1">
          <View className="flex-1">
            <Bar share={watchedIn(selected) / selected.episodeCount} />
          </View>
          <Text variant="caption" tone="quiet">
            {dotted(yearOf(selected), progress(selected))}
          </Text>
        </View>
      )}
      <View className="-mx-2 -mb-2 flex-row flex-wrap justify-between">
        {airedIds.length > 0 && (
          <Button
            kind="plain"
            label={t(allWatched ? "tv.unmarkSeason" : "tv.markSeason")}
            onPress={() => mark(airedIds, !allWatched)}
          />
        )}
        {onJump && <Button kind="plain" label={t("tv.jump")} onPress={onJump} />}
      </View>
      {listsAll && (
        <Sheet title={t("tv.allSeasons")} onClose={() => setListsAll(false)}>
          <CardList>
            {ordered.map((season) => (
              <Row
                key={season.number}
                title={seasonName(season, locale)}
                detail={
                  season.episodeCount
                    ? dotted(yearOf(season), t("tv.episodes", { count: season.episodeCount }), progress(season))
                    : t("tv.noEpisodes")
                }
                onPress={() => {
                  setListsAll(false);
                  onSelect(season.number);
                }}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </View>
  );
}
