import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { queryKey } from "@/lib/api/queries";
import { accountKey } from "@/lib/device/session";
import type { Leaderboard } from "@/shared/contracts/leaderboards";
import { useUser } from "./use-api";

type Table = { period: string | undefined; league: number | undefined; around: "me" | undefined };

export function useLeaderboard(table: Table): UseInfiniteQueryResult<InfiniteData<Leaderboard>> {
  return useInfiniteQuery({
    queryKey: queryKey("GET /leaderboard", { query: table }, accountKey(useUser())),
    queryFn: ({ pageParam }) => api("GET /leaderboard", { query: { ...table, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    getPreviousPageParam: (page) => page.previousCursor,
    enabled: table.period !== undefined,
    meta: { saved: false },
    gcTime: 60_000,
  });
}
