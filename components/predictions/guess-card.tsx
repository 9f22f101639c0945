import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale } from "@/hooks/use-locale";
import { cn } from "@/components/ui/cn";
import type { PredictionForm } from "@/hooks/use-prediction-form";
import { dotted } from "@/lib/i18n/phrases";
import type { Forecast } from "@/shared/contracts/forecast";
import type { Opener } from "@/shared/contracts/predictions";
import { amountAsTyped, MAX_GUESS_USD, MIN_GUESS_USD, parseAmount } from "@/shared/rules/amounts";
import { Card } from "../ui/card";
import { Chip } from "../ui/chip";
import { ErrorText, Input } from "../ui/field";
import { Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { CompsSheet } from "./comps-sheet";

/** Android's keypads have no letters for "40m". This type shows letters under a row of digits. */
const KEYBOARD = Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" } as const);

type Props = {
  opener: Opener;
  form: PredictionForm;
  weekend: string;
  forecast: Forecast | undefined;
  crowdUsd: number | undefined;
};

export function GuessCard({ opener, form, weekend, forecast, crowdUsd }: Props): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const largeText = useLargeText();
  const [typing, setTyping] = useState(false);
  const [showsComps, setShowsComps] = useState(false);
  const text = form.draft.amounts[opener.id] ?? "";
  const amount = parseAmount(text);
  const offer = amount.usd === null && amount.didYouMean;
  // Half-typed text is not yet wrong.
  const invalid = amount.usd === null && text.trim() !== "" && (!typing || form.tried);
  const type = (typed: string): void => form.change({ amounts: { ...form.draft.amounts, [opener.id]: typed } });

  return (
    <Card className="gap-1 py-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Press aria-label={opener.name} onPress={() => go.push("Title", { id: opener.id })}>
          <Poster title={opener} width={44} />
        </Press>
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {opener.name}
          </Text>
          <Text variant="caption" tone="quiet">
            {dotted(
              format.date(opener.releaseDate, "short"),
              opener.theaters && t("play.theaters", { count: opener.theaters }),
            )}
          </Text>
          {opener.midweek && (
            <Text variant="caption" tone="accent">
              {t("play.midweek")}
            </Text>
          )}
          {forecast && (
            <Press
              aria-label={t("comps.title", { film: opener.name })}
              onPress={() => setShowsComps(true)}
              className="-my-3 justify-center self-start"
            >
              <Text variant="label" tone="note">
                {t("comps.open")}
              </Text>
            </Press>
          )}
        </View>
        <View className={cn("gap-1", largeText ? "w-full" : "w-28")}>
          <Input
            label={t("play.guessFor", { film: opener.name })}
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
            className={text ? "font-bold" : undefined}
          />
          {amount.usd !== null && (
            <Text variant="caption" tone="quiet" align="end" figures>
              {format.usd(amount.usd)}
            </Text>
          )}
        </View>
      </View>
      {invalid && (
        <ErrorText>{t("play.range", { min: format.usd(MIN_GUESS_USD), max: format.usd(MAX_GUESS_USD) })}</ErrorText>
      )}
      {offer ? (
        <View className="items-end">
          <Chip
            label={t("play.didYouMean", { amount: format.usdShort(offer) })}
            onPress={() => type(amountAsTyped(offer))}
          />
        </View>
      ) : null}
      {crowdUsd !== undefined && (
        <Text variant="caption" tone="note" align="end">
          {t("result.crowd", { amount: format.usdShort(crowdUsd) })}
        </Text>
      )}
      {showsComps && (
        <CompsSheet weekend={weekend} film={opener} forecast={forecast} onClose={() => setShowsComps(false)} />
      )}
    </Card>
  );
}
