import { useState, type ReactElement } from "react";
import { CheckScreen } from "@/components/office/paste/check-screen";
import { PasteBox } from "@/components/office/paste/paste-box";
import type { FeedSource } from "@/hooks/use-feed-check";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import { useViewer } from "@/hooks/use-time";
import type { ScreenProps } from "@/lib/device/navigation";
import type { OfficeParams } from "@/lib/device/office-params";
import type { Choices } from "@/shared/contracts/publishing";
import { latestLockedWeekend } from "@/shared/rules/checklist";

/** What the button that led here says of the table, for whatever the table does not say itself. */
function choicesFor(params: OfficeParams["OfficePaste"], now: Date): Partial<Choices> {
  const { kind, weekend = latestLockedWeekend(now), market = "US", stage, show, showId } = params;
  if (kind === "charts")
    return { assume: [`weekendStart=${weekend}`, `market=${market}`, `final=${stage === "final"}`] };
  return show ? { assume: [`show=${show}`], match: [`${showId}=${show}`] } : {};
}

export function PasteScreen({ route: { params } }: ScreenProps<"OfficePaste">): ReactElement {
  const { kind, weekend, stage, show } = params;
  const { now } = useViewer();
  const [source, setSource] = useState<FeedSource>("");
  const [checking, setChecking] = useState(false);
  function check(given: FeedSource): void {
    setSource(given);
    setChecking(true);
  }
  return checking ? (
    <CheckScreen kind={kind} source={source} choices={choicesFor(params, now)} onRestart={() => setChecking(false)} />
  ) : (
    <PasteBox
      kind={kind}
      title={stage ? t(`week.${stage}.paste`) : t("titles.paste")}
      subtitle={weekend ? format.weekend(weekend) : (show ?? t(`paste.kinds.${kind}`))}
      initial={typeof source === "string" ? source : ""}
      onGiven={check}
    />
  );
}
