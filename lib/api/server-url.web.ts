export const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, "") ?? window.location.origin;
