import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useAction, useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import { SERVER_URL } from "@/lib/api/server-url";
import { isAndroid, subscribeToCalendar } from "@/lib/device/calendar-app";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ErrorText, Failure } from "../ui/field";
import { Loaded } from "../ui/states";
import { Text } from "../ui/text";

const OWN_ERROR = { showsOwnError: true };

function Subscribing({ address }: { address: string }): ReactElement {
  const { t } = useLocale();
  const copy = useAction(() => setStringAsync(address), OWN_ERROR);
  const subscribe = useAction(() => subscribeToCalendar(address), OWN_ERROR);
  const download = useAction(() => openURL(address), OWN_ERROR);
  return (
    <>
      <Card>
        <Text variant="caption" selectable testID="calendar-address">
          {address}
        </Text>
      </Card>
      <Button label={t(isAndroid() ? "calendar.google" : "calendar.subscribe")} onPress={() => subscribe.mutate()} />
      {(subscribe.error ?? download.error) && <ErrorText>{t("calendar.noApp")}</ErrorText>}
      {isAndroid() && (
        <Text variant="caption" tone="quiet">
          {t("calendar.androidSteps")}
        </Text>
      )}
      <Button kind="secondary" label={t(copy.data ? "common.copied" : "calendar.copy")} onPress={() => copy.mutate()} />
      {isAndroid() && <Button kind="secondary" label={t("calendar.download")} onPress={() => download.mutate()} />}
    </>
  );
}

export function CalendarFeed(): ReactElement {
  const { t } = useLocale();
  const change = useAction(
    (call: "POST /calendar" | "DELETE /calendar") => api(call, {}).then(() => refresh("GET /calendar")),
    OWN_ERROR,
  );
  return (
    <>
      <Text tone="quiet">{t("calendar.about")}</Text>
      <Loaded query={useRead("GET /calendar", {}, { saved: false })} rows={1}>
        {({ path }) =>
          path ? (
            <>
              <Subscribing address={SERVER_URL + path} />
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
    </>
  );
}
