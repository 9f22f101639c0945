import { Platform } from "react-native";

const GOOGLE = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

/** Each resolves to an ID token that carries the nonce, or to null if the user backs out. */
export async function googleIdToken(clientId: string, nonce: string): Promise<string | null> {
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
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE);
  if (result.type === "error") throw result.error;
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
