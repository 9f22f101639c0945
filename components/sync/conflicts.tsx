import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import { dotted } from "@/lib/i18n/phrases";
import { discardConflicts, keepCopies } from "@/lib/sync/conflicts";
import { useSynced } from "@/lib/sync/engine";
import { nameOfRecord } from "@/lib/sync/lists";
import type { Collection, Conflict } from "@/shared/contracts/sync";
import { groupBy } from "@/shared/lists";
import { TIERS } from "@/shared/rules/tiers";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ConfirmSheet } from "../ui/sheet";
import { Text } from "../ui/text";

const SHOWN = 3;

/** The titles of one deleted list are one question, and so are watched marks. */
function questionOf({ id, lost }: Conflict): string {
  if (lost.collection === "watchlist-items") return lost.record.listId;
  return lost.collection === "watched-episodes" ? lost.collection : id;
}

function contentOf({ lost }: Conflict): string[] {
  if (lost.collection === "diary") return [lost.record.note];
  if (lost.collection === "watchlist-items") return [lost.record.title.name];
  if (lost.collection === "tierlists") return TIERS.flatMap((tier) => lost.record.tiers[tier]).map(({ name }) => name);
  return [];
}

function ConflictCard({ conflicts }: { conflicts: [Conflict, ...Conflict[]] }): ReactElement {
  const { t } = useLocale();
  const { gate } = usePremium();
  const [discarding, setDiscarding] = useState(false);
  const [{ reason, lost }] = conflicts;
  const name = (lost.collection === "watchlist-items" && lost.listName) || nameOfRecord(lost.record);
  const content = dotted(...conflicts.flatMap(contentOf));
  const keep = (): void => keepCopies(conflicts);
  return (
    <Card className="gap-2">
      <Text role="alert" variant="strong">
        {t(`sync.${reason}`, { name })}
      </Text>
      <Text variant="caption" tone="quiet">
        {t("sync.setAside")}
      </Text>
      {content ? (
        <View className="rounded-control bg-raised p-3">
          <Text variant="caption" numberOfLines={6}>
            {content}
          </Text>
        </View>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          className="shrink grow"
          label={t("sync.keepCopies")}
          onPress={lost.collection === "tierlists" ? () => gate(keep) : keep}
        />
        <Button kind="plain" className="grow" label={t("diary.discard")} onPress={() => setDiscarding(true)} />
      </View>
      {discarding && (
        <ConfirmSheet
          title={name}
          text={t("sync.discardText")}
          confirm={t("diary.discard")}
          onConfirm={async () => discardConflicts(conflicts)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

/** A few at a time: answering one brings up the next. */
export function Conflicts({ about }: { about: Collection[] }): ReactElement[] {
  const all = [...useSynced((synced) => synced.conflicts).values()];
  const questions = groupBy(
    all.filter(({ lost }) => about.includes(lost.collection)),
    questionOf,
  );
  return [...questions]
    .sort(([a], [b]) => a.localeCompare(b))
    .slice(0, SHOWN)
    .map(([key, conflicts]) => <ConflictCard key={key} conflicts={conflicts} />);
}
