import type { ReactElement } from "react";
import { CardList } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLocale } from "@/hooks/use-locale";
import { chooseLanguage } from "@/lib/api/account";
import { showToast } from "@/lib/device/toast";
import { APP_LANGUAGES, showAppLanguage } from "@/lib/i18n/language";
import { LANGUAGES, type Language } from "@/shared/rules/languages";

async function choose(language: Language, whenOffline: string): Promise<void> {
  chooseLanguage(language);
  if (!(await showAppLanguage())) showToast({ text: whenOffline });
}

export function LanguageScreen(): ReactElement {
  const { t, language } = useLocale();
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
            onPress={() => void choose(code, t("sync.languageLater"))}
          />
        ))}
      </CardList>
    </Screen>
  );
}
