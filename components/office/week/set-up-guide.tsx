import type { ReactElement } from "react";
import { useGameSettings } from "@/hooks/use-game-settings";
import { useGo } from "@/hooks/use-go";
import { officeText as t } from "@/hooks/use-office-text";
import type { Status } from "@/shared/contracts/admin";
import { Button } from "../../ui/button";
import { CardList } from "../../ui/card";
import { SectionHeader } from "../../ui/section-header";
import { InviteButton } from "../invite-button";
import { StepRow } from "./step-row";

/** Shown until the first prediction is made. */
export function SetUpGuide({ status }: { status: Status }): ReactElement {
  const go = useGo();
  const name = useGameSettings()?.name;
  const hasSlate = status.weeks.some(({ steps }) => steps.slate === "done" && steps.final === "waiting");
  const lastWeekend = status.weeks[0]?.weekendStart;
  return (
    <>
      <SectionHeader title={t("setUp.title")} />
      <CardList>
        <StepRow state={hasSlate ? "done" : "due"} title={t("setUp.slate")} detail={t("setUp.slateText")}>
          {!hasSlate && (
            <Button label={t("week.pasteCalendar")} onPress={() => go.navigate("OfficePaste", { kind: "titles" })} />
          )}
        </StepRow>
        <StepRow
          state={status.latestChart ? "done" : "waiting"}
          title={t("setUp.chart")}
          detail={t("setUp.chartText")}
          onPress={() => go.navigate("OfficePaste", { kind: "charts", weekend: lastWeekend, stage: "final" })}
        />
        <StepRow
          state={name ? "done" : "waiting"}
          title={t("setUp.name")}
          detail={t("setUp.nameText")}
          onPress={() => go.setParams({ tab: "settings" })}
        />
        <StepRow
          state={status.accounts > 1 ? "done" : hasSlate ? "due" : "waiting"}
          title={t("setUp.invite")}
          detail={t(status.sendsMail ? "setUp.inviteText" : "setUp.noMail")}
        >
          {hasSlate && <InviteButton kind="primary" />}
        </StepRow>
      </CardList>
    </>
  );
}
