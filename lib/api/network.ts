import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { api } from "./client";
import { isOnline, useConnection } from "./connection";
import { refresh } from "./queries";
import { SERVER_URL } from "./server-url";

const PROBE_MS = 3000;

function probe(): void {
  api("GET /health", {}).catch(() => undefined);
}

/** Keeps the connection state true, and reads everything afresh when the server is back. */
export function watchNetwork(): () => void {
  // Our own requests tell us what is reachable, so NetInfo makes none of its own.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/api/health`, reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, type }) =>
    useConnection.setState({ connected: isConnected !== false, network: type }),
  );
  const stopWatching = useConnection.subscribe((now, before) => {
    if (now.connected && !before.connected) probe();
    if (isOnline(now) && !isOnline(before)) void refresh();
  });
  const appState = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  const timer = setInterval(() => !useConnection.getState().reachable && probe(), PROBE_MS);
  return () => {
    stopNetInfo();
    stopWatching();
    appState.remove();
    clearInterval(timer);
  };
}
