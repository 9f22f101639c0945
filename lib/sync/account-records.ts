import { NIL, v5 } from "uuid";
import type { Collection, Conflict, Records } from "@/shared/contracts/sync";
import { WATCH_LATER, type Synced } from "@/shared/rules/merge";
import type { Guarded } from "@/shared/rules/reconcile";
import { entryFormat } from "./entry-formats";
import { Exchange, type Remote } from "./exchange";
import { Replica } from "./replica";
import { Shelf, type SyncStorage } from "./shelf";

const NOTHING: Guarded = { overwritten: [], deleted: [] };
const GUARDED: Record<Collection, Guarded> = {
  diary: { overwritten: ["note"], deleted: ["note", "rating", "watchedOn", "rewatch"] },
  watchlists: { overwritten: [], deleted: ["name"] },
  tierlists: { overwritten: ["tiers", "name"], deleted: ["tiers", "name"] },
  "watchlist-items": NOTHING,
  "watched-episodes": NOTHING,
  streak: NOTHING,
  conflicts: NOTHING,
};

export const COLLECTIONS = Object.keys(GUARDED) as Collection[];

/** A push is repeated when another device wrote first. */
const MAX_PUSHES = 8;
const LISTS_AND_ITEMS: Collection[] = ["watchlists", "watchlist-items"];

/** The collections that sync together. */
export const GROUPS: Collection[][] = [
  LISTS_AND_ITEMS,
  ...COLLECTIONS.filter((collection) => !LISTS_AND_ITEMS.includes(collection)).map((collection) => [collection]),
];

export const storedName = (account: string, collection: Collection): string => `sync:${account}:${collection}`;

type Surroundings = {
  account: string;
  storage: SyncStorage;
  remote(collection: Collection): Remote<Synced>;
  now(): Date;
  onChange(collection: Collection, what: "records" | "cursor"): void;
};

/** Everything that one account syncs, and the rules that reach across its collections. */
export class AccountRecords {
  private readonly exchanges = {} as Record<Collection, Exchange<Synced>>;

  constructor({ account, storage, remote, now, onChange }: Surroundings) {
    for (const collection of COLLECTIONS) {
      const name = storedName(account, collection);
      const shelf = new Shelf(storage, name, entryFormat(collection), (what) => onChange(collection, what));
      const replica = new Replica(shelf, GUARDED[collection], now, (losses) =>
        this.tell(losses.map(({ record, reason }) => ({ reason, lost: { collection, record } as Conflict["lost"] }))),
      );
      this.exchanges[collection] = new Exchange(replica, remote(collection));
    }
  }

  of<C extends Collection>(collection: C): Replica<Records[C]> {
    return this.exchanges[collection].replica as unknown as Replica<Records[C]>;
  }

  replicas(): Replica<Synced>[] {
    return Object.values(this.exchanges).map(({ replica }) => replica);
  }

  async open(): Promise<void> {
    await Promise.all(this.replicas().map(({ shelf }) => shelf.open()));
    for (const replica of this.replicas()) {
      const lost = [...replica.shelf.pending.values()].filter(({ state }) => state === "lost");
      lost.forEach((entry) => replica.receivePurge(entry));
      await replica.save();
    }
  }

  close(): void {
    for (const { shelf } of this.replicas()) shelf.close();
  }

  /** Lists are pulled before their items and pushed after them, so no device sees a deleted list with the items that went with it. */
  async sync(group: Collection[]): Promise<void> {
    const exchanges = group.map((collection) => this.exchanges[collection]);
    for (const exchange of exchanges) await exchange.pull();
    exchanges.reverse();
    if (group === LISTS_AND_ITEMS) await this.rescueItems();
    for (let pushes = 0; pushes < MAX_PUSHES; pushes += 1) {
      const next = exchanges.find(({ replica }) => replica.unsent().length > 0);
      if (!next) return;
      await next.push();
    }
  }

  /** An id made from the content, so that two tabs or devices that notice one loss report it once. */
  private tell(losses: Pick<Conflict, "reason" | "lost">[]): Promise<void> {
    return this.of("conflicts").edit(
      losses.map((loss) => ({ ...loss, id: v5(JSON.stringify(loss), NIL), deleted: false })),
    );
  }

  /** Offers back the titles that one device added to a list while another deleted it. */
  private async rescueItems(): Promise<void> {
    const lists = this.of("watchlists").shelf;
    const items = this.of("watchlist-items");
    const stranded = [...items.shelf.live.values()].filter(({ id, listId }) => {
      if (listId === WATCH_LATER || lists.live.has(listId)) return false;
      // The app deletes every item that it sees with the list. Another client may leave them all behind.
      const wasDeletedByApp = lists.get(listId)?.record.editedAt !== undefined;
      return wasDeletedByApp || items.shelf.pending.has(id);
    });
    if (stranded.length === 0) return;
    await this.tell(
      stranded.map((record) => ({
        reason: "deleted",
        lost: { collection: "watchlist-items", record, listName: lists.get(record.listId)?.record.name },
      })),
    );
    await items.edit(stranded.map((item) => ({ ...item, deleted: true })));
  }
}
