/** A browser runs nothing while the app is closed. */
export function collectWhileClosed(): void {}
