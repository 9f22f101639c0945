import vm from "node:vm";
import * as scheduler from "scheduler";
import { expoGlobal } from "./expo-modules";
import { animationGlobals, reactNativeModules } from "./react-native-modules";
import { createViews } from "./views";

const ERROR_LEVEL = 3;

/** Takes away what Hermes lacks. Like it, `Intl` then refuses a zone that the system does not have. */
const AS_HERMES = `
  delete globalThis.console;
  delete globalThis.WebAssembly;
  delete Array.prototype.toSorted;
  delete Intl.DateTimeFormat.prototype.formatRange;
  for (const name of ["PluralRules", "RelativeTimeFormat", "DisplayNames", "Locale", "ListFormat", "Segmenter", "supportedValuesOf"])
    delete Intl[name];
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(Format, [locale, options]) {
      if (missingZones.includes(options?.timeZone)) throw new RangeError("Invalid timezone name!");
      return new Format(locale, options);
    },
  });`;

function timers(switchedOff, fail) {
  const running = new Set();
  switchedOff.addEventListener("abort", () => running.forEach(clearTimeout));
  const starting =
    (start) =>
    (work, delay, ...args) => {
      if (switchedOff.aborted) return 0;
      const id = Number(start(async () => work(...args), delay));
      running.add(id);
      return id;
    };
  const later = starting((work, delay) => setTimeout(() => work().catch(fail), delay));
  return {
    setTimeout: later,
    setInterval: starting((work, delay) => setInterval(() => work().catch(fail), delay)),
    requestAnimationFrame: (work) => later(() => work(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

/** One run of the app: loads the bundle into a new JavaScript context, on the stand-ins for the native side. */
export function runBundle(source, device, serverUrl) {
  const power = new AbortController();
  const views = createViews();
  const fail = (error) => device.errors.push(String(error?.stack ?? error).slice(0, 600));
  const emit = (event, payload) => power.signal.aborted || context.__rctDeviceEventEmitter.emit(event, payload);
  // A task that yields returns the rest of its work.
  const whileOn = (work) => work && ((isLate) => (power.signal.aborted ? null : whileOn(work(isLate))));
  const context = vm.createContext({
    ...timers(power.signal, fail),
    ...animationGlobals(() => vm.runInContext("({})", context)),
    TextEncoder,
    atob,
    btoa,
    missingZones: device.missingZones,
    HermesInternal: { hasPromise: () => true, useEngineQueue: () => true },
    RN$Bridgeless: true,
    RN$handleException: fail,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [] }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: (text, level) => level >= ERROR_LEVEL && fail(text),
    nativePerformanceNow: () => performance.now(),
    // Without it React's tasks would run as one, and nothing could show between two of them.
    nativeRuntimeScheduler: {
      ...scheduler,
      unstable_scheduleCallback: (priority, work) => scheduler.unstable_scheduleCallback(priority, whileOn(work)),
    },
    nativeFabricUIManager: views.manager,
    nativeModuleProxy: reactNativeModules(device, { views, serverUrl, emit, switchedOff: power.signal }),
    expo: expoGlobal(device),
  });
  vm.runInContext(`globalThis.global = globalThis;${AS_HERMES}`, context);
  vm.runInContext(source, context, { filename: "bundle.js", displayErrors: false });
  return {
    views,
    emit,
    modules: context.expo.modules,
    draw: () => context.RN$AppRegistry.runApplication("main", { rootTag: 1, initialProps: {}, fabric: true }),
    /** Resolves once React has no more urgent work. */
    drawn: () =>
      new Promise((resolve) => scheduler.unstable_scheduleCallback(scheduler.unstable_IdlePriority, resolve)),
    end: () => power.abort(),
  };
}
