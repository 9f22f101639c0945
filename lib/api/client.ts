import type { Answer, Call, Sent } from "@/shared/contracts";
import { requestLine } from "@/shared/request-line";
import { setServerTime } from "./clock";
import { AccountLeft } from "./failures";
import { failureCode } from "./http";
import { sendToServer } from "./reachability";
import { SERVER_URL } from "./server-url";
import { expireSession, owner, useSession } from "@/lib/device/session";
import { i18n } from "@/lib/i18n/translator";

type Parts = { params?: Record<string, string | number>; query?: object; body?: unknown };

const LONG_WORK_MS = 600_000;

/** Uploads and the back office's writes may be whole imports. */
function isLongWork(call: Call, body: unknown): boolean {
  const isUpload = typeof body === "string" || body instanceof FormData;
  return isUpload || (call.includes(" /admin/") && !call.startsWith("GET"));
}

/** Calls the backend by a contract's name, as in `api("GET /titles/{id}", { params: { id } })`. */
export async function api<C extends Call>(
  call: C,
  sent: Sent<C>,
  token = useSession.getState().token,
): Promise<Answer<C>> {
  const { params, query, body } = sent as Parts;
  const askedBy = owner();
  const hasLeft = (): boolean => token !== null && askedBy !== owner();
  const isRead = call.startsWith("GET");
  const request = {
    ...requestLine(call, params),
    baseURL: `${SERVER_URL}/api`,
    params: isRead && i18n.language !== "en" ? { ...query, lang: i18n.language } : query,
    data: body,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    ...(isLongWork(call, body) && { timeout: LONG_WORK_MS }),
  };
  try {
    const answer = await sendToServer<Answer<C>>(request, isRead);
    if (hasLeft()) throw new AccountLeft();
    const { serverTime } = (answer ?? {}) as { serverTime?: string };
    if (serverTime) setServerTime(serverTime);
    return answer;
  } catch (error) {
    if (failureCode(error) === "unauthenticated" && token) expireSession(token);
    throw hasLeft() ? new AccountLeft() : error;
  }
}
