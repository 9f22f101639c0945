import type { Routes } from "@/server/base/http/route";
import { titleOf } from "@/server/catalog/titles/service";
import { removeEpisodes } from "@/server/feeds/hand-edits";
import { editableSeason, editEpisodes } from "./episodes";
import { addTitle, comingFilms, editTitle, setPoster, toEditable } from "./service";

export const titleEditRoutes = {
  "GET /admin/releases": (ctx) => comingFilms(ctx),
  "POST /admin/titles": (ctx, { body }) => addTitle(ctx, body),
  "GET /admin/titles/{id}": async (ctx, { params }) => toEditable(await titleOf(ctx, params.id)),
  "PATCH /admin/titles/{id}": (ctx, { params, body }) => editTitle(ctx, params.id, body),
  "POST /admin/titles/{id}/poster": (ctx, { params, files }) => setPoster(ctx, params.id, files),
  "GET /admin/titles/{id}/seasons/{season}": (ctx, { params }) => editableSeason(ctx, params.id, params.season),
  "PUT /admin/titles/{id}/episodes": (ctx, { params, body }) => editEpisodes(ctx, params.id, body.episodes),
  "POST /admin/titles/{id}/episodes/remove": (ctx, { params, body }) => removeEpisodes(ctx, params.id, body.ids),
} satisfies Partial<Routes>;
