import type { Context } from "@/server/base/context";
import * as queries from "./report-queries";

export async function openReportCount(ctx: Context): Promise<number> {
  return (await queries.openReports(ctx.db)).length;
}
