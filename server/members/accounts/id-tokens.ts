import type { JWTPayload, JWTVerifyGetKey } from "jose";
import type { Provider } from "@/shared/contracts/accounts";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import type { Settings } from "@/server/base/settings";

/** `ownEmail` is the user's address, if the provider is the authority for it. */
type Identity = { subject: string; ownEmail: string | null };

const OWN_DOMAINS: Record<Provider, string[]> = {
  google: ["gmail.com", "googlemail.com"],
  apple: ["icloud.com", "me.com", "mac.com", "privaterelay.appleid.com"],
};

/** A provider checked any other address just once, perhaps years ago, and it may have changed hands since. */
function ownEmailOf(provider: Provider, { email, email_verified: isVerified, hd }: JWTPayload): string | null {
  // Apple sends the flag as text.
  if (typeof email !== "string" || String(isVerified) !== "true") return null;
  const address = email.trim().toLowerCase();
  const isWorkspace = provider === "google" && Boolean(hd);
  return isWorkspace || OWN_DOMAINS[provider].some((domain) => address.endsWith(`@${domain}`)) ? address : null;
}

function termsOf(provider: Provider, settings: Settings): { issuer: string[]; audience: string[]; keysUrl: string } {
  const { GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID, GOOGLE_ANDROID_CLIENT_ID, APPLE_CLIENT_ID } = settings;
  const given = (...ids: (string | undefined)[]): string[] => ids.filter((id) => id !== undefined);
  return provider === "google"
    ? {
        issuer: ["https://accounts.google.com", "accounts.google.com"],
        audience: given(GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID, GOOGLE_ANDROID_CLIENT_ID),
        keysUrl: settings.GOOGLE_KEYS_URL,
      }
    : { issuer: ["https://appleid.apple.com"], audience: given(APPLE_CLIENT_ID), keysUrl: settings.APPLE_KEYS_URL };
}

const keySets = new Map<string, JWTVerifyGetKey>();

/** Checks the signature against the provider's published keys, and the issuer, audience, expiry and nonce. */
export async function verifyIdToken(
  ctx: Context,
  provider: Provider,
  idToken: string,
  nonce: string,
): Promise<Identity> {
  const { keysUrl, ...expected } = termsOf(provider, ctx.settings);
  if (!expected.audience.length) throw new Refusal("not_found", `This server does not offer sign-in with ${provider}.`);
  const { createRemoteJWKSet, jwtVerify } = await import("jose");
  const keys = keySets.get(keysUrl) ?? createRemoteJWKSet(new URL(keysUrl));
  keySets.set(keysUrl, keys);

  const verified = await jwtVerify(idToken, keys, {
    ...expected,
    algorithms: ["RS256"],
    requiredClaims: ["sub", "exp"],
    currentDate: ctx.now(),
  }).catch((error: Error) => {
    ctx.log.info({ provider, cause: error.message }, "an ID token was refused");
  });
  const claims = verified?.payload;
  if (!claims?.sub || claims.nonce !== nonce)
    throw new Refusal("unauthenticated", "That sign-in could not be verified.");
  return { subject: claims.sub, ownEmail: ownEmailOf(provider, claims) };
}
