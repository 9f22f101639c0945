import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState, Waiting } from "@/components/ui/states";
import { useLocale } from "@/hooks/use-locale";
import { useOnArrival } from "@/hooks/use-on-arrival";
import { api } from "@/lib/api/client";

/** The link at the foot of each email. It needs no sign-in. */
export function UnsubscribeScreen({ route }: StaticScreenProps<{ key: string }>): ReactElement {
  const { t } = useLocale();
  const leaving = useOnArrival((key) => api("POST /unsubscribe/{key}", { params: { key } }), route.params.key);
  const missing = <EmptyState icon="alert" title={t("email.badLink")} text={t("email.change")} />;
  return (
    <Screen>
      <Header back title={t("signIn.byEmail")} />
      {leaving.isSuccess ? (
        <EmptyState icon="mail" title={t("email.stopped")} text={t("email.change")} />
      ) : (
        <Waiting query={leaving} rows={1} missing={missing} />
      )}
    </Screen>
  );
}
