/** Hears which key another tab wrote, or null when it cleared them all. */
export function onStoredElsewhere(listener: (key: string | null) => void): void {
  window.addEventListener("storage", ({ key }) => listener(key));
  // A page that comes back from the browser's history has missed whatever was stored meanwhile.
  window.addEventListener("pageshow", ({ persisted }) => persisted && listener(null));
}
