import type { ReactElement } from "react";
import { CardList } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { updateProfile } from "@/lib/api/account";
import { APP_LANGUAGES, chooseLanguage } from "@/lib/i18n/language";
import { LANGUAGES, type Language } from "@/shared/rules/languages";

export function LanguageScreen(): ReactElement {
  const { t, language } = useLocale();
  const user = useUser();
  const changing = useAction(async (chosen: Language) => {
    // First the account, for its messages: on a phone the change may reload the app.
    try {
      if (user) await updateProfile({ language: chosen });
    } finally {
      await chooseLanguage(chosen);
    }
  });
  return (
    <Screen>
      <Header back title={t("profile.language")} />
      <Text variant="caption" tone="quiet">
        {t("profile.languageText")}
      </Text>
      <CardList>
        {LANGUAGES.map((code) => (
          <Row
            key={code}
            title={APP_LANGUAGES[code].name}
            end={code === language && <Icon name="check" tone="accent" />}
            onPress={() => changing.mutate(code)}
          />
        ))}
      </CardList>
    </Screen>
  );
}
