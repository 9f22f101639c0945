import type { FeedDraft } from "@/hooks/use-feed-check";
import type { TitleKind } from "@/shared/contracts/common";
import type { Check } from "@/shared/contracts/publishing";

/** What the check screen has open over it. */
export type OpenSheet =
  | { sheet: "row"; line: number; field?: string }
  | { sheet: "columns"; heading?: string }
  | { sheet: "field"; field: string }
  | { sheet: "match"; name: string; kind: TitleKind }
  | { sheet: "unmatched" | "options" };

/** What every part of the check screen works with. */
export type Review = { check: Check; draft: FeedDraft; open(sheet: OpenSheet): void };
