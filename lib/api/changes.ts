import { focusManager } from "@tanstack/react-query";
import { shallow } from "zustand/shallow";
import { areaOf, type Area } from "@/shared/areas";
import type { Call } from "@/shared/contracts";
import { followChanges, type Position } from "./change-loop";
import { api } from "./client";
import { isOnline, useConnection } from "./connection";
import type { FailureCode } from "./http";
import { queryClient } from "./queries";
import { SERVER_URL } from "./server-url";

export type Stop = () => void;

/** These can alter any answer: Premium, the time zone and hidden spoilers all belong to `me`. */
const SWEEPING: Area[] = ["everything", "content", "me", "billing"];
/** The areas whose answers go stale with another's. */
const FOLLOWERS: Partial<Record<Area, Area[]>> = {
  billing: ["me"],
  leagues: ["leaderboard"],
  players: ["leaderboard", "leagues", "predictions"],
};

const listeners = new Set<{ area: Area; listener(): void }>();

/** Calls the listener when the server says that the area changed, from this device or any other. */
export function onChange(area: Area, listener: () => void): Stop {
  const entry = { area, listener };
  listeners.add(entry);
  return () => listeners.delete(entry);
}

function catchUpOn(changed: Area[]): void {
  const areas = changed.flatMap((area) => [area, ...(FOLLOWERS[area] ?? [])]);
  for (const { area, listener } of listeners) if (areas.includes(area) || areas.includes("everything")) listener();
  const sweeping = areas.some((area) => SWEEPING.includes(area));
  void queryClient.invalidateQueries({
    predicate: ({ queryKey: [, call] }) =>
      String(call).includes(" /") && (sweeping || areas.includes(areaOf(call as Call))),
  });
}

/** An ordinary call finds out whether the sign-in has ended or the server is away, and tells the rest of the app. */
function investigate(failure: FailureCode): void {
  api(failure === "unauthenticated" ? "GET /me" : "GET /health", {}).catch(() => undefined);
}

/** While the app is in view and online, keeps one request waiting at the server, and reads again whatever it names. */
export function watchChanges(token: string | null): Stop {
  const position: Position = {};
  let following: AbortController | undefined;

  function pause(): void {
    following?.abort();
    following = undefined;
  }

  function review(): void {
    if (!focusManager.isFocused() || !isOnline()) return pause();
    if (following) return;
    following = new AbortController();
    const { signal } = following;
    void followChanges({ serverUrl: SERVER_URL, token, position, signal, onNews: catchUpOn, onFailure: investigate });
  }

  const stops = [
    focusManager.subscribe(review),
    // A request made over Wi-Fi is never answered once the phone has moved to mobile data.
    useConnection.subscribe((now, before) => {
      if (!shallow(now, before)) pause();
      review();
    }),
    pause,
  ];
  review();
  return () => stops.forEach((stop) => stop());
}
