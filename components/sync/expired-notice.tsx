import type { ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { signOut } from "@/lib/api/account";
import { useSession } from "@/lib/device/session";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

/** For a form that keeps what was typed while the user signs in again. */
export function ExpiredNotice(): ReactElement | null {
  const { t } = useLocale();
  const go = useGo();
  if (!useSession(({ expired }) => expired)) return null;
  return (
    <Card className="gap-2">
      <Text role="alert" variant="caption">
        {t("signIn.expired")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button kind="secondary" className="grow" label={t("signIn.title")} onPress={() => go.navigate("SignIn")} />
        <Button kind="plain" className="grow" label={t("profile.signOut")} onPress={() => void signOut()} />
      </View>
    </Card>
  );
}
