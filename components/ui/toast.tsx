import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { showToast, useToast } from "@/lib/device/toast";
import { Button } from "./button";
import { Text } from "./text";

const SHOWN_MS = 6000;
const ABOVE_TAB_BAR = 70;

export function ToastHost(): ReactElement | null {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => showToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { title, text, action } = toast;
  const act = (): void => {
    showToast(null);
    action?.run();
  };
  return (
    <View
      role="status"
      className="absolute inset-x-4 min-h-12 flex-row items-center gap-2 rounded-card border border-quiet/40 bg-raised px-4"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      <View className="flex-1 py-2.5">
        {title && <Text variant="strong">{title}</Text>}
        <Text variant="caption">{text}</Text>
      </View>
      {action && <Button kind="plain" label={action.label} onPress={act} />}
    </View>
  );
}
