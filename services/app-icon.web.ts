import type { IconId } from "@/shared/rules/theming";

/** A browser has no app icon to change. The choice is kept on the account, for the phone. */
export async function setAppIcon(_id: IconId): Promise<void> {}

export function watchAppIcon(): void {}
