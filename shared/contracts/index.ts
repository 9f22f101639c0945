import { z } from "zod";
import { accountEndpoints } from "./accounts";
import { adminEndpoints } from "./admin";
import { backupEndpoints } from "./backup";
import { billingEndpoints } from "./billing";
import { browsingEndpoints } from "./browsing";
import { catalogEndpoints } from "./catalog";
import { instant, type EndpointTable } from "./common";
import { importEndpoints } from "./imports";
import { leaderboardEndpoints } from "./leaderboards";
import { notificationEndpoints } from "./notifications";
import { playerEndpoints } from "./players";
import { predictionEndpoints } from "./predictions";
import { puzzleEndpoints } from "./puzzle";
import { settlementEndpoints } from "./settlement";
import { syncEndpoints } from "./sync";
import { tvEndpoints } from "./tv";
import { runEndpoints } from "./runs";
import { forecastEndpoints } from "./forecast";
import { practiceEndpoints } from "./practice";
import { changeEndpoints } from "./changes";
import { upcomingEndpoints } from "./upcoming";
import { historyEndpoints } from "./histories";

/** Every call under /api. The server's validation, the OpenAPI document and the app's types all come from here. */
export const endpoints = {
  "GET /health": {
    summary: "200 once ready, with the server's clock",
    access: "public",
    response: z.object({ serverTime: instant, demo: z.boolean() }),
  },
  ...accountEndpoints,
  ...billingEndpoints,
  ...catalogEndpoints,
  ...browsingEndpoints,
  ...predictionEndpoints,
  ...leaderboardEndpoints,
  ...tvEndpoints,
  ...syncEndpoints,
  ...puzzleEndpoints,
  ...notificationEndpoints,
  ...adminEndpoints,
  ...importEndpoints,
  ...settlementEndpoints,
  ...playerEndpoints,
  ...backupEndpoints,
  ...runEndpoints,
  ...forecastEndpoints,
  ...practiceEndpoints,
  ...changeEndpoints,
  ...upcomingEndpoints,
  ...historyEndpoints,
} as const satisfies EndpointTable;

export type Endpoints = typeof endpoints;
export type Call = keyof Endpoints;

type Part = "params" | "query" | "body";

/** What a handler receives, after validation. */
export type Received<C extends Call> = { [P in Part & keyof Endpoints[C]]: z.output<Endpoints[C][P]> };

/** What a client sends. Query values all have defaults or are optional on the wire. */
export type Sent<C extends Call> = {
  [P in "params" & keyof Endpoints[C]]: z.output<Endpoints[C][P]>;
} & { [P in "query" & keyof Endpoints[C]]?: Partial<z.output<Endpoints[C][P]>> } & {
  [P in "body" & keyof Endpoints[C]]: z.input<Endpoints[C][P]>;
};

export type Answer<C extends Call> = Endpoints[C] extends { response: infer Schema } ? z.output<Schema> : void;
