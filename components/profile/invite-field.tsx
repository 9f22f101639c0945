import { useState, type ReactElement } from "react";
import { useGameSettings } from "@/hooks/use-game-settings";
import { useLocale } from "@/hooks/use-locale";
import { useInvite } from "@/lib/device/invite";
import { Field } from "../ui/field";

/** For a newcomer whose invite link opened somewhere else, such as in the browser and not the phone app. */
export function InviteField(): ReactElement | null {
  const { t } = useLocale();
  const [cameByLink] = useState(useInvite().code !== null);
  if (!useGameSettings()?.inviteOnly || cameByLink) return null;
  return (
    <Field
      label={t("signIn.invite")}
      inputMode="url"
      onChangeText={(link) => useInvite.setState({ code: /\b[\da-f]{32}\b/.exec(link)?.[0] ?? null })}
    />
  );
}
