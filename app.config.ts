import type { ConfigContext, ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";

/** Android's AsyncStorage holds 6 MB unless told otherwise, and a long diary with notes needs more. */
export default function appConfig({ config }: ConfigContext): ExpoConfig {
  return withGradleProperties(config as ExpoConfig, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradle.modResults = [
      ...gradle.modResults.filter((item) => !("key" in item) || item.key !== key),
      { type: "property", key, value: "200" },
    ];
    return gradle;
  });
}
