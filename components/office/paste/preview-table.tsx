import { useState, type ReactElement } from "react";
import { ScrollView, View, type ViewStyle } from "react-native";
import type { FeedDraft } from "@/hooks/use-feed-check";
import { useLargeText } from "@/hooks/use-large-text";
import { useRoomy } from "@/hooks/use-office";
import { officeText as t } from "@/hooks/use-office-text";
import type { Check } from "@/shared/contracts/publishing";
import { unique } from "@/shared/lists";
import { Card } from "../../ui/card";
import { cn } from "../../ui/cn";
import { Icon } from "../../ui/icon";
import { Press } from "../../ui/press";
import { Text } from "../../ui/text";
import { fieldName, shownValue } from "../field-names";
import type { OpenSheet } from "./review";

type Preview = Check["preview"];
type PreviewRow = Preview["rows"][number];
type Column = { field: string; heading?: string; at: number; style: ViewStyle; isFigure: boolean };
type Props = { preview: Preview; doubtfulLines: number[]; matches: FeedDraft["matches"]; open(sheet: OpenSheet): void };

const FIRST_ROWS = { phone: 4, roomy: 12 };
const NAMES = ["name", "title", "show"];
/** What shows on a phone without scrolling sideways comes first. */
const WIDTHS: Record<string, number> = {
  rank: 44,
  season: 72,
  number: 76,
  name: 106,
  title: 130,
  weekendGross: 102,
  changePct: 76,
  releaseDate: 112,
  wide: 110,
  airDate: 104,
};
const USUAL_WIDTH = 112;
/** The screen's heading tells these, unless they have columns. */
const OF_WHOLE_CHART = ["weekendStart", "market", "final", "estimate"];

function firstValue({ rows }: Preview, field: string): unknown {
  return rows.map(({ values }) => values[field]).find((value) => value !== null && value !== undefined);
}

export function shownFields(preview: Preview): string[] {
  const hasColumn = (field: string): boolean => preview.columns.some((column) => column.field === field);
  return unique([...Object.keys(WIDTHS), ...preview.fields.map(({ name }) => name)]).filter(
    (field) => hasColumn(field) || (firstValue(preview, field) !== undefined && !OF_WHOLE_CHART.includes(field)),
  );
}

function columnsOf(preview: Preview, scale: number): Column[] {
  return shownFields(preview).map((field) => {
    const at = preview.columns.findIndex((column) => column.field === field);
    const style = { width: (WIDTHS[field] ?? USUAL_WIDTH) * scale, flexGrow: NAMES.includes(field) ? 6 : 1 };
    const isFigure = typeof firstValue(preview, field) === "number" && field !== "rank";
    return { field, heading: preview.columns[at]?.heading, at, style, isFigure };
  });
}

function Heading({ column, open }: { column: Column } & Pick<Props, "open">): ReactElement {
  const { field, heading, style, isFigure } = column;
  return (
    <Press
      aria-label={t("table.means", { heading: heading ?? t("table.noColumn"), field: fieldName(field) })}
      onPress={() => open(heading === undefined ? { sheet: "field", field } : { sheet: "columns", heading })}
      style={style}
      className={cn("justify-end px-1 py-1", isFigure ? "items-end" : "items-start")}
    >
      <Text variant="caption" tone="quiet" numberOfLines={1} className="max-w-full">
        {heading ?? " "}
      </Text>
      <View className="max-w-full flex-row items-center">
        <Text variant="label" tone="note" numberOfLines={1} className="shrink">
          {t(`table.short.${field}`, { defaultValue: fieldName(field) })}
        </Text>
        <Icon name="expand" tone="note" size={13} />
      </View>
    </Press>
  );
}

type CellProps = Pick<Props, "matches"> & { row: PreviewRow; column: Column; doubtful: boolean };

function Cell({ row, column, doubtful, matches }: CellProps): ReactElement {
  const { field, at, style, isFigure } = column;
  const matched = NAMES.includes(field) ? matches.get(String(row.values[field])) : null;
  const value = matched?.name ?? row.values[field] ?? null;
  const faulty = row.faults.some((fault) => fault.field === field || fault.field === null);
  const isNew = field === "changePct" && value === null && row.values.weekNo === 1;
  const marked = faulty || (doubtful && field === "weekendGross");
  return (
    <View style={style} className="px-1 py-1">
      <Text
        variant={marked || NAMES.includes(field) ? "label" : "caption"}
        tone={marked ? "down" : isNew ? "note" : "text"}
        align={isFigure ? "end" : "start"}
        numberOfLines={2}
        figures={isFigure}
      >
        {isNew ? t("table.new") : shownValue(field, value ?? (faulty ? row.cells[at] : null))}
      </Text>
    </View>
  );
}

function FootLink({ text, onPress }: { text: string; onPress?(): void }): ReactElement {
  return (
    <Press onPress={onPress} disabled={!onPress} className="shrink justify-center px-1 py-1">
      <Text variant="caption" tone={onPress ? "note" : "quiet"} numberOfLines={2}>
        {text}
      </Text>
    </Press>
  );
}

/** The rows as they were understood, under each column's heading and meaning. */
export function PreviewTable({ preview, doubtfulLines, matches, open }: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const firstRows = useRoomy() ? FIRST_ROWS.roomy : FIRST_ROWS.phone;
  const columns = columnsOf(preview, useLargeText() ? 2 : 1);
  const isMarked = ({ line, faults }: PreviewRow): boolean => faults.length > 0 || doubtfulLines.includes(line);
  const marked = preview.rows.filter(isMarked).slice(0, firstRows);
  const rows = preview.rows.filter((row, at) => showsAll || at < firstRows || marked.includes(row));
  const unused = preview.columns.filter(({ field }) => !field).map(({ heading }) => heading);
  const hidden = preview.rowCount - rows.length;
  return (
    <Card className="px-2.5 pb-0 pt-1" testID="preview">
      <ScrollView horizontal contentContainerClassName="grow">
        <View className="grow">
          <View className="flex-row">
            {columns.map((column) => (
              <Heading key={column.field} column={column} open={open} />
            ))}
          </View>
          {rows.map((row) => (
            <Press
              key={row.line}
              accessibilityHint={t("table.editRow")}
              onPress={() => open({ sheet: "row", line: row.line })}
              className="flex-row items-center border-t border-line"
            >
              {columns.map((column) => (
                <Cell
                  key={column.field}
                  row={row}
                  column={column}
                  matches={matches}
                  doubtful={doubtfulLines.includes(row.line)}
                />
              ))}
              {!columns.length && <Text variant="caption">{row.cells.join(" · ")}</Text>}
            </Press>
          ))}
        </View>
      </ScrollView>
      <View className="flex-row justify-between gap-x-3 border-t border-line">
        {hidden > 0 && (
          <View>
            <FootLink
              text={t("table.more", { count: hidden })}
              onPress={showsAll ? undefined : () => setShowsAll(true)}
            />
          </View>
        )}
        <FootLink
          text={unused.length ? t("table.unused", { headings: unused.join(", ") }) : t("table.allUsed")}
          onPress={() => open({ sheet: "columns" })}
        />
      </View>
    </Card>
  );
}
