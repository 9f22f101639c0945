import { selectionAsync } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale, type Locale } from "@/hooks/use-locale";
import type { PredictionForm } from "@/hooks/use-prediction-form";
import { cn } from "@/components/ui/cn";
import { dotted } from "@/lib/i18n/phrases";
import type { TitleRef } from "@/shared/contracts/common";
import type { Holdover, Opener, Round } from "@/shared/contracts/predictions";
import { Change } from "../ui/figures";
import { Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { Rail } from "../ui/rail";
import { Text } from "../ui/text";

type Contender = Opener | Holdover | TitleRef;

function captionOf(title: Contender, { t, format }: Locale): string {
  if ("midweek" in title) return dotted(t("charts.new"), format.date(title.releaseDate, "short"));
  return "weekNo" in title && title.weekNo ? t("charts.week", { number: title.weekNo }) : t("play.holdover");
}

function LastWeekend({ title: { lastGrossUsd, changePct } }: { title: Holdover }): ReactElement | null {
  const { format } = useLocale();
  return lastGrossUsd === null ? null : (
    <View className="flex-row flex-wrap gap-x-1">
      <Text variant="caption" tone="quiet">
        {format.usdShort(lastGrossUsd)}
      </Text>
      {changePct !== null && <Change amount={changePct} size={format.percent(Math.abs(changePct) / 100)} />}
    </View>
  );
}

export function PickRail({ round, form }: { round: Round; form: PredictionForm }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const largeText = useLargeText();
  const picked = form.locked ? form.draft.pickNo1 : form.review.pickNo1;
  // The pick starts in view, and posters then stay put under the thumb.
  const [first] = useState(picked);
  const savedOffSlate = round.otherTitles.filter(
    ({ id }) => id === round.prediction?.pickNo1 && (form.locked || !round.voids.some(({ titleId }) => titleId === id)),
  );
  const contenders = [...savedOffSlate, ...round.openers, ...round.holdovers].sort(
    (a, b) => Number(b.id === first) - Number(a.id === first),
  );

  function pick(pickNo1: number): void {
    selectionAsync().catch(() => undefined);
    form.change({ pickNo1 });
  }

  return (
    <Rail<Contender> role="radiogroup" label={t("play.whoWins")} items={contenders} keyOf={({ id }) => id}>
      {(title) => {
        const share = round.crowd?.picks.find(({ titleId }) => titleId === title.id)?.share;
        return (
          <Press
            role="radio"
            aria-label={title.name}
            aria-checked={title.id === picked}
            disabled={!form.editable}
            onPress={() => pick(title.id)}
            className={largeText ? "w-44 gap-1" : "w-[106px] gap-1"}
          >
            <View
              className={cn(
                "self-start rounded-card border-2 p-0.5",
                title.id === picked ? "border-accent" : "border-transparent",
              )}
            >
              <Poster title={title} width={98} />
            </View>
            <View className="px-1">
              <Text variant="label" numberOfLines={1}>
                {title.name}
              </Text>
              <Text variant="caption" tone={title.id === picked ? "accent" : "quiet"}>
                {title.id === picked ? t("play.yourPick") : captionOf(title, locale)}
              </Text>
              {"lastGrossUsd" in title && <LastWeekend title={title} />}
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
