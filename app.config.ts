import type { ConfigContext, ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";
import fs from "node:fs";
import path from "node:path";
import type english from "./locales/en.json";

/** The system shows these itself, so each language's text is built into the app. */
function systemTexts(): ExpoConfig["locales"] {
  const folder = path.join(__dirname, "locales");
  const languages = fs.readdirSync(folder).filter((file) => /^\w\w\.json$/.test(file));
  return Object.fromEntries(
    languages.map((file) => {
      const { theaters } = JSON.parse(fs.readFileSync(path.join(folder, file), "utf8")) as typeof english;
      return [
        path.basename(file, ".json").replace("zh", "zh-Hans"),
        { ios: { NSLocationWhenInUseUsageDescription: theaters.whyLocation } },
      ];
    }),
  );
}

/** Android's AsyncStorage holds 6 MB unless told otherwise, and a long diary with notes needs more. */
function withRoomyStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradle.modResults = [
      ...gradle.modResults.filter((item) => !("key" in item) || item.key !== key),
      { type: "property", key, value: "200" },
    ];
    return gradle;
  });
}

/** Lets the server's invite links open the app. The systems check them only over HTTPS. */
function withInviteLinks(config: ExpoConfig): ExpoConfig {
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!server?.startsWith("https://")) return config;
  const host = new URL(server).hostname;
  const data = ["/play/join/", "/join/", "/invite/"].map((pathPrefix) => ({ scheme: "https", host, pathPrefix }));
  const invites = { action: "VIEW", autoVerify: true, category: ["DEFAULT", "BROWSABLE"], data };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [...(config.android?.intentFilters ?? []), invites] },
  };
}

export default function appConfig({ config }: ConfigContext): ExpoConfig {
  const mapsKey = process.env.ANDROID_MAPS_KEY;
  return withRoomyStorage({
    ...withInviteLinks(config as ExpoConfig),
    locales: systemTexts(),
    plugins: [...(config.plugins ?? []), ["react-native-maps", { androidGoogleMapsApiKey: mapsKey }]],
    // A phone drops the answers that another build saved.
    extra: { hasMapsKey: Boolean(mapsKey), build: Date.now().toString(36) },
  });
}
