import type { ReactElement } from "react";
import { View } from "react-native";
import { useOnline } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { resolveOrphans, syncNow, useSynced } from "@/lib/sync/engine";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/states";
import { Text } from "../ui/text";

/** Synced, waiting or failed, in one line. */
export function SyncState(): ReactElement {
  const { t } = useLocale();
  const { unsent, failed } = useSynced();
  return (
    <View role="status" className="flex-row items-center gap-2">
      <Icon
        name={failed ? "syncFailed" : unsent ? "syncWaiting" : "synced"}
        tone={failed ? "down" : unsent ? "accent" : "up"}
        size={16}
      />
      <Text variant="caption" tone="quiet" className="shrink">
        {failed ? t("sync.failed") : unsent ? t("sync.waiting", { count: unsent }) : t("sync.synced")}
      </Text>
    </View>
  );
}

/** Only what needs attention. An edit that is merely on its way shows nothing, so the page does not jump. */
export function SyncProblems(): ReactElement {
  const { t } = useLocale();
  const { unsent, failed, orphans } = useSynced();
  const online = useOnline();
  return (
    <>
      {failed && (
        <Notice
          icon="syncFailed"
          tone="down"
          text={t("sync.failedText")}
          action={{ label: t("common.retry"), onPress: () => void syncNow() }}
        />
      )}
      {!online && unsent > 0 && <Notice icon="syncWaiting" tone="accent" text={t("sync.waiting", { count: unsent })} />}
      {orphans > 0 && (
        <Card className="gap-2">
          <Text variant="caption">{t("sync.orphans", { count: orphans })}</Text>
          <Button kind="secondary" label={t("sync.keepCopies")} onPress={() => resolveOrphans(true)} />
          <Button kind="plain" label={t("sync.discard")} onPress={() => resolveOrphans(false)} />
        </Card>
      )}
    </>
  );
}
