import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState, SignInPrompt, Waiting } from "@/components/ui/states";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useOnArrival } from "@/hooks/use-on-arrival";
import { rereadProfile } from "@/lib/api/account";
import { api } from "@/lib/api/client";
import { failureCode } from "@/lib/api/http";
import { useInvite } from "@/lib/device/invite";

function Claim({ linkKey }: { linkKey: string }): ReactElement {
  const { t } = useLocale();
  const claim = useOnArrival(async (key: string) => {
    await api("POST /me/organiser", { body: { key } });
    await rereadProfile();
  }, linkKey);
  if (failureCode(claim.error) === "forbidden")
    return <EmptyState icon="lock" title={t("joining.used")} text={t("joining.usedText")} />;
  return <Waiting query={claim} rows={1} />;
}

function Visit({ linkKey }: { linkKey: string }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  if (!user) return <SignInPrompt icon="office" text={t("joining.organiseText")} />;
  if (!user.organiser) return <Claim linkKey={linkKey} />;
  return (
    <EmptyState
      icon="office"
      title={t("joining.organiser")}
      text={t("joining.organiserText")}
      action={{ label: t("joining.openOffice"), onPress: () => go.replace("Office") }}
    />
  );
}

/** The link that a server prints while it has no organiser. */
export function OrganiseScreen({ route }: StaticScreenProps<{ key: string }>): ReactElement {
  const { t } = useLocale();
  const { key } = route.params;
  // The link also lets its visitor sign up where that needs an invite.
  useEffect(() => void useInvite.setState({ code: key }), [key]);
  return (
    <Screen>
      <Header back title={t("joining.organise")} />
      <Visit linkKey={key} />
    </Screen>
  );
}
