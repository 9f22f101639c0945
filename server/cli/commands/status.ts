import { type Command } from "commander";
import { callAdmin } from "../admin-client";

import type { PolledFeed, Status, Week } from "@/shared/contracts/admin";
import { STEPS } from "@/shared/rules/checklist";
import { asJson, print, type Output } from "../output";
import { describeHold } from "./settlement";

function describePoll({ name, checkedAt, importedAt, nextAt, failures, error }: PolledFeed): string {
  const times = `checked ${checkedAt}, ${importedAt ? `imported ${importedAt}` : "never imported"}${nextAt ? `, next ${nextAt}` : ""}`;
  return error
    ? `${name}: FAILED (${failures} in a row), ${times}\n${error.replace(/^/gm, "  ")}`
    : `${name}: ${times}`;
}

function describeWeek({ weekendStart, steps, openers, holdovers, players }: Week): string[] {
  const states = STEPS.map((step) => `${step} ${steps[step] === "overdue" ? "OVERDUE" : steps[step]}`);
  const lackPosters = steps.final === "done" ? [] : openers.filter(({ posterPath }) => !posterPath);
  return [
    `Weekend of ${weekendStart}: ${states.join(", ")}`,
    `  Openers: ${openers.length}. Holdovers: ${holdovers}. Players: ${players}.`,
    ...(steps.slate === "due" || steps.slate === "overdue" ? ["  The slate is not in yet."] : []),
    ...lackPosters.map(({ name }) => `  ${name} has no poster.`),
  ];
}

function describeStatus({ feeds, polled, latestChart, unsettled, weeks, ...counts }: Status): string[] {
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
      ({ weekendStart, reason, overdue, ...hold }) =>
        `${weekendStart}: ${overdue ? "OVERDUE, " : ""}${reason === "held" ? `held: ${describeHold(hold)}` : reasons[reason]}`,
    ),
    ...(unsettled.length ? [] : ["No weekend is waiting for settlement."]),
    ...weeks.flatMap(describeWeek),
    `Reported names: ${counts.reportedNames}. Titles asked for: ${counts.requestedTitles}.`,
  ];
}

export function addStatusCommands(program: Command): void {
  program
    .command("status")
    .description("show feed freshness and the week's checklist; exits with 1 if a feed fails or a step is overdue")
    .addOption(asJson())
    .action(async (flags: Output) => {
      const status = await callAdmin("GET /admin/status", {});
      print(status, describeStatus, flags);
      if (status.overdue) process.exitCode = 1;
    });

  program
    .command("poll")
    .description("fetch every feed in FEEDS now; exits with 1 if one fails")
    .addOption(asJson())
    .action(async (flags: Output) => {
      const report = await callAdmin("POST /admin/poll", {});
      print(report, ({ polled }) => polled.map(describePoll), flags);
      if (report.polled.some(({ error }) => error)) process.exitCode = 1;
    });
}
