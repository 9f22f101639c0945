import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useIsSpoiler } from "@/hooks/use-marks";
import { useSecondsUntil, useViewer } from "@/hooks/use-time";
import { useZoneCity } from "@/hooks/use-zone-city";
import { airsWhen, airsWhenInFull, daysAway, noNextEpisode } from "@/lib/i18n/episode-phrases";
import { countdown, dotted } from "@/lib/i18n/phrases";
import type { Episode } from "@/shared/contracts/tv";
import { episodeCode } from "@/shared/episode-wording";
import { DAY_MS } from "@/shared/rules/calendar";
import type { Outlook, ShowStatus } from "@/shared/rules/episodes";
import { Card } from "../ui/card";
import { Badge } from "../ui/chip";
import { Text } from "../ui/text";

function Countdown({ airsAt }: { airsAt: string }): ReactElement {
  const { t } = useLocale();
  return <Badge label={t("tv.inTime", { time: countdown(t, useSecondsUntil(airsAt)) })} />;
}

function Coming({ next, count }: { next: Episode; count: number }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const viewer = useViewer();
  const go = useGo();
  const hidden = useIsSpoiler(next.id);
  const originCity = useZoneCity(next.timeZone ?? viewer.timeZone);
  const kicker = next.number !== 1 ? "tv.nextEpisode" : next.season === 1 ? "tv.seriesPremiere" : "tv.seasonPremiere";
  const isNear = next.airsAt !== null && Date.parse(next.airsAt) - +viewer.now < DAY_MS;
  return (
    <Card
      highlighted
      testID="next-episode"
      onPress={() => go.push("Episode", { id: next.id })}
      className="gap-0.5 py-2.5"
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" tone="accent" className="shrink uppercase">
          {t(kicker)}
        </Text>
        {isNear && next.airsAt ? <Countdown airsAt={next.airsAt} /> : <Badge label={daysAway(next, viewer, locale)} />}
      </View>
      <Text variant="heading">{dotted(episodeCode(next, locale), !hidden && next.name)}</Text>
      {count > 1 && <Text variant="label">{t("tv.episodes", { count })}</Text>}
      <Text variant="caption" tone="quiet">
        {airsWhenInFull(next, viewer, locale, originCity)}
      </Text>
    </Card>
  );
}

type Props = { outlook: Outlook<Episode>; status: ShowStatus | null };

export const NextEpisodeCard = memo(function NextEpisodeCard({ outlook, status }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const viewer = useViewer();
  const { next, nextCount, last } = outlook;
  if (next) return <Coming next={next} count={nextCount} />;
  return (
    <Card testID="next-episode" className="gap-0.5 py-2.5">
      <Text variant="label" tone="quiet" className="uppercase">
        {t("tv.nextEpisode")}
      </Text>
      <Text variant="heading">{noNextEpisode(status, locale)}</Text>
      {last && (
        <Text variant="caption" tone="quiet">
          {t("tv.lastAired", { episode: episodeCode(last, locale), when: airsWhen(last, viewer, locale) })}
        </Text>
      )}
    </Card>
  );
});
