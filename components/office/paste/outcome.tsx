import { useState, type ReactElement } from "react";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import { groupBy } from "@/shared/lists";
import { openingWeekend, type Release } from "@/shared/rules/slate";
import { CardList } from "../../ui/card";
import { Row } from "../../ui/row";
import { listed } from "./concerns";
import type { Review } from "./review";

const MOST_NOTES = 50;

/** What publishing would do, in the few words that fit beside its button. */
export function outcomeOf({ check: { report, players }, draft }: Review): string {
  if (!report) return t("preview.notReady");
  const changes = report.created + report.changed + report.removed;
  const rows = report.charts.flatMap((chart) => chart.rows);
  const isConfirmed = (id: number): boolean =>
    rows.some((row) => row.titleId === id && draft.confirmed.includes(`${row.line}=${row.weekendGross}`));
  const holds = report.held.some(
    ({ weekendStart, missing, doubtful }) =>
      report.charts.some((chart) => chart.weekendStart === weekendStart) &&
      (missing.length > 0 || doubtful.some(({ id }) => !isConfirmed(id))),
  );
  if (holds) return t("preview.holds");
  if (!changes && !draft.confirmed.length) return t("preview.nothing");
  if (!players) return t("preview.changes", { count: changes });
  return t(report.charts.some(({ final }) => final) ? "preview.scores" : "preview.provisional", { count: players });
}

/** The openers among a calendar's rows, by weekend. */
function slatesOf({ rows, rowCount }: Review["check"]["preview"]): [weekend: string, names: string[]][] {
  const films =
    rows.length < rowCount ? [] : rows.map((row) => row.values).filter(({ kind }) => !kind || kind === "movie");
  return [...groupBy(films, (film) => openingWeekend(film as Release) ?? "")]
    .filter(([weekend]) => weekend)
    .map(([weekend, openers]) => [weekend, openers.map(({ name }) => String(name))]);
}

export function Summary({ check: { preview, report, needsReplace }, open }: Review): ReactElement | null {
  const [showsNotes, setShowsNotes] = useState(false);
  if (!report) return null;
  const { created, changed, unchanged, removed, unmatched } = report;
  const gone = needsReplace ? [] : report.charts.flatMap((chart) => chart.removed.map(({ name }) => name));
  const notes = [...report.skipped, ...report.warnings];
  // When nothing would change, the notes say why.
  const notesAreOpen = showsNotes || created + changed + removed === 0;
  return (
    <CardList>
      {report.settled.map(({ weekendStart, winners, topPoints }) => (
        <Row
          key={weekendStart}
          title={t("preview.wins", { names: winners.map(({ name }) => name).join(", "), weekend: weekendStart })}
          detail={t("preview.best", { count: topPoints })}
        />
      ))}
      <Row title={t("preview.rows")} detail={t("preview.counts", { created, changed, unchanged, removed })} />
      {gone.length > 0 && <Row title={t("preview.leave", { count: gone.length })} detail={listed(gone)} />}
      {unmatched.length > 0 && (
        <Row
          title={t("preview.unmatched", { count: unmatched.length })}
          detail={listed(unmatched.map(({ name }) => name))}
          onPress={() => open({ sheet: "unmatched" })}
        />
      )}
      {notes.length > 0 && (
        <Row
          title={t("preview.notes", { count: notes.length })}
          detail={notes.slice(0, notesAreOpen ? MOST_NOTES : 1).join("\n")}
          onPress={notesAreOpen || notes.length === 1 ? undefined : () => setShowsNotes(true)}
        />
      )}
      {slatesOf(preview).map(([weekend, names]) => (
        <Row
          key={weekend}
          title={t("preview.slate", { weekend: format.weekend(weekend, true) })}
          detail={listed(names)}
        />
      ))}
    </CardList>
  );
}
