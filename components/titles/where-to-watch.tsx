import type { ReactElement } from "react";
import { View } from "react-native";
import { useAction } from "@/hooks/use-api";
import { useCountries } from "@/hooks/use-countries";
import { useLocale } from "@/hooks/use-locale";
import { usePreferences } from "@/hooks/use-preferences";
import { openOffer } from "@/lib/device/outside-links";
import type { Offer } from "@/shared/contracts/details";
import { Chip } from "../ui/chip";
import { Text } from "../ui/text";

export function WhereToWatch({ offers }: { offers: Offer[] }): ReactElement {
  const { t } = useLocale();
  const { region, services } = usePreferences();
  const country = useCountries().nameOf(region);
  const opening = useAction(openOffer);
  return (
    <>
      <Text tone="quiet">{t(offers.length ? "title.offersIn" : "title.noOffers", { country })}</Text>
      {(["stream", "rent", "buy"] as const).map((type) => {
        const ofType = offers.filter((offer) => offer.type === type);
        return (
          ofType.length > 0 && (
            <View key={type}>
              <Text variant="label">{t(`title.offer.${type}`)}</Text>
              <View className="flex-row flex-wrap gap-x-2">
                {ofType.map((offer, at) => (
                  <Chip
                    key={at}
                    label={offer.service}
                    icon={services.includes(offer.service) ? "check" : undefined}
                    onPress={() => opening.mutate(offer)}
                  />
                ))}
              </View>
            </View>
          )
        );
      })}
    </>
  );
}
