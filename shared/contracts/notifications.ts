import { z } from "zod";
import { id, instant, line, type EndpointTable } from "./common";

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
]);
const preferences = z.object({ enabled: z.record(kind, z.boolean()) });
const message = z.object({
  id,
  kind,
  title: z.string(),
  body: z.string(),
  link: z.string().describe("The app path that a tap opens"),
  createdAt: instant,
});

export const NOTIFICATION_KINDS = kind.options;
export type NotificationKind = z.infer<typeof kind>;
export type NotificationPreferences = z.infer<typeof preferences>;
export type Message = z.infer<typeof message>;

export const notificationEndpoints = {
  "GET /notifications": {
    summary: "The latest messages, newest first, in the account's language",
    access: "user",
    response: z.object({ messages: z.array(message) }),
  },
  "GET /notifications/preferences": { summary: "The toggles", access: "user", response: preferences },
  "PATCH /notifications/preferences": {
    summary: "Change toggles, or register this device's push token",
    access: "user",
    body: z.object({ enabled: z.partialRecord(kind, z.boolean()).default({}), pushToken: line(300).optional() }),
    response: preferences,
  },
} as const satisfies EndpointTable;
