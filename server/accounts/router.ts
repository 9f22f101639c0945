import type { Routes } from "../http/route";
import { deleteAccount, sendEmailCode, signInWithCode, signOut, toUser, updateAccount } from "./service";

export const accountRoutes = {
  "POST /auth/email/code": (ctx, { body }) => sendEmailCode(ctx, body.email, body.language),
  "POST /auth/verify": (ctx, { body: { email, code, ...choices } }) => signInWithCode(ctx, email, code, choices),
  "POST /auth/sign-out": (ctx, { caller }) => signOut(ctx, caller),
  "GET /me": async (_ctx, { caller }) => toUser(caller),
  "PATCH /me": async (ctx, { caller, body }) => toUser(await updateAccount(ctx, caller, body)),
  "DELETE /account": (ctx, { caller }) => deleteAccount(ctx, caller),
} satisfies Partial<Routes>;
