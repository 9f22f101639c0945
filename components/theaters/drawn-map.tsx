import { useMemo, type ReactElement } from "react";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import { drawAround } from "./outline-map";
import type { Point, Theater } from "@/shared/contracts/browsing";

const [WIDTH, HEIGHT] = [360, 240];
/** The ring's share of the distance from the centre to the top edge. */
export const RING = 0.85;

export type MapProps = { centre: Point; pinned: Theater[]; ringKm: number };

/** A still picture, for where there is no map view. */
export function DrawnMap({ centre, pinned, ringKm }: MapProps): ReactElement {
  const { format } = useLocale();
  const palette = usePalette();
  const drawing = useMemo(() => drawAround(centre, ringKm / RING, WIDTH, HEIGHT), [centre, ringKm]);
  return (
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
              <SvgText x={x} y={y + 4} fontSize={11} fontWeight="bold" textAnchor="middle" fill={palette["on-accent"]}>
                {format.number(at + 1)}
              </SvgText>
            </G>
          );
        })
        .reverse()}
    </Svg>
  );
}
