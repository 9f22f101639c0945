import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { useOneTap } from "@/hooks/use-one-tap";
import { cn } from "../ui/cn";
import { Icon } from "../ui/icon";
import { Press } from "../ui/press";

/** Marks or unmarks what its row shows. */
export function Tick({ what, watched, onPress }: { what: string; watched: boolean; onPress(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <Press
      role="checkbox"
      aria-checked={watched}
      aria-label={t("tv.watchedLabel", { episode: what })}
      {...useOneTap(onPress)}
      className="-me-2 items-center justify-center"
    >
      <Icon name={watched ? "watched" : "unwatched"} tone={watched ? "up" : "quiet"} size={24} />
    </Press>
  );
}

type TickButtonProps = { label: string; done: boolean; small?: boolean; onPress?(): void };

/** A tick that marks whatever is due, and so is a button and not a checkbox. */
export function TickButton({ label, done, small, onPress }: TickButtonProps): ReactElement {
  return (
    <Press aria-label={label} {...useOneTap(onPress)} className="items-center justify-center">
      <View
        className={cn(
          "items-center justify-center rounded-full",
          small ? "size-8" : "size-11",
          done ? "bg-up/15" : "bg-raised",
        )}
      >
        <Icon name="check" tone={done ? "up" : "text"} size={small ? 16 : 20} />
      </View>
    </Press>
  );
}
