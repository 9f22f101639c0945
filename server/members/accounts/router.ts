import { isOwnLook } from "@/shared/rules/theming";
import type { Routes } from "@/server/base/http/route";
import { hiddenPlayersOf, hidePlayer, showPlayer } from "../hiding/service";
import { claimOrganiser } from "../organisers/service";
import { citiesStartingWith } from "../zones/service";
import { checkPremium } from "./premium";
import { signOut, toUser, updateAccount } from "./service";
import {
  issueNonce,
  providersOf,
  sendEmailCode,
  sendPhoneCode,
  signInMethods,
  signInWithCode,
  signInWithToken,
} from "./signing-in";

export const accountRoutes = {
  "GET /auth/methods": async (ctx) => signInMethods(ctx),
  "POST /auth/email/code": (ctx, { body }) => sendEmailCode(ctx, body.email, body.language),
  "POST /auth/phone/code": (ctx, { body }) => sendPhoneCode(ctx, body),
  "POST /auth/verify": (ctx, { body }) => signInWithCode(ctx, body),
  "POST /auth/nonce": async (ctx) => ({ nonce: await issueNonce(ctx) }),
  "POST /auth/token": (ctx, { body }) => signInWithToken(ctx, body),
  "POST /auth/sign-out": (ctx, { caller }) => signOut(ctx, caller),
  "GET /me": async (_ctx, { caller }) => toUser(caller),
  "PATCH /me": async (ctx, { caller, body }) => {
    if (isOwnLook(body)) await checkPremium(ctx, caller);
    return toUser(await updateAccount(ctx, caller, body));
  },
  "POST /me/organiser": async (ctx, { caller, body }) => toUser(await claimOrganiser(ctx, caller, body.key)),
  "GET /time-zones": async (_ctx, { query }) => ({ cities: await citiesStartingWith(query.q) }),
  "GET /me/providers": (ctx, { caller }) => providersOf(ctx, caller),
  "GET /me/hidden": (ctx, { caller }) => hiddenPlayersOf(ctx, caller),
  "PUT /me/hidden/{id}": (ctx, { caller, params }) => hidePlayer(ctx, caller, params.id),
  "DELETE /me/hidden/{id}": (ctx, { caller, params }) => showPlayer(ctx, caller, params.id),
} satisfies Partial<Routes>;
