import type { Answer, Received } from "@/shared/contracts";
import type { EditableTitle, TitleChanges } from "@/shared/contracts/title-edits";
import { yearOf } from "@/shared/rules/calendar";
import { weekendsAround } from "@/shared/rules/checklist";
import { openingWeekend } from "@/shared/rules/slate";
import { addWeeks, weekAround } from "@/shared/rules/weekends";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import type { UploadedFile } from "@/server/base/http/route";
import { storeUpload } from "@/server/catalog/images/service";
import { fulfilRequest } from "@/server/catalog/requests/service";
import { filmsReleased, titleOf, titlesByKeyOrName, toRef, type TitleRow } from "@/server/catalog/titles/service";
import { saveTitleByHand } from "@/server/feeds/hand-edits";
import { afterCatalogueChange } from "../imports/service";

const COMING_WEEKS = 7;
const MOST_COMING = 60;

export async function comingFilms(ctx: Context): Promise<Answer<"GET /admin/releases">> {
  const [, thisWeekend] = weekendsAround(ctx.now());
  const { monday, sunday } = weekAround(thisWeekend);
  const films = (await filmsReleased(ctx, monday, addWeeks(sunday, COMING_WEEKS)))
    .map((film) => ({ ...toRef(film), releaseDate: film.releaseDate ?? monday, opener: Boolean(openingWeekend(film)) }))
    .sort((a, b) => Number(b.opener) - Number(a.opener))
    .slice(0, MOST_COMING);
  return { films: films.sort((a, b) => a.releaseDate.localeCompare(b.releaseDate)) };
}

export function toEditable(title: TitleRow): EditableTitle {
  const { releaseDate, wide, theaters, overview, runtime, genres, budget, certificate, series } = title;
  const { status, network, timeZone } = title;
  const film = { releaseDate, wide, theaters, budget, certificate, series };
  return { ...toRef(title), ...film, overview, runtime, genres, status, network, timeZone };
}

async function save(...edit: Parameters<typeof saveTitleByHand>): Promise<EditableTitle> {
  const title = await saveTitleByHand(...edit);
  await afterCatalogueChange(edit[0]);
  return toEditable(title);
}

export async function addTitle(
  ctx: Context,
  { kind, request, ...values }: Received<"POST /admin/titles">["body"],
): Promise<EditableTitle> {
  const year = values.year ?? (values.releaseDate ? yearOf(values.releaseDate) : null);
  const namesakes = await titlesByKeyOrName(ctx, [], [values.name]);
  const twin = namesakes.find((title) => title.kind === kind && !title.mergedInto && (!year || title.year === year));
  if (twin) {
    const stored = twin.year ? `${twin.name} (${twin.year})` : twin.name;
    throw new Refusal("invalid", `${stored} is here already. Edit that one, or give this one its own year.`);
  }
  const title = await save(ctx, { kind }, values);
  if (request) await fulfilRequest(ctx, { key: request, titleId: title.id, name: title.name });
  return title;
}

export async function editTitle(ctx: Context, id: number, changes: TitleChanges): Promise<EditableTitle> {
  return save(ctx, { id: (await titleOf(ctx, id)).id }, changes);
}

export async function setPoster(ctx: Context, id: number, files: UploadedFile[]): Promise<EditableTitle> {
  const title = await titleOf(ctx, id);
  const [file, another] = files;
  if (!file || another) throw new Refusal("invalid", "Send one picture.");
  return save(ctx, { id: title.id }, { poster: await storeUpload(ctx, file.bytes) });
}
