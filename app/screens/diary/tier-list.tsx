import { useState, type ReactElement } from "react";
import { ListOptions } from "@/components/diary/list-options";
import { SyncProblems } from "@/components/sync/sync-state";
import { ChooseTitleSheet } from "@/components/titles/title-search";
import { Button, IconButton } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip-group";
import { Header, Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Loaded, Notice } from "@/components/ui/states";
import { MissingScreen } from "@/components/ui/waiting-screen";
import { useGestures } from "@/components/use-gestures";
import { useEdgeScroll } from "@/hooks/use-edge-scroll";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import { useLiveSync } from "@/hooks/use-synced";
import { addToTierList } from "@/lib/sync/lists";
import type { ScreenProps } from "@/lib/device/navigation";
import { changeRecord, useSynced } from "@/lib/sync/engine";
import type { TitleRef } from "@/shared/contracts/common";
import { placeItem, tierOf, TIERS, type Tier } from "@/shared/rules/tiers";

export function TierListScreen({ route: { params }, navigation }: ScreenProps<"TierList">): ReactElement {
  const { t } = useLocale();
  const { premium, gate } = usePremium();
  const gestures = useGestures();
  const scrolling = useEdgeScroll();
  const list = useSynced((synced) => synced.tierlists.get(params.id));
  const [sheet, setSheet] = useState<"add" | TitleRef | null>(null);
  useLiveSync("tierlists");
  if (!list) return <MissingScreen />;

  const close = (): void => setSheet(null);
  const move = (item: TitleRef, tier: Tier | null, index?: number): void =>
    changeRecord("tierlists", list, { tiers: placeItem(list.tiers, item, tier, index) });
  const held = sheet === "add" ? null : sheet;
  const heldIn = held && tierOf(list.tiers, held.id);
  const heldAt = heldIn ? list.tiers[heldIn].findIndex(({ id }) => id === held.id) : 0;

  return (
    <Screen {...scrolling.screen}>
      <Header
        back
        title={list.name}
        subtitle={premium ? t("tiers.hint") : undefined}
        actions={<IconButton icon="add" label={t("lists.add")} onPress={() => gate(() => setSheet("add"))} />}
      />
      {!premium && (
        <Notice
          icon="lock"
          tone="accent"
          text={t("tiers.readOnly")}
          action={{ label: t("premium.see"), onPress: () => navigation.navigate("Paywall") }}
        />
      )}
      <SyncProblems about={["tierlists"]} />
      <Loaded query={gestures} rows={6}>
        {({ TierBoard }) => (
          <TierBoard
            tiers={list.tiers}
            editable={premium}
            scrolling={scrolling}
            onMove={move}
            onTap={(item) => (premium ? setSheet(item) : navigation.push("Title", { id: item.id }))}
          />
        )}
      </Loaded>
      {premium && (
        <ListOptions
          name={list.name}
          onName={(name) => changeRecord("tierlists", list, { name })}
          onDelete={() => {
            changeRecord("tierlists", list, { deleted: true });
            navigation.goBack();
          }}
        />
      )}
      {sheet === "add" && (
        <ChooseTitleSheet
          title={t("lists.add")}
          kinds={[list.kind]}
          onChoose={(title) => addToTierList(list, title)}
          onClose={close}
        />
      )}
      {held && heldIn && (
        <Sheet title={held.name} onClose={close}>
          <ChipGroup
            values={TIERS}
            labelOf={(tier) => (tier === "unranked" ? t("tiers.unranked") : tier)}
            isSelected={(tier) => tier === heldIn}
            onPress={(tier) => move(held, tier)}
          />
          <Button
            kind="secondary"
            label={t("tiers.earlier")}
            disabled={heldAt === 0}
            onPress={() => move(held, heldIn, heldAt - 1)}
          />
          <Button
            kind="secondary"
            label={t("tiers.later")}
            disabled={heldAt === list.tiers[heldIn].length - 1}
            onPress={() => move(held, heldIn, heldAt + 1)}
          />
          <Button kind="danger" label={t("leagues.remove")} onPress={() => move(held, null)} />
        </Sheet>
      )}
    </Screen>
  );
}
