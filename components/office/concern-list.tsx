import type { ReactElement } from "react";
import { View } from "react-native";
import { useDebounced } from "@/hooks/use-debounced";
import { Card } from "../ui/card";
import { cn } from "../ui/cn";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

const DOUBLE_TAP_MS = 400;

type Answer = { label: string; onPress(): void };
export type Concern = { key: string; title: string; text?: string; answers: Answer[] };

function AnswerButton({
  label,
  likeliest,
  ...press
}: Answer & { likeliest: boolean; disabled: boolean }): ReactElement {
  const surface = likeliest ? "border-accent bg-accent" : "border-line bg-card";
  return (
    <Press {...press} className="max-w-full justify-center py-0.5">
      <View className={cn("min-h-9 justify-center rounded-full border px-3.5 py-1", surface)}>
        <Text variant="label" tone={likeliest ? "on-accent" : "text"}>
          {label}
        </Text>
      </View>
    </Press>
  );
}

function ConcernCard({ concern, disabled }: { concern: Concern; disabled: boolean }): ReactElement {
  const { title, text, answers } = concern;
  return (
    <Card highlighted className="gap-1 py-2.5" testID="concern">
      <Text variant="strong">{title}</Text>
      {text ? (
        <Text variant="caption" tone="quiet">
          {text}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-x-2">
        {answers.map((answer, at) => (
          <AnswerButton key={answer.label} likeliest={at === 0} disabled={disabled} {...answer} />
        ))}
      </View>
    </Card>
  );
}

/** Things to look at, each with its likeliest answer first. */
export function ConcernList({ concerns }: { concerns: Concern[] }): ReactElement[] {
  // An answered card gives its place to the next, which a double tap must not answer too.
  const justMoved = useDebounced(concerns.length, DOUBLE_TAP_MS) > concerns.length;
  return concerns.map((concern) => <ConcernCard key={concern.key} concern={concern} disabled={justMoved} />);
}
