import { create } from "zustand";

/** On a wide browser the app is a centred column, unless the screen in view asks for the room. */
export const useLayout = create(() => ({ wide: false }));

let askers = 0;

/** Widens the app until the returned function is called. */
export function widen(): () => void {
  askers += 1;
  useLayout.setState({ wide: true });
  return () => {
    askers -= 1;
    useLayout.setState({ wide: askers > 0 });
  };
}
