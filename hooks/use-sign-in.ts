import { Platform } from "react-native";
import { beginSession } from "@/lib/api/account";
import { api } from "@/lib/api/client";
import { deviceTimeZone } from "@/lib/api/clock";
import { appLanguage } from "@/lib/i18n/language";
import { appleIdToken, googleIdToken } from "@/services/identity";
import type { Profile, Provider } from "@/shared/contracts/accounts";
import { useAction, useRead } from "./use-api";
import { usePreferences } from "./use-preferences";

/** What a new account starts with. */
export function useFirstChoices(): Pick<Profile, "timeZone" | "language" | "region"> {
  return { timeZone: deviceTimeZone(), language: appLanguage(), region: usePreferences().region };
}

/** Only the methods that the operator has set up for this platform. */
export function useSignInMethods(): {
  phone: boolean;
  providers: Provider[];
  busy: boolean;
  signInWith(provider: Provider): void;
} {
  const methods = useRead("GET /auth/methods", {}).data;
  const choices = useFirstChoices();
  const googleId = methods?.google[Platform.OS as "web" | "ios" | "android"];
  const signingIn = useAction(async (provider: Provider) => {
    const nonce = api("POST /auth/nonce", {}).then((issued) => issued.nonce);
    const idToken = await (provider === "google" ? googleIdToken(googleId ?? "", nonce) : appleIdToken(await nonce));
    if (idToken)
      await beginSession(
        await api("POST /auth/token", { body: { provider, idToken, nonce: await nonce, ...choices } }),
      );
  });
  const providers: Provider[] = [
    ...(methods?.apple && Platform.OS === "ios" ? (["apple"] as const) : []),
    ...(googleId ? (["google"] as const) : []),
  ];
  return { phone: methods?.phone ?? false, providers, busy: signingIn.isPending, signInWith: signingIn.mutate };
}
