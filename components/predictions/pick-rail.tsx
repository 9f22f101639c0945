import { selectionAsync } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import type { PredictionForm } from "@/hooks/use-prediction-form";
import { useShortScreen } from "@/hooks/use-short-screen";
import { cn } from "@/components/ui/cn";
import type { TitleRef } from "@/shared/contracts/common";
import type { Holdover, Opener, Round } from "@/shared/contracts/predictions";
import { Change } from "../ui/figures";
import { Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { Rail } from "../ui/rail";
import { Text } from "../ui/text";

type Contender = Opener | Holdover | TitleRef;

function Caption({ title }: { title: Contender }): ReactElement {
  const { t, format } = useLocale();
  const { lastGrossUsd = null, changePct = null, weekNo = null } = "weekNo" in title ? title : {};
  const run = "midweek" in title ? t("charts.new") : weekNo ? t("charts.week", { number: weekNo }) : t("play.holdover");
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <Text variant="caption" tone="quiet">
        {lastGrossUsd === null ? run : format.usdShort(lastGrossUsd)}
      </Text>
      {changePct !== null && <Change amount={changePct} size={format.percent(Math.abs(changePct) / 100)} />}
    </View>
  );
}

type Props = { films: Contender[]; crowd: Round["crowd"]; form: PredictionForm };

export function PickRail({ films, crowd, form }: Props): ReactElement {
  const { t, format } = useLocale();
  const posterWidth = useShortScreen() ? 72 : 94;
  const picked = form.draft.pickNo1;
  // The pick starts in view, and posters then stay put under the thumb.
  const [first] = useState(picked);
  const contenders = [...films].sort((a, b) => Number(b.id === first) - Number(a.id === first));

  function pick(pickNo1: number): void {
    selectionAsync().catch(() => undefined);
    form.pick(pickNo1);
  }

  return (
    <Rail<Contender>
      role="radiogroup"
      label={t("play.whoWins")}
      items={contenders}
      keyOf={({ id }) => id}
      firstDrawn={5}
      focusable={!form.editable}
    >
      {(title) => {
        const share = crowd?.picks.find(({ titleId }) => titleId === title.id)?.share;
        return (
          <Press
            role="radio"
            aria-label={title.name}
            aria-checked={title.id === picked}
            disabled={!form.editable}
            onPress={() => pick(title.id)}
          >
            <View
              className={cn(
                "self-start rounded-card border-2 p-0.5",
                title.id === picked ? "border-accent" : "border-transparent",
              )}
            >
              <Poster title={title} width={posterWidth} />
            </View>
            <View className="ps-1">
              {title.id === picked ? (
                <Text variant="caption" tone="accent">
                  {t("play.yourPick")}
                </Text>
              ) : (
                <Caption title={title} />
              )}
              {share !== undefined && (
                <Text variant="caption" tone="note">
                  {t("play.pickedBy", { share: format.percent(share) })}
                </Text>
              )}
            </View>
          </Press>
        );
      }}
    </Rail>
  );
}
