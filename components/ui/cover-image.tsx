import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

export function CoverImage({ uri }: { uri: string }): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
    />
  );
}
