import { Readable } from "node:stream";
import { registerDevice, updateAccount } from "../accounts/service";
import type { Routes } from "@/server/base/http/route";
import { chooseEmail, emailChoiceOf, unsubscribe } from "./email-choice";
import { markRead, mutedAfter, preferencesOf, unreadOf } from "./service";

export const notificationRoutes = {
  "GET /notifications/unread": (ctx, { caller }) => unreadOf(ctx, caller),
  "POST /notifications/read": (ctx, { caller, body }) => markRead(ctx, caller, body.upTo),
  "GET /notifications/preferences": async (_ctx, { caller }) => preferencesOf(caller),
  "PATCH /notifications/preferences": async (ctx, { caller, body }) => {
    if (body.pushToken) await registerDevice(ctx, caller, body.pushToken);
    // A device registers at every launch, which is no news to the account's other devices.
    if (!Object.keys(body.enabled).length) return preferencesOf(caller);
    return preferencesOf(await updateAccount(ctx, caller, { mutedNotifications: mutedAfter(caller, body.enabled) }));
  },
  "GET /notifications/email": (ctx, { caller }) => emailChoiceOf(ctx, caller),
  "PUT /notifications/email": (ctx, { caller, body }) => chooseEmail(ctx, caller, body),
  "POST /unsubscribe/{key}": (ctx, { params }) => unsubscribe(ctx, params.key),
  "GET /unsubscribe/{key}": async (_ctx, { params }) => ({
    status: 303,
    headers: { location: `/unsubscribe/${encodeURIComponent(params.key)}` },
    body: Readable.from([]),
  }),
} satisfies Partial<Routes>;
