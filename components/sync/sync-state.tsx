import type { ReactElement } from "react";
import { View } from "react-native";
import { useOnline } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { ApiError } from "@/lib/api/http";
import { COLLECTIONS } from "@/lib/sync/account-records";
import { syncNow, useSynced } from "@/lib/sync/engine";
import type { Collection } from "@/shared/contracts/sync";
import { Icon } from "../ui/icon";
import { Notice, Waiting } from "../ui/states";
import { Text } from "../ui/text";
import { Conflicts } from "./conflicts";
import { RefusedRecords } from "./refused-records";

const LOOKS = {
  failed: { name: "syncFailed", tone: "down" },
  notSynced: { name: "syncFailed", tone: "down" },
  waiting: { name: "syncWaiting", tone: "accent" },
  loading: { name: "syncWaiting", tone: "quiet" },
  offline: { name: "offline", tone: "quiet" },
  synced: { name: "synced", tone: "up" },
} as const;

function useSyncState(): { state: keyof typeof LOOKS; count: number } {
  const { unsent: count, refused, failed, unloaded } = useSynced();
  const online = useOnline();
  if (failed) return { state: "failed", count };
  if (refused.length) return { state: "notSynced", count };
  if (count) return { state: "waiting", count };
  if (!online) return { state: "offline", count };
  return { state: unloaded.length ? "loading" : "synced", count };
}

/** In one line. */
export function SyncState(): ReactElement {
  const { t } = useLocale();
  const { state, count } = useSyncState();
  return (
    <View role="status" className="flex-row items-center gap-2">
      <Icon {...LOOKS[state]} size={16} />
      <Text variant="caption" tone="quiet" className="shrink">
        {t(`sync.${state}`, { count })}
      </Text>
    </View>
  );
}

/** For an empty state, which is true only once the collection has been pulled. */
export function OncePulled({ of, children }: { of: Collection; children: ReactElement }): ReactElement | null {
  const { unloaded, failed } = useSynced();
  const online = useOnline();
  if (!unloaded.includes(of)) return children;
  // `SyncProblems` says so, and offers to retry.
  if (failed) return null;
  return <Waiting query={{ error: online ? null : new ApiError("offline"), isFetching: false, refetch: syncNow }} />;
}

/** Only what needs attention. An edit that is merely on its way shows nothing, so the page does not jump. */
export function SyncProblems({ about = COLLECTIONS }: { about?: Collection[] }): ReactElement {
  const { t } = useLocale();
  const { unsent, refused, failed } = useSynced();
  const waiting = useOnline() ? 0 : unsent - refused.length;
  return (
    <>
      {failed && (
        <Notice
          icon="syncFailed"
          tone="down"
          text={t(unsent ? "sync.failedText" : "sync.pullFailed")}
          action={{ label: t("common.retry"), onPress: () => void syncNow() }}
        />
      )}
      {waiting > 0 && <Notice icon="syncWaiting" tone="accent" text={t("sync.waiting", { count: waiting })} />}
      <RefusedRecords about={about} />
      <Conflicts about={about} />
    </>
  );
}
