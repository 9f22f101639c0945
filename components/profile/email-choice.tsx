import type { ReactElement } from "react";
import { View } from "react-native";
import { useAction, useRead, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import { setAnswer } from "@/lib/api/queries";
import { SERVER_URL } from "@/lib/api/server-url";
import { showToast } from "@/lib/device/toast";
import { leftToRight } from "@/lib/i18n/left-to-right";
import type { Answer } from "@/shared/contracts";
import { Button } from "../ui/button";
import { Card, CardList } from "../ui/card";
import { SwitchRow } from "../ui/row";
import { Text } from "../ui/text";

type EmailChoice = Partial<Answer<"GET /notifications/email">> & { about: string; choose(enabled: boolean): void };

function useEmailChoice(): EmailChoice {
  const { t } = useLocale();
  const email = useUser()?.email;
  const stored = useRead("GET /notifications/email", {}, { enabled: Boolean(email) }).data;
  const saving = useAction(async (enabled: boolean) => {
    const saved = await api("PUT /notifications/email", { body: { enabled, appUrl: SERVER_URL } });
    if (!stored?.asked) showToast({ text: t("email.change") });
    setAnswer("GET /notifications/email", {}, saved);
  });
  return {
    ...stored,
    ...(saving.isPending && { enabled: saving.variables }),
    about: t("email.about", { address: leftToRight(email ?? "") }),
    choose: saving.mutate,
  };
}

/** Mount it where a player has a saved prediction. It shows until they answer, and only if email could reach them. */
export function EmailOffer(): ReactElement | null {
  const { t } = useLocale();
  const { available, asked, about, choose } = useEmailChoice();
  if (!available || asked) return null;
  return (
    <Card className="gap-2">
      <Text variant="strong">{t("email.offer")}</Text>
      <Text variant="caption" tone="quiet">
        {about}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button kind="secondary" className="max-w-full" label={t("email.yes")} onPress={() => choose(true)} />
        <Button kind="plain" className="max-w-full" label={t("email.no")} onPress={() => choose(false)} />
      </View>
    </Card>
  );
}

export function EmailSwitch(): ReactElement | null {
  const { t } = useLocale();
  const { available, enabled = false, about, choose } = useEmailChoice();
  if (!available) return null;
  return (
    <CardList>
      <SwitchRow title={t("email.yes")} detail={about} value={enabled} onChange={choose} />
    </CardList>
  );
}
