import { api } from "@/lib/api/client";
import { onChange } from "@/lib/api/changes";
import { setAnswer } from "@/lib/api/queries";
import { accountKey } from "@/lib/device/session";
import { storedState } from "@/lib/device/stored";
import { notifier } from "./notifier";
import type { Push } from "./push";

const useDelivered = storedState<{ token: string | null; ids: Record<string, number[]> }>("push", {
  token: null,
  ids: {},
});

/** With no push vendor, the device collects the server's inbox whenever it changes. */
export const localPush: Push = {
  permission: notifier.permission,
  requestPermission: notifier.requestPermission,

  async getToken() {
    const token = useDelivered.getState().token ?? `local-${Math.random().toString(36).slice(2)}`;
    useDelivered.setState({ token });
    return token;
  },

  onMessage(callback) {
    const account = accountKey();
    async function collect(): Promise<void> {
      const inbox = await api("GET /notifications", {}).catch(() => null);
      if (!inbox || account !== accountKey()) return;
      setAnswer("GET /notifications", {}, inbox);
      const { ids } = useDelivered.getState();
      const delivered = ids[account];
      useDelivered.setState({ ids: { ...ids, [account]: inbox.messages.map(({ id }) => id) } });
      // What was waiting before this device first signed in is for the inbox, not for alerts.
      if (delivered)
        inbox.messages
          .filter(({ id }) => !delivered.includes(id))
          .reverse()
          .forEach(callback);
    }
    void collect();
    return onChange("notifications", () => void collect());
  },
};
