import { Platform } from "react-native";
import { beginSession } from "@/lib/api/account";
import { api } from "@/lib/api/client";
import { deviceTimeZone } from "@/lib/api/clock";
import { useInvite } from "@/lib/device/invite";
import { appLanguage } from "@/lib/i18n/language";
import { appleIdToken, googleIdToken } from "@/services/identity";
import type { Profile, Provider } from "@/shared/contracts/accounts";
import { useAction, useRead } from "./use-api";
import { usePreferences } from "./use-preferences";

/** What a new account starts with. */
export function useFirstChoices(): Pick<Profile, "timeZone" | "language" | "region"> & { invite?: string } {
  const invite = useInvite().code ?? undefined;
  return { timeZone: deviceTimeZone(), language: appLanguage(), region: usePreferences().region, invite };
}

/** Only the methods that the operator has set up for this platform. */
export function useSignInMethods(): Record<Provider | "phone" | "busy", boolean> & {
  error: Error | null;
  signInWith(provider: Provider): void;
} {
  const methods = useRead("GET /auth/methods", {}).data;
  const choices = useFirstChoices();
  const googleId = methods?.google[Platform.OS as "web" | "ios" | "android"];
  const signingIn = useAction(
    async (provider: Provider) => {
      const nonce = api("POST /auth/nonce", {}).then((issued) => issued.nonce);
      const idToken = await (provider === "google" ? googleIdToken(googleId ?? "", nonce) : appleIdToken(await nonce));
      if (!idToken) return;
      await beginSession(
        await api("POST /auth/token", { body: { provider, idToken, nonce: await nonce, ...choices } }),
      );
    },
    { showsOwnError: true },
  );
  return {
    phone: Boolean(methods?.phone),
    apple: Boolean(methods?.apple) && Platform.OS === "ios",
    google: Boolean(googleId),
    busy: signingIn.isPending,
    error: signingIn.error,
    signInWith: signingIn.mutate,
  };
}
