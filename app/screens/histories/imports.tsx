import type { ReactElement } from "react";
import { SERVICE_NAMES, sourceNames } from "@/components/histories/sources";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Sheet } from "@/components/ui/sheet";
import { Loaded, SignInPrompt } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useOnline, useRead, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { usePreviewHistory, type Chosen } from "@/hooks/use-histories";
import { useLocale } from "@/hooks/use-locale";
import { failureCode, failureReason } from "@/lib/api/http";
import { pickFiles } from "@/lib/device/pick-file";
import { failureText } from "@/lib/i18n/failure-text";
import { dotted } from "@/lib/i18n/phrases";
import type { User } from "@/shared/contracts/accounts";
import { localDate } from "@/shared/rules/calendar";

const SERVICES = ["letterboxd", "trakt", "tvtime", "imdb"] as const;
const CAUSES = ["unknown_export", "file_name", "backlog", "too_large", "invalid"] as const;

function EarlierImports({ user }: { user: User }): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  return (
    <Loaded query={useRead("GET /imports", {})} rows={1}>
      {({ imports }) =>
        imports.length > 0 && (
          <>
            <SectionHeader title={t("imports.earlier")} />
            <CardList>
              {imports.map(({ id, sources, createdAt, state, unsureCount }) => (
                <Row
                  key={id}
                  title={sourceNames(sources, t)}
                  detail={dotted(
                    format.date(localDate(new Date(createdAt), user.timeZone), "medium"),
                    t(`imports.state.${state}`),
                    unsureCount > 0 && t("imports.needsAnswers"),
                  )}
                  onPress={() => go.push("Import", { id })}
                />
              ))}
            </CardList>
          </>
        )
      }
    </Loaded>
  );
}

function ChooseFiles(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const online = useOnline();
  const preview = usePreviewHistory();
  const { error, variables } = preview;
  const read = (chosen: Chosen): void => preview.mutate(chosen, { onSuccess: ({ id }) => go.push("Import", { id }) });
  const choose = async (): Promise<void> => {
    const files = await pickFiles();
    if (files.length) read({ files });
  };
  const needsOrder = failureReason(error) === "date_order";
  const cause = CAUSES.find((one) => one === failureReason(error) || one === failureCode(error));
  return (
    <>
      {error && !needsOrder && (
        <Text role="alert" variant="caption" tone="down">
          {cause ? t(`imports.refused.${cause}`) : failureText(error)}
        </Text>
      )}
      <Button
        label={t(preview.isPending ? "imports.state.reading" : "imports.choose")}
        busy={preview.isPending}
        disabled={!online}
        onPress={() => void choose()}
      />
      {needsOrder && variables && (
        <Sheet title={t("imports.dateOrder")} onClose={preview.reset}>
          <Button
            kind="secondary"
            label={t("imports.dayFirst")}
            onPress={() => read({ ...variables, dateOrder: "dmy" })}
          />
          <Button
            kind="secondary"
            label={t("imports.monthFirst")}
            onPress={() => read({ ...variables, dateOrder: "mdy" })}
          />
        </Sheet>
      )}
    </>
  );
}

export function ImportsScreen(): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  return (
    <Screen footer={user && <ChooseFiles />}>
      <Header back title={t("imports.title")} />
      {user ? (
        <>
          <Text tone="quiet">{t("imports.about")}</Text>
          <CardList>
            {SERVICES.map((service) => (
              <Row key={service} title={SERVICE_NAMES[service]} detail={t(`imports.how.${service}`)} />
            ))}
            <Row title={t("imports.own")} detail={t("imports.how.own")} />
          </CardList>
          <EarlierImports user={user} />
        </>
      ) : (
        <SignInPrompt icon="upload" text={t("imports.about")} />
      )}
    </Screen>
  );
}
