import { useState, type ReactElement } from "react";
import { HistoryRows } from "@/components/histories/history-rows";
import { Appearance } from "@/components/premium/appearance";
import { AboutGame } from "@/components/profile/about-game";
import { DeleteAccountSheet } from "@/components/profile/delete-account";
import { EmailSwitch } from "@/components/profile/email-choice";
import { HiddenPlayers } from "@/components/profile/hidden-players";
import { NameSheet } from "@/components/profile/name-sheet";
import { NotificationToggles } from "@/components/profile/notification-toggles";
import { SampleEntry } from "@/components/profile/sample-entry";
import { ServicePicker } from "@/components/profile/service-picker";
import { ExpiredNotice } from "@/components/sync/expired-notice";
import { BelowTheFold } from "@/components/ui/below-the-fold";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row, SwitchRow } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { ConfirmSheet } from "@/components/ui/sheet";
import { SignInPrompt } from "@/components/ui/states";
import { useAction } from "@/hooks/use-api";
import { useCountries } from "@/hooks/use-countries";
import { useGameSettings } from "@/hooks/use-game-settings";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePreferences } from "@/hooks/use-preferences";
import { useHasPremium } from "@/hooks/use-premium";
import { useZoneCity } from "@/hooks/use-zone-city";
import { signOut, updateProfile } from "@/lib/api/account";
import { APP_LANGUAGES, appLanguage } from "@/lib/i18n/language";
import { leftToRight } from "@/lib/i18n/left-to-right";
import { useSession } from "@/lib/device/session";
import { useSynced } from "@/lib/sync/engine";
import type { User } from "@/shared/contracts/accounts";

/** What guests can set too. */
function Preferences(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const premium = useHasPremium();
  const isFree = useGameSettings()?.premiumForAll;
  const region = useCountries().nameOf(usePreferences().region);
  return (
    <>
      <CardList>
        {!isFree && (
          <Row
            title={t("premium.title")}
            detail={t(premium ? "premium.active" : "premium.free")}
            onPress={() => go.navigate("Paywall")}
          />
        )}
        <Row title={t("profile.region")} detail={region} onPress={() => go.push("Country", { choosing: "home" })} />
        <Row
          title={t("profile.language")}
          detail={APP_LANGUAGES[appLanguage()].name}
          onPress={() => go.push("Language")}
        />
      </CardList>
      <BelowTheFold>
        <ServicePicker />
        <Appearance />
      </BelowTheFold>
    </>
  );
}

function Account({ user }: { user: User }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const zone = useZoneCity(user.timeZone);
  const unsent = useSynced((synced) => synced.unsent);
  const [asking, setAsking] = useState<"name" | "signOut" | "delete" | null>(null);
  const spoilers = useAction((hideSpoilers: boolean) => updateProfile({ hideSpoilers }));
  const leaving = useAction(signOut);
  const onClose = (): void => setAsking(null);
  return (
    <>
      {user.organiser && (
        <CardList>
          <Row
            title={t("profile.office")}
            detail={t("profile.officeText")}
            start={<Icon name="office" tone="accent" />}
            onPress={() => go.navigate("Office")}
          />
        </CardList>
      )}
      <CardList>
        <Row title={t("profile.displayName")} detail={user.displayName} onPress={() => setAsking("name")} />
        <Row
          title={t("profile.timeZone")}
          detail={t("profile.locksAt", { zone })}
          onPress={() => go.push("TimeZone")}
        />
        <SwitchRow
          title={t("profile.hideSpoilers")}
          detail={t("profile.hideSpoilersText")}
          value={spoilers.isPending ? spoilers.variables : user.hideSpoilers}
          onChange={spoilers.mutate}
        />
      </CardList>
      <HistoryRows />
      <Preferences />
      <BelowTheFold>
        <SectionHeader title={t("inbox.title")} />
        <EmailSwitch />
        <NotificationToggles />
        <HiddenPlayers />
        <AboutGame />
        <Button
          kind="secondary"
          label={t("profile.signOut")}
          busy={leaving.isPending}
          onPress={() => (unsent ? setAsking("signOut") : leaving.mutate())}
        />
        <Button kind="danger" label={t("profile.delete")} onPress={() => setAsking("delete")} />
      </BelowTheFold>
      {asking === "name" && <NameSheet title={t("profile.displayName")} initial={user.displayName} onClose={onClose} />}
      {asking === "signOut" && (
        <ConfirmSheet
          title={t("profile.signOut")}
          text={t("profile.unsentText", { count: unsent })}
          confirm={t("profile.signOut")}
          onConfirm={signOut}
          onClose={onClose}
        />
      )}
      {asking === "delete" && <DeleteAccountSheet onClose={onClose} />}
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useLocale();
  const { user, expired } = useSession();
  const address = user?.email ?? user?.phone;
  return (
    <Screen>
      <Header
        title={t("profile.title")}
        subtitle={address ? leftToRight(address) : (user?.displayName ?? t("profile.guest"))}
      />
      {user ? (
        <Account user={user} />
      ) : (
        <>
          {expired ? <ExpiredNotice /> : <SignInPrompt icon="profile" text={t("signIn.about")} />}
          <SampleEntry />
          <Preferences />
          <AboutGame />
        </>
      )}
    </Screen>
  );
}
