import { useState, type ReactElement } from "react";
import { TheaterMap } from "@/components/theaters/theater-map";
import { IconButton } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Rail } from "@/components/ui/rail";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { EmptyState, Loaded, Notice } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useAction, useRead } from "@/hooks/use-api";
import { useCountries } from "@/hooks/use-countries";
import { useDebounced } from "@/hooks/use-debounced";
import { useLocale } from "@/hooks/use-locale";
import { useLocation } from "@/hooks/use-location";
import { openDirections } from "@/lib/device/outside-links";
import { dotted } from "@/lib/i18n/phrases";
import type { Place } from "@/shared/contracts/browsing";

const DEBOUNCE_MS = 500;

const spelledOut = ({ name, state, country }: Place): string => [name, state, country].filter(Boolean).join(", ");

export function TheatersScreen(): ReactElement {
  const { t, format } = useLocale();
  const { nameOf } = useCountries();
  const { point, unavailable } = useLocation();
  const [typed, setTyped] = useState("");
  const city = useDebounced(typed.trim(), DEBOUNCE_MS);
  const where = city ? { city } : point;
  const query = useRead("GET /theaters", { query: where }, { enabled: where !== undefined, saved: false });
  const directions = useAction(openDirections);
  const labelOf = ({ name, state, country }: Place): string =>
    dotted(name, state !== name && state, country && nameOf(country));
  return (
    <Screen>
      <Header back title={t("theaters.title")} />
      <Field
        label={t("theaters.city")}
        placeholder={t("theaters.cityHint")}
        inputMode="search"
        autoCapitalize="words"
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
      />
      {where ? (
        <Loaded
          query={query}
          missing={<EmptyState icon="pin" title={t("theaters.noCity")} text={t("theaters.noCityText")} />}
        >
          {({ centre, city: place, namesakes, theaters }) => (
            <>
              <SectionHeader title={place ? labelOf(place) : t("theaters.nearYou")} />
              {namesakes.length > 0 && (
                <Rail items={namesakes} keyOf={labelOf} label={t("theaters.namesakes")}>
                  {(other) => <Chip icon="pin" label={labelOf(other)} onPress={() => setTyped(spelledOut(other))} />}
                </Rail>
              )}
              {theaters.length === 0 && (
                <EmptyState icon="pin" title={t("theaters.none")} text={t("theaters.noneText")} />
              )}
              {theaters.length > 0 && (
                <>
                  <TheaterMap centre={centre} theaters={theaters} />
                  <CardList>
                    {theaters.map((theater, at) => (
                      <Row
                        key={theater.id}
                        title={theater.name}
                        detail={dotted(
                          t("theaters.distance", { km: Math.round(theater.distanceKm * 10) / 10 }),
                          theater.address,
                        )}
                        start={
                          <Text variant="strong" tone="quiet" figures className="min-w-5">
                            {format.number(at + 1)}
                          </Text>
                        }
                        end={
                          <IconButton
                            icon="directions"
                            label={t("theaters.directions", { name: theater.name })}
                            onPress={() => directions.mutate(theater)}
                          />
                        }
                      />
                    ))}
                  </CardList>
                </>
              )}
            </>
          )}
        </Loaded>
      ) : (
        <Notice icon="pin" text={t(unavailable ? "theaters.noLocation" : "theaters.locating")} />
      )}
    </Screen>
  );
}
