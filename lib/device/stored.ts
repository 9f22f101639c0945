import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { onStoredElsewhere } from "./other-tabs";

type Format<T> = {
  /** The first turns version 1 into version 2, and so on. Adding one raises the store's version. */
  migrations?: ((earlier: never) => unknown)[];
  /** What fails this is not loaded. */
  isSound?(state: T): boolean;
  storage?: StateStorage;
};

const loaders = new Map<string, () => unknown>();

/** A store that survives restarts. Its name and shape are a stored format: change them only with a migration. */
export function storedState<T extends object>(
  name: string,
  initial: T,
  { migrations = [], isSound = () => true, storage = AsyncStorage }: Format<T> = {},
): UseBoundStore<StoreApi<T>> {
  const version = migrations.length + 1;

  async function migrate(stored: unknown, storedVersion: number): Promise<T> {
    if (storedVersion > version) throw new Error(`A later release stored ${name}.`);
    let state = stored;
    for (const migration of migrations.slice(storedVersion - 1)) state = await migration(state as never);
    return state as T;
  }

  function merge(stored: unknown): T {
    const state = { ...initial, ...(stored as T) };
    return isSound(state) ? state : initial;
  }

  const store = create(
    persist(() => initial, {
      name,
      version,
      migrate,
      merge,
      skipHydration: true,
      storage: createJSONStorage(() => storage),
    }),
  );
  loaders.set(name, store.persist.rehydrate);
  return store;
}

export async function loadStoredState(): Promise<void> {
  await Promise.all([...loaders.values()].map((load) => load()));
}

/** Keeps every store the same in all of a browser's tabs, so that they are always one account. */
export function followOtherTabs(): () => void {
  return onStoredElsewhere((name) => void (name === null ? loadStoredState() : loaders.get(name)?.()));
}
