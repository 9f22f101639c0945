import type { ReactElement } from "react";
import { officeText as t } from "@/hooks/use-office-text";
import { assignedValue } from "@/shared/rules/assignments";
import { Button } from "../../ui/button";
import { MONEY_FIELDS } from "../field-names";
import { SheetForm } from "../form";
import { shownFields } from "./preview-table";
import type { Review } from "./review";

type Props = Review & { line: number; field?: string; onClose(): void };

export function RowForm({ check: { preview }, draft, line, field, onClose }: Props): ReactElement {
  const row = preview.rows.find((one) => one.line === line);
  // A calendar seldom says which of its films open wide, and the slate hangs on it.
  const names = [...new Set([field, ...shownFields(preview), draft.kind === "titles" && "wide"])].filter(
    (name) => typeof name === "string",
  );
  const textOf = (name: string): unknown =>
    assignedValue(draft.choices.edit, `${line}:${name}`) ??
    (row?.cells[preview.columns.findIndex((column) => column.field === name)] || row?.values[name]);
  function apply(changes: Partial<Record<string, string | null>>): void {
    const cells = Object.entries(changes).map(([name, text]) => [`${line}:${name}`, text ?? ""]);
    draft.assign("edit", Object.fromEntries(cells));
  }
  function omit(): void {
    draft.leaveOut(line);
    onClose();
  }
  return (
    <SheetForm<Record<string, string | null>>
      fields={names.map((name) => ({
        name,
        type: name === "wide" ? "switch" : MONEY_FIELDS.includes(name) ? "money" : "text",
      }))}
      initial={Object.fromEntries(names.map((name) => [name, name === "wide" ? row?.values.wide : textOf(name)]))}
      focus={field}
      confirm={t("options.apply")}
      onSubmit={apply}
      onDone={onClose}
    >
      <Button kind="danger" label={t("table.leaveOut")} onPress={omit} />
    </SheetForm>
  );
}
