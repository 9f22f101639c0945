import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { BackButton, Screen } from "./screen";
import { EmptyState, Waiting } from "./states";

function Bare({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <View className="self-start pt-3">
        <BackButton />
      </View>
      {children}
    </Screen>
  );
}

function Missing(): ReactElement {
  const { t } = useLocale();
  return <EmptyState icon="search" title={t("title.missing")} text={t("title.missingText")} />;
}

export function MissingScreen(): ReactElement {
  return (
    <Bare>
      <Missing />
    </Bare>
  );
}

/** For a page whose very heading has yet to arrive. */
export function WaitingScreen({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <Bare>
      <Waiting query={query} rows={5} missing={<Missing />} />
    </Bare>
  );
}
