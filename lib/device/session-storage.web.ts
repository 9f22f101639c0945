import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StateStorage } from "zustand/middleware";

export const secrets: StateStorage = AsyncStorage;
export const identityStorage: StateStorage = AsyncStorage;
