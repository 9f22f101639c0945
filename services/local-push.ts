import { focusManager } from "@tanstack/react-query";
import { onChange } from "@/lib/api/changes";
import { storedState } from "@/lib/device/stored";
import { accountKey, loadSession, useSession } from "@/lib/device/session";
import { api } from "@/lib/api/client";
import { deviceHourCycle } from "@/lib/device/hour-cycle";
import type { Area } from "@/shared/areas";
import type { Message } from "@/shared/contracts/notifications";
import { notifier } from "./notifier";
import type { Push } from "./push";
import { clearSchedule, reschedule, wasShown } from "./schedule";

/** What the inbox and the schedule depend on. */
const AREAS: Area[] = ["notifications", "predictions", "watchlist-items", "me", "content"];

const useDelivered = storedState<{ token: string | null; ids: Record<string, number[]> }>("push", {
  token: null,
  ids: {},
});

let lastWork = Promise.resolve();

/** One thing at a time, so that a message is never both scheduled and shown. A failure is made up at the next turn. */
function inTurn(work: () => Promise<void>): Promise<void> {
  lastWork = lastWork.then(work).catch(() => undefined);
  return lastWork;
}

async function collect(deliver: (message: Message) => void): Promise<void> {
  const account = accountKey();
  if (!useSession.getState().user) return;
  // First, so that a copy which is overdue and has not been shown gives way to the server's message.
  await reschedule();
  const { messages } = await api("GET /notifications", { query: { hourCycle: deviceHourCycle() } });
  if (account !== accountKey()) return;
  const { ids } = useDelivered.getState();
  const delivered = ids[account];
  await useDelivered.setState({ ids: { ...ids, [account]: messages.map(({ id }) => id) } });
  // What was waiting before this device first signed in is for the inbox, not for alerts.
  const fresh = delivered
    ? messages.filter(({ id, event, read }) => !delivered.includes(id) && !read && !wasShown(event))
    : [];
  for (const message of fresh.reverse()) deliver(message);
}

/** For the system's background task, which may start the app with no screens. */
export async function collectInBackground(): Promise<void> {
  if (!useSession.getState().user) await loadSession();
  await inTurn(() => collect(notifier.show));
}

/** With no push vendor, the device schedules what is due at a known time, and collects the rest from the inbox. */
export const localPush: Push = {
  permission: notifier.permission,
  requestPermission: () => notifier.requestPermission().finally(() => inTurn(reschedule)),

  async getToken() {
    const token = useDelivered.getState().token ?? `local-${Math.random().toString(36).slice(2)}`;
    useDelivered.setState({ token });
    return token;
  },

  onMessage(callback) {
    let isWaiting = false;
    function catchUp(): void {
      if (isWaiting) return;
      isWaiting = true;
      void inTurn(() => {
        isWaiting = false;
        return collect(callback);
      });
    }
    catchUp();
    const stops = [...AREAS.map((area) => onChange(area, catchUp)), focusManager.subscribe(catchUp)];
    return () => stops.forEach((stop) => stop());
  },
};

useSession.subscribe((now, before) => {
  if (before.user && now.user?.id !== before.user.id) void inTurn(clearSchedule);
});
