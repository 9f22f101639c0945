import type { ReactElement } from "react";
import { Image, View } from "react-native";
import amber from "@/assets/icon.png";
import mint from "@/assets/icon-mint.png";
import rose from "@/assets/icon-rose.png";
import sky from "@/assets/icon-sky.png";
import { useLocale } from "@/hooks/use-locale";
import { useChangeLook, useLook } from "@/hooks/use-theming";
import { cn } from "@/components/ui/cn";
import { ACCENTS, ICON_IDS, TEXT_COLORS } from "@/shared/rules/theming";
import { ChipGroup } from "../ui/chip-group";
import { Press } from "../ui/press";
import { SectionHeader } from "../ui/section-header";
import { Text } from "../ui/text";

const ICONS = { amber, rose, mint, sky };
const namesOf = <T extends object>(choices: T): (keyof T & string)[] => Object.keys(choices) as (keyof T & string)[];

export function Appearance(): ReactElement {
  const { t } = useLocale();
  const look = useLook();
  const change = useChangeLook();
  return (
    <>
      <SectionHeader title={t("theming.title")} note={t("premium.title")} />
      <Text variant="label" tone="quiet">
        {t("theming.icon")}
      </Text>
      <View role="radiogroup" aria-label={t("theming.icon")} className="flex-row gap-2">
        {ICON_IDS.map((iconId) => (
          <Press
            key={iconId}
            role="radio"
            aria-label={t(`theming.name.${iconId}`)}
            aria-checked={iconId === look.iconId}
            onPress={() => change({ iconId })}
            className={cn("rounded-card border-2 p-0.5", iconId === look.iconId ? "border-accent" : "border-line")}
          >
            <Image source={ICONS[iconId]} accessibilityLabel="" style={{ width: 52, height: 52, borderRadius: 12 }} />
          </Press>
        ))}
      </View>
      <Text variant="label" tone="quiet">
        {t("theming.accent")}
      </Text>
      <ChipGroup
        values={namesOf(ACCENTS)}
        labelOf={(name) => t(`theming.name.${name}`)}
        isSelected={(name) => ACCENTS[name].dark === look.accent}
        onPress={(name) => change({ accent: ACCENTS[name].dark })}
      />
      <Text variant="label" tone="quiet">
        {t("theming.text")}
      </Text>
      <ChipGroup
        values={namesOf(TEXT_COLORS)}
        labelOf={(name) => t(`theming.name.${name}`)}
        isSelected={(name) => TEXT_COLORS[name].dark === look.textColor}
        onPress={(name) => change({ textColor: TEXT_COLORS[name].dark })}
      />
    </>
  );
}
