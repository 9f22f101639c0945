import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { failureCode } from "@/lib/api/http";
import { useGuides } from "@/lib/device/guides";
import type { EpisodePage } from "@/shared/contracts/tv";
import { episodePageIn, unpackGuide } from "@/shared/rules/guide";
import { useRead } from "./use-api";
import { useFollows } from "./use-shows";

/** An episode's page from the server, or else from a followed show's list, which has no overview or still. */
export function useEpisode(id: number): { page?: EpisodePage; query: UseQueryResult<unknown> } {
  const query = useRead("GET /episodes/{id}", { params: { id } });
  const { follows } = useFollows();
  const guides = useGuides((state) => state.guides);
  const listed = useMemo(() => {
    const kept = follows.flatMap(({ title }) => guides.get(title.id) ?? []);
    return kept.map(({ show, guide }) => episodePageIn(unpackGuide(guide), show, id)).find(Boolean);
  }, [follows, guides, id]);
  const wasRemoved = failureCode(query.error) === "not_found";
  return { page: wasRemoved ? undefined : (query.data ?? listed), query };
}
