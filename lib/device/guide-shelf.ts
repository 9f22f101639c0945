import type { PackedGuide } from "@/shared/contracts/guide";
import type { GuideUpdate } from "@/shared/contracts/tv";
import { unpackGuide } from "@/shared/rules/guide";
import type { GuideStorage } from "./guide-storage-types";

/** In characters, which is about 130,000 episodes. */
const MAX_SIZE = 10_000_000;
/** Raise it when a guide's shape changes. Lists of another version are fetched again. */
const VERSION = 1;

export type KeptGuide = GuideUpdate & { guide: PackedGuide };

function parsed(text: string): KeptGuide | null {
  try {
    const { version, ...kept } = JSON.parse(text) as KeptGuide & { version: number };
    // A damaged list fails here, and not on a screen.
    unpackGuide(kept.guide);
    return version === VERSION && kept.show.id ? kept : null;
  } catch {
    return null;
  }
}

/** Keeps episode lists on the device, within a size. They are copies, so a failure costs only a later download. */
export class GuideShelf {
  private readonly stored = new Map<number, KeptGuide | null>();
  private readonly sizes = new WeakMap<KeptGuide, number>();
  private saving: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: GuideStorage,
    private readonly maxSize = MAX_SIZE,
  ) {}

  async load(): Promise<KeptGuide[]> {
    for (const [showId, text] of await this.storage.readAll().catch(() => [])) {
      const kept = parsed(text);
      this.stored.set(showId, kept);
      if (kept) this.sizes.set(kept, text.length);
    }
    return [...this.stored.values()].filter((kept) => kept !== null);
  }

  /** Makes these the stored lists, and resolves to whether there was room for all. */
  save(guides: KeptGuide[]): Promise<boolean> {
    const saved = this.saving.then(() => this.replaceWith(guides)).catch(() => false);
    this.saving = saved;
    return saved;
  }

  private async replaceWith(guides: KeptGuide[]): Promise<boolean> {
    const fitting = this.thoseThatFit(guides);
    const fittingIds = new Set(fitting.map(({ show }) => show.id));
    const goneIds = [...this.stored.keys()].filter((id) => !fittingIds.has(id));
    if (goneIds.length) await this.storage.remove(goneIds);
    for (const id of goneIds) this.stored.delete(id);

    const changed = fitting.filter((kept) => this.stored.get(kept.show.id) !== kept);
    if (changed.length) await this.storage.write(changed.map((kept) => [kept.show.id, this.textOf(kept)]));
    for (const kept of changed) this.stored.set(kept.show.id, kept);
    return fitting.length === guides.length;
  }

  /** Shortest first, so that the fewest shows are left out. */
  private thoseThatFit(guides: KeptGuide[]): KeptGuide[] {
    const fitting: KeptGuide[] = [];
    let size = 0;
    for (const kept of [...guides].sort((a, b) => this.sizeOf(a) - this.sizeOf(b))) {
      size += this.sizeOf(kept);
      if (size <= this.maxSize) fitting.push(kept);
    }
    return fitting;
  }

  private textOf(kept: KeptGuide): string {
    return JSON.stringify({ version: VERSION, ...kept });
  }

  private sizeOf(kept: KeptGuide): number {
    const size = this.sizes.get(kept) ?? this.textOf(kept).length;
    this.sizes.set(kept, size);
    return size;
  }
}
