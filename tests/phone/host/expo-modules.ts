import { randomBytes, randomUUID } from "node:crypto";
import { registry } from "./lenient";

const NEVER_PRESENT = ["ExpoUpdates", "ExpoAppMetrics", "ExpoObserve", "NativeModulesProxy"];
/** Those of the app's native modules that are not part of Expo's SDK. */
const NOT_IN_EXPO_GO = ["ExpoAlternateAppIcons"];

class Emitter {
  listeners = new Set();

  addListener(event, listener) {
    const entry = { event, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(event, payload) {
    return Promise.all([...this.listeners].filter((one) => one.event === event).map((one) => one.listener(payload)));
  }

  release() {}
}

const sharedClass = () => class extends Emitter {};

function notifications({ scheduled, shown }) {
  const granted = async () => ({ granted: true });
  return {
    ExpoNotificationPermissionsModule: { getPermissionsAsync: granted, requestPermissionsAsync: granted },
    ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => void shown.splice(0) },
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier, content, trigger) {
        const request = { identifier, content, trigger };
        if (trigger?.timestamp) scheduled.set(identifier, request);
        else shown.push(request);
        return identifier;
      },
      getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
      cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
      cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    },
  };
}

/** The `expo` global, through which Expo's packages reach their native halves. */
export function expoGlobal(device) {
  const { keychain, language, timeZone, expoGo } = device;
  const described = {
    ...notifications(device),
    ExpoAlternateAppIcons: {
      getAppIconName: () => device.icon,
      setAlternateAppIcon: async (name) => (device.icon = name),
    },
    ExpoBackgroundTask: { registerTaskAsync: async (name) => void device.tasks.add(name) },
    ExpoCrypto: { getRandomValues: (bytes) => bytes.set(randomBytes(bytes.length)) },
    ExpoCryptoAES: { EncryptionKey: sharedClass(), SealedData: sharedClass() },
    ExpoFetchModule: { NativeRequest: sharedClass(), NativeResponse: sharedClass() },
    ExpoGo: { projectConfig: {} },
    ExpoImage: { Image: sharedClass() },
    ExpoLocalization: {
      getLocales: () => [{ languageCode: language, regionCode: "US" }],
      getCalendars: () => [{ timeZone, uses24hourClock: true }],
    },
    ExpoLocation: {
      requestForegroundPermissionsAsync: async () => ({ granted: true }),
      getCurrentPositionAsync: async () => ({ coords: { latitude: 52.52, longitude: 13.4 } }),
    },
    ExponentConstants: { manifest: { scheme: "boxoffice", extra: {} }, executionEnvironment: "bare" },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
      deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
    },
    ExpoTaskManager: { EVENT_NAME: "task" },
    ExpoVideo: {
      VideoThumbnail: sharedClass(),
      VideoPlayer: class extends Emitter {
        status = "readyToPlay";
        play() {}
        replace() {}
      },
    },
    FileSystem: Object.fromEntries(
      ["File", "Directory", "UploadTask", "DownloadTask"].map((name) => [`FileSystem${name}`, sharedClass()]),
    ),
  };
  const absent = [...NEVER_PRESENT, ...(expoGo ? NOT_IN_EXPO_GO : ["ExpoGo"])];
  return {
    EventEmitter: Emitter,
    NativeModule: sharedClass(),
    SharedObject: sharedClass(),
    SharedRef: sharedClass(),
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    reloadAppAsync: async () => void setImmediate(device.restart),
    modules: registry(
      described,
      (name) => absent.includes(name),
      () => new Emitter(),
    ),
  };
}
