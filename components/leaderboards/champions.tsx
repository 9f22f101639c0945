import type { ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { LeaderboardEntry } from "@/shared/contracts/leaderboards";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";

export function Champions({ champions }: { champions: LeaderboardEntry[] }): ReactElement | null {
  const { t } = useLocale();
  if (!champions[0]) return null;
  return (
    <Card highlighted className="py-0" testID="champions">
      <Row
        title={dotted(...champions.map(({ displayName }) => displayName))}
        detail={dotted(
          t(champions.length > 1 ? "leagues.jointChampions" : "leagues.champion"),
          t("play.pickWorth", { points: champions[0].points }),
        )}
        start={<Icon name="trophy" tone="accent" size={26} />}
      />
    </Card>
  );
}
