import { getPathFromState, type InitialState } from "@react-navigation/native";
import { getInitialURL, parse } from "expo-linking";
import { navigationRef } from "@/lib/device/navigation";
import { storedState } from "@/lib/device/stored";
import { DAY_MS } from "@/shared/rules/calendar";
import { linking, stateAt } from "./links";

const usePosition = storedState<{ path: string | null; leftAt: number }>("position", { path: null, leftAt: 0 });

/** Notes the tab and screen, without what lies over them, such as Sign In or a video. */
export function notePosition(): void {
  const root = navigationRef.isReady() && navigationRef.getRootState();
  if (root)
    usePosition.setState({
      path: getPathFromState({ ...root, index: 0, routes: root.routes.slice(0, 1) }, linking.config),
      leftAt: Date.now(),
    });
}

/** Where the app was left, if that was within 24 hours and no link asks for somewhere else. */
export async function restoredPosition(): Promise<InitialState | undefined> {
  const { path, leftAt } = usePosition.getState();
  const link = await getInitialURL();
  if (!path || Date.now() - leftAt >= DAY_MS || (link && (parse(link).path || /^boxoffice:\/\/\w/.test(link))))
    return undefined;
  return stateAt(path);
}

function tabInView(): string {
  const tabs = navigationRef.isReady() ? navigationRef.getRootState()?.routes[0]?.state : undefined;
  return tabs?.routes[tabs.index ?? 0]?.name ?? "HomeTab";
}

/** The first screen of the tab in view, with nothing behind it or in any other tab. */
export function bareTab(): InitialState {
  return { routes: [{ name: "Tabs", state: { routes: [{ name: tabInView() }] } }] };
}
