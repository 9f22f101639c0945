import "@/lib/i18n/intl-polyfills";
import "@/global.css";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { I18nManager, Platform } from "react-native";
// Loaded here, since compiling it on demand would outlast a wait.
import "@/components/gestures";
import "@/components/theaters/map-canvas";
import { App } from "@/app/app";
import { api } from "@/lib/api/client";
import { openPath } from "@/lib/device/navigation";
import { queryClient } from "@/lib/api/queries";
import { notifier } from "@/services/notifier";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));
configure({ asyncUtilTimeout: 20_000 });
afterAll(() => queryClient.clear());

const press = async (name) => fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
const shows = async (text) => expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);

async function visit(path, text) {
  act(() => openPath(path));
  await shows(text);
}

test("a sample player walks through every screen, against the demo", async () => {
  // Answers arrive from a real server whenever they arrive, not inside act().
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  render(<App />);
  await shows("Airing next");
  await visit("/sign-in", "Email address");
  await press("Enter as a sample player");
  await shows("Your shows");
  const { token } = JSON.parse(SecureStore.items.get("token")).state;
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
  expect(screen.getByRole("heading", { name: "Home" })).toHaveStyle({ fontSize: 30, color: "rgba(25, 26, 42, 1)" });

  await visit("/play", "Who wins the weekend?");
  fireEvent.press(await screen.findByText("Next weekend"));
  fireEvent.changeText((await screen.findAllByLabelText(/^Opening gross for/))[0], "٤٢٫٥m");
  await shows("$42,500,000");
  fireEvent.press(screen.getAllByRole("radio")[0]);
  await shows("✓ Your #1");

  const scored = (await api("GET /predictions/history", {})).rounds.find(
    (round) => round.prediction.state === "scored",
  );
  const [show] = (await api("GET /search", { query: { q: "long thaw" } })).results;
  const { nextEpisode } = await api("GET /tv/{id}/seasons", { params: { id: show.id } });
  await visit(`/play/result/${scored.weekendStart}`, /^of \d+ points$/);
  await visit("/play/history", "Points by week");
  await visit("/play/leaderboard", /^\d+ players$/);
  await visit("/play/leagues", "Film Club");
  await visit("/play/league/1", "Owner");
  await visit("/box-office", /total$/);
  await visit(`/title/${show.id}`, /of \d+ watched/);
  await visit(`/title/${scored.pick.id}`, "Add to Watch Later");
  await visit(`/episode/${nextEpisode.id}`, "Previous episode");
  await visit("/schedule", "To be announced");
  await visit("/search", "Find a film, a show or a person");
  await visit("/tonight", /^Film · /);
  await visit("/box-office/archive/US", "2025");
  await visit("/box-office/analytics/US", "Change from the weekend before");
  await visit("/profile/country/home", "Afghanistan");
  await visit("/theaters", "Near you");
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Platform.OS === "ios" ? "Polygon" : "RNSVGPath").length).toBeGreaterThan(0),
  );
  await press(/^Directions to/);
  await waitFor(() =>
    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(Platform.OS === "ios" ? /^maps:/ : /^geo:52/)),
  );
  await visit("/box-office/chart/US/2025-03-14", /^Mar 14/);
  await visit("/premium", /^You have Premium until/);
  act(() => openPath(`/poster/${show.id}`));
  await press("Zoom in");
  act(() => openPath(`/video/${scored.pick.id}/0`));
  await waitFor(() => expect(jest.requireMock("expo-video").player.play).toHaveBeenCalled());
  await visit(`/diary/log/${scored.pick.id}`, "Date watched");
  fireEvent.changeText(screen.getByLabelText("Note"), "Loud and good");
  await press("Save");
  await visit("/diary", "Loud and good");
  await visit("/diary/list/watch-later", "Star Courier");
  await visit(`/title/${show.id}`, "Add to Tier List");
  await press("Add to Tier List");
  fireEvent.changeText(screen.getByLabelText("List name"), "Winter");
  await press("Save");
  await shows("Unranked");
  await visit("/play?game=poster", "Guess 1 of 6");
  await visit("/profile/time-zone", "This device's zone");
  await visit("/inbox", "Your result is in");

  const [message] = (await api("GET /notifications", {})).messages;
  notifier.show(message);
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  act(() =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request: { content } } }),
  );
  await shows(/^#1 pick: /);

  const forceRTL = jest.spyOn(I18nManager, "forceRTL");
  await visit("/profile", "Enable in settings");
  await visit("/profile/language", "العربية");
  fireEvent.press(screen.getByText("العربية"));
  await shows("اللغة");
  await visit("/play/league/1", "٧ لاعبين");
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(logged.mock.calls.filter(([text]) => !String(text).includes("act("))).toEqual([]);
});
