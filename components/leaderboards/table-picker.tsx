import type { ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend } from "@/hooks/use-rounds";
import { unique } from "@/shared/lists";
import type { League } from "@/shared/contracts/leaderboards";
import { isSeason, isWeekend, LEAGUE_SEASON, seasonOf, weekendsOfSeason } from "@/shared/rules/weekends";
import { Chip } from "../ui/chip";
import { Rail } from "../ui/rail";
import { Segmented } from "../ui/segmented";
import { periodName } from "./period-name";
import { Stepper } from "./stepper";

type Props = {
  period: string;
  league: number | undefined;
  leagues: League[];
  /** Those that have a table, newest first. */
  weeks: string[];
  onChange(choice: { period?: string; league?: number }): void;
};

export function TablePicker({ period, league, leagues, weeks, onChange }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const go = useGo();
  const current = useCurrentWeekend();
  const ownSeasonOf = (id: number | undefined): League["season"] =>
    leagues.find((one) => one.id === id)?.season ?? null;
  const season = isSeason(period) ? period : seasonOf(isWeekend(period) ? period : (weeks[0] ?? current));
  const week = isWeekend(period)
    ? period
    : (weeks.find((one) => seasonOf(one) === season) ?? weekendsOfSeason(season)[0] ?? current);
  // A season with only estimates so far has an empty table, and is a step all the same.
  const steps = isSeason(period) ? unique(weeks.map(seasonOf)) : isWeekend(period) ? weeks : [];
  const chooseLeague = (id: number | undefined): void =>
    onChange({ league: id, period: period === LEAGUE_SEASON && !ownSeasonOf(id) ? season : period });
  const chips = [
    { key: "all", label: t("leaderboard.everyone"), selected: !league, onPress: () => chooseLeague(undefined) },
    ...leagues.map(({ id, name }) => ({
      key: String(id),
      label: name,
      selected: id === league,
      onPress: () => chooseLeague(id),
    })),
    { key: "add", label: t("leaderboard.addLeague"), selected: undefined, onPress: () => go.push("Leagues") },
  ];
  return (
    <>
      <Segmented
        value={period}
        onChange={(chosen) => onChange({ period: chosen })}
        options={[
          { value: week, label: t("leaderboard.weekly") },
          { value: season, label: t("leaderboard.season") },
          ...(ownSeasonOf(league) ? [{ value: LEAGUE_SEASON, label: t("leagues.season") }] : []),
        ]}
      />
      <Rail items={chips} keyOf={({ key }) => key}>
        {({ key: _key, ...chip }) => <Chip {...chip} />}
      </Rail>
      <Stepper
        label={periodName(period, ownSeasonOf(league), locale)}
        earlier={steps.find((step) => step < period)}
        later={steps.findLast((step) => step > period)}
        onChange={(chosen) => onChange({ period: chosen })}
      />
    </>
  );
}
