import type { ReactElement } from "react";
import { useRead, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { unique } from "@/shared/lists";
import { yearOf } from "@/shared/rules/calendar";
import { isSeason, seasonOf, weekendsOfSeason } from "@/shared/rules/weekends";
import { Chip } from "../ui/chip";
import { Rail } from "../ui/rail";
import { Segmented } from "../ui/segmented";
import { Stepper } from "./stepper";

type Props = {
  period: string;
  league: number | undefined;
  /** Those that have a table, newest first. */
  weekends: { weekendStart: string; provisional: boolean }[];
  onChange(choice: { period?: string; league?: number }): void;
};

export function TablePicker({ period, league, weekends, onChange }: Props): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const leagues = useRead("GET /leagues", {}, { enabled: useUser() !== null }).data?.leagues ?? [];
  const weeks = weekends.map(({ weekendStart }) => weekendStart);
  const seasonal = isSeason(period);
  const season = seasonal ? period : seasonOf(period);
  const week = seasonal
    ? (weeks.find((one) => seasonOf(one) === season) ?? weekendsOfSeason(season)[0] ?? period)
    : period;
  const steps = seasonal
    ? unique(weekends.filter(({ provisional }) => !provisional).map(({ weekendStart }) => seasonOf(weekendStart)))
    : weeks;
  const chips = [
    { key: "all", label: t("leaderboard.everyone"), selected: !league, onPress: () => onChange({ league: undefined }) },
    ...leagues.map(({ id, name }) => ({
      key: String(id),
      label: name,
      selected: id === league,
      onPress: () => onChange({ league: id }),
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
        ]}
      />
      <Rail items={chips} keyOf={({ key }) => key}>
        {({ key: _key, ...chip }) => <Chip {...chip} />}
      </Rail>
      <Stepper
        label={
          seasonal
            ? t("leaderboard.seasonName", { number: Number(season.slice(-1)), year: yearOf(season) })
            : format.weekend(period, true)
        }
        earlier={steps.find((step) => step < period)}
        later={steps.findLast((step) => step > period)}
        onChange={(chosen) => onChange({ period: chosen })}
      />
    </>
  );
}
