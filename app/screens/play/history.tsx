import type { ReactElement } from "react";
import { View } from "react-native";
import { PointsChart } from "@/components/predictions/points-chart";
import { Badge } from "@/components/ui/chip";
import { Tile, Tiles } from "@/components/ui/figures";
import { Poster } from "@/components/ui/picture";
import { Row } from "@/components/ui/row";
import { Header, CardListScreen } from "@/components/ui/screen";
import { EmptyState, Loaded, SignInPrompt } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useRead, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { PastRound } from "@/shared/contracts/predictions";
import { accuracyOf } from "@/shared/rules/statistics";

function Record({ rounds }: { rounds: PastRound[] }): ReactElement | null {
  const { t, format } = useLocale();
  const scored = rounds.filter(({ prediction }) => prediction.state === "scored").reverse();
  const { hitRate, medianError, lean } = accuracyOf(scored.map(({ prediction }) => prediction));
  if (hitRate === null) return null;
  const duels = scored.filter(({ housePoints }) => housePoints !== null);
  const won = duels.filter(({ prediction, housePoints }) => Number(prediction.points) > Number(housePoints));
  return (
    <>
      {duels.length > 0 && (
        <Tiles testID="against-house">
          <Tile
            tone="accent"
            figure={t("history.wonOf", { won: won.length, total: duels.length })}
            caption={t("history.againstHouse")}
          />
        </Tiles>
      )}
      <Tiles>
        <Tile tone="up" figure={format.percent(hitRate)} caption={t("history.hitRate")} />
        {medianError !== null && (
          <Tile tone="note" figure={format.percent(medianError)} caption={t("history.medianError")} />
        )}
        {lean && <Tile tone="accent" figure={t(`history.lean.${lean}`)} caption={t("history.leanCaption")} />}
      </Tiles>
      <PointsChart
        weeks={scored.map(({ weekendStart, prediction }) => ({ weekendStart, points: prediction.points ?? 0 }))}
      />
    </>
  );
}

function RoundRow({
  round: { weekendStart: weekend, pick, prediction, standing, housePoints, held },
}: {
  round: PastRound;
}): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const points = prediction.points ?? prediction.provisional?.points;
  const stage = held
    ? "result.checking"
    : prediction.provisional
      ? "result.provisional"
      : prediction.state === "draft"
        ? "history.open"
        : "play.locked";
  const againstOthers = dotted(
    standing && standing.total > 1 && t("result.rankOf", { rank: standing.rank, total: standing.total }),
    housePoints !== null && t("result.house", { amount: format.number(housePoints) }),
  );
  return (
    <Row
      title={format.weekend(weekend, true)}
      detail={t("result.pick", { film: pick.name })}
      start={<Poster title={pick} width={32} />}
      end={
        <View className="items-end">
          {points !== undefined && (
            <Text variant="heading" tone="accent" figures>
              {format.number(points)}
            </Text>
          )}
          {(held || prediction.state !== "scored") && <Badge label={t(stage)} />}
        </View>
      }
      onPress={() => go.push("Result", { weekend })}
    >
      {againstOthers ? (
        <Text variant="caption" tone="quiet">
          {againstOthers}
        </Text>
      ) : null}
    </Row>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const query = useRead("GET /predictions/history", {}, { enabled: user !== null });
  const rounds = query.data?.rounds ?? [];
  const play = { label: t("home.predict"), onPress: () => go.navigate("PlayTab", { screen: "Play", pop: true }) };
  return (
    <CardListScreen
      data={rounds}
      keyExtractor={({ weekendStart }) => weekendStart}
      renderItem={({ item }) => <RoundRow round={item} />}
      above={
        <>
          <Header back title={t("history.title")} />
          {user ? (
            <Loaded query={query}>
              {() =>
                rounds.length ? (
                  <Record rounds={rounds} />
                ) : (
                  <EmptyState icon="history" title={t("history.empty")} text={t("history.about")} action={play} />
                )
              }
            </Loaded>
          ) : (
            <SignInPrompt icon="history" text={t("history.about")} />
          )}
        </>
      }
    />
  );
}
