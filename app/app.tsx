import type { InitialState } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DemoLabel } from "@/components/profile/demo-label";
import { ThemeScope } from "@/components/ui/theme-scope";
import { ToastHost } from "@/components/ui/toast";
import { i18n } from "@/lib/i18n/translator";
import { queryClient } from "@/lib/api/queries";
import { Navigation } from "./navigation/navigation";
import { restoredPosition } from "./navigation/position";
import { startUp } from "./start-up";

export function App(): ReactElement {
  const [ready, setReady] = useState<{ position: InitialState | undefined } | null>(null);
  useEffect(() => {
    const started = startUp().finally(async () => setReady({ position: await restoredPosition() }));
    return () => void started.then((stop) => stop());
  }, []);

  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeScope className="flex-1 bg-page">
            <StatusBar style="auto" />
            {ready && (
              <View className="w-full max-w-xl flex-1 self-center">
                <Navigation {...ready} />
                <DemoLabel />
                <ToastHost />
              </View>
            )}
          </ThemeScope>
        </SafeAreaProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
