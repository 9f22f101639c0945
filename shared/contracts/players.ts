import { z } from "zod";
import { MAX_LEAGUE_NAME_LENGTH } from "../rules/players";
import { onePlayer, user } from "./accounts";
import { date, flag, id, idParam, instant, line, type EndpointTable } from "./common";
import { gameSettingEndpoints } from "./game-settings";

const address = line(254).toLowerCase().describe("An email address, or a phone number as +447400123456");
const until = z
  .union([date, instant], "must be a date or an ISO 8601 instant")
  .refine(
    (text) => new Date(text) >= new Date(0) && new Date(text).getUTCFullYear() <= 9999,
    "must be from 1970 to 9999",
  );
const named = z.union(
  [z.strictObject({ playerId: z.uuid() }), z.strictObject({ leagueId: id })],
  "must have either playerId or leagueId",
);
const player = user
  .pick({ id: true, displayName: true, email: true, phone: true, organiser: true, premiumUntil: true, createdAt: true })
  .extend({ banned: z.boolean() });
const report = z.object({
  named,
  name: z.string(),
  count: z.int().describe("How many players reported it"),
  player: player.nullable(),
});
const playerChange = z.union(
  [
    z.strictObject({ displayName: user.shape.displayName }),
    z.strictObject({ premiumUntil: until.nullable() }),
    z.strictObject({ banned: z.boolean() }),
    z.strictObject({ organiser: z.boolean() }),
  ],
  "must have one of displayName, premiumUntil, banned and organiser",
);

export type Named = z.infer<typeof named>;
export type Player = z.infer<typeof player>;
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
  "GET /admin/players": {
    summary: "A page of 50 players, newest first",
    access: "admin",
    query: z.object({
      q: z
        .union([z.literal(""), line(254)])
        .default("")
        .describe("Part of a name or an address"),
      banned: flag.describe("Only the banned"),
      before: idParam.optional().describe("The `nextCursor` of the page before"),
    }),
    response: z.object({ players: z.array(player), total: z.int(), nextCursor: id.nullable() }),
  },
  "PATCH /admin/players/{id}": {
    summary: "Rename a player, or set their Premium, ban or role: one at a time",
    access: "admin",
    params: onePlayer,
    body: playerChange,
    response: player,
  },
  "GET /admin/mailboxes": {
    summary: "Accounts that share a mailbox, such as name@ and name+2@",
    access: "admin",
    response: z.object({ mailboxes: z.array(z.object({ mailbox: z.string(), players: z.array(player) })) }),
  },
  "POST /reports": { summary: "Report a player's or a league's name to the organisers", access: "user", body: named },
  "GET /admin/reports": {
    summary: "The reported names that are still in use",
    access: "admin",
    response: z.object({ reports: z.array(report) }),
  },
  "POST /admin/reports/dismiss": {
    summary: "Let a reported name stand",
    access: "admin",
    body: named,
    response: z.object({ name: z.string() }),
  },
  "PATCH /admin/leagues/{id}": {
    summary: "Rename a league",
    access: "admin",
    params: z.object({ id: idParam }),
    body: z.object({ name: line(MAX_LEAGUE_NAME_LENGTH) }),
  },
} as const satisfies EndpointTable;
