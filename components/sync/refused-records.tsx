import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import { discardRefused, retryRefused, useSynced, type Refused } from "@/lib/sync/engine";
import { nameOfRecord } from "@/lib/sync/lists";
import type { Collection } from "@/shared/contracts/sync";
import { groupBy } from "@/shared/lists";
import { EARLIEST_WATCH_DATE, listNameOf } from "@/shared/rules/diary";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ConfirmSheet } from "../ui/sheet";
import { Text } from "../ui/text";

const SHOWN = 3;

/** All that a full collection turned away is one question. */
const questionOf = ({ collection, record, code }: Refused): string => (code === "too_large" ? collection : record.id);

function RefusedCard({ refused }: { refused: [Refused, ...Refused[]] }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const { premium } = usePremium();
  const [discarding, setDiscarding] = useState(false);
  const [{ collection, record, code }] = refused;
  const heading = refused.length > 1 ? t("sync.notSynced") : t("sync.refused", { name: nameOfRecord(record) });

  function reason(): string {
    if ("name" in record && !listNameOf(record.name)) return t("lists.blankName");
    if ("watchedOn" in record && record.watchedOn < EARLIEST_WATCH_DATE) return t("diary.badYear");
    return t(`errors.${code}`);
  }

  function mending(): { label: string; onPress(): void } {
    const { id } = record;
    const label = t("common.edit");
    const retry = { label: t("common.retry"), onPress: () => retryRefused(collection) };
    if (code === "premium_required" && !premium)
      return { label: t("premium.see"), onPress: () => go.navigate("Paywall") };
    if (code !== "invalid") return retry;
    if ("watchedOn" in record)
      return { label, onPress: () => go.push("DiaryEntry", { titleId: record.title.id, entryId: id }) };
    if (collection === "watchlists") return { label, onPress: () => go.navigate("Watchlist", { id }) };
    return collection === "tierlists" ? { label, onPress: () => go.navigate("TierList", { id }) } : retry;
  }

  return (
    <Card className="gap-2">
      <Text role="alert" variant="strong">
        {heading}
      </Text>
      <Text variant="caption" tone="quiet">
        {reason()}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button kind="secondary" className="shrink grow" {...mending()} />
        <Button kind="plain" className="grow" label={t("diary.discard")} onPress={() => setDiscarding(true)} />
      </View>
      {discarding && (
        <ConfirmSheet
          title={heading}
          text={t("sync.discardText")}
          confirm={t("diary.discard")}
          onConfirm={async () => discardRefused(collection, refused)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

export function RefusedRecords({ about }: { about: Collection[] }): ReactElement[] {
  const all = useSynced((synced) => synced.refused);
  const questions = groupBy(
    all.filter(({ collection }) => about.includes(collection)),
    questionOf,
  );
  return [...questions].slice(0, SHOWN).map(([key, refused]) => <RefusedCard key={key} refused={refused} />);
}
