import type { ReactElement } from "react";
import { View } from "react-native";
import { useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";

import { dotted } from "@/lib/i18n/phrases";

import type { Round } from "@/shared/contracts/predictions";
import { possiblePoints } from "@/shared/rules/points";
import { topPercent } from "@/shared/rules/ranks";

import { Card } from "../ui/card";

import { Tile, Tiles } from "../ui/figures";
import { ShareSheet } from "../ui/share-sheet";
import { Text } from "../ui/text";

type Props = { round: Round; points: number };

export function ScoreSummary({ round: { prediction, result, voids }, points }: Props): ReactElement {
  const { t, format } = useLocale();
  const { week, season, final } = result ?? {};
  const counted =
    prediction?.openings.filter((guess) => !voids.some(({ titleId }) => titleId === guess.titleId)).length ?? 0;
  return (
    <>
      <Card highlighted className="py-5">
        <Text variant="hero" tone="accent" align="center" figures testID="total-points">
          {format.number(points)}
        </Text>
        <Text tone="quiet" align="center">
          {t(final ? "result.ofPoints" : "result.ofProvisionalPoints", { most: possiblePoints(counted) })}
        </Text>
      </Card>
      {week && (
        <Tiles>
          <Tile
            tone="note"
            figure={t("result.rank", { rank: week.rank })}
            caption={t("result.ofPlayers", { total: week.total })}
          />
          {week.rank <= Math.ceil(week.total / 2) ? (
            <Tile
              tone="up"
              figure={t("result.top", { share: format.percent(topPercent(week.rank, week.total) / 100) })}
              caption={t("result.thisWeek")}
            />
          ) : (
            <Tile tone="up" figure={format.percent((week.rank - 1) / week.total)} caption={t("result.scoredMore")} />
          )}
          {final && season && (
            <Tile
              tone="accent"
              figure={t("result.rank", { rank: season.rank })}
              caption={dotted(
                t("result.season"),
                season.movement &&
                  t(season.movement > 0 ? "common.up" : "common.down", {
                    size: format.number(Math.abs(season.movement)),
                  }),
              )}
            />
          )}
        </Tiles>
      )}
    </>
  );
}

export function ShareResultSheet({ onClose, ...score }: Props & { onClose(): void }): ReactElement {
  const { t, format } = useLocale();
  return (
    <ShareSheet title={t("result.share")} onClose={onClose}>
      <View>
        <Text variant="title">{useUser()?.displayName}</Text>
        <Text tone="quiet">{t("play.weekendOf", { dates: format.weekend(score.round.weekendStart, true) })}</Text>
      </View>
      <ScoreSummary {...score} />
    </ShareSheet>
  );
}
