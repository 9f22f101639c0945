import { create } from "zustand";

/** `connected` is the device's word; `reachable` is whether our last request got any answer. */
export const useConnection = create(() => ({ connected: true, reachable: true }));

export function isOnline({ connected, reachable } = useConnection.getState()): boolean {
  return connected && reachable;
}
