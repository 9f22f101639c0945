import { getRandomValues } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { onTestFinished, vi } from "vitest";

function asyncStorageOver(disk) {
  return {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => disk.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
  };
}

/** A fresh copy of the app's `lib`, with only the phone's own services and its line stood in for. */
async function loadApp(phone) {
  const { disk, keychain } = phone;
  vi.resetModules();
  vi.doMock("@react-native-async-storage/async-storage", () => ({ default: asyncStorageOver(disk) }));
  vi.doMock("expo-secure-store", () => ({
    AFTER_FIRST_UNLOCK: 0,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  }));
  vi.doMock("@/lib/device/system-settings", () => ({
    systemSettings: () => ({ locales: [{ languageCode: "en" }], calendar: {} }),
  }));
  vi.doMock("@/lib/i18n/direction", () => ({ applyDirection: async () => undefined }));
  vi.doMock("expo-crypto", () => ({ getRandomValues }));
  vi.doMock("@/lib/api/server-url", () => ({ SERVER_URL: phone.url }));
  vi.doMock("@/lib/api/http", async (original) => {
    const http = await original();
    async function send(request) {
      if (phone.line === "offline") throw new http.ApiError("offline");
      await phone.beforeRequest?.(request);
      phone.requests.push(request);
      const answer = await http.send(request);
      if (phone.line === "losing replies" && request.data) throw new http.ApiError("timeout");
      return answer;
    }
    return { ...http, send };
  });
  const app = {};
  // One after another, since mocks are resolved on import.
  for (const load of [
    () => import("@/lib/sync/engine"),
    () => import("@/lib/sync/lists"),
    () => import("@/lib/sync/conflicts"),
    () => import("@/lib/sync/guest-plays"),
    () => import("@/lib/api/account"),
    () => import("@/lib/api/profile"),
    () => import("@/lib/device/drafts"),
    () => import("@/lib/device/preferences"),
    () => import("@/lib/device/session"),
    () => import("@/lib/i18n/language"),
  ])
    Object.assign(app, await load());
  return app;
}

/** The app's own identity, storage and sync code, talking to a real server. `line` is "online", "offline" or "losing replies". */
export async function startPhone(world, { disk = new Map(), keychain = new Map(), line = "online" } = {}) {
  const phone = {
    url: world.url,
    disk,
    keychain,
    line,
    requests: [],
    stop: () => phone.app?.openAccount(undefined, null),
    async restart() {
      await phone.stop();
      const app = await loadApp(phone);
      const open = ({ user, token }) => app.openAccount(user?.id, token);
      phone.app = app;
      await app.resumeSession();
      app.useSession.subscribe((now, before) => now.token !== before.token && open(now));
      await open(app.useSession.getState());
      await phone.sync();
    },
    async signIn(name, firstChoices) {
      const email = `${name.toLowerCase()}@example.com`;
      await world.guest.post("/auth/email/code", { email });
      const code = world.lastCode(email);
      await phone.app.beginSession(await world.guest.post("/auth/verify", { email, code, ...firstChoices }));
      await phone.sync();
    },
    /** Also waits for whatever the last edit set off. */
    async sync() {
      await setImmediate();
      await phone.app.syncNow();
    },
    async reconnect() {
      phone.line = "online";
      await phone.sync();
    },
    state: () => phone.app.useSynced.getState(),
    all: (collection) => [...phone.state()[collection].values()],
    async add(collection, ...records) {
      phone.app.editRecords(collection, records);
      await phone.sync();
    },
    async change(collection, id, changes) {
      phone.app.changeRecord(collection, phone.state()[collection].get(id), changes);
      await phone.sync();
    },
  };
  await phone.restart();
  onTestFinished(phone.stop);
  return phone;
}

export async function phonesOf(world, name, count) {
  const phones = [];
  while (phones.length < count) {
    phones.push(await startPhone(world));
    await phones.at(-1).signIn(name);
  }
  return phones;
}
