import type { ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLargeText } from "@/hooks/use-large-text";
import type { TitleRef } from "@/shared/contracts/common";
import { Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

type Props = { title: Pick<TitleRef, "id" | "name" | "posterPath">; caption?: string; detail?: string };

export function PosterTile({ title, caption, detail }: Props): ReactElement {
  const go = useGo();
  return (
    <Press onPress={() => go.push("Title", { id: title.id })} className={useLargeText() ? "w-44" : "me-1 w-[104px]"}>
      <Poster title={title} width={104} />
      <Text variant="label" numberOfLines={3} className="mt-1.5">
        {title.name}
      </Text>
      {caption && (
        <Text variant="caption" tone="accent">
          {caption}
        </Text>
      )}
      {detail && (
        <Text variant="caption" tone="quiet">
          {detail}
        </Text>
      )}
    </Press>
  );
}
