import { useQuery } from "@tanstack/react-query";
import { localPush } from "@/services/local-push";
import type { Permission } from "@/services/push";

/** Read again whenever the app returns to the front, as it does from the system's settings. */
export function usePushPermission(): { permission: Permission | undefined; request(): void } {
  const { data, refetch } = useQuery({
    queryKey: ["push permission"],
    queryFn: localPush.permission,
    staleTime: 0,
    meta: { saved: false },
  });
  return { permission: data, request: () => void localPush.requestPermission().then(() => refetch()) };
}
