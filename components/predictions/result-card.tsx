import type { ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useRound } from "@/hooks/use-rounds";
import { useUser } from "@/hooks/use-api";
import { dotted } from "@/lib/i18n/phrases";
import { Card } from "../ui/card";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

/** The way to a weekend's result, for a player whose prediction is past its lock. */
export function ResultCard({ weekend }: { weekend: string }): ReactElement | null {
  const { t, format } = useLocale();
  const go = useGo();
  const { prediction, result } = useRound(weekend, useUser() !== null).data ?? {};
  if (!prediction || prediction.state === "draft") return null;
  const points = prediction.points ?? prediction.provisional?.points;
  const standing = result?.week && t("result.rankOf", { rank: result.week.rank, total: result.week.total });
  return (
    <Card className="py-0">
      <Row
        title={t(points === undefined ? "result.awaited" : result?.final ? "result.title" : "result.provisionalTitle")}
        detail={dotted(format.weekend(weekend), standing)}
        start={
          points !== undefined && (
            <Text variant="title" tone="accent" figures>
              {format.number(points)}
            </Text>
          )
        }
        onPress={() => go.push("Result", { weekend })}
      />
    </Card>
  );
}
