import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from "express";
import { endpoints, type Call } from "@/shared/contracts";
import { contentLanguage, type Endpoint } from "@/shared/contracts/common";
import { requireDatabase, type Context } from "@/server/base/context";
import { loggable, Refusal, validated } from "@/server/base/errors";
import { Reply } from "@/server/base/http/reply";
import { Shared, type Media, type Stream } from "@/server/base/http/route";
import { translated } from "@/server/catalog/details/translating";
import { arrivalOf } from "./arrival";
import { readFiles, readJson } from "./bodies";
import type { Callers } from "./callers";
import { openApiDocument } from "./openapi";
import { TOO_MANY, type RateLimit } from "./rate-limit";
import { runCall } from "./run-call";
import { keepReply } from "./shared-replies";

type Method = "get" | "post" | "put" | "patch" | "delete";

/** Keeping the answers to such addresses would let anyone push the useful ones out. */
function hasUnknownParameter({ query }: Request, endpoint: Endpoint): boolean {
  const known = { ...contentLanguage.shape, ...endpoint.query?.shape };
  return Object.keys(query).some((name) => !Object.hasOwn(known, name));
}

function handlerFor(ctx: Context, call: Call, callers: Callers, rateLimit: RateLimit): RequestHandler {
  const endpoint: Endpoint = endpoints[call];

  return async (request, response) => {
    const version = ctx.cache?.version ?? 0;
    const from = ctx.now().getTime();
    // The caller is known before any body is read, so a stranger cannot make us hold a large one.
    const caller = await callers.authorise(request, endpoint.access);
    const { lang } = validated(contentLanguage, request.query);
    const input = {
      caller,
      range: request.headers.range,
      params: endpoint.params && validated(endpoint.params, request.params),
      query: endpoint.query && validated(endpoint.query, request.query),
      body: endpoint.body && validated(endpoint.body, await readJson(request, response)),
      upload: request,
      files: endpoint.accepts && (await readFiles(request, response, endpoint.access)),
      arrivedAt: arrivalOf(ctx, request),
    };
    const output = await rateLimit.guardCodes(request, call, () => runCall(ctx, call, input));

    if (endpoint.produces) return sendMedia(output as Media | Stream, endpoint.produces, request, response);
    if (!endpoint.response) return Reply.sendEmpty(response);
    const shared = output instanceof Shared && !(caller && output.terms.personal) ? output.terms : null;
    // The back office edits what it reads, so a translation there would replace the original.
    const language = endpoint.access === "admin" ? undefined : lang;
    const value = await translated(ctx, output instanceof Shared ? output.value : output, language);
    const reply = Reply.json(value, shared ? "no-cache" : "no-store");
    if (shared && !hasUnknownParameter(request, endpoint))
      keepReply(
        ctx,
        request.originalUrl,
        { reply, from, until: shared.until?.getTime() ?? Infinity, guestsOnly: shared.personal ?? false },
        version,
        shared.topic,
      );
    reply.send(request, response);
  };
}

function sendMedia(media: Media | Stream, type: string, request: Request, response: Response): void {
  if ("status" in media) return Reply.sendStream(media, response);
  new Reply(200, typeof media.body === "string" ? `${type}; charset=utf-8` : type, media.body, media.cacheControl).send(
    request,
    response,
  );
}

/** The route's pattern, since a URL may hold a secret or the caller's position. */
function routeOf({ method, route }: Request): string {
  return `${method} ${(route as { path?: string } | undefined)?.path ?? "(unknown)"}`;
}

function errorHandler(ctx: Context): ErrorRequestHandler {
  return async (error: unknown, request, response, _next) => {
    if (error === TOO_MANY) response.setHeader("retry-after", 60);
    if (error instanceof Refusal) return Reply.refusal(error).send(request, response);
    if (error instanceof URIError)
      return Reply.refusal(new Refusal("invalid", "The address is malformed.")).send(request, response);
    ctx.log.error({ route: routeOf(request), ...loggable(error) }, "request failed");
    const refusal = await requireDatabase(ctx).then(
      () => new Refusal("internal", "Something went wrong on the server."),
      (outage: Refusal) => outage,
    );
    Reply.refusal(refusal).send(request, response);
  };
}

function requestLog(ctx: Context): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.once("finish", () =>
      ctx.log.debug(
        { route: routeOf(request), status: response.statusCode, ms: Math.round(performance.now() - started) },
        "request",
      ),
    );
    next();
  };
}

export function createApi(ctx: Context, callers: Callers, rateLimit: RateLimit): Express {
  const api = express().disable("x-powered-by").disable("etag");
  let openApi: Reply | undefined;
  if (ctx.log.isLevelEnabled("debug")) api.use(requestLog(ctx));
  for (const call of Object.keys(endpoints) as Call[]) {
    const [method = "", path = ""] = call.split(" ");
    api[method.toLowerCase() as Method](
      `/api${path.replace(/\{(\w+)\}/g, ":$1")}`,
      handlerFor(ctx, call, callers, rateLimit),
    );
  }
  api.get("/api/openapi.json", (request, response) =>
    (openApi ??= Reply.json(openApiDocument(), "no-cache")).send(request, response),
  );
  api.use((request) => {
    throw new Refusal("not_found", `No such call: ${request.method} ${request.path}. See /api/openapi.json.`);
  });
  return api.use(errorHandler(ctx));
}
