import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../ui/card";
import { cn } from "../ui/cn";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

type Answer = { label: string; onPress(): void };
export type Concern = { key: string; title: string; text?: string; answers: Answer[] };

function AnswerButton({ label, onPress, likeliest }: Answer & { likeliest: boolean }): ReactElement {
  const surface = likeliest ? "border-accent bg-accent" : "border-line bg-card";
  return (
    <Press onPress={onPress} className="max-w-full justify-center py-0.5">
      <View className={cn("min-h-9 justify-center rounded-full border px-3.5 py-1", surface)}>
        <Text variant="label" tone={likeliest ? "on-accent" : "text"}>
          {label}
        </Text>
      </View>
    </Press>
  );
}

/** Something to look at, with its likeliest answer first. */
export function ConcernCard({ concern: { title, text, answers } }: { concern: Concern }): ReactElement {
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
          <AnswerButton key={answer.label} likeliest={at === 0} {...answer} />
        ))}
      </View>
    </Card>
  );
}
