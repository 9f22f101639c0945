import { officeText as t } from "@/hooks/use-office-text";
import { useClock } from "@/lib/api/clock";
import type { RowError } from "@/shared/contracts/common";
import type { Concern } from "../concern-list";
import { fieldName } from "../field-names";
import type { Review } from "./review";

/** The importers word their advice for the command line. Here it becomes buttons. */
const ADVICE = / Add --.*$/;
const NO_YEAR = /has no year/;

function missingFields({ check, draft, open }: Review): Concern[] {
  const { columns, missing } = check.preview;
  const { addHeadings } = draft;
  // Otherwise a first film that was taken for the headings would be left out without a word.
  const mayLackHeadings = addHeadings && columns.every(({ field }) => !field);
  return missing.map((field) => ({
    key: `missing ${field}`,
    title: t("concerns.noColumn", { field: fieldName(field) }),
    text: t("concerns.headings", {
      headings: columns
        .map(({ heading }) => heading)
        .join(", ")
        .slice(0, 200),
    }),
    answers: [
      { label: t("concerns.chooseColumn"), onPress: () => open({ sheet: "field", field }) },
      ...(mayLackHeadings ? [{ label: t("concerns.noHeadings"), onPress: addHeadings }] : []),
    ],
  }));
}

function yearAnswers({ check: { preview }, draft }: Review): Concern["answers"] {
  const thisYear = new Date(useClock.getState().now).getFullYear();
  const undated = preview.rows.flatMap(({ line, cells, faults }) =>
    faults
      .filter(({ message }) => NO_YEAR.test(message))
      .map(({ field }) => [`${line}:${field}`, cells[preview.columns.findIndex((one) => one.field === field)]]),
  );
  return [thisYear, thisYear + 1].map((year) => ({
    label: t("concerns.inYear", { year }),
    onPress: () => draft.assign("edit", Object.fromEntries(undated.map(([cell, text]) => [cell, `${text} ${year}`]))),
  }));
}

/** Answers that mend every row with this fault at once. */
function answersForAll(review: Review, message: string): Concern["answers"] | null {
  const [, field] = /--set (\w+)=/.exec(message) ?? [];
  if (field) return [{ label: fieldName(field), onPress: () => review.open({ sheet: "field", field }) }];
  if (NO_YEAR.test(message)) return yearAnswers(review);
  if (!message.includes("--date-order")) return null;
  return (["mdy", "dmy"] as const).map((dateOrder) => ({
    label: t(`options.dateOrder.${dateOrder}`),
    onPress: () => review.draft.choose({ dateOrder }),
  }));
}

function concernFor(review: Review, { line, column, message }: RowError): Concern {
  const { check, draft, open } = review;
  const forAll = answersForAll(review, message);
  const title = t("concerns.refused");
  if (forAll) return { key: `all ${forAll[0]?.label}`, title, text: message.replace(ADVICE, ""), answers: forAll };

  const options = { label: t("options.title"), onPress: () => open({ sheet: "options" }) };
  if (!line) return { key: message, title, text: message, answers: [options] };
  const field = check.preview.columns.find(({ heading }) => heading === column)?.field ?? undefined;
  const ofRow = [
    { label: t("concerns.edit"), onPress: () => open({ sheet: "row", line, field }) },
    { label: t("table.leaveOut"), onPress: () => draft.leaveOut(line) },
  ];
  return {
    key: `${line} ${message}`,
    title: t("concerns.badRow", { line }),
    text: message,
    answers: field && !message.includes("--") ? ofRow : [options, ...ofRow],
  };
}

/** Why the server would refuse the table as it stands. */
export function refusalsOf(review: Review): Concern[] {
  const { refusal } = review.check;
  if (!refusal) return missingFields(review);
  const problems = refusal.rows.length ? refusal.rows : [{ ...refusal, file: null, line: null, column: null }];
  const concerns = problems.map((problem) => concernFor(review, problem));
  return concerns.filter((concern) => concerns.find(({ key }) => key === concern.key) === concern);
}
