import type { RootParams, StackParams } from "@/lib/device/navigation";
import { AnalyticsScreen } from "../screens/charts/analytics";
import { ArchiveScreen } from "../screens/charts/archive";
import { BoxOfficeScreen, PastChartScreen } from "../screens/charts/box-office";
import { DiaryScreen } from "../screens/diary/diary";
import { DiaryEntryScreen } from "../screens/diary/entry";
import { TierListScreen } from "../screens/diary/tier-list";
import { WatchlistScreen } from "../screens/diary/watchlist";
import { HomeScreen } from "../screens/home/home";
import { InboxScreen } from "../screens/home/inbox";
import { TonightScreen } from "../screens/home/tonight";
import { HistoryScreen } from "../screens/play/history";
import { LeaderboardScreen } from "../screens/play/leaderboard";
import { LeagueScreen } from "../screens/play/league";
import { LeaguesScreen } from "../screens/play/leagues";
import { PlayScreen } from "../screens/play/play";
import { ResultScreen } from "../screens/play/result";
import { CountryScreen } from "../screens/profile/country";
import { LanguageScreen } from "../screens/profile/language";
import { PaywallScreen } from "../screens/profile/paywall";
import { ProfileScreen } from "../screens/profile/profile";
import { SignInScreen } from "../screens/profile/sign-in";
import { TimeZoneScreen } from "../screens/profile/time-zone";
import { TheatersScreen } from "../screens/theaters/theaters";
import { SearchScreen } from "../screens/titles/search";
import { TitleScreen } from "../screens/titles/title";
import { PosterScreen, VideoScreen } from "../screens/titles/viewers";
import { EpisodeScreen } from "../screens/tv/episode";
import { MyShowsScreen, ScheduleScreen } from "../screens/tv/my-shows";
import { RunScreen } from "../screens/charts/run";
import { OFFICE_SCREENS } from "../screens/office/on-demand";
import { OrganiseScreen } from "../screens/profile/organise";
import { InviteScreen } from "../screens/profile/invite";
import { UnsubscribeScreen } from "../screens/profile/unsubscribe";
import { PracticeScreen } from "../screens/play/practice";
import { PracticeWeekendsScreen } from "../screens/play/practice-weekends";
import { ImportScreen } from "../screens/histories/import";
import { ImportsScreen } from "../screens/histories/imports";

// Each is given by a function, so that a phone runs a screen's code only when it is first opened.
export const FIRST_SCREENS = {
  Home: () => HomeScreen,
  BoxOffice: () => BoxOfficeScreen,
  Play: () => PlayScreen,
  Diary: () => DiaryScreen,
  Profile: () => ProfileScreen,
};
export const INNER_SCREENS = {
  Search: () => SearchScreen,
  Inbox: () => InboxScreen,
  Title: () => TitleScreen,
  Episode: () => EpisodeScreen,
  MyShows: () => MyShowsScreen,
  Organise: () => OrganiseScreen,
  Invite: () => InviteScreen,
  Practice: () => PracticeScreen,
  PracticeWeekends: () => PracticeWeekendsScreen,
  Imports: () => ImportsScreen,
  Import: () => ImportScreen,
  Schedule: () => ScheduleScreen,
  Result: () => ResultScreen,
  History: () => HistoryScreen,
  Leaderboard: () => LeaderboardScreen,
  Leagues: () => LeaguesScreen,
  League: () => LeagueScreen,
  TimeZone: () => TimeZoneScreen,
  Country: () => CountryScreen,
  Tonight: () => TonightScreen,
  Language: () => LanguageScreen,
  DiaryEntry: () => DiaryEntryScreen,
  Watchlist: () => WatchlistScreen,
  TierList: () => TierListScreen,
  Theaters: () => TheatersScreen,
  Archive: () => ArchiveScreen,
  Chart: () => PastChartScreen,
  Run: () => RunScreen,
  Unsubscribe: () => UnsubscribeScreen,
  Analytics: () => AnalyticsScreen,
  ...Object.fromEntries(Object.entries(OFFICE_SCREENS).map(([name, screen]) => [name, () => screen])),
} satisfies Record<Exclude<keyof StackParams, keyof typeof FIRST_SCREENS | keyof typeof OFFICE_SCREENS>, unknown>;

/** These lie over the tabs. */
export const COVERING_SCREENS = {
  SignIn: () => SignInScreen,
  Paywall: () => PaywallScreen,
  Poster: () => PosterScreen,
  Video: () => VideoScreen,
} satisfies Record<Exclude<keyof RootParams, "Tabs">, unknown>;
