import type { ReactElement } from "react";
import { useAction, useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Row } from "../ui/row";
import { SectionHeader } from "../ui/section-header";

export async function setHidden(id: string, hidden: boolean): Promise<void> {
  await api(hidden ? "PUT /me/hidden/{id}" : "DELETE /me/hidden/{id}", { params: { id } });
  await refresh();
}

export function HiddenPlayers(): ReactElement | null {
  const { t } = useLocale();
  const players = useRead("GET /me/hidden", {}).data?.players;
  const showing = useAction((id: string) => setHidden(id, false));
  if (!players?.length) return null;
  return (
    <>
      <SectionHeader title={t("names.hiddenPlayers")} />
      <CardList>
        {players.map(({ id, displayName }) => (
          <Row
            key={id}
            title={displayName}
            end={<Button kind="plain" label={t("names.show")} onPress={() => showing.mutate(id)} />}
          />
        ))}
      </CardList>
    </>
  );
}
