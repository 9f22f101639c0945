import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useAction } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLeaderboard } from "@/hooks/use-leaderboard";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend } from "@/hooks/use-rounds";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import type { League, LeagueSeason as Season } from "@/shared/contracts/leaderboards";
import { addWeeks, LEAGUE_SEASON, weeksBetween } from "@/shared/rules/weekends";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Chip } from "../ui/chip";
import { Failure } from "../ui/field";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { Champions } from "./champions";
import { seasonSpan } from "./period-name";
import { Stepper } from "./stepper";

const USUAL_LENGTH = 13;
const LENGTHS = [4, USUAL_LENGTH, 26, 52];

const lasting = (first: string, weekends: number): Season => ({ first, last: addWeeks(first, weekends - 1) });

type StepProps = { label: string; weekend: string; earliest?: string; onChange(weekend: string): void };

function WeekendStepper({ label, weekend, earliest, onChange }: StepProps): ReactElement {
  const { format } = useLocale();
  return (
    <View role="group" aria-label={label} className="gap-1">
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Stepper
        label={format.weekend(weekend, true)}
        earlier={weekend === earliest ? undefined : addWeeks(weekend, -1)}
        later={addWeeks(weekend, 1)}
        onChange={onChange}
      />
    </View>
  );
}

export function SeasonSheet({ league, onClose }: { league: League; onClose(): void }): ReactElement {
  const { t } = useLocale();
  const current = useCurrentWeekend();
  const [season, setSeason] = useState(league.season ?? lasting(current, USUAL_LENGTH));
  const length = weeksBetween(season.first, season.last) + 1;
  const saving = useAction(
    async (chosen: Season | null) => {
      await api("PATCH /leagues/{id}", { params: { id: league.id }, body: { season: chosen } });
      await refresh("GET /leagues", "GET /leagues/{id}", "GET /leaderboard");
      onClose();
    },
    { showsOwnError: true },
  );
  return (
    <Sheet title={t("leagues.season")} onClose={onClose}>
      <Text tone="quiet">{t("leagues.seasonText")}</Text>
      <WeekendStepper
        label={t("leagues.firstWeekend")}
        weekend={season.first}
        onChange={(first) => setSeason(lasting(first, length))}
      />
      <WeekendStepper
        label={t("leagues.lastWeekend")}
        weekend={season.last}
        earliest={season.first}
        onChange={(last) => setSeason({ ...season, last })}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {LENGTHS.map((weekends) => (
          <Chip
            key={weekends}
            label={t("leagues.length", { weekends })}
            selected={weekends === length}
            onPress={() => setSeason(lasting(season.first, weekends))}
          />
        ))}
      </View>
      <Failure error={saving.error} />
      <Button label={t("common.save")} busy={saving.isPending} onPress={() => saving.mutate(season)} />
      {league.season && <Button kind="plain" label={t("leagues.noSeason")} onPress={() => saving.mutate(null)} />}
    </Sheet>
  );
}

/** The way to the table of a league's own season, and its champion once there is one. */
export function LeagueSeason({ id, season }: { id: number; season: Season }): ReactElement {
  const locale = useLocale();
  const go = useGo();
  const table = useLeaderboard({ period: LEAGUE_SEASON, league: id, around: undefined }).data?.pages[0];
  return (
    <>
      <Card className="py-0">
        <Row
          title={locale.t("leagues.season")}
          detail={seasonSpan(season, locale)}
          start={<Icon name="calendar" tone="quiet" />}
          onPress={() => go.push("Leaderboard", { league: id, period: LEAGUE_SEASON })}
        />
      </Card>
      <Champions champions={table?.champions ?? []} />
    </>
  );
}
