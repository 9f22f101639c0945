import { useState, type ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import type { FormField } from "@/hooks/use-form";
import { tellOutcome, UNSAVED } from "@/hooks/use-office";
import { officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import type { ChartKey, PublishedRow, RowChanges } from "@/shared/contracts/chart-edits";
import type { TitleRef } from "@/shared/contracts/common";
import { TitleSearch } from "../../titles/title-search";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { SheetForm } from "../form";

const FIELDS: FormField<keyof RowChanges>[] = [
  { name: "weekendGross", type: "money", required: true },
  { name: "totalGross", type: "money" },
  { name: "changePct", type: "percent", hint: t("charts.changeHint") },
  { name: "theaters", type: "whole" },
  { name: "weekNo", type: "whole" },
];

/** With no `titleId`, it first asks which film to add. */
type Props = { chart: ChartKey; rows: PublishedRow[]; titleId: number | null; onClose(): void };

export function RowSheet({ chart, rows, titleId, onClose }: Props): ReactElement {
  const [step, setStep] = useState<"figures" | "film" | "remove">(titleId ? "figures" : "film");
  const [chosen, setChosen] = useState<TitleRef | null>(null);
  const id = titleId ?? chosen?.id ?? 0;
  const row = rows.find((one) => one.titleId === id);
  const film = useRead("GET /admin/titles/{id}", { params: { id } }, { ...UNSAVED, enabled: id > 0 && !row });
  const params = { ...chart, titleId: id };

  async function save(changes: RowChanges): Promise<void> {
    const body = { ...changes, titleId: chosen?.id };
    tellOutcome(t("outcome.saved"), await api("PUT /admin/charts/{market}/{weekend}/rows/{titleId}", { params, body }));
  }
  async function remove(): Promise<void> {
    tellOutcome(t("outcome.removed"), await api("DELETE /admin/charts/{market}/{weekend}/rows/{titleId}", { params }));
  }
  function choose(title: TitleRef): void {
    setChosen(title);
    setStep("figures");
  }

  return (
    <Sheet title={chosen?.name ?? row?.name ?? film.data?.name ?? t("charts.addRow")} onClose={onClose}>
      {step === "film" && <TitleSearch hint={t("titles.findFilm")} kinds={["movie"]} onChoose={choose} />}
      {step === "remove" && (
        <SheetForm
          danger
          text={t("charts.removeRowText")}
          confirm={t("charts.removeRow")}
          onSubmit={remove}
          onDone={onClose}
        />
      )}
      {step === "figures" && (
        <SheetForm<RowChanges> fields={FIELDS} initial={row} onSubmit={save} onDone={onClose}>
          {row && <Button kind="secondary" label={t("charts.otherFilm")} onPress={() => setStep("film")} />}
          {row && <Button kind="danger" label={t("charts.removeRow")} onPress={() => setStep("remove")} />}
        </SheetForm>
      )}
    </Sheet>
  );
}
