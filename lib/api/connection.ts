import { create } from "zustand";

/** `connected` and the kind of `network` are the device's word; `reachable` is whether the server answered when last asked. */
export const useConnection = create(() => ({ connected: true, reachable: true, network: "" }));

export function isOnline({ connected, reachable } = useConnection.getState()): boolean {
  return connected && reachable;
}
