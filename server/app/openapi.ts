import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { version } from "@/package.json";
import { endpoints } from "@/shared/contracts";
import { contentLanguage, errorBody, type Access, type Endpoint } from "@/shared/contracts/common";

const SECURITY: Record<Access, Record<string, string[]>[]> = {
  public: [],
  optional: [{}, { session: [] }],
  user: [{ session: [] }],
  admin: [{ admin: [] }, { session: [] }],
  operator: [{ admin: [] }],
};

function rawContent(types: string[]): Record<string, { schema: { type: "string" } }> {
  return Object.fromEntries(types.map((type) => [type, { schema: { type: "string" } }]));
}

function describe(
  call: string,
  { summary, access, params, query, body, response, accepts, uploads, produces }: Endpoint,
): RouteConfig {
  const [method = "", path = ""] = call.split(" ");
  const raw = uploads ? [uploads] : accepts;
  const sent = raw ? rawContent(raw) : body && { "application/json": { schema: body } };
  const answered = produces ? rawContent([produces]) : response && { "application/json": { schema: response } };
  return {
    method: method.toLowerCase() as RouteConfig["method"],
    path,
    summary,
    security: SECURITY[access],
    request: {
      params,
      query: method === "GET" && response ? contentLanguage.extend(query?.shape ?? {}) : query,
      body: sent && { required: true, content: sent },
    },
    responses: {
      [answered ? 200 : 204]: { description: summary, content: answered },
      default: { description: "An error", content: { "application/json": { schema: errorBody } } },
    },
  };
}

export function openApiDocument(): object {
  const registry = new OpenAPIRegistry();
  for (const name of ["session", "admin"])
    registry.registerComponent("securitySchemes", name, { type: "http", scheme: "bearer" });
  for (const [call, endpoint] of Object.entries(endpoints)) registry.registerPath(describe(call, endpoint));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Movie Box Office Tracker", version },
    servers: [{ url: "/api" }],
  });
}
