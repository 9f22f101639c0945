import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { BackButton, Screen } from "./screen";
import { EmptyState, Waiting } from "./states";

/** For a page whose very heading has yet to arrive. */
export function WaitingScreen({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <View className="self-start pt-3">
        <BackButton />
      </View>
      <Waiting
        query={query}
        rows={5}
        missing={<EmptyState icon="search" title={t("title.missing")} text={t("title.missingText")} />}
      />
    </Screen>
  );
}
