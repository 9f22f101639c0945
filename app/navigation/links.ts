import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { RootParams } from "@/lib/device/navigation";
import { SERVER_URL } from "@/lib/api/server-url";
import { TABS } from "./tabs";
import { OFFICE_PATHS } from "../screens/office/paths";

const byId = (path: string): object => ({ path: `${path}/:id`, parse: { id: Number } });

/** Under each tab's own path: /title/12 opens in Home, and /play/title/12 in Play. */
const INNER_PATHS = {
  Search: "search",
  Inbox: "inbox",
  Title: { path: "title/:id", parse: { id: Number, season: Number } },
  Episode: byId("episode"),
  Schedule: "schedule",
  Result: "result/:weekend",
  History: "history",
  Leaderboard: { path: "leaderboard", parse: { league: Number } },
  Leagues: { path: "leagues", alias: ["join/:code"] },
  League: byId("league"),
  TimeZone: "time-zone",
  Country: "country/:choosing",
  Tonight: "tonight",
  Language: "language",
  DiaryEntry: { path: "log/:titleId", parse: { titleId: Number } },
  Watchlist: "list/:id",
  TierList: "tiers/:id",
  Theaters: "theaters",
  Archive: "archive/:market",
  Chart: "chart/:market/:weekend",
  Run: { path: "run/:id", parse: { id: Number, beside: Number } },
  Practice: "practice",
  PracticeWeekends: "practice-weekends",
  MyShows: "shows",
  Organise: "organise/:key",
  Invite: "invite/:code",
  Unsubscribe: "unsubscribe/:key",
  Imports: "imports",
  Import: byId("import"),
  Analytics: "analytics/:market",
  ...OFFICE_PATHS,
};

type Config = LinkingOptions<RootParams>["config"];

function configOf(...tabs: (typeof TABS)[number][]): Config {
  const screens = tabs.map(({ name, first, path }) => [
    name,
    { path, initialRouteName: first, screens: { [first]: "", ...INNER_PATHS } },
  ]);
  return {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: Object.fromEntries(screens) },
      SignIn: "sign-in",
      Paywall: "premium",
      Poster: byId("poster"),
      Video: { path: "video/:id/:position", parse: { id: Number, position: Number } },
    },
  };
}

const CONFIGS_BY_TAB = new Map<string, Config>(TABS.map((tab) => [tab.path, configOf(tab)]));

/** The screens that a path opens. Only its own tab's patterns are compiled, since the first screen waits for that. */
export function stateAt(path: string): ReturnType<typeof getStateFromPath> {
  const [firstPart = ""] = path.replace(/^\/+/, "").split(/[/?#]/);
  return getStateFromPath(path, CONFIGS_BY_TAB.get(firstPart) ?? CONFIGS_BY_TAB.get(""));
}

export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL("/", { scheme: "boxoffice" }), SERVER_URL],
  config: configOf(...TABS),
  getStateFromPath: stateAt,
};
