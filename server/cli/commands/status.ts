import { type Command } from "commander";
import { callAdmin } from "../admin-client";

import type { PolledFeed, Status } from "@/shared/contracts/admin";
import { asJson, print, type Output } from "../output";
import { describeHold } from "./settlement";

function describePoll({ name, checkedAt, importedAt, nextAt, failures, error }: PolledFeed): string {
  const times = `checked ${checkedAt}, ${importedAt ? `imported ${importedAt}` : "never imported"}${nextAt ? `, next ${nextAt}` : ""}`;
  return error
    ? `${name}: FAILED (${failures} in a row), ${times}\n${error.replace(/^/gm, "  ")}`
    : `${name}: ${times}`;
}

function describeStatus({ feeds, polled, latestChart, unsettled }: Status): string[] {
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

export function addStatusCommands(program: Command): void {
  program
    .command("status")
    .description("show feed freshness and unsettled weekends; exits with 1 if a feed fails or a weekend is overdue")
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
