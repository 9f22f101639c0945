import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useAction } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePuzzle } from "@/hooks/use-puzzle";
import { shareText } from "@/lib/device/share";
import { showToast } from "@/lib/device/toast";
import type { Puzzle } from "@/shared/contracts/puzzle";
import { PUZZLE_GUESSES } from "@/shared/rules/puzzle";
import { TitleRow } from "../titles/title-row";
import { ChooseTitleSheet } from "../titles/title-search";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Tile, Tiles } from "../ui/figures";
import { Icon } from "../ui/icon";
import { Picture } from "../ui/picture";
import { Row } from "../ui/row";
import { EmptyState, Loaded } from "../ui/states";
import { Text } from "../ui/text";

/** Only how the guesses went, so that it spoils nothing. */
function squares({ guesses, answer }: Puzzle): string {
  return Array.from({ length: PUZZLE_GUESSES }, (_, at) =>
    !guesses[at] ? "⬜" : guesses[at].id === answer?.id ? "🟩" : "🟥",
  ).join("");
}

export function DailyPoster(): ReactElement {
  const { t, format } = useLocale();
  const { query, streak, guess, guessing, other } = usePuzzle();
  const [searching, setSearching] = useState(false);
  const sharing = useAction(async (puzzle: Puzzle) => {
    const text = t("puzzle.shareText", { date: puzzle.date, squares: squares(puzzle), streak: streak.current });
    if ((await shareText(text)) === "copied") showToast({ text: t("common.copied") });
  });
  return (
    <>
      <Loaded
        query={query}
        rows={4}
        missing={<EmptyState icon="film" title={t("puzzle.none")} text={t("puzzle.noneText")} />}
      >
        {(puzzle) => {
          const { result, guesses, imagePath, answer } = puzzle;
          const wrong = guesses.filter(({ id }) => id !== answer?.id);
          return (
            <>
              <View
                role="img"
                aria-label={answer?.name ?? t("puzzle.blurred")}
                testID="puzzle-poster"
                className="h-72 w-48 self-center overflow-hidden rounded-card bg-raised"
              >
                <Picture path={imagePath} width={192} />
              </View>
              <Text role="status" variant="heading" align="center" tone={result === "won" ? "up" : "text"}>
                {result === "playing"
                  ? t("puzzle.guessOf", { number: guesses.length + 1, most: PUZZLE_GUESSES })
                  : t(`puzzle.${result}`)}
              </Text>
              {result === "playing" ? (
                <Button label={t("puzzle.guess")} busy={guessing} onPress={() => setSearching(true)} />
              ) : (
                <Button label={t("result.share")} onPress={() => sharing.mutate(puzzle)} />
              )}
              <Tiles testID="streak">
                <Tile tone="accent" figure={format.number(streak.current)} caption={t("puzzle.streak")} />
                <Tile tone="note" figure={format.number(streak.best)} caption={t("puzzle.best")} />
              </Tiles>
              {guesses.length > 0 && (
                <CardList>
                  {answer && <TitleRow title={answer} />}
                  {wrong.map(({ id, name }) => (
                    <Row key={id} title={name} start={<Icon name="close" tone="down" />} />
                  ))}
                </CardList>
              )}
            </>
          );
        }}
      </Loaded>
      {other && (
        <Button
          kind="secondary"
          label={t(other.isToday ? "puzzle.today" : "puzzle.finishYesterday")}
          onPress={other.open}
        />
      )}
      {searching && (
        <ChooseTitleSheet
          title={t("puzzle.guess")}
          kinds={["movie"]}
          withPosters={false}
          onChoose={({ id }) => guess(id)}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
