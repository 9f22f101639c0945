import { useQuery } from "@tanstack/react-query";
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import type { Point } from "@/shared/contracts/browsing";

/** About 100 m, which is all that a list of cinemas needs to know. */
const rounded = (degrees: number): number => Math.round(degrees * 1000) / 1000;

async function locate(): Promise<Point> {
  if (!(await requestForegroundPermissionsAsync()).granted) throw new Error("Location is denied.");
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return { lat: rounded(coords.latitude), lng: rounded(coords.longitude) };
}

/** Asks once for each visit, and keeps nothing after it. */
export function useLocation(): { point: Point | undefined; unavailable: boolean } {
  const { data, isError } = useQuery({
    queryKey: ["location"],
    queryFn: locate,
    gcTime: 0,
    refetchOnWindowFocus: false,
    meta: { saved: false },
  });
  return { point: data, unavailable: isError };
}
