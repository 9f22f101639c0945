import type { UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import { deviceHourCycle } from "@/lib/device/hour-cycle";
import type { Answer } from "@/shared/contracts";
import { useRead, useUser } from "./use-api";

export function useUnreadCount(): number {
  return useRead("GET /notifications/unread", {}, { enabled: useUser() !== null }).data?.unread ?? 0;
}

export function useInboxPage(before?: number): UseQueryResult<Answer<"GET /notifications">> {
  return useRead("GET /notifications", { query: { before, hourCycle: deviceHourCycle() } });
}

/** Offline, the messages stay unread until the inbox is next opened. */
export async function markRead(upTo: number): Promise<void> {
  const marked = await api("POST /notifications/read", { body: { upTo } }).catch(() => null);
  if (marked) await refresh("GET /notifications", "GET /notifications/unread");
}
