import type { AxiosRequestConfig } from "axios";
import { useConnection } from "./connection";
import { failureCode, send, wentUnanswered } from "./http";
import { SERVER_URL } from "./server-url";

/** The caller's failure waits for the check, so it is kept short. */
const CHECK_TIMEOUT_MS = 3000;

let checking: Promise<boolean> | undefined;

/** Any reply will do, a refusal included. Calls that fail together share one check. */
function serverAnswers(): Promise<boolean> {
  checking ??= send({ url: `${SERVER_URL}/api/health`, timeout: CHECK_TIMEOUT_MS }, [])
    .then(
      () => true,
      (error: unknown) => !wentUnanswered(error),
    )
    .finally(() => (checking = undefined));
  return checking;
}

/**
 * Sends a request, and keeps `reachable` true to what it finds. One call's silence does not mean that the server is away:
 * the next answer would bring the app back online, which sends that call again, without end.
 */
export async function sendToServer<T>(request: AxiosRequestConfig, mayRepeat: boolean): Promise<T> {
  try {
    const answer = await send<T>(request);
    useConnection.setState({ reachable: true });
    return answer;
  } catch (error) {
    const reachable = !wentUnanswered(error) || (useConnection.getState().reachable && (await serverAnswers()));
    useConnection.setState({ reachable });
    // Only its connection was lost, as when a phone moves from Wi-Fi to mobile data.
    if (reachable && mayRepeat && failureCode(error) === "offline") return sendToServer(request, false);
    throw error;
  }
}
