import type { AxiosRequestConfig, AxiosResponse } from "axios";
import type { Context } from "./context";

/** Fetches an address from a feed. Feeds come from third parties, so it must not reach into the operator's network. */
export async function fetchMedia<T>(
  ctx: Context,
  source: string,
  options: AxiosRequestConfig,
): Promise<AxiosResponse<T>> {
  if (!source.startsWith("data:") && !ctx.settings.FETCH_MEDIA) throw new Error("FETCH_MEDIA is off");
  const [{ default: axios }, agents] = await Promise.all([import("axios"), import("request-filtering-agent")]);
  return axios.get<T>(source, {
    httpAgent: agents.globalHttpAgent,
    httpsAgent: agents.globalHttpsAgent,
    proxy: false,
    ...options,
  });
}
