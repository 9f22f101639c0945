import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { OpenInApp } from "@/components/profile/open-in-app";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/states";
import { useUser } from "@/hooks/use-api";
import { useGameName } from "@/hooks/use-game-settings";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useInvite } from "@/lib/device/invite";
import { openPath } from "@/lib/device/navigation";

export function InviteScreen({ route }: StaticScreenProps<{ code: string }>): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const { code } = route.params;
  useEffect(() => void useInvite.setState({ code }), [code]);

  function play(): void {
    go.popToTop();
    openPath("/play");
  }

  const signIn = { label: t("signIn.title"), onPress: () => go.navigate("SignIn") };
  return (
    <Screen>
      <Header back title={useGameName()} />
      <EmptyState
        icon="invite"
        title={t("joining.invited")}
        text={t("joining.invitedText")}
        action={useUser() ? { label: t("joining.play"), onPress: play } : signIn}
      />
      <OpenInApp path={`/invite/${code}`} />
    </Screen>
  );
}
