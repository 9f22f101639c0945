import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useAction } from "@/hooks/use-api";
import { useGameSettings } from "@/hooks/use-game-settings";
import { useLocale } from "@/hooks/use-locale";
import { CardList } from "../ui/card";
import { Row } from "../ui/row";
import { SectionHeader } from "../ui/section-header";

/** What the organiser has said of this game, if anything. */
export function AboutGame(): ReactElement | null {
  const { t } = useLocale();
  const { name, contact, privacyUrl } = useGameSettings() ?? {};
  const opening = useAction((link: string) => openURL(link));
  if (!name && !contact && !privacyUrl) return null;
  return (
    <>
      <SectionHeader title={t("profile.aboutGame")} />
      <CardList>
        {name && <Row title={name} />}
        {contact && (
          <Row title={t("profile.contact")} detail={contact} onPress={() => opening.mutate(`mailto:${contact}`)} />
        )}
        {privacyUrl && <Row title={t("profile.privacy")} onPress={() => opening.mutate(privacyUrl)} />}
      </CardList>
    </>
  );
}
