import type { Title } from "@/shared/contracts/catalog";
import { showStatus } from "@/shared/rules/episodes";
import { grossesOf } from "../charts/service";
import type { Context } from "@/server/base/context";
import { detailsOf } from "../details/service";
import { imagePath } from "../images/service";
import { openingGuide } from "../tv/guides";
import { titleOf, toRef } from "./service";

export async function titlePage(ctx: Context, id: number, region: string): Promise<Title> {
  const title = await titleOf(ctx, id);
  const { overview, releaseDate, theaters, runtime, language, network } = title;
  const { lastCharted, ...revenue } = await grossesOf(ctx, title);
  return {
    ...toRef(title),
    backdropPath: imagePath(title.backdrop),
    overview,
    releaseDate,
    theaters,
    runtime,
    language,
    network,
    genres: title.genres ?? [],
    cast: title.cast ?? [],
    status: title.kind === "tv" ? showStatus(title.status) : null,
    guide: title.kind === "tv" ? await openingGuide(ctx, title) : null,
    ...revenue,
    ...(await detailsOf(ctx, title, region, lastCharted)),
  };
}
