import { z } from "zod";
import { MAX_LEAGUE_NAME_LENGTH } from "../rules/players";
import { LEAGUE_SEASON } from "../rules/weekends";
import { date, id, idParam, line, period, weekend, type EndpointTable } from "./common";

const entry = z.object({
  userId: z.uuid(),
  displayName: z.string(),
  period: z.string(),
  points: z.int(),
  rank: z.int(),
  movement: z.int().nullable().describe("Places gained in the season's latest weekend"),
});

const leaderboard = z.object({
  period: z.string(),
  provisional: z.boolean(),
  entries: z.array(entry),
  me: entry.nullable(),
  total: z.int(),
  house: z.object({ points: z.int() }).nullable().describe("Its points over the same weekends. It takes no rank"),
  champions: z.array(entry).describe("The winners of a league's own season, once its last weekend is settled"),
  nextCursor: z.string().nullable(),
  previousCursor: z.string().nullable(),
});

const season = z
  .object({ first: weekend, last: weekend })
  .refine(({ first, last }) => first <= last, "must not end before it starts");
const league = z.object({
  id,
  name: z.string(),
  code: z.string(),
  owned: z.boolean(),
  memberCount: z.int(),
  season: season.nullable(),
});
const leagueDetail = league.extend({
  members: z.array(z.object({ userId: z.uuid(), displayName: z.string(), owner: z.boolean() })),
});

export type LeaderboardEntry = z.infer<typeof entry>;
export type Leaderboard = z.infer<typeof leaderboard>;
export type LeagueSeason = z.infer<typeof season>;
export type League = z.infer<typeof league>;
export type LeagueDetail = z.infer<typeof leagueDetail>;

const params = z.object({ id: idParam });
const named = z.object({ name: line(MAX_LEAGUE_NAME_LENGTH) });

export const leaderboardEndpoints = {
  "GET /leaderboard": {
    summary: "A page of a weekly or season table; the latest week without `period`",
    access: "optional",
    query: z.object({
      period: z
        .string()
        .refine(
          (text) => text === LEAGUE_SEASON || period.safeParse(text).success,
          `must be a Friday (2027-01-08) or a season (2027-Q1), or "${LEAGUE_SEASON}" for a league's own season`,
        )
        .optional(),
      league: idParam.optional(),
      cursor: z
        .string()
        .regex(/^(after|before)\.\d{1,4}\.\d{1,9}$/, "must come from an earlier page")
        .optional(),
      around: z.literal("me").optional(),
      limit: z.coerce.number().int().min(1).max(200).default(50),
    }),
    response: leaderboard,
  },
  "GET /leaderboard/periods": {
    summary: "The weekends that have a table, newest first",
    access: "public",
    response: z.object({ weekends: z.array(z.object({ weekendStart: date, provisional: z.boolean() })) }),
  },
  "GET /leagues": { summary: "The caller's leagues", access: "user", response: z.object({ leagues: z.array(league) }) },
  "POST /leagues": { summary: "Start a league", access: "user", body: named, response: leagueDetail },
  "POST /leagues/join": {
    summary: "Join by code or invite link",
    access: "user",
    body: z.object({ code: line(300) }),
    response: leagueDetail,
  },
  "GET /invites/{code}": {
    summary: "The league that an invite code leads to",
    access: "public",
    params: z.object({ code: line(300) }),
    response: league.pick({ name: true, memberCount: true }),
  },
  "GET /leagues/{id}": { summary: "A league, for its members", access: "user", params, response: leagueDetail },
  "PATCH /leagues/{id}": {
    summary: "Rename, or set or clear its own season (owner)",
    access: "user",
    params,
    body: named
      .extend({ season: season.nullable() })
      .partial()
      .refine((changes) => Object.keys(changes).length > 0, "must hold a name or a season"),
    response: leagueDetail,
  },
  "POST /leagues/{id}/code": { summary: "Renew the code (owner)", access: "user", params, response: leagueDetail },
  "DELETE /leagues/{id}/members/{userId}": {
    summary: "Leave, or as the owner remove a member",
    access: "user",
    params: params.extend({ userId: z.uuid() }),
  },
} as const satisfies EndpointTable;
