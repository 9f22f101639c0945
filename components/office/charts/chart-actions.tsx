import { useState, type ReactElement } from "react";
import type { FormField } from "@/hooks/use-form";
import { useGo } from "@/hooks/use-go";
import { momentOf, tellOutcome } from "@/hooks/use-office";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import { useViewer } from "@/hooks/use-time";
import { api } from "@/lib/api/client";
import type { ChartKey, PublishedChart } from "@/shared/contracts/chart-edits";
import type { SettlementReport } from "@/shared/contracts/settlement";
import { latestLockedWeekend } from "@/shared/rules/checklist";
import { addWeeks } from "@/shared/rules/weekends";
import { CardList } from "../../ui/card";
import { Row } from "../../ui/row";
import { Sheet } from "../../ui/sheet";
import { SheetForm } from "../form";

type ChartAction = "move" | "makeFinal" | "makeEstimates" | "revert" | "delete";
type Move = { to: string; restore: boolean };
type Props = { params: ChartKey; published: PublishedChart; onClose(): void };

function describePrevious({ previous }: PublishedChart): string {
  if (!previous) return "";
  const { final, publishedAt, rowCount, topGross } = previous;
  const version = t(final ? "charts.previousFinal" : "charts.previousEstimates", {
    count: rowCount,
    gross: format.usd(topGross),
  });
  return publishedAt ? `${version} ${t("week.published", { moment: momentOf(publishedAt) })}.` : version;
}

function MoveForm({ params, published, onClose }: Props): ReactElement {
  const go = useGo();
  const latest = latestLockedWeekend(useViewer().now);
  const { chart, previous } = published;
  // A chart filed under the wrong Friday has usually pushed out that weekend's own.
  const replacedAnother = Boolean(previous?.final) && previous?.topGross !== chart?.rows[0]?.weekendGross;
  const initial = { to: params.weekend === latest ? addWeeks(latest, -1) : latest, restore: replacedAnother };
  const fields: FormField<keyof Move>[] = [{ name: "to", type: "date", required: true, label: t("charts.friday") }];
  if (previous)
    fields.push({ name: "restore", type: "switch", label: t("charts.restore"), hint: describePrevious(published) });

  async function move(changes: Partial<Move>): Promise<void> {
    const body = { ...initial, ...changes };
    tellOutcome(t("charts.moved"), await api("POST /admin/charts/{market}/{weekend}/move", { params, body }));
    go.setParams({ weekend: body.to });
  }
  return (
    <SheetForm<Move>
      text={t("charts.move.text")}
      fields={fields}
      initial={initial}
      confirm={t("charts.move.confirm")}
      onSubmit={move}
      onDone={onClose}
    />
  );
}

/** What can be done to a whole chart. Each choice asks first, within the same sheet. */
export function ChartActions({ first, ...props }: Props & { first?: ChartAction }): ReactElement {
  const { params, published, onClose } = props;
  const [action, setAction] = useState(first);
  const calls: Record<Exclude<ChartAction, "move">, () => Promise<SettlementReport>> = {
    makeFinal: () => api("PATCH /admin/charts/{market}/{weekend}", { params, body: { final: true } }),
    makeEstimates: () => api("PATCH /admin/charts/{market}/{weekend}", { params, body: { final: false } }),
    revert: () => api("POST /admin/charts/{market}/{weekend}/revert", { params }),
    delete: () => api("DELETE /admin/charts/{market}/{weekend}", { params }),
  };
  const offered: ChartAction[] = [
    "move",
    published.chart?.final ? "makeEstimates" : "makeFinal",
    ...(published.previous ? (["revert"] as const) : []),
    "delete",
  ];
  return (
    <Sheet title={action ? t(`charts.${action}.name`) : t("charts.actions")} onClose={onClose}>
      {!action ? (
        <CardList>
          {offered.map((one) => (
            <Row key={one} title={t(`charts.${one}.name`)} onPress={() => setAction(one)} />
          ))}
        </CardList>
      ) : action === "move" ? (
        <MoveForm {...props} />
      ) : (
        <SheetForm
          danger={action === "delete"}
          text={t(`charts.${action}.text`, { previous: describePrevious(published) })}
          confirm={t(`charts.${action}.confirm`)}
          onSubmit={async () => tellOutcome(t("outcome.done"), await calls[action]())}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
