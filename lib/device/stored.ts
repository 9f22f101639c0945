import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";

const loaders: (() => unknown)[] = [];

/** A store that survives restarts. Its name and shape are a stored format: change them only with a migration. */
export function storedState<T extends object>(
  name: string,
  initial: T,
  storage: StateStorage = AsyncStorage,
): UseBoundStore<StoreApi<T>> {
  const store = create(
    persist(() => initial, { name, version: 1, skipHydration: true, storage: createJSONStorage(() => storage) }),
  );
  loaders.push(store.persist.rehydrate);
  return store;
}

export async function loadStoredState(): Promise<void> {
  await Promise.all(loaders.map((load) => load()));
}
