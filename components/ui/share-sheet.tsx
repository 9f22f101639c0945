import { useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useAction } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { shareImage } from "@/lib/device/share";
import { Button } from "./button";
import { Failure } from "./field";
import { Sheet } from "./sheet";
import { Text } from "./text";

/** Shows a card as it will look, and shares it as an image. */
export function Shareable({ children }: { children: ReactNode }): ReactElement {
  const { t } = useLocale();
  const card = useRef<View>(null);
  const sharing = useAction(async () => card.current && shareImage(card.current), { showsOwnError: true });
  return (
    <>
      <View ref={card} collapsable={false} className="gap-3 border border-line bg-page p-4">
        {children}
        <Text variant="label" tone="quiet" align="center">
          {t("common.appName")}
        </Text>
      </View>
      <Failure error={sharing.error} />
      <Button label={t("result.shareImage")} busy={sharing.isPending} onPress={() => sharing.mutate()} />
    </>
  );
}

export function ShareSheet({
  children,
  ...sheet
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  return (
    <Sheet {...sheet}>
      <Shareable>{children}</Shareable>
    </Sheet>
  );
}
