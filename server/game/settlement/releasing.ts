import type { SettlementReport } from "@/shared/contracts/settlement";
import { changeContentAlone, type Context } from "@/server/base/context";
import { voidOpener } from "../predictions/changes";
import { settle } from "./service";
import { filmNamed } from "@/server/catalog/titles/service";

export async function changeThenSettle(
  ctx: Context,
  change: (ctx: Context) => Promise<void>,
): Promise<SettlementReport> {
  await changeContentAlone(ctx, change);
  return settle(ctx);
}

export function voidFilm(ctx: Context, weekend: string, name: string): Promise<SettlementReport> {
  return changeThenSettle(ctx, async (inner) => voidOpener(inner, weekend, await filmNamed(inner, name)));
}
