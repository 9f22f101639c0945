import type { Context } from "@/server/base/context";
import { announceMilestones } from "@/server/catalog/alerts/service";
import { noteOffers } from "@/server/catalog/alerts/streaming";
import { saveChart, type Chart, type StoredRow } from "@/server/catalog/charts/service";
import { replaceLists } from "@/server/catalog/details/service";
import { ImageSources } from "@/server/catalog/images/service";
import { saveTheaters } from "@/server/catalog/theaters/service";
import { saveTitles } from "@/server/catalog/titles/saving";
import { saveEpisodes } from "@/server/catalog/tv/storing";
import { noteReleaseMoves } from "@/server/game/predictions/changes";

export type WholeChart = Pick<Chart, "market" | "weekendStart" | "final"> & { rows: StoredRow[] };

async function storeChart(ctx: Context, { rows, ...chart }: WholeChart): Promise<void> {
  await saveChart(ctx, chart, rows);
  if (chart.final) await announceMilestones(ctx, chart.market, chart.weekendStart, rows);
}

async function storeImages(ctx: Context, sources: string[]): Promise<void> {
  const images = new ImageSources();
  for (const source of sources) images.keyFor(source);
  if (sources.length) await images.save(ctx);
}

/** What a row holds in place of an image's address. An `images` change stores the address itself. */
export function imageKey<Absent extends null | undefined>(source: string | Absent): string | Absent {
  return typeof source === "string" ? new ImageSources().keyFor<Absent>(source) : source;
}

const STORERS = {
  images: storeImages,
  titles: saveTitles,
  releaseMoves: noteReleaseMoves,
  chart: storeChart,
  episodes: saveEpisodes,
  lists: replaceLists,
  offers: noteOffers,
  theaters: saveTheaters,
};

type Contents = { [Kind in keyof typeof STORERS]: Parameters<(typeof STORERS)[Kind]>[1] };

/** Plain data, so that it can wait in the store and be applied by another process. */
export type Changes = Partial<Contents>;

export async function storeChanges(ctx: Context, changes: Changes): Promise<void> {
  const storers: { [Kind in keyof Contents]: (ctx: Context, content: Contents[Kind]) => Promise<void> } = STORERS;
  const store = <Kind extends keyof Contents>(kind: Kind): Promise<void> | undefined => {
    const content = changes[kind];
    return content === undefined ? undefined : storers[kind](ctx, content as Contents[Kind]);
  };
  // In this order, since later kinds refer to earlier ones.
  for (const kind of Object.keys(STORERS) as (keyof Contents)[]) await store(kind);
}
