import { useMemo, type ReactElement } from "react";
import { TitleAbout } from "@/components/titles/title-about";
import { TitleHero } from "@/components/titles/title-hero";
import { ShowPage } from "@/components/tv/show-page";
import { Screen } from "@/components/ui/screen";
import { WaitingScreen } from "@/components/ui/waiting-screen";
import { useGuide } from "@/hooks/use-shows";
import { useTitle } from "@/hooks/use-title";
import type { ScreenProps } from "@/lib/device/navigation";

export function TitleScreen({ route }: ScreenProps<"Title">): ReactElement {
  const { id, season } = route.params;
  const query = useTitle(id);
  const title = query.data;
  const { guide, kept } = useGuide(title?.id ?? id, title);
  // A followed show opens from the device's own list, also if its page was never fetched.
  const show = useMemo(() => title ?? (kept && { ...kept.show, status: kept.status }), [title, kept]);
  if (show && guide) return <ShowPage key={id} title={show} guide={guide} details={query} chosenSeason={season} />;
  if (!title || title.kind === "tv") return <WaitingScreen query={query} />;
  return (
    <Screen>
      <TitleHero title={title} />
      <TitleAbout title={title} />
    </Screen>
  );
}
