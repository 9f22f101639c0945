import AsyncStorage from "@react-native-async-storage/async-storage";
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { StateStorage, StorageValue } from "zustand/middleware";

type Stored = StorageValue<{ token: string | null; user: { id: string } | null }>;
type Secret = { token?: string | null; userId?: string };

export const secrets: StateStorage = {
  getItem: getItemAsync,
  // A background task reads the token while the phone is locked.
  setItem: (name, value) => setItemAsync(name, value, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  removeItem: deleteItemAsync,
};

/**
 * The token belongs in the keychain, which may refuse a value as large as a whole user.
 * So it lies there with its user's id, and is read back only for that user.
 */
export const identityStorage: StateStorage = {
  async getItem(name) {
    const [text, secret] = await Promise.all([AsyncStorage.getItem(name), secrets.getItem(name)]);
    if (!text) return null;
    const { state, version } = JSON.parse(text) as Stored;
    const { token = null, userId } = JSON.parse(secret ?? "{}") as Secret;
    return JSON.stringify({ version, state: { ...state, token: userId === state.user?.id ? token : null } });
  },
  setItem(name, text) {
    const { state, version } = JSON.parse(text) as Stored;
    const { token, ...open } = state;
    return Promise.all([
      secrets.setItem(name, JSON.stringify({ token, userId: state.user?.id } satisfies Secret)),
      AsyncStorage.setItem(name, JSON.stringify({ version, state: open })),
    ]);
  },
  removeItem: (name) => Promise.all([secrets.removeItem(name), AsyncStorage.removeItem(name)]),
};
