import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { StateStorage } from "zustand/middleware";

export const tokenStorage: StateStorage = { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
