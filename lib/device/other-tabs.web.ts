/** Hears which key another tab wrote, or null when it cleared them all. */
export function onStoredElsewhere(listener: (key: string | null) => void): () => void {
  const stored = ({ key }: StorageEvent): void => listener(key);
  // A page that comes back from the browser's history has missed whatever was stored meanwhile.
  const shown = ({ persisted }: PageTransitionEvent): void => void (persisted && listener(null));
  window.addEventListener("storage", stored);
  window.addEventListener("pageshow", shown);
  return () => {
    window.removeEventListener("storage", stored);
    window.removeEventListener("pageshow", shown);
  };
}
