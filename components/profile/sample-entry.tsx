import type { ReactElement } from "react";
import { useAction, useRead, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { beginSession } from "@/lib/api/account";
import { api } from "@/lib/api/client";
import { deviceTimeZone } from "@/lib/api/clock";
import { appLanguage } from "@/lib/i18n/language";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

/** Only a demo server has a sample player. */
export function SampleEntry(): ReactElement | null {
  const { t } = useLocale();
  const demo = useRead("GET /health", {}).data?.demo;
  const entering = useAction(async () =>
    beginSession(await api("POST /auth/sample", { body: { timeZone: deviceTimeZone(), language: appLanguage() } })),
  );
  if (useUser() || !demo) return null;
  return (
    <Card className="gap-2.5">
      <Text variant="caption" tone="quiet">
        {t("demo.about")}
      </Text>
      <Button kind="secondary" label={t("demo.enter")} busy={entering.isPending} onPress={() => entering.mutate()} />
    </Card>
  );
}
