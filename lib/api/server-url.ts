import Constants from "expo-constants";

// In development the backend is taken to be on the computer that serves the app's code.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";

export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, "") ?? `http://${developmentHost}:3000`;
