import { useWindowDimensions } from "react-native";

const TALL = 800;

/** Whether Play needs smaller posters and gaps to show two guesses without scrolling. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height < TALL;
}
