import { useState, type ReactElement } from "react";
import { useAction, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { updateProfile } from "@/lib/api/account";
import { CardList } from "../ui/card";
import { Failure } from "../ui/field";
import { Row, SwitchRow } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { CalendarFeed } from "./calendar-feed";

export function ShowsMenu({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const [showsCalendar, setShowsCalendar] = useState(false);
  const hiding = useAction((hideSpoilers: boolean) => updateProfile({ hideSpoilers }), { showsOwnError: true });

  function search(): void {
    onClose();
    go.push("Search");
  }

  return (
    <Sheet title={t(showsCalendar ? "calendar.title" : "shows.title")} onClose={onClose}>
      {showsCalendar ? (
        <CalendarFeed />
      ) : (
        <>
          <CardList>
            <Row title={t("schedule.find")} onPress={search} />
            <Row title={t("calendar.title")} onPress={() => setShowsCalendar(true)} />
            <SwitchRow title={t("profile.hideSpoilers")} value={Boolean(user?.hideSpoilers)} onChange={hiding.mutate} />
          </CardList>
          <Failure error={hiding.error} />
        </>
      )}
    </Sheet>
  );
}
