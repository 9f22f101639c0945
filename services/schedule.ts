import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { api } from "@/lib/api/client";
import { deviceHourCycle } from "@/lib/device/hour-cycle";
import { storedState } from "@/lib/device/stored";
import type { UpcomingMessage } from "@/shared/contracts/upcoming";
import { CHANNEL, notifier } from "./notifier";

/** More than the inbox's first page and a full schedule together. */
const EVENTS_KEPT = 200;

/** The events that were handed to the system and not taken back. Those that it no longer holds, it has shown. */
const useHandedOver = storedState("scheduled", { events: [] as string[], hasAsked: false });

export function wasShown(event: string): boolean {
  return useHandedOver.getState().events.includes(event);
}

async function takeBack(event: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(event);
  useHandedOver.setState(({ events }) => ({ events: events.filter((one) => one !== event) }));
}

async function handOver(message: UpcomingMessage, clockAheadMs: number): Promise<void> {
  const { event, at, title, body, link } = message;
  const date = Date.parse(at) + clockAheadMs;
  await Notifications.scheduleNotificationAsync({
    identifier: event,
    content: { title, body, data: { link, from: JSON.stringify(message) } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  });
  useHandedOver.setState(({ events }) => ({ events: [...events, event].slice(-EVENTS_KEPT) }));
}

/** Asks once, when there is first something to tell and the user is looking. */
async function mayNotify(): Promise<boolean> {
  const permission = await notifier.permission();
  const asks =
    permission === "undetermined" && !useHandedOver.getState().hasAsked && AppState.currentState === "active";
  if (!asks) return permission === "granted";
  useHandedOver.setState({ hasAsked: true });
  return (await notifier.requestPermission()) === "granted";
}

/** Has the system show the account's coming reminders and airings, whether or not the app is running then. */
export async function reschedule(): Promise<void> {
  const { serverTime, messages } = await api("GET /notifications/upcoming", {
    query: { hourCycle: deviceHourCycle() },
  });
  const clockAheadMs = Date.now() - Date.parse(serverTime);
  if (messages.length && !(await mayNotify())) return;
  const missing = new Map<unknown, UpcomingMessage>(messages.map((message) => [JSON.stringify(message), message]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isStillRight = missing.delete(content.data?.from);
    if (!isStillRight) await takeBack(identifier);
  }
  for (const message of missing.values()) await handOver(message, clockAheadMs);
}

/** Nothing of an account stays on the phone's lock screen once it has left. */
export async function clearSchedule(): Promise<void> {
  useHandedOver.setState({ events: [] });
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
