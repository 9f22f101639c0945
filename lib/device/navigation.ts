import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Market } from "@/shared/contracts/catalog";
import type { OfficeParams } from "./office-params";

/** Every tab's stack can show every screen, so a title opens without leaving the tab. */
export type StackParams = OfficeParams & {
  Home: undefined;
  BoxOffice: undefined;
  Play: { weekend?: string; game?: "poster" | "predictions" } | undefined;
  Diary: undefined;
  Profile: undefined;
  Search: undefined;
  Inbox: undefined;
  Title: { id: number; season?: number };
  Episode: { id: number };
  Schedule: undefined;
  Result: { weekend: string };
  History: undefined;
  Leaderboard: { period?: string; league?: number } | undefined;
  Leagues: { code?: string } | undefined;
  League: { id: number };
  TimeZone: undefined;
  Country: { choosing: "home" | "trending" };
  Tonight: undefined;
  Language: undefined;
  DiaryEntry: { titleId: number; entryId?: string };
  Watchlist: { id: string };
  TierList: { id: string };
  Theaters: undefined;
  Archive: { market: Market; year?: string };
  Chart: { market: Market; weekend: string };
  Run: { id: number; beside?: number };
  Practice: { weekend?: string } | undefined;
  PracticeWeekends: undefined;
  MyShows: undefined;
  Organise: { key: string };
  Invite: { code: string };
  Unsubscribe: { key: string };
  Imports: undefined;
  Import: { id: number };
  Analytics: { market: Market };
};
export type TabParams = Record<
  "HomeTab" | "BoxOfficeTab" | "PlayTab" | "DiaryTab" | "ProfileTab",
  NavigatorScreenParams<StackParams>
>;
export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  SignIn: undefined;
  Paywall: undefined;
  Poster: { id: number };
  Video: { id: number; position: number };
};
export type AllParams = StackParams & TabParams & RootParams;
export type ScreenProps<Name extends keyof AllParams> = NativeStackScreenProps<AllParams, Name>;

export const navigationRef = createNavigationContainerRef<RootParams>();

const linkListeners = new Set<(path: string) => void>();

/** Opens an app path, such as a notification's, from outside any screen. */
export function openPath(path: string): void {
  for (const listener of linkListeners) listener(path);
}

export function onOpenPath(listener: (path: string) => void): () => void {
  linkListeners.add(listener);
  return () => linkListeners.delete(listener);
}
