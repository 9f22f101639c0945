import type { ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { momentOf, tellOutcome, useChange } from "@/hooks/use-office";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import { useViewer } from "@/hooks/use-time";
import { api } from "@/lib/api/client";
import type { ChartStage } from "@/lib/device/office-params";
import type { Week } from "@/shared/contracts/admin";
import { addDays, daysBetween, localDate } from "@/shared/rules/calendar";
import { isLocked, lastLock } from "@/shared/rules/weekends";
import { Button } from "../../ui/button";
import { CardList } from "../../ui/card";
import { SectionHeader } from "../../ui/section-header";
import { Refused } from "../refused";
import { Hold } from "./hold";
import { SlateStep } from "./slate-step";
import { StepRow } from "./step-row";

const DAYS_AFTER_FRIDAY = { estimates: 2, final: 3 };

function ChartStep({ week, stage }: { week: Week; stage: ChartStage }): ReactElement {
  const go = useGo();
  const { weekendStart: weekend, chart, players } = week;
  const state = week.steps[stage];
  const title = t(`week.${stage}.name`);
  if (state === "skipped") return <StepRow state={state} title={title} detail={t("week.skipped")} />;
  if (state === "waiting") {
    const detail = t("week.expected", { day: addDays(weekend, DAYS_AFTER_FRIDAY[stage]) });
    return <StepRow state={state} title={title} detail={detail} />;
  }
  if (state !== "done") {
    return (
      <StepRow
        state={state}
        title={state === "overdue" ? t("week.final.overdue") : t(`week.${stage}.due`)}
        detail={players ? t(`week.${stage}.awaited`) : t("week.givesHoldovers")}
      >
        <Button
          label={t(`week.${stage}.paste`)}
          onPress={() => go.navigate("OfficePaste", { kind: "charts", weekend, stage })}
        />
      </StepRow>
    );
  }
  if (stage === "estimates" && chart?.final) return <StepRow state={state} title={title} detail={t("week.replaced")} />;
  return (
    <StepRow
      state={state}
      title={title}
      detail={chart?.publishedAt ? t("week.published", { moment: momentOf(chart.publishedAt) }) : undefined}
      onPress={() => go.navigate("OfficeChart", { market: "US", weekend })}
    />
  );
}

function SettledStep({ week }: { week: Week }): ReactElement {
  const go = useGo();
  const { weekendStart, players, steps } = week;
  const settling = useChange(async () => tellOutcome(t("outcome.done"), await api("POST /admin/settle", {})));
  if (week.hold) {
    return (
      <StepRow state={steps.settled} title={t("week.held")} detail={t("week.heldText")}>
        <Hold week={week} />
      </StepRow>
    );
  }
  if (steps.settled === "due") {
    return (
      <StepRow state="due" title={t("week.ready")} detail={t("week.readyText")}>
        <Button label={t("week.settleNow")} busy={settling.isPending} onPress={() => settling.mutate()} />
        <Refused error={settling.error} />
      </StepRow>
    );
  }
  return (
    <StepRow
      state="done"
      title={t("week.settled")}
      detail={players ? t("week.scored", { count: players }) : t("week.nobodyPlayed")}
      onPress={players ? () => go.navigate("Leaderboard", { period: weekendStart }) : undefined}
    />
  );
}

/** A weekend's checklist, which grows as its steps come near. */
export function WeekCard({ week }: { week: Week }): ReactElement {
  const { now, timeZone } = useViewer();
  const locked = isLocked(lastLock(week.weekendStart), now);
  const daysLeft = Math.max(0, daysBetween(localDate(now, timeZone), week.weekendStart) - 1);
  const players = t("week.players", { count: week.players });
  const locks = daysLeft ? t("week.locksIn", { count: daysLeft }) : t("week.locksToday");
  const note = [(locked || week.players > 0) && players, !locked && locks].filter(Boolean).join(" · ");
  return (
    <View className="gap-3" testID={`week ${week.weekendStart}`}>
      <SectionHeader title={format.weekend(week.weekendStart)} note={note} />
      <CardList>
        <SlateStep week={week} locked={locked} />
        {locked && <ChartStep week={week} stage="estimates" />}
        {locked && <ChartStep week={week} stage="final" />}
        {week.steps.settled !== "waiting" && <SettledStep week={week} />}
      </CardList>
    </View>
  );
}
