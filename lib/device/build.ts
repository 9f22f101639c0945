import Constants from "expo-constants";

/** Differs between any two builds of the app. */
export const BUILD = `${Constants.expoConfig?.version} ${Constants.expoConfig?.extra?.build}`;
