import { useRead, useUser } from "./use-api";

export function useUnreadCount(): number {
  return useRead("GET /notifications/unread", {}, { enabled: useUser() !== null }).data?.unread ?? 0;
}
