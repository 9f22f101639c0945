import type { ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { genreName } from "@/lib/i18n/genres";
import { dotted } from "@/lib/i18n/phrases";
import type { Comp, Opener } from "@/shared/contracts/predictions";
import { CardList } from "../ui/card";
import { Poster } from "../ui/picture";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

export function CompsSheet({
  opener,
  comps,
  onClose,
}: {
  opener: Opener;
  comps: Comp[];
  onClose(): void;
}): ReactElement {
  const { t, format } = useLocale();
  return (
    <Sheet title={t("comps.title", { film: opener.name })} onClose={onClose}>
      <Text tone="quiet">{t("comps.about")}</Text>
      <CardList>
        {comps.map(({ title, weekendStart, theaters, grossUsd, sharedGenres, similarTheaters, sameTimeOfYear }) => (
          <Row
            key={title.id}
            title={title.name}
            detail={dotted(format.date(weekendStart, "medium"), theaters && t("play.theaters", { count: theaters }))}
            start={<Poster title={title} width={36} />}
            end={
              <Text variant="strong" figures>
                {format.usdShort(grossUsd)}
              </Text>
            }
          >
            <Text variant="caption" tone="note">
              {dotted(
                ...sharedGenres.map((genre) => genreName(t, genre)),
                similarTheaters && t("comps.similarTheaters"),
                sameTimeOfYear && t("comps.sameTimeOfYear"),
              )}
            </Text>
          </Row>
        ))}
      </CardList>
    </Sheet>
  );
}
