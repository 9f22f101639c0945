import { lenient, registry } from "./lenient";
import { SCREEN } from "./views";

/** Development tools, and what the app falls back from where it is missing. */
const ABSENT =
  /^(Expo|EX)|^UIManager$|Dev(Settings|Menu|Tools)|LogBox|NativePerformance|(Intersection|Mutation)Observer|BlobModule|NativeUnimoduleProxy|PlatformLocalStorage|AsyncSQLite/;

/** Whatever address the bundle was built for, its requests go to the test's server. */
function networking({ serverUrl, emit, switchedOff }) {
  const underWay = new Map();
  let lastId = 0;

  async function send(method, url, id, headers, data) {
    const { pathname, search } = new URL(url);
    underWay.set(id, new AbortController());
    const signal = AbortSignal.any([switchedOff, underWay.get(id).signal]);
    try {
      const response = await fetch(serverUrl + pathname + search, { method, headers, body: data?.string, signal });
      const text = await response.text();
      emit("didReceiveNetworkResponse", [id, response.status, Object.fromEntries(response.headers), url]);
      emit("didReceiveNetworkData", [id, text]);
      emit("didCompleteNetworkResponse", [id, null]);
    } catch (error) {
      if (!signal.aborted) emit("didCompleteNetworkResponse", [id, error.message, false]);
    }
  }

  function sendOnIos({ method, url, headers, data }, takeId) {
    lastId += 1;
    takeId(lastId);
    void send(method, url, lastId, headers, data);
  }

  return {
    sendRequest: (first, ...rest) => (typeof first === "string" ? send : sendOnIos)(first, ...rest),
    abortRequest: (id) => underWay.get(id)?.abort(),
  };
}

function asyncStorage(storage) {
  return {
    getAllKeys: (answer) => setImmediate(answer, null, [...storage.keys()]),
    multiGet: (keys, answer) =>
      setImmediate(
        answer,
        null,
        keys.map((key) => [key, storage.get(key) ?? null]),
      ),
    multiSet(pairs, answer) {
      for (const [key, value] of pairs) storage.set(key, value);
      setImmediate(answer, null);
    },
    multiRemove(keys, answer) {
      for (const key of keys) storage.delete(key);
      setImmediate(answer, null);
    },
  };
}

/** Animations and gestures load, and nothing runs on their thread. They accept only objects of the bundle's own context. */
export function animationGlobals(newObject) {
  const held = (value) => ({
    __synchronizableRef: true,
    getDirty: () => value,
    getBlocking: () => value,
    setBlocking() {},
  });
  const worklets = { getStaticFeatureFlag: () => false, createSynchronizable: held };
  return {
    __workletsModuleProxy: new Proxy(worklets, { get: (known, name) => known[name] ?? newObject }),
    __reanimatedModuleProxy: lenient({}),
  };
}

export function reactNativeModules(device, run) {
  const window = { ...SCREEN, scale: 3, fontScale: 1 };
  const insets = { top: 47, bottom: 34, left: 0, right: 0 };
  const links = {
    getInitialURL: async () => null,
    canOpenURL: async () => true,
    openURL: async (url) => void device.openedLinks.push(url),
  };
  const described = {
    AppState: { initialAppState: "active" },
    Appearance: { getColorScheme: () => "light" },
    DeviceInfo: { Dimensions: { window, screen: window } },
    I18nManager: { isRTL: device.mirrored, forceRTL: (wanted) => (device.mirrored = wanted && !device.expoGo) },
    IntentAndroid: links,
    LinkingManager: links,
    NativeDOMCxx: run.views.dom,
    NativeIdleCallbacksCxx: { requestIdleCallback: (work) => setImmediate(work, { timeRemaining: () => 10 }) },
    NativeMicrotasksCxx: { queueMicrotask },
    Networking: networking(run),
    PlatformConstants: { reactNativeVersion: { major: 0, minor: 86, patch: 3 }, Version: 35, osVersion: "18.0" },
    RNCAsyncStorage: asyncStorage(device.storage),
    RNCNetInfo: { getCurrentState: async () => ({ type: "wifi", isConnected: true, isInternetReachable: true }) },
    RNCSafeAreaContext: { initialWindowMetrics: { frame: { x: 0, y: 0, ...SCREEN }, insets } },
    RNGestureHandlerModule: { install: () => true },
    SettingsManager: { settings: {} },
    SourceCode: { scriptURL: "file:///main.jsbundle" },
  };
  return registry(described, (name) => ABSENT.test(name));
}
