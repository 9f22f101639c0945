import { z } from "zod";
import { id, idParam, instant, type EndpointTable } from "./common";

const action = z.enum([
  "other",
  "imported",
  "finalPublished",
  "estimatesPublished",
  "polled",
  "settled",
  "linked",
  "voided",
  "confirmed",
  "chartMarked",
  "chartDeleted",
  "chartMoved",
  "chartReverted",
  "rowSaved",
  "rowRemoved",
  "titleAdded",
  "titleEdited",
  "poster",
  "episodesSaved",
  "episodesRemoved",
  "requestClosed",
  "settings",
  "invite",
  "organiserAdded",
  "organiserRemoved",
  "premium",
  "renamed",
  "banned",
  "unbanned",
  "leagueRenamed",
  "nameCleared",
  "leagueCleared",
]);
const details = z.record(z.string(), z.unknown());
const change = z.object({
  id,
  madeAt: instant,
  byCommand: z.boolean().describe("Made with ADMIN_TOKEN or by a command, not by an organiser"),
  organiser: z.string().nullable().describe("Null for a command, and for a deleted account"),
  player: z.string().nullable().describe("Whom the change concerns"),
  action,
  details: details.describe("What was changed. `values` holds the new values, by field"),
});

export type ChangeAction = z.infer<typeof action>;
export type ChangeDetails = z.infer<typeof details>;
export type Change = z.infer<typeof change>;

export const changeLogEndpoints = {
  "GET /admin/log": {
    summary: "Who changed what, newest first",
    access: "admin",
    query: z.object({ before: idParam.optional() }),
    response: z.object({ changes: z.array(change), nextBefore: id.nullable() }),
  },
} as const satisfies EndpointTable;
