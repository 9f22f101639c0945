import type { InitialState } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { create } from "zustand";
import { Guarded } from "@/components/ui/error-boundary";
import { ThemeScope } from "@/components/ui/theme-scope";
import { ToastHost } from "@/components/ui/toast";
import { i18n } from "@/lib/i18n/translator";
import { queryClient } from "@/lib/api/queries";
import { useLayout } from "@/lib/device/layout";
import { onOwnerChange } from "@/lib/device/session";
import { Navigation } from "./navigation/navigation";
import { bareTab, restoredPosition } from "./navigation/position";
import { startUp } from "./start-up";

/** One life of the screens. A new key throws away every screen, form and sheet of the last. */
type Screens = { key: number; position: InitialState | undefined };

/** A store, since React draws its changes at once, and would leave a change of state for later. */
const useScreens = create<{ screens: Screens | null }>(() => ({ screens: null }));

function startOver(): void {
  useScreens.setState(({ screens }) => ({ screens: screens && { key: screens.key + 1, position: bareTab() } }));
}

export function App(): ReactElement {
  const { screens } = useScreens();
  const wide = useLayout((layout) => layout.wide);
  useEffect(() => onOwnerChange(startOver), []);
  useEffect(() => {
    void startUp().finally(async () =>
      useScreens.setState({ screens: { key: 0, position: await restoredPosition() } }),
    );
    return () => useScreens.setState({ screens: null });
  }, []);

  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeScope className="flex-1 bg-page">
            <StatusBar style="auto" />
            {screens && (
              <View className={`w-full flex-1 self-center ${wide ? "max-w-6xl" : "max-w-xl"}`}>
                <Guarded onRetry={startOver}>
                  <Navigation key={screens.key} position={screens.position} />
                  <ToastHost />
                </Guarded>
              </View>
            )}
          </ThemeScope>
        </SafeAreaProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
