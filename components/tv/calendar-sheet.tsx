import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useAction, useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import { SERVER_URL } from "@/lib/api/server-url";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Failure, ErrorText } from "../ui/field";
import { Sheet } from "../ui/sheet";
import { Loaded } from "../ui/states";
import { Text } from "../ui/text";

export function CalendarSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  const change = useAction(
    (call: "POST /calendar" | "DELETE /calendar") => api(call, {}).then(() => refresh("GET /calendar")),
    { showsOwnError: true },
  );
  const copy = useAction((address: string) => setStringAsync(address), { showsOwnError: true });
  const subscribe = useAction((address: string) => openURL(address.replace(/^https?/, "webcal")), {
    showsOwnError: true,
  });
  return (
    <Sheet title={t("calendar.title")} onClose={onClose}>
      <Text tone="quiet">{t("calendar.about")}</Text>
      <Loaded query={useRead("GET /calendar", {}, { saved: false })} rows={1}>
        {({ path }) =>
          path ? (
            <>
              <Card>
                <Text variant="caption" selectable testID="calendar-address">
                  {SERVER_URL + path}
                </Text>
              </Card>
              <Button label={t("calendar.subscribe")} onPress={() => subscribe.mutate(SERVER_URL + path)} />
              {subscribe.error && <ErrorText>{t("calendar.noApp")}</ErrorText>}
              <Button
                kind="secondary"
                label={t(copy.variables === SERVER_URL + path ? "common.copied" : "calendar.copy")}
                onPress={() => copy.mutate(SERVER_URL + path)}
              />
              <Button
                kind="danger"
                label={t("calendar.revoke")}
                busy={change.isPending}
                onPress={() => change.mutate("DELETE /calendar")}
              />
            </>
          ) : (
            <Button
              label={t("calendar.create")}
              busy={change.isPending}
              onPress={() => change.mutate("POST /calendar")}
            />
          )
        }
      </Loaded>
      <Failure error={change.error} />
    </Sheet>
  );
}
