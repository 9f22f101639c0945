import { z } from "zod";
import { plainDigits } from "../rules/digits";

import { instant, language, line, region, timeZone, type EndpointTable } from "./common";

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

const code = z
  .string()
  .max(32)
  .transform((typed) => plainDigits(typed).replace(/[\s-]/g, ""));

const profile = z.object({
  displayName: line(30),
  timeZone,
  language,
  region,
  services: z.array(line(60)).max(100),
  hideSpoilers: z.boolean(),
});
export const user = profile.extend({
  premiumUntil: instant.nullable(),
  id: z.uuid(),
  email: z.string().nullable(),
  createdAt: instant,
});
const session = z.object({ token: z.string(), user });

export type Profile = z.infer<typeof profile>;
export type User = z.infer<typeof user>;
export type Session = z.infer<typeof session>;

export const accountEndpoints = {
  "POST /auth/email/code": {
    summary: "Send a sign-in code",
    access: "public",
    body: z.object({ email, language: language.optional() }),
  },
  "POST /auth/verify": {
    summary: "Trade a code for a token. The zone, region and language set up a new account",
    access: "public",
    body: z.object({
      email,
      code,
      timeZone: timeZone.optional(),
      region: region.optional(),
      language: language.optional(),
    }),
    response: session,
  },
  "POST /auth/sample": {
    summary: "Enter as the sample player (demo only)",
    access: "public",
    body: profile.pick({ timeZone: true, language: true }).partial(),
    response: session,
  },
  "POST /auth/sign-out": { summary: "Revoke this token", access: "user" },
  "GET /me": { summary: "The account", access: "user", response: user },
  "PATCH /me": { summary: "Change the account", access: "user", body: profile.partial(), response: user },
  "DELETE /account": { summary: "Delete the account and all its records", access: "user" },
} as const satisfies EndpointTable;
