import type { TitleKind } from "@/shared/contracts/common";

/** What the check screen has open over it. */
export type OpenSheet =
  | { sheet: "row"; line: number; field?: string }
  | { sheet: "columns"; heading?: string }
  | { sheet: "field"; field: string }
  | { sheet: "match"; name: string; kind: TitleKind }
  | { sheet: "unmatched" | "options" };
