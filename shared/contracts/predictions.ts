import { z } from "zod";
import { MAX_GUESS_USD, MIN_GUESS_USD } from "../rules/amounts";
import { MAX_GUESSES } from "../rules/slate";
import { date, id, idParam, instant, timeZone, titleRef, usd, weekend, type EndpointTable } from "./common";

const RANGE = "must be from 10,000 to 500,000,000 USD";
const guess = z.object({ titleId: id, grossUsd: z.int().min(MIN_GUESS_USD, RANGE).max(MAX_GUESS_USD, RANGE) });
export const picks = z.object({
  pickNo1: id,
  openings: z
    .array(guess)
    .max(MAX_GUESSES)
    .refine((all) => new Set(all.map((one) => one.titleId)).size === all.length, "must name each title once")
    .default([]),
});

export const opener = titleRef.extend({ releaseDate: date, theaters: z.int().nullable(), midweek: z.boolean() });
export const holdover = titleRef.extend({
  lastGrossUsd: usd.nullable(),
  changePct: z.number().nullable(),
  weekNo: z.int().nullable().describe("The week that it is about to play"),
});
const voidReason = z.enum(["moved", "limited", "withdrawn"]);
const points = z.int().nullable();

export const score = z.object({
  pickPoints: z.int(),
  points: z.int(),
  openings: z.array(guess.extend({ actualUsd: usd.nullable(), points: z.int() })),
});

/** A pick and guesses, with their points once a chart gives any. */
const entry = z.object({
  pickNo1: id,
  pickPoints: points,
  points,
  openings: z.array(guess.extend({ actualUsd: usd.nullable(), points })),
});

export const prediction = entry.extend({
  state: z.enum(["draft", "locked", "scored"]),
  submittedAt: instant,
  provisional: score.nullable().describe("Points by the estimates, until the final chart is settled"),
});

const standing = z.object({ rank: z.int(), total: z.int(), movement: z.int().nullable() });

const round = z.object({
  weekendStart: date,
  lockAt: instant,
  serverTime: instant,
  timeZone: z.string().describe("The zone whose midnight `lockAt` is"),
  open: z.boolean().describe("Whether the caller may save a prediction now"),
  openers: z.array(opener),
  holdovers: z.array(holdover),
  slateIn: z.boolean().describe("False while no release date is stored for that week or later"),
  guessable: z.array(id).describe("The openers and, with holdover guesses, the holdovers that fill the five places"),
  otherTitles: z.array(titleRef).describe("Titles named in this answer that are not on the slate"),
  voids: z.array(z.object({ titleId: id, reason: voidReason })),
  prediction: prediction.nullable(),
  house: entry.nullable().describe("The house's prediction, once every zone has locked"),
  held: z
    .object({ missing: z.array(id), doubtful: z.array(id) })
    .nullable()
    .describe("The films whose figures are being checked before the final chart scores"),
  crowd: z
    .object({
      players: z.int(),
      picks: z.array(z.object({ titleId: id, share: z.number() })),
      medians: z.array(z.object({ titleId: id, grossUsd: usd })),
    })
    .nullable()
    .describe("Once every zone has locked, and with five players or more"),
  result: z
    .object({
      final: z.boolean(),
      winners: z.array(id),
      corrections: z.array(z.object({ titleId: id, earlierUsd: usd.nullable(), actualUsd: usd.nullable() })),
      week: standing.nullable(),
      season: standing.nullable().describe("As it was after this weekend"),
    })
    .nullable(),
});

const pastRound = z.object({
  weekendStart: date,
  pick: titleRef,
  prediction,
  standing: standing.nullable(),
  housePoints: points,
  held: z.boolean(),
});

export type Opener = z.infer<typeof opener>;
export type Holdover = z.infer<typeof holdover>;
export type VoidReason = z.infer<typeof voidReason>;
export type Score = z.infer<typeof score>;
export type Entry = z.infer<typeof entry>;
export type Prediction = z.infer<typeof prediction>;
export type Standing = z.infer<typeof standing>;
export type Round = z.infer<typeof round>;
export type PastRound = z.infer<typeof pastRound>;

const side = entry.pick({ pickNo1: true, points: true }).nullable();
const guestZone = z.object({ tz: timeZone.default("UTC") });
const params = z.object({ weekend });

export const predictionEndpoints = {
  "GET /predictions/current": { summary: "This week's round", access: "optional", query: guestZone, response: round },
  "GET /predictions/history": {
    summary: "Every round that the caller played, newest first",
    access: "user",
    response: z.object({ rounds: z.array(pastRound) }),
  },
  "GET /predictions/{weekend}": { summary: "A round", access: "optional", params, query: guestZone, response: round },
  "PUT /predictions/{weekend}": { summary: "Save a prediction", access: "user", params, body: picks, response: round },
  "GET /leagues/{id}/entries/{weekend}": {
    summary: "The members who have made a prediction, and nothing of what it says",
    access: "user",
    params: params.extend({ id: idParam }),
    response: z.object({ entered: z.array(z.uuid()) }),
  },
  "GET /leagues/{id}/picks/{weekend}": {
    summary: "Members' predictions; null until every zone has locked",
    access: "user",
    params: params.extend({ id: idParam }),
    response: z.object({
      revealAt: instant,
      titles: z.array(titleRef),
      players: z.array(z.object({ userId: z.uuid(), displayName: z.string(), prediction })).nullable(),
    }),
  },
  "GET /leagues/{id}/members/{userId}/weeks": {
    summary: "A member's points beside the caller's, for each weekend past its last lock, newest first",
    access: "user",
    params: z.object({ id: idParam, userId: z.uuid() }),
    response: z.object({
      titles: z.array(titleRef),
      weeks: z.array(z.object({ weekendStart: date, final: z.boolean(), mine: side, theirs: side })),
    }),
  },
} as const satisfies EndpointTable;
