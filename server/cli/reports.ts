import type { ImportReport, NamedTitle, PolledFeed, SettlementReport, Status } from "@/shared/contracts/admin";

const MAX_LISTED = 10;

const names = (titles: NamedTitle[]): string => titles.map(({ id, name }) => `#${id} ${name}`).join(", ");

function section(heading: string, items: string[]): string[] {
  if (!items.length) return [];
  const rest = items.length - MAX_LISTED;
  return [
    `${heading} (${items.length}):`,
    ...items.slice(0, MAX_LISTED).map((item) => `  ${item}`),
    ...(rest > 0 ? [`  and ${rest} more; --json lists all`] : []),
  ];
}

function describeHold(missing: NamedTitle[]): string {
  return `the final chart lacks ${names(missing)}. Import a corrected chart, or use link or void`;
}

function settlementLines({ settled, held, dryRun }: SettlementReport): string[] {
  return [
    ...settled.map(
      ({ weekendStart, stage, players, topPoints, winners }) =>
        `${dryRun ? "Would settle" : "Settled"} ${weekendStart} (${stage}): ${players} players, best score ${topPoints}, won by ${names(winners)}`,
    ),
    ...held.map(({ weekendStart, missing }) => `Held ${weekendStart}: ${describeHold(missing)}`),
  ];
}

export function describeSettlement(report: SettlementReport): string[] {
  const lines = settlementLines(report);
  return lines.length ? lines : ["Nothing is due for settlement. `boxoffice status` says what each weekend waits for."];
}

export function describeImport(report: ImportReport): string[] {
  const { kind, dryRun, rows, created, changed, unchanged, removed } = report;
  return [
    `${dryRun ? "Dry run, nothing stored. " : ""}Read ${rows} ${kind} rows: ${created} created, ${changed} changed, ${unchanged} unchanged, ${removed} removed.`,
    ...section("Matched no title, so one was created", report.newTitles),
    ...section("Skipped", report.skipped),
    ...section("Warnings", report.warnings),
    ...settlementLines(report),
  ];
}

export function describePoll({ name, checkedAt, importedAt, nextAt, failures, error }: PolledFeed): string {
  const times = `checked ${checkedAt}, ${importedAt ? `imported ${importedAt}` : "never imported"}${nextAt ? `, next ${nextAt}` : ""}`;
  return error
    ? `${name}: FAILED (${failures} in a row), ${times}\n${error.replace(/^/gm, "  ")}`
    : `${name}: ${times}`;
}

export function describeStatus({ feeds, polled, latestChart, unsettled }: Status): string[] {
  const reasons = {
    open: "open for predictions",
    no_chart: "waiting for its chart",
    estimates_only: "waiting for the final chart",
    due: "ready to settle",
  };
  return [
    ...feeds.map(({ kind, importedAt }) => `${kind}: ${importedAt ? `last imported ${importedAt}` : "never imported"}`),
    ...polled.map(describePoll),
    `Latest US chart: ${latestChart ? `${latestChart.weekendStart} (${latestChart.final ? "final" : "estimates"})` : "none"}`,
    ...unsettled.map(
      ({ weekendStart, reason, missing, overdue }) =>
        `${weekendStart}: ${overdue ? "OVERDUE, " : ""}${reason === "held" ? `held: ${describeHold(missing)}` : reasons[reason]}`,
    ),
    ...(unsettled.length ? [] : ["No weekend is waiting for settlement."]),
  ];
}
