import type { ReactElement } from "react";
import { useAction, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import { failureCode } from "@/lib/api/http";
import { Button } from "../ui/button";
import { ErrorText, Failure } from "../ui/field";
import { Notice } from "../ui/states";

export function AskForTitle({ name }: { name: string }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const asking = useAction(() => api("POST /requests", { body: { name } }), { showsOwnError: true });
  if (asking.isSuccess) return <Notice icon="check" tone="up" text={t("search.asked", { name })} />;
  return (
    <>
      <Button
        label={t("search.ask")}
        busy={asking.isPending}
        onPress={() => (user ? asking.mutate() : go.navigate("SignIn"))}
      />
      {failureCode(asking.error) === "too_large" ? (
        <ErrorText>{t("search.askedTooMany")}</ErrorText>
      ) : (
        <Failure error={asking.error} />
      )}
    </>
  );
}
