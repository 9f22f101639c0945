import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, getActionFromState, getStateFromPath, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/icon";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import { navigationRef, onOpenPath, type RootParams, type StackParams, type TabParams } from "@/lib/navigation";
import { refresh } from "@/lib/queries";
import { notifier } from "@/services/notifier";
import { BoxOfficeScreen } from "../screens/charts/box-office";
import { DiaryScreen } from "../screens/diary/diary";
import { HomeScreen } from "../screens/home/home";
import { InboxScreen } from "../screens/home/inbox";
import { HistoryScreen } from "../screens/play/history";
import { LeaderboardScreen } from "../screens/play/leaderboard";
import { LeagueScreen } from "../screens/play/league";
import { LeaguesScreen } from "../screens/play/leagues";
import { PlayScreen } from "../screens/play/play";
import { ResultScreen } from "../screens/play/result";
import { ProfileScreen } from "../screens/profile/profile";
import { SignInScreen } from "../screens/profile/sign-in";
import { TimeZoneScreen } from "../screens/profile/time-zone";
import { SearchScreen } from "../screens/titles/search";
import { TitleScreen } from "../screens/titles/title";
import { EpisodeScreen } from "../screens/tv/episode";
import { ScheduleScreen } from "../screens/tv/schedule";
import { linking } from "./links";
import { TABS } from "./tabs";

const FIRST_SCREENS = {
  Home: HomeScreen,
  BoxOffice: BoxOfficeScreen,
  Play: PlayScreen,
  Diary: DiaryScreen,
  Profile: ProfileScreen,
};
const INNER_SCREENS = {
  Search: SearchScreen,
  Inbox: InboxScreen,
  Title: TitleScreen,
  Episode: EpisodeScreen,
  Schedule: ScheduleScreen,
  Result: ResultScreen,
  History: HistoryScreen,
  Leaderboard: LeaderboardScreen,
  Leagues: LeaguesScreen,
  League: LeagueScreen,
  TimeZone: TimeZoneScreen,
} satisfies Record<Exclude<keyof StackParams, keyof typeof FIRST_SCREENS>, unknown>;

const TAB_BAR_HEIGHT = 60;
const Root = createNativeStackNavigator<RootParams>();
const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function TabStack({ first }: { first: keyof typeof FIRST_SCREENS }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
      {Object.entries({ [first]: FIRST_SCREENS[first], ...INNER_SCREENS }).map(([name, screen]) => (
        <Stack.Screen key={name} name={name as keyof StackParams} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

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
          {() => <TabStack first={first} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function open(path: string): void {
  const state = getStateFromPath(path, linking.config);
  const action = state && getActionFromState(state, linking.config);
  if (action) navigationRef.dispatch(action);
}

export function Navigation(): ReactElement {
  const { t, mirrored } = useLocale();
  const { page, text, line, accent } = usePalette();
  const [ready, setReady] = useState(false);
  useEffect(() => onOpenPath(open), []);
  useEffect(() => (ready ? notifier.watchTaps() : undefined), [ready]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      direction={mirrored ? "rtl" : "ltr"}
      theme={{
        ...DefaultTheme,
        colors: { primary: accent, background: page, card: page, text, border: line, notification: accent },
      }}
      documentTitle={{ formatter: () => t("common.appName") }}
      onReady={() => setReady(true)}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>
        <Root.Screen name="Tabs" component={Tabs} />
        <Root.Screen name="SignIn" component={SignInScreen} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
