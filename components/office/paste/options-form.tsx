import type { ReactElement } from "react";
import type { FormField } from "@/hooks/use-form";
import { officeText as t } from "@/hooks/use-office-text";
import type { Choices } from "@/shared/contracts/publishing";
import { assignedValue } from "@/shared/rules/assignments";
import { Button } from "../../ui/button";
import { ChipGroup } from "../../ui/chip-group";
import { SectionHeader } from "../../ui/section-header";
import { fieldName } from "../field-names";
import { SheetForm } from "../form";
import type { Review } from "./review";

type Options = Choices & { weekendStart: string | null; market: string };
type Fields = FormField<keyof Options>[];
type Props = Omit<Review, "check"> & { check?: Review["check"]; onClose(): void; onRestart(): void };

const OF_KIND: Partial<Record<string, Fields>> = {
  charts: [
    { name: "weekendStart", type: "date", label: t("charts.friday") },
    { name: "market", type: "text", choices: t("charts.market", { returnObjects: true }) },
    { name: "merge", type: "switch", label: t("options.merge") },
  ],
  episodes: [{ name: "replace", type: "switch", label: t("options.replace") }],
};
const OF_FILE: Fields = [
  { name: "dateOrder", type: "text", choices: t("options.dateOrder", { returnObjects: true }) },
  { name: "encoding", type: "text", hint: t("options.encodingHint") },
  { name: "rows", type: "text", hint: t("options.rowsHint") },
  { name: "imageBase", type: "text", hint: t("options.imageBaseHint") },
];

/** Everything that the `import` command takes as a flag. It also opens for a file that could not be read. */
export function OptionsForm({ check, draft, open, onClose, onRestart }: Props): ReactElement {
  const { choices } = draft;
  const firstRow = check?.preview.rows[0]?.values;
  function apply({ weekendStart, market, ...changes }: Partial<Options>): void {
    draft.assign("set", { weekendStart, market });
    draft.choose({ ...changes, ...(changes.merge && { replace: false }) });
  }
  function undoEdits(): void {
    draft.undoEdits();
    onClose();
  }
  return (
    <>
      <Button kind="secondary" label={t("options.restart")} onPress={onRestart} />
      {choices.edit.length + choices.omit.length + draft.matches.size + draft.confirmed.length > 0 && (
        <Button kind="secondary" label={t("options.undo")} onPress={undoEdits} />
      )}
      <SheetForm<Options>
        fields={[...(OF_KIND[draft.kind] ?? []), ...OF_FILE]}
        initial={{ ...choices, weekendStart: firstRow?.weekendStart, market: firstRow?.market ?? "US" }}
        confirm={t("options.apply")}
        onSubmit={apply}
        onDone={onClose}
      />
      {check && (
        <>
          <SectionHeader title={t("options.set")} />
          <ChipGroup
            values={check.preview.fields.map(({ name }) => name)}
            labelOf={fieldName}
            isSelected={(field) => assignedValue(choices.set, field) !== undefined}
            onPress={(field) => open({ sheet: "field", field })}
          />
        </>
      )}
    </>
  );
}
