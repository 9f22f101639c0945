import { z } from "zod";
import { isWebLink } from "../rules/links";
import { line, type EndpointTable } from "./common";

const gameSettings = z.object({
  name: line(60).nullable().describe("What the organiser calls this game"),
  contact: z.string().trim().max(254).pipe(z.email("must be an email address")).nullable(),
  privacyUrl: line(500).refine(isWebLink, "must be an http:// or https:// address").nullable(),
  inviteOnly: z.boolean().describe("A new account needs the invite link"),
  premiumForAll: z.boolean().describe("Everyone, guests included, has Premium"),
  holdoverGuesses: z.boolean().describe("The top holdovers fill the places that the openers leave"),
});
const organisersView = gameSettings.extend({
  inviteCode: z.string().nullable().describe("Null while sign-up is open"),
});

export type GameSettings = z.infer<typeof gameSettings>;

export const gameSettingEndpoints = {
  "GET /settings": { summary: "How the organiser has set up this game", access: "public", response: gameSettings },
  "GET /admin/settings": { summary: "The settings, with the invite code", access: "admin", response: organisersView },
  "PATCH /admin/settings": {
    summary: "Change settings",
    access: "admin",
    body: gameSettings.partial(),
    response: organisersView,
  },
  "POST /admin/settings/invite": {
    summary: "Replace the invite code, so that the old link stops working",
    access: "admin",
    response: organisersView,
  },
} as const satisfies EndpointTable;
