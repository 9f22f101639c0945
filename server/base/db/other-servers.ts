import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { Client, type ClientConfig } from "pg";
import { newChange, type Change } from "../change-feed";
import type { Topic } from "../content-cache";
import { loggable } from "../errors";
import type { Database, Store, StoreUser } from "./store";

const CONTENT_CHANNEL = "content_changed";
const FEED_CHANNEL = "change_feed";
const RECONNECT_MS = 500;
/** Changes made this close together share one statement. */
const GATHER_MS = 25;

type OtherServers = Pick<Store, "announceChange" | "broadcast" | "close">;

/** Stays subscribed through restarts of the database. Returns the way to stop. */
async function subscribe(
  config: ClientConfig,
  hear: (channel: string, payload: string) => void,
  setListening: (listening: boolean) => void,
): Promise<() => Promise<void>> {
  let client: Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new Client(config);
    client.on("notification", ({ channel, payload = "" }) => hear(channel, payload));
    client.on("error", () => setListening(false));
    client.once("end", () => {
      setListening(false);
      if (!stopped) retry = setTimeout(() => connect().catch(() => undefined), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CONTENT_CHANNEL}; listen ${FEED_CHANNEL}`);
    setListening(true);
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

/** Keeps the caches and change feeds of all the servers on one PostgreSQL in step. */
export async function joinOtherServers(
  config: ClientConfig,
  db: Database,
  { cache, changes, log }: StoreUser,
): Promise<OtherServers> {
  const self = randomUUID();
  const unsent: string[] = [];
  let sending = Promise.resolve();

  async function sendGathered(): Promise<void> {
    await sleep(GATHER_MS);
    await db
      .execute(
        sql`select pg_notify(${FEED_CHANNEL}, change) from unnest(${sql.param(unsent.splice(0))}::text[]) change`,
      )
      .catch((error: unknown) => log.warn(loggable(error), "apps were not told of a change"));
  }

  function broadcast(change: Change): void {
    unsent.push(JSON.stringify(change));
    if (unsent.length === 1) sending = sending.then(sendGathered);
  }

  function hear(channel: string, payload: string): void {
    // Our own changes come back this way too, which gives them the same order on every server.
    if (channel === FEED_CHANNEL) return changes.receive(JSON.parse(payload) as Change);
    const [sender, topic] = payload.split(" ");
    if (sender !== self) cache.clear(topic as Topic);
  }

  const unsubscribe = await subscribe(config, hear, (listening) => {
    cache.setListening(listening);
    if (!listening) return;
    changes.startOver();
    // A change for nobody, so that this server and the others have a cursor in common.
    broadcast(newChange("everything", []));
  });

  return {
    broadcast,
    async announceChange(transaction, topic) {
      await transaction.execute(sql`select pg_notify(${CONTENT_CHANNEL}, ${`${self} ${topic}`})`);
    },
    async close() {
      await sending;
      await unsubscribe();
    },
  };
}
