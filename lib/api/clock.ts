import { create } from "zustand";
import { systemSettings } from "@/lib/device/system-settings";

let offsetMs = 0;

/** The server's time, so that a wrong device clock cannot show a wrong countdown. Select from it to rerender less. */
export const useClock = create<{ now: number }>(() => ({ now: Date.now() }));

function tick(): void {
  useClock.setState({ now: Date.now() + offsetMs });
}

export function setServerTime(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
  tick();
}

export function startClock(): void {
  setInterval(tick, 1000);
}

export function deviceTimeZone(): string {
  return systemSettings().calendar.timeZone ?? "UTC";
}
