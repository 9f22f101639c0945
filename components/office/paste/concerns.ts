import type { FeedDraft } from "@/hooks/use-feed-check";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import type { Check } from "@/shared/contracts/publishing";
import { assignedValue, splitAssignment } from "@/shared/rules/assignments";
import type { Concern } from "../concern-card";
import { fieldName } from "../field-names";
import type { OpenSheet } from "./sheets";

export type Review = { check: Check; draft: FeedDraft; open(sheet: OpenSheet): void };
type Report = NonNullable<Check["report"]>;
/** Publishing waits until every concern that `blocks` is answered. */
type Found = Concern & { blocks: boolean };

const MOST_NAMES = 6;

export function listed(names: string[]): string {
  const first = names.slice(0, MOST_NAMES).join(", ");
  return names.length > MOST_NAMES ? t("concerns.andMore", { first, count: names.length - MOST_NAMES }) : first;
}

export function match({ choices, choose }: FeedDraft, name: string, titleId: number | "new"): void {
  const others = choices.match.filter((one) => splitAssignment(one)[1] !== name);
  choose({ match: [...others, `${titleId}=${name}`] });
}

export function leaveOut({ choices, choose }: FeedDraft, line: number): void {
  choose({ omit: [...choices.omit, line] });
}

export function openDoubts({ check, draft }: Review): (Report["charts"][number]["rows"][number] & { line: number })[] {
  const rows = check.report?.charts.flatMap((chart) => chart.rows) ?? [];
  return rows.flatMap(({ line, ...row }) =>
    line && row.doubt && !draft.confirmed.includes(`${line}=${row.weekendGross}`) ? [{ ...row, line }] : [],
  );
}

function missingFields({ check, open }: Review): Found[] {
  return check.preview.missing.map((field) => ({
    key: `missing ${field}`,
    blocks: true,
    title: t("concerns.noColumn", { field: fieldName(field) }),
    text: t("concerns.noColumnText"),
    answers: [{ label: t("concerns.chooseColumn"), onPress: () => open({ sheet: "field", field }) }],
  }));
}

function refusals({ check: { refusal, preview }, draft, open }: Review): Found[] {
  if (!refusal) return [];
  const problems = refusal.rows.length ? refusal.rows : [{ line: null, column: null, message: refusal.message }];
  return problems.map(({ line, column, message }, at) => {
    const field = preview.columns.find(({ heading }) => heading === column)?.field ?? undefined;
    const options = { label: t("options.title"), onPress: () => open({ sheet: "options" }) };
    const ofRow = line && [
      { label: t("concerns.edit"), onPress: () => open({ sheet: "row", line, field }) },
      { label: t("table.leaveOut"), onPress: () => leaveOut(draft, line) },
    ];
    return {
      key: `refused ${at}`,
      blocks: true,
      title: line ? t("concerns.badRow", { line }) : t("concerns.refused"),
      text: message,
      answers: !ofRow ? [options] : field && !message.includes("--") ? ofRow : [options, ...ofRow],
    };
  });
}

function otherWeekend({ check, draft }: Review): Found[] {
  const expected = assignedValue(draft.choices.assume, "weekendStart");
  const [chart, another] = check.report?.charts ?? [];
  const isChosen = assignedValue(draft.choices.set, "weekendStart");
  if (!expected || !chart || another || isChosen || chart.weekendStart === expected) return [];
  const file = (): void => draft.assign("set", { weekendStart: expected });
  return [
    {
      key: "weekend",
      blocks: false,
      title: t("concerns.otherWeekend", { weekend: format.weekend(chart.weekendStart, true) }),
      text: t("concerns.otherWeekendText"),
      answers: [{ label: t("concerns.fileUnder", { weekend: expected }), onPress: file }],
    },
  ];
}

function doubts(review: Review): Found[] {
  return openDoubts(review).map(({ line, name, weekendGross, doubt }) => ({
    key: `doubt ${line}`,
    blocks: true,
    title: t("concerns.doubt", { name, gross: format.usd(weekendGross) }),
    text: t("concerns.doubtText", { reason: doubt }),
    answers: [
      { label: t("concerns.edit"), onPress: () => review.open({ sheet: "row", line, field: "weekendGross" }) },
      { label: t("concerns.isRight"), onPress: () => review.draft.confirm(line, weekendGross) },
    ],
  }));
}

function likelyMatches({ check, draft, open }: Review): Found[] {
  const answered = draft.choices.match.map((one) => splitAssignment(one)[1]);
  return (check.report?.unmatched ?? []).flatMap(({ line, name, kind, likely }) => {
    if (!likely || answered.includes(name)) return [];
    const known = likely.name === name && likely.year ? `${name} (${likely.year})` : likely.name;
    return {
      key: `unmatched ${line} ${name}`,
      blocks: true,
      title: t(kind === "tv" ? "concerns.noShow" : "concerns.noFilm", { name }),
      answers: [
        { label: t("concerns.itIs", { name: known }), onPress: () => match(draft, name, likely.id) },
        { label: t("concerns.addAsNew"), onPress: () => match(draft, name, "new") },
        { label: t("concerns.search"), onPress: () => open({ sheet: "match", name, kind }) },
      ],
    };
  });
}

function removals({ check: { needsReplace, report }, draft }: Review): Found[] {
  if (!needsReplace || !report) return [];
  const names = report.charts.flatMap(({ removed }) => removed.map(({ name }) => name));
  return [
    {
      key: "removals",
      blocks: true,
      title: t("concerns.removes", { count: report.removed }),
      text: listed(names),
      answers: [
        { label: t("concerns.keep"), onPress: () => draft.choose({ merge: true }) },
        { label: t("concerns.remove"), onPress: () => draft.choose({ replace: true }) },
      ],
    },
  ];
}

function missingOpeners({ check: { report }, open }: Review): Found[] {
  if (!report) return [];
  const own = report.held.filter((held) => report.charts.some((chart) => chart.weekendStart === held.weekendStart));
  const isOffered = (id: number): boolean => report.unmatched.some(({ likely }) => likely?.id === id);
  const findRow = { label: t("concerns.findRow"), onPress: () => open({ sheet: "unmatched" }) };
  return own
    .flatMap(({ missing }) => missing.filter(({ id }) => !isOffered(id)))
    .map((film) => ({
      key: `opener ${film.id}`,
      blocks: false,
      title: t("hold.missing", film),
      text: t("concerns.wouldHold"),
      answers: report.unmatched.length ? [findRow] : [],
    }));
}

function noOpeners({ check: { preview }, draft }: Review): Found[] {
  const says = (field: string): boolean => preview.rows.some(({ values }) => (values[field] ?? null) !== null);
  const hasFilms = preview.rows.some(({ values }) => (values.kind ?? "movie") === "movie");
  if (draft.kind !== "titles" || !hasFilms || !says("releaseDate") || says("wide") || says("theaters")) return [];
  return [
    {
      key: "wide",
      blocks: false,
      title: t("concerns.noOpeners"),
      text: t("concerns.noOpenersText"),
      answers: [{ label: t("concerns.allWide"), onPress: () => draft.assign("set", { wide: "yes" }) }],
    },
  ];
}

export function concernsOf(review: Review): Found[] {
  const finders = [missingFields, refusals, removals, doubts, likelyMatches, otherWeekend, missingOpeners, noOpeners];
  return finders.flatMap((find) => find(review));
}
