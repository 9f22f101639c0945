import { useEffect, useState, type ReactElement } from "react";
import { AppleButton } from "@/components/profile/apple-button";
import { InviteField } from "@/components/profile/invite-field";
import { SampleEntry } from "@/components/profile/sample-entry";
import { Button } from "@/components/ui/button";
import { ErrorText, Field } from "@/components/ui/field";
import { Header, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useAction, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { useFirstChoices, useSignInMethods } from "@/hooks/use-sign-in";
import { beginSession } from "@/lib/api/account";
import { api } from "@/lib/api/client";
import { failureCode, failureReason } from "@/lib/api/http";
import { useInvite } from "@/lib/device/invite";
import type { ScreenProps } from "@/lib/device/navigation";
import { failureText } from "@/lib/i18n/failure-text";
import { LEFT_TO_RIGHT_FIELD, leftToRight } from "@/lib/i18n/left-to-right";
import { plainDigits } from "@/shared/rules/digits";

const CODE_LENGTH = 6;

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useLocale();
  const signedIn = useUser() !== null;
  const choices = useFirstChoices();
  const methods = useSignInMethods();
  const [by, setBy] = useState<"email" | "phone">("email");
  const [address, setAddress] = useState("");
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [code, setCode] = useState("");
  useEffect(() => void (signedIn && navigation.goBack()), [signedIn, navigation]);

  function startOverIfUninvited(cause: unknown): never {
    if (failureReason(cause) === "inviteNeeded") {
      useInvite.setState({ code: null });
      setSentTo(null);
    }
    throw cause;
  }

  const verifying = useAction(
    (typed: string) =>
      api("POST /auth/verify", { body: { [by]: address, code: typed, ...choices } }).then(
        beginSession,
        startOverIfUninvited,
      ),
    { showsOwnError: true },
  );
  const sending = useAction(
    async () => {
      if (by === "email") await api("POST /auth/email/code", { body: { email: address, language: choices.language } });
      else await api("POST /auth/phone/code", { body: { phone: address, ...choices } });
      setSentTo(address.trim());
      setCode("");
      verifying.reset();
    },
    { showsOwnError: true },
  );
  const failure = verifying.error ?? sending.error;
  const error = failure && explain(failure);

  function explain(cause: Error): string {
    if (failureCode(cause) === "unauthenticated") return t("signIn.badCode");
    if (failureCode(cause) === "invalid") return t(by === "email" ? "signIn.badEmail" : "signIn.badPhone");
    return failureText(cause);
  }

  function typeCode(typed: string): void {
    const digits = plainDigits(typed).replace(/\D/g, "").slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verifying.mutate(digits);
  }

  function changeMethod(method: typeof by): void {
    sending.reset();
    setAddress("");
    setBy(method);
  }

  function changeAddress(): void {
    verifying.reset();
    setSentTo(null);
  }

  return (
    <Screen>
      <Header back title={t("signIn.title")} />
      <Text tone="quiet">{sentTo ? t("signIn.sent", { address: leftToRight(sentTo) }) : t("signIn.about")}</Text>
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
          {methods.phone && (
            <Segmented
              value={by}
              onChange={changeMethod}
              options={[
                { value: "email", label: t("signIn.byEmail") },
                { value: "phone", label: t("signIn.byPhone") },
              ]}
            />
          )}
          <Field
            key={by}
            autoFocus
            label={t(`signIn.${by}`)}
            inputMode={by === "email" ? "email" : "tel"}
            autoComplete={by === "email" ? "email" : "tel"}
            value={address}
            onChangeText={(typed) => setAddress(plainDigits(typed))}
            {...LEFT_TO_RIGHT_FIELD}
            onSubmitEditing={() => sending.mutate()}
            error={error}
          />
          <InviteField />
          <Button label={t("signIn.send")} busy={sending.isPending} onPress={() => sending.mutate()} />
          {methods.apple && <AppleButton onPress={() => methods.signInWith("apple")} />}
          {methods.google && (
            <Button
              kind="secondary"
              label={t("signIn.google")}
              disabled={methods.busy}
              onPress={() => methods.signInWith("google")}
            />
          )}
          {methods.error && <ErrorText>{failureText(methods.error)}</ErrorText>}
          <SampleEntry />
        </>
      )}
    </Screen>
  );
}
