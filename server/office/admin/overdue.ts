import type { Context } from "@/server/base/context";
import { notify } from "@/server/members/notifications/service";
import { ORGANISERS } from "@/server/members/organisers/service";
import { polledFeeds } from "../polling/service";
import { checklistOf } from "./service";

/** One failed poll is often a passing fault, and the server retries by itself. */
const FAILURES_WORTH_TELLING = 3;
const TOLD_AS = [
  ["slate", "slate"],
  ["final", "final"],
  ["settled", "held"],
] as const;

/** Tells each organiser once of each overdue step, and of each feed that keeps failing. */
export async function sendOverdueMessages(ctx: Context): Promise<void> {
  for (const { weekendStart: weekend, steps } of (await checklistOf(ctx)).weeks) {
    for (const [, step] of TOLD_AS.filter(([name]) => steps[name] === "overdue"))
      await notify(ctx, `overdue ${weekend} ${step}`, { kind: "overdue", details: { weekend, step } }, ORGANISERS);
  }
  for (const { name, failures, importedAt } of await polledFeeds(ctx)) {
    if (failures >= FAILURES_WORTH_TELLING)
      await notify(ctx, `failing ${name} ${importedAt}`, { kind: "overdue", details: { feed: name } }, ORGANISERS);
  }
}
