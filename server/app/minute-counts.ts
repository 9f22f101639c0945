import { MINUTE_MS } from "@/shared/rules/calendar";

type Window = { startedAt: number; count: number };

/** How often each key was counted in the minute since its first count. */
export class MinuteCounts {
  private readonly windows = new Map<string, Window>();
  private sweptAt = 0;

  constructor(private readonly now: () => Date) {}

  of(key: string): number {
    return this.windowOf(key).count;
  }

  /** Returns the new count. */
  add(key: string): number {
    const window = this.windowOf(key);
    window.count += 1;
    return window.count;
  }

  private windowOf(key: string): Window {
    const now = this.now().getTime();
    // A start in the future means that the clock stepped back, and waiting for it would shut people out.
    const isOver = (start: number): boolean => now < start || now >= start + MINUTE_MS;
    if (isOver(this.sweptAt)) {
      for (const [name, { startedAt }] of this.windows) if (isOver(startedAt)) this.windows.delete(name);
      this.sweptAt = now;
    }
    const current = this.windows.get(key);
    if (current && !isOver(current.startedAt)) return current;
    const fresh = { startedAt: now, count: 0 };
    this.windows.set(key, fresh);
    return fresh;
  }
}
