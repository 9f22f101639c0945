import { changeThenSettle } from "@/server/game/settlement/releasing";
import type { SettlementReport } from "@/shared/contracts/settlement";
import { openingWeekend } from "@/shared/rules/slate";
import { moveChartRows } from "@/server/catalog/charts/service";
import { type Context } from "@/server/base/context";
import { moveLists } from "@/server/catalog/details/service";
import { Refusal } from "@/server/base/errors";
import { replaceTitleInRounds } from "@/server/game/predictions/changes";
import { replaceTitleInLists } from "@/server/members/sync/service";
import { filmNamed, markMerged, toRef } from "@/server/catalog/titles/service";

export function linkFilms(ctx: Context, strayName: string, intoName: string): Promise<SettlementReport> {
  return changeThenSettle(ctx, async (inner) => {
    const [stray, into] = [await filmNamed(inner, strayName), await filmNamed(inner, intoName)];
    if (stray.id === into.id) throw new Refusal("invalid", "Those are the same film.");
    if (openingWeekend(stray) && !openingWeekend(into)) {
      throw new Refusal(
        "invalid",
        `${stray.name} has the wide release, so it is the film to keep. Name the stray first.`,
      );
    }
    await moveChartRows(inner, stray.id, into.id);
    await moveLists(inner, stray.id, into.id);
    await replaceTitleInLists(inner, stray.id, toRef(into));
    await replaceTitleInRounds(inner, stray.id, into.id);
    await markMerged(inner, stray.id, into.id);
  });
}
