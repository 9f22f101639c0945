import type { ReactElement } from "react";
import { EARLIEST_WATCH_DATE } from "@/shared/rules/diary";
import type { DateFieldProps } from "./date-field";

export function DateField({ label, value, latest, onChange }: DateFieldProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={EARLIEST_WATCH_DATE}
      max={latest}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-12 rounded-control bg-raised px-3.5 text-[1rem] text-text"
    />
  );
}
