import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { Standing } from "@/shared/contracts/predictions";
import { possiblePoints } from "@/shared/rules/points";
import { placingOf } from "@/shared/rules/ranks";
import { Card } from "../ui/card";
import { Tile, Tiles } from "../ui/figures";
import { ShareSheet } from "../ui/share-sheet";
import { Text } from "../ui/text";
import type { Scoresheet } from "./scoresheet";

function Total({ points, whose }: { points: number; whose: "you" | "house" }): ReactElement {
  const { t, format } = useLocale();
  const mine = whose === "you";
  return (
    <View accessible>
      <Text
        variant="hero"
        tone={mine ? "accent" : "note"}
        align="center"
        figures
        testID={mine ? "total-points" : "house-points"}
      >
        {format.number(points)}
      </Text>
      <Text tone="quiet" align="center" className="-mt-1">
        {t(`leaderboard.${whose}`)}
      </Text>
    </View>
  );
}

function Verdict({ lead, final }: { lead: number; final: boolean }): ReactElement {
  const { t } = useLocale();
  const stage = final ? "final" : "provisional";
  return (
    <Text variant="strong" tone={lead > 0 ? "up" : "text"} align="center" className="pt-1">
      {t(lead === 0 ? "result.level" : lead > 0 ? `result.ahead.${stage}` : `result.behind.${stage}`, {
        points: Math.abs(lead),
      })}
    </Text>
  );
}

function Standings({ week, season }: { week: Standing; season: Standing | null }): ReactElement {
  const { t, format } = useLocale();
  const { kind, share } = placingOf(week.rank, week.total);
  const movement = season?.movement;
  return (
    <Tiles testID="standings">
      <Tile
        tone="note"
        figure={t("result.rank", { rank: week.rank })}
        caption={t("result.ofPlayers", { total: week.total })}
      />
      {kind === "behind" ? (
        <Tile tone="note" figure={format.percent(share)} caption={t("result.scoredMore")} />
      ) : (
        <Tile tone="up" figure={t(`result.${kind}`, { share: format.percent(share) })} caption={t("result.thisWeek")} />
      )}
      {season && (
        <Tile
          tone="accent"
          figure={t("result.rank", { rank: season.rank })}
          caption={dotted(
            t("result.season"),
            movement && t(movement > 0 ? "common.up" : "common.down", { size: format.number(Math.abs(movement)) }),
          )}
        />
      )}
    </Tiles>
  );
}

export function ScoreSummary({ sheet: { entry, house, result, voids } }: { sheet: Scoresheet }): ReactElement | null {
  const { t } = useLocale();
  if (entry.points === null || !result) return null;
  const { week, season, final } = result;
  const housePoints = house?.points ?? null;
  const counted = entry.openings.filter((guess) => !voids.some(({ titleId }) => titleId === guess.titleId));
  // Alone on a server, a rank says nothing, and the house is the rival.
  const hasRivals = Math.max(week?.total ?? 0, season?.total ?? 0) > 1;
  return (
    <>
      <Card highlighted>
        <View className="flex-row flex-wrap items-center justify-center gap-x-6">
          <Total whose="you" points={entry.points} />
          {housePoints !== null && <Text tone="quiet">{t("result.versus")}</Text>}
          {housePoints !== null && <Total whose="house" points={housePoints} />}
        </View>
        <Text variant="caption" tone="quiet" align="center">
          {t(final ? "result.ofPoints" : "result.ofProvisionalPoints", { most: possiblePoints(counted.length) })}
        </Text>
        {housePoints !== null && <Verdict lead={entry.points - housePoints} final={final} />}
      </Card>
      {week && hasRivals && <Standings week={week} season={season} />}
    </>
  );
}

type ShareProps = { heading: string | undefined; sheet: Scoresheet; onClose(): void };

export function ShareResultSheet({ heading, sheet, onClose }: ShareProps): ReactElement {
  const { t, format } = useLocale();
  return (
    <ShareSheet title={t("result.share")} onClose={onClose}>
      <View>
        <Text variant="title">{heading}</Text>
        <Text tone="quiet">{t("play.weekendOf", { dates: format.weekend(sheet.weekendStart, true) })}</Text>
      </View>
      <ScoreSummary sheet={sheet} />
    </ShareSheet>
  );
}
