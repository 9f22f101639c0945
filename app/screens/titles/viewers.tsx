import type { UseQueryResult } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/button";
import { Notice, RetryRow } from "@/components/ui/states";
import { useGestures } from "@/components/use-gestures";
import { useOnDemand } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useTitle } from "@/hooks/use-title";
import type { ScreenProps } from "@/lib/device/navigation";

function FullScreen({ needs, children }: { needs: UseQueryResult[]; children: ReactNode }): ReactElement {
  const go = useGo();
  const { top, bottom } = useSafeAreaInsets();
  const failed = needs.find((query) => query.error && !query.data);
  return (
    <View className="flex-1 justify-center bg-black" style={{ paddingBottom: bottom }}>
      <StatusBar style="light" />
      {failed ? <RetryRow query={failed} /> : children}
      <View className="absolute start-4" style={{ top: top + 12 }}>
        <IconButton icon="close" label={useLocale().t("common.close")} onPress={() => go.goBack()} />
      </View>
    </View>
  );
}

export function PosterScreen({ route: { params } }: ScreenProps<"Poster">): ReactElement {
  const title = useTitle(params.id);
  const viewer = useGestures();
  return (
    <FullScreen needs={[title, viewer]}>
      {title.data && viewer.data && <viewer.data.ZoomablePoster title={title.data} />}
    </FullScreen>
  );
}

export function VideoScreen({ route: { params } }: ScreenProps<"Video">): ReactElement {
  const { t } = useLocale();
  const title = useTitle(params.id);
  const player = useOnDemand("video player", () => import("@/components/titles/video-player"));
  const video = title.data?.videos[params.position];
  return (
    <FullScreen needs={[title, player]}>
      {video && player.data && <player.data.VideoPlayer path={video.path} />}
      {title.data && !video && (
        <View className="px-4">
          <Notice icon="alert" tone="down" text={t("errors.not_found")} />
        </View>
      )}
    </FullScreen>
  );
}
