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
const unread = z.object({ unread: z.int() });
const message = z.object({
  id: messageId,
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
} as const satisfies EndpointTable;
