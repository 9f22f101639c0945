import fs from "node:fs";
import type { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";
import { endpoints, type Answer, type Call, type Endpoints } from "@/shared/contracts";
import type { Progress } from "@/shared/contracts/imports";
import type { Endpoint, ErrorBody } from "@/shared/contracts/common";
import { requestLine } from "@/shared/request-line";
import { lockFolder, ownerFile, storeFolder, StoreInUse, type Owner } from "@/server/base/db/folder-lock";
import { Refusal, validated } from "@/server/base/errors";
import type { FeedFile } from "@/server/feeds/formats/rows";
import { readSettings, type Settings } from "@/server/base/settings";

import { withProgress } from "./progress-line";

type AdminCall = Extract<Call, `${string} /admin/${string}`>;
type Request = {
  params?: Record<string, string>;
  query?: Record<string, string | string[] | boolean | undefined>;
  body?: object;
  files?: FeedFile[];
  upload?: Readable;
};
/** A call that produces a file answers with its bytes. */
type Result<C extends AdminCall> = Endpoints[C] extends { produces: string } ? { body: Readable } : Answer<C>;

/** How long to wait for another command, or a starting server, to let us in. */
const PATIENCE_MS = 120_000;

function queryPairs({ query = {} }: Request): [string, string][] {
  return Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((one): [string, string] => [name, String(one)]),
  );
}

async function callDirectly(settings: Settings, call: AdminCall, request: Request): Promise<unknown> {
  const [{ openContext }, { runCall }] = await Promise.all([
    import("@/server/base/context"),
    import("@/server/app/run-call"),
  ]);
  const { params, query, body }: Endpoint = endpoints[call];
  const flags = Object.entries(request.query ?? {}).map(([name, value]) => [
    name,
    typeof value === "boolean" ? String(value) : value,
  ]);
  const input = {
    params: params && validated(params, request.params),
    query: query && validated(query, Object.fromEntries(flags)),
    body: body && validated(body, request.body),
    files: request.files,
    upload: request.upload,
  };
  // A command prints its own report.
  const ctx = await openContext({
    settings: settings.LOG_LEVEL === "info" ? { ...settings, LOG_LEVEL: "warn" } : settings,
  });
  try {
    const work = runCall(ctx, call, input);
    return await withProgress(work, async () => ctx.importing.progress);
  } finally {
    await ctx.store.close();
  }
}

async function callOwner(owner: Owner, call: AdminCall, request: Request): Promise<unknown> {
  const { method, url } = requestLine(call, request.params);
  const form = request.files && new FormData();
  for (const { name, bytes } of request.files ?? [])
    form?.append("file", new File([bytes as Buffer<ArrayBuffer>], name ?? "file"));
  const { default: axios } = await import("axios");
  const response = await axios
    .request<Readable>({
      method,
      url: `${owner.url}/api${url}?${new URLSearchParams(queryPairs(request))}`,
      headers: { authorization: `Bearer ${owner.token}` },
      data: form ?? request.upload ?? request.body,
      responseType: "stream",
      proxy: false,
      maxRedirects: 0,
      validateStatus: null,
    })
    .catch((error: Error) => {
      throw new Refusal(
        "unavailable",
        `The server at ${owner.url} stopped answering (${error.message}). See what it did with status.`,
      );
    });
  if (response.status === 200) return "produces" in endpoints[call] ? { body: response.data } : json(response.data);
  const { code, message } = ((await json(response.data)) as ErrorBody).error;
  throw new Refusal(code, message);
}

/** Runs a back-office call on the store itself or, while a server holds the embedded store, through that server. */
export async function callAdmin<C extends AdminCall>(call: C, request: Request): Promise<Result<C>> {
  const settings = readSettings(process.env);
  const folder = storeFolder({ settings });
  for (const started = performance.now(); ; await setTimeout(200)) {
    try {
      // A quick look first, so that going through a server never loads the database engine.
      if (!settings.DATABASE_URL) lockFolder(folder)();
      return (await callDirectly(settings, call, request)) as Result<C>;
    } catch (error) {
      if (!(error instanceof StoreInUse) || performance.now() - started > PATIENCE_MS) throw error;
      if (!fs.existsSync(ownerFile(folder))) continue;
      const owner = JSON.parse(fs.readFileSync(ownerFile(folder), "utf8")) as Owner;
      const progress = async (): Promise<Progress | null> =>
        ((await callOwner(owner, "GET /admin/progress", {})) as Answer<"GET /admin/progress">).progress;
      return (await withProgress(callOwner(owner, call, request), progress)) as Result<C>;
    }
  }
}
