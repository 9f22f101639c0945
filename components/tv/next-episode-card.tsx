import type { ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useIsSpoiler } from "@/hooks/use-shows";
import { useSecondsUntil, useViewer } from "@/hooks/use-time";
import { airsWhen, airsWhenInFull, daysAway, episodeCode } from "@/lib/i18n/episode-phrases";
import { countdown, dotted } from "@/lib/i18n/phrases";
import type { Episode, Show } from "@/shared/contracts/tv";
import { DAY_MS } from "@/shared/rules/calendar";
import { outlookOf } from "@/shared/rules/episodes";
import { Card } from "../ui/card";
import { Badge } from "../ui/chip";
import { Text } from "../ui/text";

function Countdown({ airsAt }: { airsAt: string }): ReactElement {
  const { t } = useLocale();
  return <Badge label={t("tv.inTime", { time: countdown(t, useSecondsUntil(airsAt)) })} />;
}

function Coming({
  next,
  count,
  children,
}: {
  next: Episode;
  count: number;
  children: ReactElement | null;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const viewer = useViewer();
  const go = useGo();
  const hidden = useIsSpoiler(next.id);
  const kicker = next.number !== 1 ? "tv.nextEpisode" : next.season === 1 ? "tv.seriesPremiere" : "tv.seasonPremiere";
  const isNear = next.airsAt !== null && Date.parse(next.airsAt) - +viewer.now < DAY_MS;
  return (
    <Card highlighted testID="next-episode" onPress={() => go.push("Episode", { id: next.id })} className="gap-0.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" tone="accent" className="shrink uppercase">
          {t(kicker)}
        </Text>
        {isNear && next.airsAt ? <Countdown airsAt={next.airsAt} /> : <Badge label={daysAway(next, viewer, locale)} />}
      </View>
      <Text variant="heading">{dotted(episodeCode(next, locale), !hidden && next.name)}</Text>
      {count > 1 && <Text variant="label">{t("tv.episodes", { count })}</Text>}
      <Text variant="caption">{airsWhenInFull(next, viewer, locale)}</Text>
      {children}
    </Card>
  );
}

/** Works the outlook out again from the device's own copy each minute, so it rolls over offline too. */
export function NextEpisodeCard({ show }: { show: Show }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const viewer = useViewer();
  const { next, nextCount, last } = outlookOf(show.nearby, viewer);
  const lastLine = last && (
    <Text variant="caption" tone="quiet">
      {t("tv.lastAired", { episode: episodeCode(last, locale), when: airsWhen(last, viewer, locale) })}
    </Text>
  );
  if (next)
    return (
      <Coming next={next} count={nextCount}>
        {lastLine}
      </Coming>
    );
  return (
    <Card testID="next-episode" className="gap-0.5">
      <Text variant="label" tone="quiet" className="uppercase">
        {t("tv.nextEpisode")}
      </Text>
      <Text variant="heading">
        {t(show.status === "ended" ? "tv.hasEnded" : show.status === "cancelled" ? "tv.wasCancelled" : "tv.dateTba")}
      </Text>
      {lastLine}
    </Card>
  );
}
