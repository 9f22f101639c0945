import type { ReactElement } from "react";
import { useAction } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import { showToast } from "@/lib/device/toast";
import type { Named } from "@/shared/contracts/players";
import { CardList } from "../ui/card";
import { Failure } from "../ui/field";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { setHidden } from "./hidden-players";

/** A row for a `CardList`, which reports a player's name or a league's. */
export function ReportRow({ named }: { named: Named }): ReactElement {
  const { t } = useLocale();
  const reporting = useAction(() => api("POST /reports", { body: named }), { showsOwnError: true });
  if (reporting.isSuccess) return <Row title={t("names.reported")} start={<Icon name="check" tone="up" />} />;
  return (
    <Row
      title={t("playerId" in named ? "names.report" : "names.reportLeague")}
      detail={t("names.reportText")}
      start={<Icon name="flag" tone="down" />}
      end={false}
      onPress={() => reporting.mutate()}
    >
      <Failure error={reporting.error} />
    </Row>
  );
}

/** What a signed-in player can do about another. */
export function PlayerActions({ playerId, onHidden }: { playerId: string; onHidden(): void }): ReactElement {
  const { t } = useLocale();
  const hiding = useAction(
    async () => {
      await setHidden(playerId, true);
      onHidden();
      showToast({ text: t("names.hidden") });
    },
    { showsOwnError: true },
  );
  return (
    <CardList>
      <ReportRow named={{ playerId }} />
      <Row
        title={t("names.hide")}
        detail={t("names.hideText")}
        start={<Icon name="hide" />}
        end={false}
        onPress={() => hiding.mutate()}
      >
        <Failure error={hiding.error} />
      </Row>
    </CardList>
  );
}
