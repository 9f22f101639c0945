import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from "express";
import { areaOf } from "@/shared/areas";
import { endpoints, type Call } from "@/shared/contracts";
import { contentLanguage, type Access, type Endpoint } from "@/shared/contracts/common";
import { identify, type Caller } from "@/server/members/accounts/service";
import { requireDatabase, signal, type Context } from "@/server/base/context";
import { translated } from "@/server/catalog/details/translating";
import { loggable, Refusal, validated } from "@/server/base/errors";
import { sameSecret } from "@/server/base/secrets";
import { arrivalOf } from "./arrival";
import { readFiles, readJson } from "./bodies";
import { openApiDocument } from "./openapi";
import { Reply } from "@/server/base/http/reply";
import { Shared, type Media, type Stream } from "@/server/base/http/route";
import { routes } from "./routes";
import { keepReply } from "./shared-replies";

type Method = "get" | "post" | "put" | "patch" | "delete";

async function authorise(
  ctx: Context,
  request: Request,
  access: Access,
  adminTokens: string[],
): Promise<Caller | null> {
  const header = request.headers.authorization;
  if (access === "public" || (access === "optional" && !header)) return null;
  const token = /^bearer +(\S+)$/i.exec(header ?? "")?.[1] ?? "";
  if (access === "optional" || access === "user") return identify(ctx, token);
  if (adminTokens.some((known) => sameSecret(known, token))) return null;
  throw new Refusal("unauthenticated", "This call needs the admin token.");
}

function handlerFor(ctx: Context, call: Call, adminTokens: string[]): RequestHandler {
  const endpoint: Endpoint = endpoints[call];
  const route = routes[call] as (ctx: Context, input: object) => Promise<unknown>;

  return async (request, response) => {
    const version = ctx.cache?.version ?? 0;
    const from = ctx.now().getTime();
    // The caller is known before any body is read, so a stranger cannot make us hold a large one.
    const caller = await authorise(ctx, request, endpoint.access, adminTokens);
    const { lang } = validated(contentLanguage, request.query);
    const output = await route(ctx, {
      caller,
      range: request.headers.range,
      params: endpoint.params && validated(endpoint.params, request.params),
      query: endpoint.query && validated(endpoint.query, request.query),
      body: endpoint.body && validated(endpoint.body, await readJson(request, response)),
      upload: request,
      files: endpoint.accepts && (await readFiles(request, response)),
      arrivedAt: arrivalOf(ctx, request),
    });
    if (caller && !call.startsWith("GET")) signal(ctx, [caller.id], areaOf(call));

    if (endpoint.produces) return sendMedia(output as Media | Stream, endpoint.produces, request, response);
    if (!endpoint.response) return Reply.sendEmpty(response);
    const shared = output instanceof Shared && !(caller && output.terms.personal) ? output.terms : null;
    const value = await translated(ctx, output instanceof Shared ? output.value : output, lang);
    const reply = Reply.json(value, shared ? "no-cache" : "no-store");
    if (shared)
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

export function createApi(ctx: Context, adminTokens: string[]): Express {
  const api = express().disable("x-powered-by").disable("etag");
  let openApi: Reply | undefined;
  if (ctx.log.isLevelEnabled("debug")) api.use(requestLog(ctx));
  for (const call of Object.keys(endpoints) as Call[]) {
    const [method = "", path = ""] = call.split(" ");
    api[method.toLowerCase() as Method](`/api${path.replace(/\{(\w+)\}/g, ":$1")}`, handlerFor(ctx, call, adminTokens));
  }
  api.get("/api/openapi.json", (request, response) =>
    (openApi ??= Reply.json(openApiDocument(), "no-cache")).send(request, response),
  );
  api.use((request) => {
    throw new Refusal("not_found", `No such call: ${request.method} ${request.path}. See /api/openapi.json.`);
  });
  return api.use(errorHandler(ctx));
}
