import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { useAction, useRead, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePushPermission } from "@/hooks/use-push";
import { api } from "@/lib/api/client";
import { setAnswer } from "@/lib/api/queries";
import type { NotificationKind } from "@/shared/contracts/notifications";
import { CardList } from "../ui/card";
import { SwitchRow } from "../ui/row";
import { Loaded, Notice } from "../ui/states";

export function NotificationToggles(): ReactElement {
  const { t } = useLocale();
  const { permission, request } = usePushPermission();
  const organiser = useUser()?.organiser;
  const saving = useAction(async (enabled: Partial<Record<NotificationKind, boolean>>) =>
    setAnswer(
      "GET /notifications/preferences",
      {},
      await api("PATCH /notifications/preferences", { body: { enabled } }),
    ),
  );
  return (
    <>
      {permission === "denied" && (
        <Notice
          icon="muted"
          text={t("profile.notificationsOff")}
          action={{ label: t("profile.enableInSettings"), onPress: () => void openSettings() }}
        />
      )}
      {permission === "undetermined" && (
        <Notice
          icon="bell"
          text={t("profile.notificationsOff")}
          action={{ label: t("profile.allow"), onPress: request }}
        />
      )}
      <Loaded query={useRead("GET /notifications/preferences", {})} rows={1}>
        {({ enabled }) => (
          <CardList>
            {(
              Object.entries({ ...enabled, ...(saving.isPending && saving.variables) }) as [NotificationKind, boolean][]
            )
              .filter(([kind]) => organiser || kind !== "overdue")
              .map(([kind, on]) => (
                <SwitchRow
                  key={kind}
                  title={t(`profile.notify.${kind}`)}
                  value={on}
                  onChange={(value) => saving.mutate({ [kind]: value })}
                />
              ))}
          </CardList>
        )}
      </Loaded>
    </>
  );
}
