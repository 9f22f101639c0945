/** A phone's app is installed already. */
export function installForOffline(): void {}
