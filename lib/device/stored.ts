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
/** What was stored for stores whose modules have not run yet, so that each starts with it at once. */
const readAhead = new Map<string, string | null>();

const deviceStorage: StateStorage = {
  getItem(name) {
    const text = readAhead.get(name) ?? null;
    return readAhead.delete(name) ? text : AsyncStorage.getItem(name);
  },
  setItem: (name, text) => AsyncStorage.setItem(name, text),
  removeItem: (name) => AsyncStorage.removeItem(name),
};

/** A store that survives restarts. Its name, which has no colon, and its shape are a stored format: change them only with a migration. */
export function storedState<T extends object>(
  name: string,
  initial: T,
  { migrations = [], isSound = () => true, storage = deviceStorage }: Format<T> = {},
): UseBoundStore<StoreApi<T>> {
  const version = migrations.length + 1;

  function migrate(stored: unknown, storedVersion: number): T | Promise<T> {
    if (storedVersion > version) throw new Error(`A later release stored ${name}.`);
    let state = stored;
    for (const step of migrations.slice(storedVersion - 1))
      state = state instanceof Promise ? (state as Promise<never>).then(step) : step(state as never);
    return state as T | Promise<T>;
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
  if (readAhead.has(name)) void store.persist.rehydrate();
  return store;
}

/** Saved answers and synced records have a colon in their keys, and are read by their own modules. */
async function load(keys: readonly string[]): Promise<void> {
  const names = keys.filter((key) => !key.includes(":"));
  const unclaimed = names.filter((name) => !loaders.has(name));
  if (unclaimed.length) for (const [name, text] of await AsyncStorage.multiGet(unclaimed)) readAhead.set(name, text);
  await Promise.all(names.map((name) => loaders.get(name)?.()));
}

/** A browser that blocks storage starts with nothing. */
export async function loadStoredState(): Promise<void> {
  await load(await AsyncStorage.getAllKeys().catch(() => []));
}

/** Keeps every store the same in all of a browser's tabs, so that they are always one account. */
export function followOtherTabs(): void {
  onStoredElsewhere((key) => void load(key === null ? [...loaders.keys(), ...readAhead.keys()] : [key]));
}
