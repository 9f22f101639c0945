import { z } from "zod";
import { plainDigits, withoutDirectionMarks } from "../rules/digits";
import { MAX_NAME_LENGTH } from "../rules/players";
import { ACCENTS, ICON_IDS, TEXT_COLORS } from "../rules/theming";
import { instant, language, line, region, timeZone, type EndpointTable } from "./common";

const email = z.string().overwrite(withoutDirectionMarks).trim().toLowerCase().max(254).pipe(z.email());

const code = z
  .string()
  .max(32)
  .transform((typed) => plainDigits(typed).replace(/[\s-]/g, ""));

const phone = z.string().max(40);
const provider = z.enum(["google", "apple"]);
const colorAmong = (choices: Record<string, { dark: string }>): z.ZodType<string, string> =>
  z
    .string()
    .toUpperCase()
    .pipe(z.enum(Object.values(choices).map(({ dark }) => dark)));

const profile = z.object({
  displayName: line(MAX_NAME_LENGTH),
  timeZone,
  language,
  region,
  services: z.array(line(60)).max(100),
  hideSpoilers: z.boolean(),
  iconId: z.enum(ICON_IDS),
  accent: colorAmong(ACCENTS),
  textColor: colorAmong(TEXT_COLORS),
});
export const user = profile.extend({
  premiumUntil: instant.nullable(),
  id: z.uuid(),
  organiser: z.boolean(),
  nameChosen: z.boolean().describe("False while the name is the one that the server gave"),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  createdAt: instant,
});
export const onePlayer = z.object({ id: z.uuid() });
const firstChoices = profile.pick({ timeZone: true, region: true, language: true }).partial();
const invite = line(100).optional().describe("The code of the invite link, where a new account needs one");
const clientId = z.string().nullable();
const session = z.object({ token: z.string(), user });

export type Provider = z.infer<typeof provider>;
export type Profile = z.infer<typeof profile>;
export type User = z.infer<typeof user>;
export type Session = z.infer<typeof session>;

export const accountEndpoints = {
  "POST /auth/email/code": {
    summary: "Send a sign-in code",
    access: "public",
    body: z.object({ email, language: language.optional() }),
  },
  "GET /auth/methods": {
    summary: "The other ways to sign in that this server offers",
    access: "public",
    response: z.object({
      phone: z.boolean(),
      google: z.object({ web: clientId, ios: clientId, android: clientId }),
      apple: z.boolean(),
    }),
  },
  "POST /auth/phone/code": {
    summary: "Send a sign-in code by text. A number with no country code is read as one of `region`",
    access: "public",
    body: firstChoices.extend({ phone }),
  },
  "POST /auth/nonce": {
    summary: "A nonce for one sign-in with Google or Apple",
    access: "public",
    response: z.object({ nonce: z.string() }),
  },
  "POST /auth/token": {
    summary: "Trade a Google or Apple ID token for a token",
    access: "public",
    body: firstChoices.extend({ provider, idToken: z.string().max(8000), nonce: line(100), invite }),
    response: session,
  },
  "POST /auth/verify": {
    summary: "Trade a code for a token. The zone, region and language set up a new account",
    access: "public",
    body: firstChoices
      .extend({ email: email.optional(), phone: phone.optional(), code, invite })
      .refine((given) => !given.email !== !given.phone, "must have either email or phone"),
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
  "POST /me/organiser": {
    summary: "Become the organiser, with the key of the link that the server printed",
    access: "user",
    body: z.object({ key: line(100) }),
    response: user,
  },
  "GET /time-zones": {
    summary: "The time zones of the largest cities whose names start with the text",
    access: "public",
    query: z.object({ q: z.string().min(1).max(60) }),
    response: z.object({
      cities: z.array(z.object({ name: z.string(), province: z.string().nullable(), region: z.string(), timeZone })),
    }),
  },
  "GET /me/providers": {
    summary: "The providers that the account has signed in with",
    access: "user",
    response: z.object({ providers: z.array(provider) }),
  },
  "GET /me/hidden": {
    summary: "The players hidden from the caller's tables",
    access: "user",
    response: z.object({ players: z.array(z.object({ id: z.uuid(), displayName: z.string() })) }),
  },
  "PUT /me/hidden/{id}": { summary: "Hide a player from the caller's tables", access: "user", params: onePlayer },
  "DELETE /me/hidden/{id}": { summary: "Show a hidden player again", access: "user", params: onePlayer },
  "DELETE /account": { summary: "Delete the account and all its records", access: "user" },
} as const satisfies EndpointTable;
