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
export function watchNetwork(): void {
  // Our own requests tell us what is reachable, so NetInfo makes none of its own.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/api/health`, reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) =>
    useConnection.setState({ connected: isConnected !== false, network: type }),
  );
  useConnection.subscribe((now, before) => {
    if (now.connected && !before.connected) probe();
    if (isOnline(now) && !isOnline(before)) void refresh();
  });
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  setInterval(() => !useConnection.getState().reachable && probe(), PROBE_MS);
}
