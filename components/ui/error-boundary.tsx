import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { ScrollView } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { queryClient } from "@/lib/api/queries";
import { dropSavedAnswers } from "@/lib/device/offline-cache";
import { Button } from "./button";
import { EmptyState } from "./states";

type Navigation = { canGoBack(): boolean; goBack(): void };
type WaysBack = { onRetry?(): void; navigation?: Navigation };

function Broken({ onRetry, navigation }: WaysBack): ReactElement {
  const { t } = useLocale();
  function retry(): void {
    void queryClient.resetQueries();
    onRetry?.();
  }
  return (
    <ScrollView
      role="alert"
      className="flex-1 bg-page"
      contentContainerClassName="grow items-center justify-center p-4"
    >
      <EmptyState
        icon="alert"
        title={t("broken.title")}
        text={t("broken.text")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
      {navigation?.canGoBack() && <Button kind="plain" label={t("common.back")} onPress={() => navigation.goBack()} />}
    </ScrollView>
  );
}

/**
 * Shows a way back where drawing fails. The likeliest cause is a saved answer, so those are dropped.
 * The user's records and drafts are stored apart, and stay.
 */
export function Guarded({ children, onRetry, navigation }: WaysBack & { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary
      onError={dropSavedAnswers}
      onReset={onRetry}
      fallbackRender={({ resetErrorBoundary }) => <Broken onRetry={resetErrorBoundary} navigation={navigation} />}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`. */
export function guardedScreen({
  children,
  navigation,
}: {
  children: ReactElement;
  navigation: Navigation;
}): ReactElement {
  return <Guarded navigation={navigation}>{children}</Guarded>;
}
