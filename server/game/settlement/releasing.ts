import type { SettlementReport } from "@/shared/contracts/settlement";
import { changeContentAlone, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { chartRowsOf } from "@/server/catalog/charts/service";
import { voidOpener } from "../predictions/changes";
import { confirmGross } from "./doubts";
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

export function confirmFilm(ctx: Context, weekend: string, name: string): Promise<SettlementReport> {
  return changeThenSettle(ctx, async (inner) => {
    const film = await filmNamed(inner, name);
    const row = (await chartRowsOf(inner, "US", weekend)).find(({ titleId }) => titleId === film.id);
    if (!row) throw new Refusal("invalid", `${film.name} is not on the US chart of ${weekend}.`);
    await confirmGross(inner, weekend, film.id, row.weekendGross);
  });
}
