import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, getActionFromState, NavigationContainer, type InitialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { AppState } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DemoLabel } from "@/components/profile/demo-label";
import { Icon } from "@/components/ui/icon";
import { useGameSettings } from "@/hooks/use-game-settings";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import { usePremium } from "@/hooks/use-premium";
import { useLayout } from "@/lib/device/layout";
import { navigationRef, onOpenPath, type RootParams, type StackParams, type TabParams } from "@/lib/device/navigation";
import { refresh } from "@/lib/api/queries";
import { notifier } from "@/services/notifier";
import { localAds } from "../local-ads";
import { linking, stateAt } from "./links";
import { notePosition } from "./position";
import { screenFrame } from "./screen-frame";
import { COVERING_SCREENS, FIRST_SCREENS, INNER_SCREENS } from "./screens";
import { TABS } from "./tabs";

const TAB_BAR_HEIGHT = 60;
const Root = createNativeStackNavigator<RootParams>();
const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function TabStack({ first }: { first: keyof typeof FIRST_SCREENS }): ReactElement {
  const inBackOffice = useLayout(({ wide }) => wide);
  // The settings may give everyone Premium.
  const knowsSettings = useGameSettings() !== undefined;
  const showsAd = !usePremium().premium && first !== "Play" && !inBackOffice && knowsSettings;
  return (
    <>
      <Stack.Navigator screenLayout={screenFrame} initialRouteName={first} screenOptions={{ headerShown: false }}>
        {Object.entries({ [first]: FIRST_SCREENS[first], ...INNER_SCREENS }).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as keyof StackParams} getComponent={screen as () => ComponentType} />
        ))}
      </Stack.Navigator>
      {showsAd && <localAds.Banner />}
      <DemoLabel />
    </>
  );
}

/** Made once, so that a switch of tabs does not draw every stack again. */
const STACKS = new Map(TABS.map(({ first }) => [first, <TabStack key={first} first={first} />]));

function Tabs(): ReactElement {
  const { t } = useLocale();
  const { accent, quiet } = usePalette();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: accent,
        tabBarInactiveTintColor: quiet,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
      }}
      screenListeners={({ navigation }) => ({ tabPress: () => void (navigation.isFocused() && refresh()) })}
    >
      {TABS.map(({ name, first, icon, label }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: t(label),
            tabBarIcon: ({ focused }) => <Icon name={icon} size={22} tone={focused ? "accent" : "quiet"} />,
          }}
        >
          {() => STACKS.get(first)}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function open(path: string): void {
  const state = stateAt(path);
  const action = state && getActionFromState(state, linking.config);
  if (action) navigationRef.dispatch(action);
}

export function Navigation({ position }: { position: InitialState | undefined }): ReactElement {
  const { t, mirrored } = useLocale();
  const { page, text, line, accent } = usePalette();
  const [ready, setReady] = useState(false);
  useEffect(() => onOpenPath(open), []);
  useEffect(() => {
    const leaving = AppState.addEventListener("change", notePosition);
    return () => leaving.remove();
  }, []);
  useEffect(notePosition, [ready]);
  useEffect(() => (ready ? notifier.watchTaps() : undefined), [ready]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={position}
      onStateChange={notePosition}
      direction={mirrored ? "rtl" : "ltr"}
      theme={{
        ...DefaultTheme,
        colors: { primary: accent, background: page, card: page, text, border: line, notification: accent },
      }}
      documentTitle={{ formatter: () => t("common.appName") }}
      onReady={() => setReady(true)}
    >
      <Root.Navigator screenLayout={screenFrame} screenOptions={{ headerShown: false }}>
        <Root.Screen name="Tabs" component={Tabs} />
        {Object.entries(COVERING_SCREENS).map(([name, screen]) => (
          <Root.Screen key={name} name={name as keyof RootParams} getComponent={screen as () => ComponentType} />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}
