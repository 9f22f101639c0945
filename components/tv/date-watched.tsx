import { useState, type ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { setDateWatched } from "@/hooks/use-marks";
import { useViewer } from "@/hooks/use-time";
import type { WatchedEpisode } from "@/shared/contracts/sync";
import { isCalendarDate, localDate } from "@/shared/rules/calendar";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { DateField } from "../ui/date-field";
import { ErrorText } from "../ui/field";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";

const FIRST_DATE = "1930-01-01";

type SheetProps = { mark: WatchedEpisode; initial: string | null; onClose(): void };

function DateSheet({ mark, initial, onClose }: SheetProps): ReactElement {
  const { t } = useLocale();
  const { now, timeZone } = useViewer();
  const today = localDate(now, timeZone);
  const [date, setDate] = useState(initial ?? today);
  const isPossible = isCalendarDate(date) && FIRST_DATE <= date && date <= today;

  function save(): void {
    if (date !== initial) setDateWatched(mark, date);
    onClose();
  }

  return (
    <Sheet title={t("tv.dateWatched")} onClose={onClose}>
      <DateField label={t("tv.dateWatched")} value={date} latest={today} onChange={setDate} />
      {!isPossible && <ErrorText>{t("tv.badDateWatched")}</ErrorText>}
      <Button label={t("common.save")} disabled={!isPossible} onPress={save} />
    </Sheet>
  );
}

/** The day on which an episode was watched, and a way to change it. */
export function DateWatched({ mark }: { mark: WatchedEpisode }): ReactElement {
  const { t, format } = useLocale();
  const { timeZone } = useViewer();
  const [editing, setEditing] = useState(false);
  const date = mark.watchedAt ? localDate(new Date(mark.watchedAt), timeZone) : null;
  return (
    <Card className="py-0">
      <Row
        title={t("tv.dateWatched")}
        detail={date ? format.date(date, "medium") : t("tv.noDateWatched")}
        start={<Icon name="watched" tone="up" />}
        onPress={() => setEditing(true)}
      />
      {editing && <DateSheet mark={mark} initial={date} onClose={() => setEditing(false)} />}
    </Card>
  );
}
