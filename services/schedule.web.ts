// A browser cannot show a message while the app is closed. Email stands in there.
export const wasShown = (_event: string): boolean => false;
export async function reschedule(): Promise<void> {}
export async function clearSchedule(): Promise<void> {}
