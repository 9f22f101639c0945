import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import type { Answer, Received } from "@/shared/contracts";
import type { Session } from "@/shared/contracts/accounts";
import { plainDigits } from "@/shared/rules/digits";
import { inTransaction, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { translatorFor } from "@/server/base/i18n";
import { newSecret } from "@/server/base/secrets";
import { issueCode, redeemCode } from "./codes";
import { verifyIdToken } from "./id-tokens";
import { sendMail, sendText } from "./messages";
import * as queries from "./queries";
import { accountFor, startSession } from "./service";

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
  await sendMail(ctx, email, t("email.codeSubject"), t("email.codeBody", { code: await issueCode(ctx, email) }));
}

export async function sendPhoneCode(
  ctx: Context,
  { phone, region, language = "en" }: Received<"POST /auth/phone/code">["body"],
): Promise<void> {
  if (!offersPhone(ctx)) throw new Refusal("not_found", "This server does not offer sign-in by phone.");
  const to = phoneNumber(phone, region);
  await sendText(ctx, to, translatorFor(language)("email.codeBody", { code: await issueCode(ctx, to) }));
}

export async function signInWithCode(
  ctx: Context,
  { email, phone, code, ...choices }: Received<"POST /auth/verify">["body"],
): Promise<Session> {
  const address = email ?? phoneNumber(phone ?? "", choices.region);
  await redeemCode(ctx, address, code);
  return startSession(ctx, await accountFor(ctx, email ? { email } : { phone: address }, choices));
}

/** A nonce is a code that only this server could have issued, so it too expires and works once. */
export async function issueNonce(ctx: Context): Promise<string> {
  const name = newSecret();
  return `${name}.${await issueCode(ctx, name)}`;
}

export async function signInWithToken(
  ctx: Context,
  { provider, idToken, nonce, ...choices }: Received<"POST /auth/token">["body"],
): Promise<Session> {
  const { subject, verifiedEmail } = await verifyIdToken(ctx, provider, idToken, nonce);
  const [name = "", code = ""] = nonce.split(".");
  await redeemCode(ctx, name, code);
  return inTransaction(ctx, async (inner) => {
    // Two methods share an account only through a verified address.
    const account =
      (await queries.findByIdentity(inner.db, provider, subject)) ??
      (await accountFor(inner, { email: verifiedEmail }, choices));
    await queries.saveIdentity(inner.db, { provider, subject, userId: account.id });
    return startSession(inner, account);
  });
}
