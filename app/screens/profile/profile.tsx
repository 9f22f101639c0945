import { useState, type ReactElement } from "react";
import { NotificationToggles } from "@/components/profile/notification-toggles";
import { SampleEntry } from "@/components/profile/sample-entry";
import { ServicePicker } from "@/components/profile/service-picker";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { Row, SwitchRow } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Segmented } from "@/components/ui/segmented";
import { ConfirmSheet, PromptSheet } from "@/components/ui/sheet";
import { SignInPrompt } from "@/components/ui/states";
import { useAction, useUser } from "@/hooks/use-api";
import { useCountries } from "@/hooks/use-countries";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePreferences } from "@/hooks/use-preferences";
import { usePremium } from "@/hooks/use-premium";
import { deleteAccount, signOut, updateProfile } from "@/lib/account";
import { APP_LANGUAGES, chooseLanguage, type AppLanguage } from "@/lib/language";
import { zoneName } from "@/lib/phrases";
import { useSession } from "@/lib/session";
import { useSynced } from "@/lib/sync/engine";
import type { User } from "@/shared/contracts/accounts";

function LanguagePicker(): ReactElement {
  const { t, language } = useLocale();
  const user = useUser();
  const changing = useAction(async (chosen: AppLanguage) => {
    // First the account, for its messages: on a phone the change may reload the app.
    try {
      if (user) await updateProfile({ language: chosen });
    } finally {
      await chooseLanguage(chosen);
    }
  });
  const options = Object.entries(APP_LANGUAGES).map(([value, { name }]) => ({
    value: value as AppLanguage,
    label: name,
  }));
  return (
    <>
      <SectionHeader title={t("profile.language")} />
      <Segmented options={options} value={language as AppLanguage} onChange={changing.mutate} />
    </>
  );
}

/** What guests can set too. */
function Preferences(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const region = useCountries().nameOf(usePreferences().region);
  return (
    <>
      <CardList>
        <Row
          title={t("premium.title")}
          detail={t(usePremium().premium ? "premium.active" : "premium.free")}
          onPress={() => go.navigate("Paywall")}
        />
        <Row title={t("profile.region")} detail={region} onPress={() => go.push("Country", { choosing: "home" })} />
      </CardList>
      <ServicePicker />
      <LanguagePicker />
    </>
  );
}

function Account({ user }: { user: User }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const unsent = useSynced((synced) => synced.unsent);
  const [asking, setAsking] = useState<"name" | "signOut" | "delete" | null>(null);
  const spoilers = useAction((hideSpoilers: boolean) => updateProfile({ hideSpoilers }));
  const leaving = useAction(signOut);
  const onClose = (): void => setAsking(null);
  return (
    <>
      <CardList>
        <Row title={t("profile.displayName")} detail={user.displayName} onPress={() => setAsking("name")} />
        <Row
          title={t("profile.timeZone")}
          detail={t("profile.locksAt", { zone: zoneName(user.timeZone) })}
          onPress={() => go.push("TimeZone")}
        />
        <SwitchRow
          title={t("profile.hideSpoilers")}
          detail={t("profile.hideSpoilersText")}
          value={spoilers.isPending ? spoilers.variables : user.hideSpoilers}
          onChange={spoilers.mutate}
        />
      </CardList>
      <Preferences />
      <SectionHeader title={t("inbox.title")} />
      <NotificationToggles />
      <Button
        kind="secondary"
        label={t("profile.signOut")}
        busy={leaving.isPending}
        onPress={() => (unsent ? setAsking("signOut") : leaving.mutate())}
      />
      <Button kind="danger" label={t("profile.delete")} onPress={() => setAsking("delete")} />
      {asking === "name" && (
        <PromptSheet
          title={t("profile.displayName")}
          field={{ label: t("profile.displayNameHint"), maxLength: 30 }}
          initial={user.displayName}
          confirm={t("common.save")}
          onSubmit={(displayName) => updateProfile({ displayName })}
          onClose={onClose}
        />
      )}
      {asking === "signOut" && (
        <ConfirmSheet
          title={t("profile.signOut")}
          text={t("profile.unsentText", { count: unsent })}
          confirm={t("profile.signOut")}
          onConfirm={signOut}
          onClose={onClose}
        />
      )}
      {asking === "delete" && (
        <ConfirmSheet
          title={t("profile.delete")}
          text={t("profile.deleteText")}
          confirm={t("profile.deleteForGood")}
          onConfirm={deleteAccount}
          onClose={onClose}
        />
      )}
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useLocale();
  const { user, expired } = useSession();
  return (
    <Screen>
      <Header title={t("profile.title")} subtitle={user?.email ?? t("profile.guest")} />
      {user ? (
        <Account user={user} />
      ) : (
        <>
          <SignInPrompt icon="profile" text={t(expired ? "signIn.expired" : "signIn.about")} />
          <SampleEntry />
          <Preferences />
        </>
      )}
    </Screen>
  );
}
