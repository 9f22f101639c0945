import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale, type Locale } from "@/hooks/use-locale";
import type { PredictionForm } from "@/hooks/use-prediction-form";
import { dotted } from "@/lib/i18n/phrases";
import type { Forecast } from "@/shared/contracts/forecast";
import type { TitleRef } from "@/shared/contracts/common";
import type { Holdover, Opener } from "@/shared/contracts/predictions";
import { amountAsTyped, isAmount, MAX_GUESS_USD, MIN_GUESS_USD, parseAmount } from "@/shared/rules/amounts";
import { Card } from "../ui/card";
import { Chip } from "../ui/chip";
import { ErrorText, Input } from "../ui/field";
import { Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { CompsSheet } from "./comps-sheet";
import { UsualRange } from "./usual-range";

/** Android's keypads have no letters for "40m". This type shows letters under a row of digits. */
const KEYBOARD = Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" } as const);

type Film = Opener | Holdover | TitleRef;
type Props = {
  film: Film;
  weekend: string;
  form: PredictionForm;
  forecast: Forecast | undefined;
  crowdUsd: number | undefined;
  /** Absent where the film's page would give the answer away. */
  onOpen?(): void;
};

function factsOf(film: Film, { t, format }: Locale): string {
  if ("midweek" in film)
    return film.theaters ? t("play.theaters", { count: film.theaters }) : format.date(film.releaseDate, "short");
  const last = "lastGrossUsd" in film && film.lastGrossUsd;
  return dotted(t("play.holdover"), last && t("play.lastGross", { amount: format.usdShort(last) }));
}

export function GuessCard({ film, weekend, form, forecast, crowdUsd, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const largeText = useLargeText();
  const [typing, setTyping] = useState(false);
  const [showsComps, setShowsComps] = useState(false);
  const text = form.draft.amounts[film.id] ?? "";
  const amount = parseAmount(text);
  const offer = amount.usd === null && amount.didYouMean;
  // Half-typed text is not yet wrong.
  const invalid = amount.usd === null && text.trim() !== "" && !typing;
  const type = (typed: string): void => form.type(film.id, typed);
  const opener = "midweek" in film ? film : null;
  const poster = <Poster title={film} width={32} />;
  const others = dotted(
    forecast?.houseUsd && t("result.house", { amount: format.usdShort(forecast.houseUsd) }),
    crowdUsd && t("result.crowd", { amount: format.usdShort(crowdUsd) }),
  );

  return (
    <Card className="gap-0.5 py-2">
      <View className="flex-row flex-wrap items-center gap-y-2">
        {onOpen ? (
          <Press aria-label={film.name} onPress={onOpen}>
            {poster}
          </Press>
        ) : (
          <View className="w-11">{poster}</View>
        )}
        <View className="flex-1 pe-2">
          <Text variant="strong" numberOfLines={2}>
            {film.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="caption" tone="quiet" className="shrink">
              {factsOf(film, locale)}
            </Text>
            {opener && (
              <Press
                aria-label={t("comps.title", { film: film.name })}
                onPress={() => setShowsComps(true)}
                className="-my-3 justify-center"
              >
                <Text variant="caption" tone="note">
                  {t("comps.open")}
                </Text>
              </Press>
            )}
          </View>
        </View>
        <View className={largeText ? "w-full" : "w-[104px]"}>
          <Input
            label={t(opener ? "play.guessFor" : "play.holdoverGuessFor", { film: film.name })}
            value={text}
            onChangeText={type}
            onFocus={() => setTyping(true)}
            onBlur={() => setTyping(false)}
            readOnly={!form.editable}
            invalid={invalid}
            placeholder={form.editable ? t("play.guessHint") : "–"}
            keyboardType={KEYBOARD}
            enterKeyHint="done"
            maxLength={24}
            align="end"
            className={text ? "px-2.5 font-bold" : "px-2.5"}
          />
          <Text variant="caption" tone="quiet" align="end" figures className="min-h-[18px]">
            {amount.usd !== null && format.usd(amount.usd)}
          </Text>
        </View>
      </View>
      <View className="min-h-[18px]">
        {forecast?.range && <UsualRange range={forecast.range} guessUsd={amount.usd} />}
      </View>
      {opener?.midweek && (
        <Text variant="caption" tone="accent">
          {t("play.midweek")}
        </Text>
      )}
      {invalid && (
        <ErrorText>
          {t(isAmount(text) ? "play.range" : "play.notAnAmount", {
            min: format.usd(MIN_GUESS_USD),
            max: format.usd(MAX_GUESS_USD),
          })}
        </ErrorText>
      )}
      {offer ? (
        <View className="items-end">
          <Chip
            label={t("play.didYouMean", { amount: format.usdShort(offer) })}
            onPress={() => type(amountAsTyped(offer))}
          />
        </View>
      ) : null}
      {others !== "" && (
        <Text variant="caption" tone="note" align="end">
          {others}
        </Text>
      )}
      {showsComps && opener && (
        <CompsSheet weekend={weekend} film={opener} forecast={forecast} onClose={() => setShowsComps(false)} />
      )}
    </Card>
  );
}
