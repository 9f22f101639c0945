import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import type { Check } from "@/shared/contracts/publishing";
import { assignedValue } from "@/shared/rules/assignments";
import type { Concern } from "../concern-list";
import { refusalsOf } from "./refusals";
import type { Review } from "./review";

type Report = NonNullable<Check["report"]>;
/** Publishing waits until every concern that `blocks` is answered. */
type Found = Concern & { blocks: boolean };

const MOST_NAMES = 6;

export function listed(names: string[]): string {
  const first = names.slice(0, MOST_NAMES).join(", ");
  return names.length > MOST_NAMES ? t("concerns.andMore", { first, count: names.length - MOST_NAMES }) : first;
}

export function openDoubts({ check, draft }: Review): (Report["charts"][number]["rows"][number] & { line: number })[] {
  const rows = check.report?.charts.flatMap((chart) => chart.rows) ?? [];
  return rows.flatMap(({ line, ...row }) =>
    line && row.doubt && !draft.confirmed.includes(`${line}=${row.weekendGross}`) ? [{ ...row, line }] : [],
  );
}

function otherWeekend({ check, draft }: Review): Found[] {
  const expected = assignedValue(draft.choices.assume, "weekendStart");
  const [chart, another] = check.report?.charts ?? [];
  const isChosen = assignedValue(draft.choices.set, "weekendStart");
  if (!expected || !chart || another || isChosen || chart.weekendStart === expected) return [];
  return [
    {
      key: "weekend",
      blocks: false,
      title: t("concerns.otherWeekend", { weekend: format.weekend(chart.weekendStart, true) }),
      text: t("concerns.otherWeekendText"),
      answers: [],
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
  return (check.report?.unmatched ?? []).flatMap(({ line, name, kind, likely }) => {
    if (!likely || draft.matches.has(name)) return [];
    const known = likely.name === name && likely.year ? `${name} (${likely.year})` : likely.name;
    return {
      key: `unmatched ${line} ${name}`,
      blocks: true,
      title: t(kind === "tv" ? "concerns.noShow" : "concerns.noFilm", { name }),
      answers: [
        { label: t("concerns.itIs", { name: known }), onPress: () => draft.match(name, likely) },
        { label: t("concerns.addAsNew"), onPress: () => draft.match(name, null) },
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
  const refusals = refusalsOf(review).map((concern) => ({ ...concern, blocks: true }));
  const finders = [removals, doubts, likelyMatches, otherWeekend, missingOpeners, noOpeners];
  return [...refusals, ...finders.flatMap((find) => find(review))];
}
