import { z } from "zod";
import { user } from "./accounts";
import { date, id, instant, line, type EndpointTable } from "./common";
import { gameSettingEndpoints } from "./game-settings";

const address = line(254).toLowerCase().describe("An email address, or a phone number as +447400123456");
const until = z
  .union([date, instant], "must be a date or an ISO 8601 instant")
  .refine(
    (text) => new Date(text) >= new Date(0) && new Date(text).getUTCFullYear() <= 9999,
    "must be from 1970 to 9999",
  );
const report = z.object({
  playerId: z.uuid().nullable(),
  leagueId: id.nullable(),
  name: z.string(),
  count: z.int().describe("How many players reported it"),
});

export type Report = z.infer<typeof report>;

export const playerEndpoints = {
  ...gameSettingEndpoints,
  "POST /admin/organisers": {
    summary: "Give or take an account's access to the back office",
    access: "admin",
    body: z.object({ address, organiser: z.boolean() }),
    response: user,
  },
  "POST /admin/premium": {
    summary: "Set when an account's Premium ends",
    access: "admin",
    body: z.object({ address, until }),
    response: user,
  },
} as const satisfies EndpointTable;
