import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polyline } from "react-native-svg";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import type { FilmRun } from "@/shared/contracts/runs";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

const WIDTH = 320;
const HEIGHT = 150;
const DOT = 3;
/** A re-release years later would squeeze the first run into a corner. The table still lists it. */
const MOST_WEEKS = 26;
const TONES = ["accent", "note"] as const;

/** Weekend grosses by week of release, for one film or two. */
export function RunCurve({ runs }: { runs: FilmRun[] }): ReactElement {
  const { t, format, mirrored } = useLocale();
  const palette = usePalette();
  const firstWeek = Math.min(...runs.flatMap(({ weeks }) => weeks[0]?.weekNo ?? []));
  const drawn = runs.map(({ title, weeks }, at) => ({
    title,
    tone: TONES[at] ?? "note",
    weeks: weeks.filter(({ weekNo }) => weekNo < firstWeek + MOST_WEEKS),
  }));
  const all = drawn.flatMap(({ weeks }) => weeks);
  const lastWeek = Math.max(firstWeek + 1, ...all.map(({ weekNo }) => weekNo));
  const peak = Math.max(1, ...all.map(({ weekendGross }) => weekendGross));
  const pointOf = ({ weekNo, weekendGross }: FilmRun["weeks"][number]): { cx: number; cy: number } => {
    const along = (weekNo - firstWeek) / (lastWeek - firstWeek);
    return {
      cx: DOT + (WIDTH - 2 * DOT) * (mirrored ? 1 - along : along),
      cy: DOT + (HEIGHT - 2 * DOT) * (1 - weekendGross / peak),
    };
  };

  return (
    <Card className="gap-2">
      <Text variant="caption" tone="quiet" figures>
        {format.usdShort(peak)}
      </Text>
      <View accessible role="img" aria-label={t("run.curve")} style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {[DOT, HEIGHT / 2, HEIGHT - DOT].map((y) => (
            <Line key={y} x2={WIDTH} y1={y} y2={y} stroke={palette.line} />
          ))}
          {drawn.map(({ title, tone, weeks }) => (
            <G key={title.id} fill={palette[tone]}>
              <Polyline
                points={weeks
                  .map(pointOf)
                  .map(({ cx, cy }) => `${cx},${cy}`)
                  .join(" ")}
                fill="none"
                stroke={palette[tone]}
                strokeWidth={2}
              />
              {weeks.map((week) => (
                <Circle key={week.weekNo} r={DOT} {...pointOf(week)} />
              ))}
            </G>
          ))}
        </Svg>
      </View>
      <View className="flex-row justify-between">
        {[firstWeek, lastWeek].map((number) => (
          <Text key={number} variant="caption" tone="quiet">
            {t("run.week", { number })}
          </Text>
        ))}
      </View>
    </Card>
  );
}
