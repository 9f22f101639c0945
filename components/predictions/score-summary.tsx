import { useRef, type ReactElement } from "react";
import { View } from "react-native";
import { useAction, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { failureCode } from "@/lib/http";
import { dotted } from "@/lib/phrases";
import { shareImage } from "@/lib/share";
import type { Round } from "@/shared/contracts/predictions";
import { possiblePoints } from "@/shared/rules/points";
import { topPercent } from "@/shared/rules/ranks";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ErrorText } from "../ui/field";
import { Tile } from "../ui/figures";
import { Sheet } from "../ui/sheet";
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
        <View className="flex-row gap-2.5">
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
        </View>
      )}
    </>
  );
}

export function ShareResultSheet({ onClose, ...score }: Props & { onClose(): void }): ReactElement {
  const { t, format } = useLocale();
  const card = useRef<View>(null);
  const sharing = useAction(async () => card.current && shareImage(card.current), { showsOwnError: true });
  return (
    <Sheet title={t("result.share")} onClose={onClose}>
      <View ref={card} collapsable={false} className="gap-3 border border-line bg-page p-4">
        <View>
          <Text variant="title">{useUser()?.displayName}</Text>
          <Text tone="quiet">{t("play.weekendOf", { dates: format.weekend(score.round.weekendStart, true) })}</Text>
        </View>
        <ScoreSummary {...score} />
        <Text variant="label" tone="quiet" align="center">
          {t("common.appName")}
        </Text>
      </View>
      {sharing.error && <ErrorText>{t(`errors.${failureCode(sharing.error)}`)}</ErrorText>}
      <Button label={t("result.shareImage")} busy={sharing.isPending} onPress={() => sharing.mutate()} />
    </Sheet>
  );
}
