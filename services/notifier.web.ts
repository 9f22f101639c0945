import { i18n } from "@/lib/i18n/translator";
import { openPath } from "@/lib/device/navigation";
import { showToast } from "@/lib/device/toast";
import type { Notifier } from "./notifier-types";

/** A browser shows messages inside the app, which needs no permission. */
export const notifier: Notifier = {
  permission: async () => "granted",
  requestPermission: async () => "granted",
  show: ({ title, body, link }) =>
    showToast({ title, text: body, action: { label: i18n.t("common.open"), run: () => openPath(link) } }),
  watchTaps: () => () => undefined,
};
