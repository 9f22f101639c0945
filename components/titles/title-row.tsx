import type { ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { TitleRef } from "@/shared/contracts/common";
import { Poster } from "../ui/picture";
import { Row } from "../ui/row";

export function TitleRow({
  title,
  more,
  withPoster = true,
  onPress,
}: {
  title: TitleRef;
  more?: string;
  withPoster?: boolean;
  onPress?(): void;
}): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const detail = dotted(t(`title.kind.${title.kind}`), title.year && format.plain(title.year), more);
  return (
    <Row
      title={title.name}
      detail={detail}
      start={withPoster && <Poster title={title} width={38} />}
      onPress={onPress ?? (() => go.push("Title", { id: title.id }))}
    />
  );
}
