import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { create } from "zustand";
import { useAction, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { updateProfile } from "@/lib/api/account";
import { MAX_NAME_LENGTH } from "@/shared/rules/players";
import { Button } from "../ui/button";
import { PromptSheet } from "../ui/sheet";

type Props = { title: string; initial?: string; children?: ReactElement; onClose(): void };

/** The account that closed the question unanswered. It is not asked again until the app restarts. */
const usePutOff = create<{ by: string | null }>(() => ({ by: null }));

export function NameSheet(sheet: Props): ReactElement {
  const { t } = useLocale();
  return (
    <PromptSheet
      field={{ label: t("profile.displayNameHint"), maxLength: MAX_NAME_LENGTH, autoCapitalize: "words" }}
      confirm={t("common.save")}
      onSubmit={(displayName) => updateProfile({ displayName })}
      {...sheet}
    />
  );
}

/** Mount it where a player has a prediction or a league. It asks those who still have the name that the server gave. */
export function AskForName(): ReactElement | null {
  const { t } = useLocale();
  const user = useUser();
  const inView = useIsFocused();
  const putOff = usePutOff();
  const keeping = useAction((displayName: string) => updateProfile({ displayName }));
  if (user?.nameChosen !== false || putOff.by === user.id || !inView) return null;
  return (
    <NameSheet title={t("names.ask")} onClose={() => usePutOff.setState({ by: user.id })}>
      <Button
        kind="plain"
        label={t("names.keep", { name: user.displayName })}
        busy={keeping.isPending}
        onPress={() => keeping.mutate(user.displayName)}
      />
    </NameSheet>
  );
}
