import type { ReactElement } from "react";
import { View } from "react-native";
import { useOnDemand } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import type { Point, Theater } from "@/shared/contracts/browsing";
import { Text } from "../ui/text";

const PINS = 10;

/** The nearest cinemas around the centre, numbered as in the list, on bundled outlines. No tile service is asked. */
export function TheaterMap({ centre, theaters }: { centre: Point; theaters: Theater[] }): ReactElement {
  const { t } = useLocale();
  const MapCanvas = useOnDemand("map", () => import("./map-canvas")).data?.MapCanvas;
  const pinned = theaters.slice(0, PINS);
  const ringKm = Math.max(0.5, Math.ceil((pinned.at(-1)?.distanceKm ?? 0) * 2) / 2);
  return (
    <View className="gap-1">
      <View
        role="img"
        aria-label={t("theaters.map")}
        className="aspect-[3/2] overflow-hidden rounded-card border border-line bg-raised"
      >
        {MapCanvas && <MapCanvas key={`${centre.lat} ${centre.lng}`} centre={centre} pinned={pinned} ringKm={ringKm} />}
      </View>
      <Text variant="caption" tone="quiet">
        {t("theaters.ring", { km: ringKm })}
      </Text>
    </View>
  );
}
