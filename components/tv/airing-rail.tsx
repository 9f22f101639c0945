import type { ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { useViewer } from "@/hooks/use-time";
import { episodeCode } from "@/shared/episode-wording";
import { daysAway } from "@/lib/i18n/episode-phrases";
import { dotted } from "@/lib/i18n/phrases";
import type { ScheduledShow } from "@/shared/contracts/tv";
import { nextToAir } from "@/shared/rules/schedule";
import { PosterTile } from "../titles/poster-tile";
import { Rail } from "../ui/rail";
import { Notice } from "../ui/states";

const NEAREST = 20;

export function AiringRail({ shows }: { shows: ScheduledShow[] }): ReactElement {
  const locale = useLocale();
  const viewer = useViewer();
  const coming = nextToAir(shows, viewer).slice(0, NEAREST);
  if (coming.length === 0) return <Notice icon="tv" text={locale.t("home.nothingDated")} />;
  return (
    <Rail items={coming} keyOf={({ next }) => next.id}>
      {({ entry, next }) => (
        <PosterTile
          title={entry.show}
          caption={daysAway(next, viewer, locale)}
          detail={dotted(episodeCode(next, locale), next.airsAt && locale.format.time(next.airsAt, viewer.timeZone))}
        />
      )}
    </Rail>
  );
}
