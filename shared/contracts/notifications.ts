import { z } from "zod";
import { instant, line, type EndpointTable } from "./common";

const kind = z.enum([
  "reminder",
  "result",
  "correction",
  "void",
  "episodeAired",
  "episodeMoved",
  "release",
  "streaming",
  "milestone",
  "arrived",
  "overdue",
]);
const preferences = z.object({ enabled: z.record(kind, z.boolean()) });
const messageId = z.int().min(1);
const messageIdParam = z.coerce.number().pipe(messageId);
const emailChoice = z.object({
  available: z.boolean().describe("Whether the server sends email and the account has an address"),
  enabled: z.boolean(),
  asked: z.boolean().describe("Whether the player has said yes or no"),
});
const unsubscribeLink = z.object({ key: line(100) });
const unread = z.object({ unread: z.int() });
const message = z.object({
  id: messageId,
  event: z.string().describe("The same for a message and its scheduled copy"),
  kind,
  title: z.string(),
  body: z.string(),
  link: z.string().describe("The app path that a tap opens"),
  read: z.boolean(),
  createdAt: instant,
});

export const NOTIFICATION_KINDS = kind.options;
export type NotificationKind = z.infer<typeof kind>;
export type NotificationPreferences = z.infer<typeof preferences>;
export type Message = z.infer<typeof message>;

export const notificationEndpoints = {
  "GET /notifications": {
    summary: "A page of 50 messages, newest first, in the account's language",
    access: "user",
    query: z.object({
      before: messageIdParam.optional().describe("The `nextCursor` of the page before"),
      hourCycle: z.enum(["h12", "h23"]).optional().describe("The device's clock, for times in messages"),
    }),
    response: z.object({ messages: z.array(message), nextCursor: messageId.nullable() }),
  },
  "GET /notifications/unread": { summary: "How many messages are unread", access: "user", response: unread },
  "POST /notifications/read": {
    summary: "Mark a message and all earlier ones as read",
    access: "user",
    body: z.object({ upTo: messageId }),
    response: unread,
  },
  "GET /notifications/preferences": { summary: "The toggles", access: "user", response: preferences },
  "PATCH /notifications/preferences": {
    summary: "Change toggles, or register this device's push token",
    access: "user",
    body: z.object({ enabled: z.partialRecord(kind, z.boolean()).default({}), pushToken: line(300).optional() }),
    response: preferences,
  },
  "GET /notifications/email": {
    summary: "Whether the reminder and the result also come by email",
    access: "user",
    response: emailChoice,
  },
  "PUT /notifications/email": {
    summary: "Turn email on or off",
    access: "user",
    body: z.object({
      enabled: z.boolean(),
      appUrl: z
        .url({ protocol: /^https?$/ })
        .max(300)
        .describe("Where the emails' links lead, unless PUBLIC_URL is set"),
    }),
    response: emailChoice,
  },
  "POST /unsubscribe/{key}": {
    summary: "Turn email off with one click (RFC 8058)",
    access: "public",
    params: unsubscribeLink,
  },
  "GET /unsubscribe/{key}": {
    summary: "Leads to the app's page that turns email off. Changes nothing, since mail scanners follow links",
    access: "public",
    params: unsubscribeLink,
    produces: "text/plain",
  },
} as const satisfies EndpointTable;
