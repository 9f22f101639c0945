import { useState, type ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import { dotted } from "@/lib/i18n/phrases";
import { useSynced } from "@/lib/sync/engine";
import { OncePulled } from "../sync/sync-state";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Row } from "../ui/row";
import { EmptyState } from "../ui/states";
import { NewTierListSheet } from "./new-tier-list";

export function TierLists(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const { gate } = usePremium();
  const lists = [...useSynced((synced) => synced.tierlists).values()].sort((a, b) =>
    b.updatedAt.localeCompare(a.updatedAt),
  );
  const [creating, setCreating] = useState(false);
  const open = (id: string): void => go.push("TierList", { id });
  return (
    <>
      {lists.length ? (
        <CardList>
          {lists.map(({ id, name, kind, tiers }) => (
            <Row
              key={id}
              title={name}
              detail={dotted(t(`title.kind.${kind}`), t("lists.titles", { count: Object.values(tiers).flat().length }))}
              onPress={() => open(id)}
            />
          ))}
        </CardList>
      ) : (
        <OncePulled of="tierlists">
          <EmptyState icon="table" title={t("tiers.empty")} text={t("tiers.about")} />
        </OncePulled>
      )}
      <Button label={t("tiers.new")} onPress={() => gate(() => setCreating(true))} />
      {creating && <NewTierListSheet onCreated={open} onClose={() => setCreating(false)} />}
    </>
  );
}
