import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";
import { useOnDemand } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import type { Point, Theater } from "@/shared/contracts/browsing";
import { Text } from "../ui/text";

const [WIDTH, HEIGHT] = [360, 240];
const PINS = 10;
/** The ring's share of the distance from the centre to the top edge. */
const RING = 0.85;

/** The nearest cinemas around the centre, numbered as in the list, on bundled outlines. No tile service is asked. */
export function TheaterMap({ centre, theaters }: { centre: Point; theaters: Theater[] }): ReactElement {
  const { t, format } = useLocale();
  const palette = usePalette();
  const outlines = useOnDemand("outline map", () => import("@/lib/outline-map")).data;
  const pinned = theaters.slice(0, PINS);
  const ringKm = Math.max(0.5, Math.ceil((pinned.at(-1)?.distanceKm ?? 0) * 2) / 2);
  const drawing = useMemo(() => outlines?.drawAround(centre, ringKm / RING, WIDTH, HEIGHT), [outlines, centre, ringKm]);
  return (
    <View className="gap-1">
      <View
        role="img"
        aria-label={t("theaters.map")}
        className="aspect-[3/2] overflow-hidden rounded-card border border-line bg-raised"
      >
        {drawing && (
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            <Rect width={WIDTH} height={HEIGHT} fill={palette.note} opacity={0.2} />
            <Path d={drawing.land} fill={palette.card} stroke={palette.line} />
            {[1, 0.5].map((share) => (
              <Circle
                key={share}
                cx={WIDTH / 2}
                cy={HEIGHT / 2}
                r={(HEIGHT / 2) * RING * share}
                fill="none"
                stroke={palette.quiet}
                strokeDasharray="2 5"
              />
            ))}
            <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={6} fill={palette.note} />
            {pinned
              .map((theater, at) => {
                const [x, y] = drawing.place(theater);
                return (
                  <G key={theater.id}>
                    <Circle cx={x} cy={y} r={10} fill={palette.accent} stroke={palette.card} />
                    <SvgText
                      x={x}
                      y={y + 4}
                      fontSize={11}
                      fontWeight="bold"
                      textAnchor="middle"
                      fill={palette["on-accent"]}
                    >
                      {format.number(at + 1)}
                    </SvgText>
                  </G>
                );
              })
              .reverse()}
          </Svg>
        )}
      </View>
      <Text variant="caption" tone="quiet">
        {t("theaters.ring", { km: ringKm })}
      </Text>
    </View>
  );
}
