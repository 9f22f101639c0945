import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { FilmRun } from "@/shared/contracts/runs";
import { unique } from "@/shared/lists";
import { CardList } from "../ui/card";
import { Change } from "../ui/figures";
import { Text } from "../ui/text";

function Week({ week }: { week: FilmRun["weeks"][number] | undefined }): ReactElement {
  const { t, format } = useLocale();
  if (!week) return <View className="flex-1" />;
  const { weekendStart, weekendGross, changePct, rank, theaters, totalGross, final } = week;
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" figures>
          {format.usdShort(weekendGross)}
        </Text>
        {changePct !== null && <Change amount={changePct} size={format.percent(Math.abs(changePct) / 100)} />}
      </View>
      <Text variant="caption" tone="quiet">
        {dotted(format.date(weekendStart, "medium"), t("run.rank", { rank }), !final && t("run.estimate"))}
      </Text>
      <View className="flex-row flex-wrap gap-x-3">
        {theaters !== null && (
          <Text variant="caption" tone="quiet">
            {t("play.theaters", { count: theaters })}
          </Text>
        )}
        {totalGross !== null && (
          <Text variant="caption" tone="quiet">
            {t("run.total", { amount: format.usdShort(totalGross) })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A line for each week of release, with the films side by side. */
export function RunTable({ runs }: { runs: FilmRun[] }): ReactElement {
  const { t, format } = useLocale();
  const numbers = unique(runs.flatMap(({ weeks }) => weeks.map(({ weekNo }) => weekNo))).sort((a, b) => a - b);
  return (
    <CardList>
      {runs.length > 1 && (
        <View className="flex-row gap-3 py-2.5 ps-10">
          {runs.map(({ title }, at) => (
            <Text key={title.id} variant="label" tone={at ? "note" : "accent"} className="flex-1">
              {title.name}
            </Text>
          ))}
        </View>
      )}
      {numbers.map((number) => (
        <View key={number} testID="run-week" className="flex-row gap-3 py-2.5">
          <Text variant="strong" tone="quiet" figures className="min-w-7" aria-label={t("run.week", { number })}>
            {format.number(number)}
          </Text>
          {runs.map(({ title, weeks }) => (
            <Week key={title.id} week={weeks.find(({ weekNo }) => weekNo === number)} />
          ))}
        </View>
      ))}
    </CardList>
  );
}
