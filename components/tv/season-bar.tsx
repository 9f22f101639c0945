import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { useIsWatched, useMarking } from "@/hooks/use-marks";
import type { Season } from "@/shared/contracts/guide";
import { fromRuns } from "@/shared/rules/id-runs";
import { Bar } from "../ui/figures";
import { Icon } from "../ui/icon";
import { Press } from "../ui/press";
import { ConfirmSheet, PromptSheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { TickButton } from "./tick";

/** A season longer than this offers a jump to an episode. */
const LONG_SEASON = 24;

type Props = { showId: number; season: Season; airedIds: ReadonlySet<number>; onJump(typed: string): Promise<void> };

/** How much of a season is watched, with the actions on all of it. */
export function SeasonBar({ showId, season, airedIds, onJump }: Props): ReactElement {
  const { t } = useLocale();
  const isWatched = useIsWatched();
  const setMarks = useMarking();
  const [sheet, setSheet] = useState<"jump" | "unmark" | null>(null);
  const close = (): void => setSheet(null);
  const ids = fromRuns(season.episodeIds);
  const watched = ids.filter(isWatched);
  const unwatched = ids.filter((id) => airedIds.has(id) && !isWatched(id));
  const done = watched.length > 0 && unwatched.length === 0;
  const markAll = (): void => setMarks({ showId, episodeIds: unwatched, watched: true });

  return (
    <View className="-my-2 min-h-11 flex-row items-center pe-1.5">
      <View className="min-w-8 flex-1">
        <Bar share={watched.length / ids.length} />
      </View>
      <Text
        variant="caption"
        tone="quiet"
        figures
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="shrink px-2"
      >
        {t("tv.progress", { watched: watched.length, total: ids.length })}
      </Text>
      {ids.length > LONG_SEASON && (
        <Press aria-label={t("tv.jump")} onPress={() => setSheet("jump")} className="items-center justify-center">
          <Icon name="search" tone="quiet" size={18} />
        </Press>
      )}
      {(done || unwatched.length > 0) && (
        <TickButton
          small
          done={done}
          label={t(done ? "tv.unmarkSeason" : "tv.markSeason")}
          onPress={done ? () => setSheet("unmark") : markAll}
        />
      )}
      {sheet === "unmark" && (
        <ConfirmSheet
          title={t("tv.unmarkSeason")}
          text={t("tv.unmarkSeasonText")}
          confirm={t("tv.unmarkSeason")}
          onConfirm={async () => setMarks({ showId, episodeIds: watched, watched: false })}
          onClose={close}
        />
      )}
      {sheet === "jump" && (
        <PromptSheet
          title={t("tv.jump")}
          field={{ label: t("tv.episodeNumber"), inputMode: "numeric", maxLength: 5 }}
          confirm={t("tv.go")}
          messages={{ not_found: t("tv.noSuchEpisode") }}
          onSubmit={onJump}
          onClose={close}
        />
      )}
    </View>
  );
}
