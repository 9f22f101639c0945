import { useDeferredValue, type ReactElement } from "react";
import type { TitleRef } from "@/shared/contracts/common";
import { PosterTile } from "../titles/poster-tile";
import { Rail } from "../ui/rail";
import { SectionHeader } from "../ui/section-header";

/** Left out altogether while it has nothing to show. */
export function TitleRail({ heading, titles }: { heading?: string; titles: TitleRef[] }): ReactElement | null {
  // Posters are the slowest part of Home to draw, and the weekend above them should not wait.
  const shown = useDeferredValue(titles, []);
  if (shown.length === 0) return null;
  return (
    <>
      {heading && <SectionHeader title={heading} />}
      <Rail items={shown} keyOf={({ id }) => id} firstDrawn={4}>
        {(title) => <PosterTile title={title} />}
      </Rail>
    </>
  );
}
