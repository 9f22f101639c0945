import type { Answer } from "@/shared/contracts";
import type { Named } from "@/shared/contracts/players";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { leagueDetail } from "@/server/game/leagues/service";
import { accountOf, type Account } from "@/server/members/accounts/service";
import { DAY_MS } from "@/shared/rules/calendar";
import * as queries from "./report-queries";
import { toPlayer } from "./service";

const MAX_REPORTS_A_DAY = 20;

/** A league's name is seen, and so reported, only by its members. */
async function subjectOf(ctx: Context, reporter: Account, named: Named): Promise<queries.Subject & { name: string }> {
  if ("leagueId" in named) return { ...named, name: (await leagueDetail(ctx, reporter, named.leagueId)).name };
  const { id, displayName } = await accountOf(ctx, named.playerId);
  return { playerId: id, name: displayName };
}

export async function reportName(ctx: Context, reporter: Account, named: Named): Promise<void> {
  const now = ctx.now();
  if ((await queries.countMadeSince(ctx.db, reporter.id, new Date(+now - DAY_MS))) >= MAX_REPORTS_A_DAY)
    throw new Refusal("rate_limited", `You can report ${MAX_REPORTS_A_DAY} names a day.`);
  await queries.saveReport(ctx.db, {
    ...(await subjectOf(ctx, reporter, named)),
    reporterId: reporter.id,
    createdAt: now,
  });
}

export async function openReports(ctx: Context): Promise<Answer<"GET /admin/reports">> {
  const reports = (await queries.openReports(ctx.db)).map(({ account, leagueId, ...report }) =>
    account
      ? { ...report, named: { playerId: account.publicId }, player: toPlayer(account) }
      : { ...report, named: { leagueId: leagueId as number }, player: null },
  );
  return { reports };
}

export async function openReportCount(ctx: Context): Promise<number> {
  return (await queries.openReports(ctx.db)).length;
}

export async function dismissReports(ctx: Context, named: Named): Promise<Answer<"POST /admin/reports/dismiss">> {
  const open = (await queries.openReports(ctx.db)).find((report) =>
    "leagueId" in named ? report.leagueId === named.leagueId : report.account?.publicId === named.playerId,
  );
  const { name } = found(open, "report");
  const subject = "leagueId" in named ? named : { playerId: (await accountOf(ctx, named.playerId)).id };
  await queries.dismissReports(ctx.db, subject, name);
  return { name };
}
