import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { Button } from "../ui/button";

/** In a phone's browser, where a chat app may have opened the link although the app is installed. */
export function OpenInApp({ path }: { path: string }): ReactElement | null {
  const { t } = useLocale();
  if (Platform.OS !== "web" || !/Android|iPhone|iPad/.test(navigator.userAgent)) return null;
  return <Button kind="plain" label={t("common.openInApp")} onPress={() => location.assign(`boxoffice:/${path}`)} />;
}
