import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { UNSAVED, useChange } from "@/hooks/use-office";
import { officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import type { Status } from "@/shared/contracts/admin";
import { MINUTE_MS } from "@/shared/rules/calendar";
import { Button } from "../../ui/button";
import { CardList } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/row";
import { Loaded } from "../../ui/states";
import { Refused } from "../refused";
import { SideBySide } from "../side-by-side";
import { SetUpGuide } from "./set-up-guide";
import { StepRow } from "./step-row";
import { WeekCard } from "./week-card";

function FailingFeeds({ polled }: Pick<Status, "polled">): ReactElement | null {
  const polling = useChange(() => api("POST /admin/poll", {}));
  const failing = polled.filter(({ failures }) => failures > 0);
  if (!failing.length) return null;
  return (
    <CardList>
      {failing.map(({ name, error }) => (
        <StepRow key={name} state="overdue" title={t("week.feedFails", { name })} detail={error ?? undefined}>
          <Button
            kind="secondary"
            label={t("week.pollNow")}
            busy={polling.isPending}
            onPress={() => polling.mutate()}
          />
          <Refused error={polling.error} />
        </StepRow>
      ))}
    </CardList>
  );
}

function Links({ reportedNames, requestedTitles }: Status): ReactElement {
  const go = useGo();
  return (
    <CardList>
      {reportedNames > 0 && (
        <Row
          start={<Icon name="flag" tone="down" />}
          title={t("week.reported", { count: reportedNames })}
          onPress={() => go.setParams({ tab: "players" })}
        />
      )}
      {requestedTitles > 0 && (
        <Row
          start={<Icon name="search" tone="note" />}
          title={t("week.requested", { count: requestedTitles })}
          onPress={() => go.setParams({ tab: "titles" })}
        />
      )}
      <Row start={<Icon name="chart" />} title={t("charts.title")} onPress={() => go.navigate("OfficeCharts")} />
      <Row start={<Icon name="history" />} title={t("log.title")} onPress={() => go.navigate("OfficeLog")} />
    </CardList>
  );
}

function Checklist({ status }: { status: Status }): ReactElement {
  // Until the guide has brought in a slate, an empty weekend would only repeat the guide's first step.
  const hasFilms = status.weeks.some(({ openers }) => openers.length > 0);
  const weeks = status.weeks.filter(
    ({ steps, chart }) => status.everPlayed || chart || (hasFilms && steps.final === "waiting"),
  );
  return (
    <>
      <FailingFeeds polled={status.polled} />
      {!status.everPlayed && <SetUpGuide status={status} />}
      <SideBySide>
        {weeks.map((week) => (
          <WeekCard key={week.weekendStart} week={week} />
        ))}
      </SideBySide>
      <Links {...status} />
    </>
  );
}

export function ThisWeek(): ReactElement {
  // Steps fall due as time passes, which no change signal announces.
  const refetchInterval = useIsFocused() && MINUTE_MS;
  const query = useRead("GET /admin/status", {}, { ...UNSAVED, refetchInterval });
  return <Loaded query={query}>{(status) => <Checklist status={status} />}</Loaded>;
}
