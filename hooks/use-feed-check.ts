import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId, useState } from "react";
import { upload } from "@/lib/api/upload";
import type { PickedFile } from "@/lib/device/pick-file";
import type { FeedKind, ImportReport } from "@/shared/contracts/imports";
import type { Check, Choices } from "@/shared/contracts/publishing";
import { withAssignments } from "@/shared/rules/assignments";

type Lists = "map" | "set" | "edit" | "match";

export type FeedSource = PickedFile[] | string;
export type FeedDraft = {
  kind: FeedKind;
  query: UseQueryResult<Check>;
  choices: Choices;
  /** Doubtful grosses that the organiser says are right, as `line=gross`. */
  confirmed: string[];
  choose(changes: Partial<Choices>): void;
  assign(list: Lists, changes: Partial<Record<string, string | null>>): void;
  confirm(line: number, gross: number): void;
  publish(): Promise<ImportReport>;
};

const NO_CHOICES = { map: [], set: [], edit: [], match: [], omit: [], replace: false, merge: false };

/** A pasted table and what the organiser has said about it. The server keeps neither, so each check sends both. */
export function useFeedCheck(kind: FeedKind, source: FeedSource, first: Partial<Choices>): FeedDraft {
  const [choices, setChoices] = useState<Choices>({ ...NO_CHOICES, assume: [], ...first });
  const [confirmed, setConfirmed] = useState<string[]>([]);
  const params = { kind };
  const query = useQuery({
    queryKey: ["feed check", useId(), choices],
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
