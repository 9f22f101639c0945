import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

/** Apple's review accepts only its own button, which iOS draws and words. */
export function AppleButton({ onPress }: { onPress(): void }): ReactElement | null {
  const isDark = useColorScheme() === "dark";
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={12}
      style={{ height: 48 }}
      onPress={onPress}
    />
  );
}
