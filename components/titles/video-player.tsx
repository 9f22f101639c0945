import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { SERVER_URL } from "@/lib/api/server-url";
import { Notice } from "../ui/states";

export function VideoPlayer({ path }: { path: string }): ReactElement {
  const { t } = useLocale();
  const player = useVideoPlayer(SERVER_URL + path);
  const { status } = useEvent(player, "statusChange", { status: player.status });
  // A browser refuses to play before the page has been touched, as when the address is opened directly.
  useEffect(() => {
    if (Platform.OS !== "web" || navigator.userActivation?.hasBeenActive !== false) player.play();
  }, [player]);
  return (
    <View className="flex-1">
      <VideoView player={player} nativeControls contentFit="contain" style={{ width: "100%", height: "100%" }} />
      {status === "error" && (
        <View className="absolute inset-x-4 top-1/2">
          <Notice
            icon="alert"
            tone="down"
            text={t("title.videoFailed")}
            action={{ label: t("common.retry"), onPress: () => void player.replaceAsync(SERVER_URL + path) }}
          />
        </View>
      )}
    </View>
  );
}
