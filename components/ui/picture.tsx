import type { ReactElement } from "react";
import { PixelRatio, View } from "react-native";
import { PLACEHOLDER_COLORS } from "@/constants/theme";
import { SERVER_URL } from "@/lib/api/server-url";
import type { TitleRef } from "@/shared/contracts/common";
import { imageWidthFor } from "@/shared/rules/images";
import { cn } from "./cn";
import { CoverImage } from "./cover-image";
import { Text } from "./text";

const MIN_LETTERED_WIDTH = 70;

/** The size at which a name's longest word fits on one line. A heavy capital is under 0.8 of its size wide. */
function fittingSize(name: string, posterWidth: number): number {
  const longest = Math.max(...name.split(/[\s\u2e80-\uffff-]/).map((word) => word.length));
  return Math.max(5, Math.min(13, Math.floor((posterWidth - 12) / (0.78 * longest))));
}

export function placeholderColor(id: number): string {
  return PLACEHOLDER_COLORS[id % PLACEHOLDER_COLORS.length] as string;
}

/** Fills its parent. What lies beneath shows while it loads, and if it never does. */
export function Picture({ path, width }: { path: string | null; width: number }): ReactElement | null {
  if (!path) return null;
  const uri = `${SERVER_URL}${path}?w=${imageWidthFor(PixelRatio.getPixelSizeForLayoutSize(width))}`;
  return <CoverImage uri={uri} />;
}

export function Poster({
  title,
  width,
}: {
  title: Pick<TitleRef, "id" | "name" | "posterPath">;
  width: number;
}): ReactElement {
  const lettered = width >= MIN_LETTERED_WIDTH;
  return (
    <View
      aria-hidden
      className={cn("overflow-hidden", lettered ? "justify-end rounded-xl p-1.5" : "justify-center rounded-thumb")}
      style={{ width, height: width * 1.5, backgroundColor: placeholderColor(title.id) }}
    >
      <View className="absolute -end-1/4 top-[12%] aspect-square w-3/4 rounded-full bg-white/15" />
      <Text
        variant={lettered ? "label" : "heading"}
        align={lettered ? "start" : "center"}
        numberOfLines={4}
        maxFontSizeMultiplier={1}
        className="font-extrabold uppercase text-white"
        size={lettered ? fittingSize(title.name, width) : undefined}
      >
        {lettered ? title.name : [...title.name.replace(/^the /i, "")][0]}
      </Text>
      <Picture path={title.posterPath} width={width} />
    </View>
  );
}
