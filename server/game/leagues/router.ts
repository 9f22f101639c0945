import type { Routes } from "@/server/base/http/route";
import {
  changeLeague,
  createLeague,
  inviteOf,
  joinLeague,
  leagueDetail,
  leaguesOf,
  removeFromLeague,
  renewCode,
} from "./service";

export const leagueRoutes = {
  "GET /leagues": async (ctx, { caller }) => ({ leagues: await leaguesOf(ctx, caller) }),
  "POST /leagues": (ctx, { caller, body }) => createLeague(ctx, caller, body.name),
  "POST /leagues/join": (ctx, { caller, body }) => joinLeague(ctx, caller, body.code),
  "GET /invites/{code}": (ctx, { params }) => inviteOf(ctx, params.code),
  "GET /leagues/{id}": (ctx, { caller, params }) => leagueDetail(ctx, caller, params.id),
  "PATCH /leagues/{id}": (ctx, { caller, params, body }) => changeLeague(ctx, caller, params.id, body),
  "POST /leagues/{id}/code": (ctx, { caller, params }) => renewCode(ctx, caller, params.id),
  "DELETE /leagues/{id}/members/{userId}": (ctx, { caller, params }) =>
    removeFromLeague(ctx, caller, params.id, params.userId),
} satisfies Partial<Routes>;
