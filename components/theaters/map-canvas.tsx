import Constants from "expo-constants";
import { useMemo, type ReactElement } from "react";
import { Image, Platform, StyleSheet } from "react-native";
import MapView, { Circle, Marker, Polygon, UrlTile, type LatLng } from "react-native-maps";
import seaTile from "@/assets/sea-tile.png";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import { landAround } from "./outline-map";
import type { Point } from "@/shared/contracts/browsing";
import { DrawnMap, RING, type MapProps } from "./drawn-map";

const KM_PER_DEGREE = 111;
const LAND_RADIUS_KM = 500;

const coordinate = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

/** Pans and zooms. The platform's own streets are left out, since fetching them would tell it where the user is. */
function NativeMap({ centre, pinned, ringKm }: MapProps): ReactElement {
  const { format } = useLocale();
  const palette = usePalette();
  const land = useMemo(() => landAround(centre, LAND_RADIUS_KM), [centre]);
  const span = (2 * ringKm) / RING / KM_PER_DEGREE;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === "android" ? "none" : "standard"}
      initialRegion={{ ...coordinate(centre), latitudeDelta: span, longitudeDelta: span }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {Platform.OS === "ios" && <UrlTile urlTemplate={Image.resolveAssetSource(seaTile).uri} shouldReplaceMapContent />}
      {land.map((outline, at) => (
        <Polygon key={at} coordinates={outline.map(coordinate)} fillColor={palette.card} strokeColor={palette.line} />
      ))}
      <Circle center={coordinate(centre)} radius={ringKm * 1000} strokeColor={palette.quiet} zIndex={1} />
      <Marker coordinate={coordinate(centre)} pinColor={palette.note} />
      {pinned.map((theater, at) => (
        <Marker
          key={theater.id}
          coordinate={coordinate(theater)}
          pinColor={palette.accent}
          title={format.number(at + 1)}
          description={theater.name}
          titleVisibility="visible"
        />
      ))}
    </MapView>
  );
}

/** Android's map view needs a Google key even to draw nothing of Google's. */
export const MapCanvas = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasMapsKey ? NativeMap : DrawnMap;
