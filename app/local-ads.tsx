import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import type { Ads } from "@/services/ads";

function Banner(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  return (
    <View testID="ad" className="flex-row items-center justify-between bg-raised pe-2 ps-4">
      <Text variant="caption" tone="quiet" className="shrink">
        {t("ads.label")}
      </Text>
      <Button kind="plain" label={t("ads.remove")} onPress={() => go.navigate("Paywall")} />
    </View>
  );
}

/** With no ad vendor, the slot holds a placeholder. */
export const localAds: Ads = { Banner };
