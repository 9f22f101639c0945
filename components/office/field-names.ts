import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import { isCalendarDate, MINUTE_MS } from "@/shared/rules/calendar";

export const MONEY_FIELDS = ["weekendGross", "totalGross", "domesticTotal", "intlTotal", "budget"];

/** What organisers call a feed's field. One with no wording of its own is spelled out: `airDate` is "Air date". */
export function fieldName(field: string): string {
  const words = field.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return t(`fields.${field}`, { defaultValue: words.replace(/^./, (first) => first.toUpperCase()) });
}

/** A field's value as it was understood, written so that a misreading stands out. */
export function shownValue(field: string, value: unknown): string {
  if (value === null || value === undefined || value === "") return "–";
  if (typeof value === "boolean") return t(value ? "form.yes" : "form.no");
  if (typeof value === "string" && isCalendarDate(value)) return format.date(value, "medium");
  if (typeof value !== "number") return Array.isArray(value) ? value.join(", ") : String(value);
  if (field === "airTime") return format.time(new Date(value * MINUTE_MS).toISOString(), "UTC");
  if (field === "changePct") return `${value > 0 ? "+" : ""}${format.percent(value / 100, 1)}`;
  if (MONEY_FIELDS.includes(field)) return format.usd(value);
  return field === "theaters" ? format.number(value) : String(value);
}
