import { Platform } from "react-native";

const WINDOW_NAME = "google-sign-in";
const GOOGLE = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

/** Each resolves to an ID token that carries the nonce, or to null if the user backs out. */
export async function googleIdToken(clientId: string, nonce: Promise<string>): Promise<string | null> {
  // Opened at once: a phone's browser blocks a window that comes long after the tap.
  const popUp = Platform.OS === "web" ? window.open("", WINDOW_NAME, "popup") : null;
  return askGoogle(clientId, nonce).finally(() => popUp?.close());
}

async function askGoogle(clientId: string, nonce: Promise<string>): Promise<string | null> {
  const extraParams = { nonce: await nonce };
  const { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } = await import("expo-auth-session");
  // A browser gets the token at once. A phone gets a code, and trades it with PKCE.
  const isWeb = Platform.OS === "web";
  const redirectUri = makeRedirectUri({ native: "app.boxofficetracker:/oauthredirect" });
  const responseType = isWeb ? ResponseType.IdToken : ResponseType.Code;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType,
    scopes: ["openid", "email"],
    usePKCE: !isWeb,
    extraParams,
  });
  const result = await request.promptAsync(GOOGLE, { windowName: WINDOW_NAME });
  if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
  if (result.type !== "success") return null;
  const { id_token: idToken, code = "" } = result.params;
  return (
    idToken ??
    (
      await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier ?? "" } },
        GOOGLE,
      )
    ).idToken ??
    null
  );
}

export async function appleIdToken(nonce: string): Promise<string | null> {
  const { AppleAuthenticationScope, signInAsync } = await import("expo-apple-authentication");
  try {
    return (await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] })).identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}
