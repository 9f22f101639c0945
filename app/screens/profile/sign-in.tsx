import { useEffect, useState, type ReactElement } from "react";
import { SampleEntry } from "@/components/profile/sample-entry";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Header, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePreferences } from "@/hooks/use-preferences";
import { beginSession } from "@/lib/account";
import { api } from "@/lib/api";
import { deviceTimeZone } from "@/lib/clock";
import { failureCode } from "@/lib/http";
import { appLanguage } from "@/lib/language";
import type { ScreenProps } from "@/lib/navigation";
import { plainDigits } from "@/shared/rules/digits";

const CODE_LENGTH = 6;

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useLocale();
  const signedIn = useUser() !== null;
  const { region } = usePreferences();
  const [email, setEmail] = useState("");
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [code, setCode] = useState("");
  useEffect(() => void (signedIn && navigation.goBack()), [signedIn, navigation]);

  const verifying = useAction(
    async (typed: string) =>
      beginSession(
        await api("POST /auth/verify", {
          body: { email, code: typed, timeZone: deviceTimeZone(), region, language: appLanguage() },
        }),
      ),
    { showsOwnError: true },
  );
  const sending = useAction(
    async () => {
      await api("POST /auth/email/code", { body: { email, language: appLanguage() } });
      setSentTo(email.trim());
      setCode("");
      verifying.reset();
    },
    { showsOwnError: true },
  );
  const failure = (verifying.error ?? sending.error) && failureCode(verifying.error ?? sending.error);
  const error =
    failure &&
    t(
      failure === "unauthenticated"
        ? "signIn.badCode"
        : failure === "invalid"
          ? "signIn.badEmail"
          : `errors.${failure}`,
    );

  function typeCode(typed: string): void {
    const digits = plainDigits(typed).replace(/\D/g, "").slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verifying.mutate(digits);
  }

  function changeAddress(): void {
    verifying.reset();
    setSentTo(null);
  }

  return (
    <Screen>
      <Header back title={t("signIn.title")} />
      <Text tone="quiet">{sentTo ? t("signIn.sent", { address: sentTo }) : t("signIn.about")}</Text>
      {sentTo ? (
        <>
          <Field
            key="code"
            autoFocus
            label={t("signIn.code")}
            inputMode="numeric"
            autoComplete="one-time-code"
            value={code}
            onChangeText={typeCode}
            error={error}
          />
          <Button
            label={t("signIn.title")}
            disabled={code.length < CODE_LENGTH}
            busy={verifying.isPending}
            onPress={() => verifying.mutate(code)}
          />
          <Button kind="plain" label={t("signIn.resend")} busy={sending.isPending} onPress={() => sending.mutate()} />
          <Button kind="plain" label={t("signIn.otherAddress")} onPress={changeAddress} />
        </>
      ) : (
        <>
          <Field
            key="email"
            autoFocus
            label={t("signIn.email")}
            inputMode="email"
            autoComplete="email"
            value={email}
            onChangeText={setEmail}
            onSubmitEditing={() => sending.mutate()}
            error={error}
          />
          <Button label={t("signIn.send")} busy={sending.isPending} onPress={() => sending.mutate()} />
          <SampleEntry />
        </>
      )}
    </Screen>
  );
}
