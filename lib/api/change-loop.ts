import type { Area } from "@/shared/areas";
import type { News } from "@/shared/contracts/changes";
import { failureCode, send, type FailureCode } from "./http";

/** The server answers within 50 s. */
const TIMEOUT_MS = 58_000;
/** A burst of changes is heard as one. */
const BETWEEN_REQUESTS_MS = 300;
/** A request that fails after this long was cut off by a proxy, which is no sign of trouble. */
const HELD_MS = 10_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Kept while the app is out of view, so that it then hears what it missed. */
export type Position = { cursor?: string };

type Following = {
  serverUrl: string;
  token: string | null;
  position: Position;
  signal: AbortSignal;
  onNews(changed: Area[]): void;
  onFailure(failure: FailureCode): void;
};

/** Varied, so that a restarted server does not get every app back at once. */
function retryDelay(failures: number): number {
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + Math.random());
}

/** Asks what changed, again and again, until the signal aborts. */
export async function followChanges({ serverUrl, token, position, signal, ...told }: Following): Promise<void> {
  let failures = 0;
  while (!signal.aborted) {
    const askedAt = performance.now();
    try {
      const { cursor, changed } = await send<News>({
        url: `${serverUrl}/api/changes`,
        params: { since: position.cursor },
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        timeout: TIMEOUT_MS,
        signal,
      });
      if (changed.length) told.onNews(changed as Area[]);
      position.cursor = cursor;
      failures = 0;
    } catch (error) {
      if (signal.aborted) return;
      const failure = failureCode(error);
      const cutOff = failure !== "timeout" && performance.now() - askedAt > HELD_MS;
      failures = cutOff ? 0 : failures + 1;
      if (failures) told.onFailure(failure);
    }
    await new Promise((resolve) => setTimeout(resolve, failures ? retryDelay(failures) : BETWEEN_REQUESTS_MS));
  }
}
