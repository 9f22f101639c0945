import { useState, type ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import { useDebounced } from "@/hooks/use-debounced";
import { useLocale } from "@/hooks/use-locale";
import { genreName } from "@/lib/i18n/genres";
import { dotted } from "@/lib/i18n/phrases";
import type { Comp, Forecast, PastOpening } from "@/shared/contracts/forecast";
import type { TitleRef } from "@/shared/contracts/common";
import { CardList } from "../ui/card";
import { Field } from "../ui/field";
import { Poster } from "../ui/picture";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { Loaded } from "../ui/states";
import { Text } from "../ui/text";

function OpeningRow({ opening, reason }: { opening: PastOpening; reason?: string }): ReactElement {
  const { t, format } = useLocale();
  const { title, weekendStart, theaters, grossUsd } = opening;
  return (
    <Row
      title={title.name}
      detail={dotted(format.date(weekendStart, "medium"), theaters && t("play.theaters", { count: theaters }))}
      start={<Poster title={title} width={36} />}
      end={
        <Text variant="strong" figures>
          {format.usdShort(grossUsd)}
        </Text>
      }
    >
      {reason ? (
        <Text variant="caption" tone="note">
          {reason}
        </Text>
      ) : null}
    </Row>
  );
}

function FoundOpenings({ q, before }: { q: string; before: string }): ReactElement {
  const { t } = useLocale();
  return (
    <Loaded query={useRead("GET /openings", { query: { q, before } }, { saved: false, keepPrevious: true })} rows={1}>
      {({ openings }) =>
        openings.length ? (
          <CardList>
            {openings.map((opening) => (
              <OpeningRow key={opening.title.id} opening={opening} />
            ))}
          </CardList>
        ) : (
          <Text tone="quiet">{t("comps.nothingFound")}</Text>
        )
      }
    </Loaded>
  );
}

type Props = { weekend: string; film: TitleRef; forecast: Forecast | undefined; onClose(): void };

export function CompsSheet({ weekend, film, forecast, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState("");
  const sought = useDebounced(typed.trim(), 300);
  const reasonFor = (comp: Comp): string =>
    comp.sameSeries
      ? t("comps.sameSeries")
      : dotted(
          ...comp.sharedGenres.slice(0, 2).map((genre) => genreName(t, genre)),
          comp.similarSize ? t("comps.similarSize") : comp.similarTheaters && t("comps.similarTheaters"),
          comp.sameTimeOfYear && t("comps.sameTimeOfYear"),
        );
  return (
    <Sheet tall title={t("comps.title", { film: film.name })} onClose={onClose}>
      <Field
        label={t("comps.find")}
        placeholder={t("search.byName")}
        value={typed}
        onChangeText={setTyped}
        maxLength={200}
        returnKeyType="search"
      />
      {sought ? (
        <FoundOpenings q={sought} before={weekend} />
      ) : forecast?.comps.length ? (
        <CardList>
          {forecast.comps.map((comp) => (
            <OpeningRow key={comp.title.id} opening={comp} reason={reasonFor(comp)} />
          ))}
        </CardList>
      ) : (
        forecast && <Text tone="quiet">{t("comps.none")}</Text>
      )}
    </Sheet>
  );
}
