import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "@/lib/i18n/translator";
import { openPath } from "@/lib/device/navigation";
import type { Notifier } from "./notifier-types";
import type { Permission } from "./push";

export const CHANNEL = "updates";

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  return granted ? "granted" : canAskAgain ? "undetermined" : "denied";
}

function open(response: Notifications.NotificationResponse | null): void {
  const link = response?.notification.request.content.data?.link;
  if (typeof link !== "string") return;
  Notifications.clearLastNotificationResponse();
  openPath(link);
}

async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t("inbox.title"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once the app has a channel.
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  show({ title, body, link }) {
    void Notifications.scheduleNotificationAsync({
      content: { title, body, data: { link } },
      trigger: { channelId: CHANNEL },
    });
  },

  watchTaps() {
    void openChannel();
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent message.
        shouldPlaySound: Platform.OS === "android",
        shouldSetBadge: false,
      }),
    });
    // The tap that started the app came before anyone was listening.
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },
};
