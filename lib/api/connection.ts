import { create } from "zustand";

/** `connected` and the kind of `network` are the device's word; `reachable` is whether our last request got any answer. */
export const useConnection = create(() => ({ connected: true, reachable: true, network: "" }));

export function isOnline({ connected, reachable } = useConnection.getState()): boolean {
  return connected && reachable;
}
