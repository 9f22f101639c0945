import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import type { Answer, Received } from "@/shared/contracts";
import type { Session } from "@/shared/contracts/accounts";
import { plainDigits } from "@/shared/rules/digits";
import { inTransaction, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { translatorFor } from "@/server/base/i18n";
import { newSecret, sameSecret } from "@/server/base/secrets";
import { settingsWithInvite } from "../game-settings/service";
import { isOrganiserKey } from "../organisers/service";
import { issueCode, redeemCode, sendCode } from "./codes";
import { verifyIdToken } from "./id-tokens";
import { sendMail, sendText } from "./messages";
import { fillNameKeys } from "./names";
import * as queries from "./queries";
import { accountFor, startSession, type Account } from "./service";

/** A server that sends real mail has real users, who could not read a code in its outbox. */
const offersPhone = ({ settings }: Context): boolean => Boolean(settings.SMS_WEBHOOK_URL || !settings.SMTP_URL);

export function signInMethods(ctx: Context): Answer<"GET /auth/methods"> {
  const {
    GOOGLE_WEB_CLIENT_ID: web = null,
    GOOGLE_IOS_CLIENT_ID: ios = null,
    GOOGLE_ANDROID_CLIENT_ID: android = null,
    APPLE_CLIENT_ID,
  } = ctx.settings;
  return { phone: offersPhone(ctx), google: { web, ios, android }, apple: Boolean(APPLE_CLIENT_ID) };
}

/** In international form. A number without its country code is read as one of the region's. */
function phoneNumber(typed: string, region = ""): string {
  const parsed = parsePhoneNumberFromString(plainDigits(typed), {
    defaultCountry: isSupportedCountry(region) ? region : undefined,
    extract: false,
  });
  if (!parsed?.isValid()) throw new Refusal("invalid", "phone: must be a whole phone number, such as +44 7400 123456");
  return parsed.number;
}

export async function sendEmailCode(ctx: Context, email: string, language = "en"): Promise<void> {
  const t = translatorFor(language);
  await sendCode(ctx, email, (code) =>
    sendMail(ctx, { to: email, subject: t("email.codeSubject"), text: t("email.codeBody", { code }) }),
  );
}

export async function sendPhoneCode(
  ctx: Context,
  { phone, region, language = "en" }: Received<"POST /auth/phone/code">["body"],
): Promise<void> {
  if (!offersPhone(ctx)) throw new Refusal("not_found", "This server does not offer sign-in by phone.");
  const to = phoneNumber(phone, region);
  await sendCode(ctx, to, (code) => sendText(ctx, to, translatorFor(language)("email.codeBody", { code })));
}

/** Asked only of someone who has proved their address, so the answer tells a stranger nothing about who plays. */
async function checkInvite(ctx: Context, invite = ""): Promise<void> {
  const { inviteCode } = await settingsWithInvite(ctx);
  if (inviteCode === null || sameSecret(inviteCode, invite) || (await isOrganiserKey(ctx, invite))) return;
  throw new Refusal("forbidden", "Joining this game needs its current invite link.").because("inviteNeeded");
}

export async function signInWithCode(
  ctx: Context,
  { email, phone, code, invite, ...choices }: Received<"POST /auth/verify">["body"],
): Promise<Session> {
  const address = email ?? phoneNumber(phone ?? "", choices.region);
  await redeemCode(ctx, address, code);
  if (!(await queries.findByAddress(ctx.db, address))) await checkInvite(ctx, invite);
  return startSession(ctx, await accountFor(ctx, email ? { email } : { phone: address }, choices));
}

/** A nonce is a code that only this server could have issued, so it too expires and works once. */
export async function issueNonce(ctx: Context): Promise<string> {
  const name = newSecret();
  return `${name}.${await issueCode(ctx, name)}`;
}

export async function signInWithToken(
  ctx: Context,
  { provider, idToken, nonce, invite, ...choices }: Received<"POST /auth/token">["body"],
): Promise<Session> {
  const { subject, ownEmail } = await verifyIdToken(ctx, provider, idToken, nonce);
  const [name = "", code = ""] = nonce.split(".");
  await redeemCode(ctx, name, code);
  const returning = await queries.findByIdentity(ctx.db, provider, subject);
  if (returning) return startSession(ctx, returning);
  if (!ownEmail || !(await queries.findByAddress(ctx.db, ownEmail))) await checkInvite(ctx, invite);
  await fillNameKeys(ctx);
  return inTransaction(ctx, async (inner) => {
    const account = await accountFor(inner, { email: ownEmail }, choices);
    await queries.saveIdentity(inner.db, { provider, subject, userId: account.id });
    return startSession(inner, account);
  });
}

export async function providersOf(ctx: Context, account: Account): Promise<Answer<"GET /me/providers">> {
  return { providers: await queries.providersOf(ctx.db, account.id) };
}
