import type { ReactElement } from "react";
import { officeText as t } from "@/hooks/use-office-text";
import { assignedValue } from "@/shared/rules/assignments";
import { CardList } from "../../ui/card";
import { ChipGroup } from "../../ui/chip-group";
import { Row } from "../../ui/row";
import { Text } from "../../ui/text";
import { fieldName } from "../field-names";
import { SheetForm } from "../form";
import type { Review } from "./review";

type Props = Review & { onClose(): void };

const NOT_USED = "";
const SAMPLES = 3;

function samplesOf({ check: { preview } }: Review, heading: string): string {
  const at = preview.columns.findIndex((column) => column.heading === heading);
  const cells = preview.rows.map((row) => row.cells[at]?.slice(0, 40)).filter(Boolean);
  return cells.slice(0, SAMPLES).join(" · ");
}

function giveMeaning({ check, draft, onClose }: Props, heading: string, field: string): void {
  const before = check.preview.columns.find((column) => column.heading === heading)?.field;
  draft.assign("map", { ...(before && { [before]: NOT_USED }), ...(field && { [field]: heading }) });
  if (field) draft.assign("set", { [field]: null });
  onClose();
}

export function ColumnList({ onChoose, ...review }: Review & { onChoose(heading: string): void }): ReactElement {
  return (
    <CardList>
      {review.check.preview.columns.map(({ heading, field }) => (
        <Row
          key={heading}
          title={heading}
          detail={samplesOf(review, heading)}
          end={
            <Text variant="label" tone={field ? "note" : "quiet"}>
              {field ? fieldName(field) : t("table.notUsed")}
            </Text>
          }
          onPress={() => onChoose(heading)}
        />
      ))}
    </CardList>
  );
}

export function MeaningOfColumn({ heading, ...props }: Props & { heading: string }): ReactElement {
  const { columns, fields } = props.check.preview;
  const current = columns.find((column) => column.heading === heading)?.field ?? NOT_USED;
  return (
    <>
      <Text>{samplesOf(props, heading)}</Text>
      <ChipGroup
        values={[...fields.map(({ name }) => name), NOT_USED]}
        labelOf={(field) => (field ? fieldName(field) : t("table.notUsed"))}
        isSelected={(field) => field === current}
        onPress={(field) => giveMeaning(props, heading, field)}
      />
      <Text variant="caption" tone="quiet">
        {t("table.remembered")}
      </Text>
    </>
  );
}

export function SourceOfField({ field, ...props }: Props & { field: string }): ReactElement {
  const { draft, onClose } = props;
  return (
    <>
      <ColumnList {...props} onChoose={(heading) => giveMeaning(props, heading, field)} />
      <SheetForm<Record<string, string | null>>
        fields={[{ name: field, type: "text", label: t("options.sameForAll") }]}
        initial={{ [field]: assignedValue(draft.choices.set, field) }}
        confirm={t("options.apply")}
        onSubmit={(changes) => draft.assign("set", changes)}
        onDone={onClose}
      />
    </>
  );
}
