import type { ReactElement } from "react";
import { TitleAbout } from "@/components/titles/title-about";
import { TitleHero } from "@/components/titles/title-hero";
import { ShowPage } from "@/components/tv/show-page";
import { Screen } from "@/components/ui/screen";
import { WaitingScreen } from "@/components/ui/waiting-screen";

import { useShow } from "@/hooks/use-shows";
import { useTitle } from "@/hooks/use-title";
import type { ScreenProps } from "@/lib/device/navigation";

export function TitleScreen({
  route: {
    params: { id },
  },
}: ScreenProps<"Title">): ReactElement {
  const query = useTitle(id);
  const title = query.data;
  const show = useShow(id, title?.kind === "tv");
  if (!title) return <WaitingScreen query={query} />;
  if (title.kind === "tv") return <ShowPage key={id} title={title} query={show} />;
  return (
    <Screen>
      <TitleHero title={title} />
      <TitleAbout title={title} />
    </Screen>
  );
}
