/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function onStoredElsewhere(_listener: (key: string | null) => void): void {}
