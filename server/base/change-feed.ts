import { randomUUID } from "node:crypto";
import type { Area } from "@/shared/areas";
import type { News } from "@/shared/contracts/changes";

/** Under the 60 s after which most proxies, and iOS, give up on a silent request. */
const HOLD_MS = 50_000;
const REMEMBERED_CHANGES = 5000;
/** An import's steps and the settlement after them are told as one change. */
const QUIET_MS = 750;
/** Each app that is told reads its screens again, so news for everyone goes out in waves. */
const WAVE = { size: 20, everyMs: 100 };

export type Audience = number[] | "everyone";
export type Change = { id: string; area: Area; audience: Audience };

type Link = { change: Change; next?: Link };
type Waiter = { userId: number | null; changed: Set<Area>; timer: NodeJS.Timeout; answer(news: News): void };

export function newChange(area: Area, audience: Audience): Change {
  return { id: randomUUID(), area, audience };
}

/**
 * The recent changes, and the requests that wait for the next. Every server hears the same changes in the same order,
 * so a change's id is a cursor on all of them.
 */
export class ChangeFeed {
  private latest: Link = { change: newChange("everything", []) };
  private readonly links = new Map([[this.latest.change.id, this.latest]]);
  private readonly waiting = new Map<number | null, Set<Waiter>>();
  private readonly inWaves = new Set<Waiter>();
  private nextWave: NodeJS.Timeout | undefined;

  receive(change: Change): void {
    this.remember(change);
    if (change.audience === "everyone") return this.tellEveryone(change.area);
    for (const userId of change.audience)
      for (const waiter of this.waiting.get(userId) ?? []) {
        waiter.changed.add(change.area);
        this.release(waiter);
      }
  }

  /** For when changes may have gone unheard. */
  startOver(): void {
    this.links.clear();
    this.receive(newChange("everything", "everyone"));
  }

  /** What changed for an account, or for a guest, after the cursor. With nothing to tell, it waits. */
  async newsFor(userId: number | null, cursor?: string): Promise<News> {
    const changed = cursor === undefined ? [] : this.changedAfter(cursor, userId);
    if (cursor === undefined || changed.length) return { cursor: this.latest.change.id, changed };
    return new Promise((answer) => {
      const timer = setTimeout(() => this.release(waiter), HOLD_MS);
      const waiter: Waiter = { userId, changed: new Set(), timer, answer };
      const devices = this.waiting.get(userId) ?? new Set();
      this.waiting.set(userId, devices.add(waiter));
    });
  }

  releaseAll(): void {
    for (const waiter of this.everyWaiter()) this.release(waiter);
  }

  private remember(change: Change): void {
    const link = { change };
    this.latest.next = link;
    this.latest = link;
    this.links.set(change.id, link);
    if (this.links.size <= REMEMBERED_CHANGES) return;
    const [oldest = ""] = this.links.keys();
    this.links.delete(oldest);
  }

  private changedAfter(cursor: string, userId: number | null): Area[] {
    const seen = this.links.get(cursor);
    if (!seen) return ["everything"];
    const changed = new Set<Area>();
    for (let link = seen.next; link; link = link.next) {
      const { area, audience } = link.change;
      if (audience === "everyone" || audience.some((id) => id === userId)) changed.add(area);
    }
    return [...changed];
  }

  private *everyWaiter(): Generator<Waiter> {
    for (const devices of this.waiting.values()) yield* devices;
  }

  private tellEveryone(area: Area): void {
    for (const waiter of this.everyWaiter()) {
      waiter.changed.add(area);
      this.inWaves.add(waiter);
    }
    this.planWave(QUIET_MS);
  }

  private planWave(afterMs: number): void {
    clearTimeout(this.nextWave);
    if (!this.inWaves.size) return;
    this.nextWave = setTimeout(() => {
      for (const waiter of [...this.inWaves].slice(0, WAVE.size)) this.release(waiter);
      this.planWave(WAVE.everyMs);
    }, afterMs);
  }

  private release(waiter: Waiter): void {
    const devices = this.waiting.get(waiter.userId);
    devices?.delete(waiter);
    if (!devices?.size) this.waiting.delete(waiter.userId);
    this.inWaves.delete(waiter);
    clearTimeout(waiter.timer);
    waiter.answer({ cursor: this.latest.change.id, changed: [...waiter.changed] });
  }
}
