/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot import */
import "react-native-gesture-handler/jestSetup";
import axios from "axios";

// The presets' XMLHttpRequest reaches no network, and these tests talk to the real server.
axios.defaults.adapter = "http";
axios.defaults.proxy = false;

// Hermes lacks these, so the app must work from its polyfills.
for (const name of ["PluralRules", "RelativeTimeFormat", "DisplayNames", "Locale", "ListFormat", "supportedValuesOf"])
  delete Intl[name];
delete Intl.DateTimeFormat.prototype.formatRange;

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("expo-linking", () => ({
  createURL: () => "boxoffice://",
  getInitialURL: async () => null,
  openURL: jest.fn(async () => true),
}));
jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 52.52, longitude: 13.4 } }),
}));
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => require("node:crypto").getRandomValues(bytes) }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("react-native-maps", () => {
  const part = (name) => (props) => require("react").createElement(name, props);
  return {
    __esModule: true,
    default: part("MapView"),
    ...Object.fromEntries(["Circle", "Marker", "Polygon", "UrlTile"].map((name) => [name, part(name)])),
  };
});
jest.mock("expo-video", () => {
  const player = { status: "readyToPlay", play: jest.fn(), addListener: () => ({ remove() {} }) };
  return { player, useVideoPlayer: () => player, VideoView: () => null };
});
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en" }],
  getCalendars: () => [{ timeZone: "Europe/Berlin" }],
}));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
  };
});
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  requestPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
// There is no layout here, so lists are told how large they and their rows are.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
