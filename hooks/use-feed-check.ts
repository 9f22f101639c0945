import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId, useState } from "react";
import { upload } from "@/lib/api/upload";
import type { PickedFile } from "@/lib/device/pick-file";
import type { TitleRef } from "@/shared/contracts/common";
import type { FeedKind, ImportReport } from "@/shared/contracts/imports";
import type { Check, Choices } from "@/shared/contracts/publishing";
import { withAssignments } from "@/shared/rules/assignments";
import { officeText as t } from "./use-office-text";

type Lists = "map" | "set" | "edit";

export type FeedSource = PickedFile[] | string;
export type FeedDraft = {
  kind: FeedKind;
  query: UseQueryResult<Check>;
  choices: Choices;
  /** Doubtful grosses that the organiser says are right, as `line=gross`. */
  confirmed: string[];
  /** The titles that the organiser says these names are. Null is a new one. */
  matches: Map<string, TitleRef | null>;
  choose(changes: Partial<Choices>): void;
  match(name: string, title: TitleRef | null): void;
  leaveOut(line: number): void;
  undoEdits(): void;
  /** For pasted text whose first row is data. */
  addHeadings: (() => void) | null;
  assign(list: Lists, changes: Partial<Record<string, string | null>>): void;
  confirm(line: number, gross: number): void;
  publish(): Promise<ImportReport>;
};

const NO_CHOICES = { map: [], set: [], edit: [], match: [], omit: [], replace: false, merge: false };

function withHeadings(table: string): string {
  const separator = table.includes("\t") ? "\t" : ",";
  const firstRow = table.split("\n").find((row) => row.trim()) ?? "";
  const cells = firstRow.replace(/"[^"]*"/g, "").split(separator);
  return `${cells.map((_, at) => t("table.column", { number: at + 1 })).join(separator)}\n${table}`;
}

/** A pasted table and what the organiser has said about it. The server keeps neither, so each check sends both. */
export function useFeedCheck(kind: FeedKind, given: FeedSource, first: Partial<Choices>): FeedDraft {
  const [source, setSource] = useState(given);
  const [matches, setMatches] = useState<FeedDraft["matches"]>(new Map());
  const [chosen, setChoices] = useState<Choices>({ ...NO_CHOICES, assume: [], ...first });
  const [confirmed, setConfirmed] = useState<string[]>([]);
  const matched = [...matches].map(([name, title]) => `${title?.id ?? "new"}=${name}`);
  const choices = { ...chosen, match: [...chosen.match, ...matched] };
  const params = { kind };
  const query = useQuery({
    queryKey: ["feed check", useId(), source === given, choices],
    queryFn: () => upload("POST /admin/check/{kind}", { params, query: choices }, source),
    staleTime: "static",
    gcTime: 0,
    placeholderData: keepPreviousData,
    meta: { saved: false },
  });
  return {
    kind,
    query,
    choices,
    confirmed,
    matches,
    match: (name, title) => setMatches((before) => new Map(before).set(name, title)),
    leaveOut: (line) => setChoices((before) => ({ ...before, omit: [...before.omit, line] })),
    undoEdits() {
      setChoices((before) => ({ ...before, edit: [], omit: [] }));
      setMatches(new Map());
      setConfirmed([]);
    },
    addHeadings: typeof given === "string" && source === given ? () => setSource(withHeadings(given)) : null,
    choose: (changes) => setChoices((before) => ({ ...before, ...changes })),
    assign: (list, changes) =>
      setChoices((before) => {
        // The first change of a meaning starts from those that the server remembered.
        const assignments = list === "map" && !before.map.length ? (query.data?.map ?? []) : before[list];
        return { ...before, [list]: withAssignments(assignments, changes) };
      }),
    confirm: (line, gross) => setConfirmed((before) => [...before, `${line}=${gross}`]),
    publish: () => upload("POST /admin/publish/{kind}", { params, query: { ...choices, confirm: confirmed } }, source),
  };
}
