import fs from "node:fs";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { runBundle } from "./engine";
import { textOf } from "./views";

const PATIENCE_MS = 30_000;

const fits = (text, wanted) => (wanted instanceof RegExp ? wanted.test(text ?? "") : text === wanted);
const isEnabled = ({ name, props }) => name === "RCTView" && props.accessible && !props.accessibilityState?.disabled;
const isCalled = (view, name) => fits(view.props.accessibilityLabel, name) || fits(textOf(view), name);

/**
 * The bundle that `expo export` makes for a phone, run in Node against a real server.
 * It has no layout, keyboard, gestures or system views, and its engine is V8 and not Hermes.
 */
export function newPhone(platform, serverUrl, { bundles = "dist/phones", ...traits } = {}) {
  const folder = path.join(bundles, "_expo/static/js", platform);
  const source = fs.readFileSync(path.join(folder, fs.readdirSync(folder)[0]), "utf8");
  let app;

  /** What outlasts a run of the app. */
  const device = {
    language: "en",
    timeZone: "Europe/Berlin",
    missingZones: [],
    expoGo: false,
    mirrored: false,
    icon: null,
    storage: new Map(),
    keychain: new Map(),
    scheduled: new Map(),
    shown: [],
    tasks: new Set(),
    openedLinks: [],
    errors: [],
    restart: start,
    ...traits,
  };

  function load() {
    app?.end();
    app = runBundle(source, device, serverUrl);
  }

  function start() {
    load();
    app.draw();
  }

  const texts = () =>
    app.views
      .inView()
      .filter(({ name }) => name === "RCTText")
      .map(textOf);

  async function find(wanted, matches) {
    for (
      const deadline = Date.now() + PATIENCE_MS;
      Date.now() < deadline && !device.errors.length;
      await setTimeout(5)
    ) {
      const view = app.views.inView().findLast(matches);
      if (view) return view;
    }
    throw new Error(`Nothing shows ${wanted}. ${device.errors.join("\n")}\nOn screen: ${texts().join(" | ")}`);
  }

  const control = (name, role) =>
    find(name, (view) => isEnabled(view) && (!role || view.props.role === role) && isCalled(view, name));

  return {
    device,
    start,
    quit: () => app?.end(),
    control,
    views: () => app.views.inView(),
    sees: (text) => find(text, (view) => view.name === "RCTText" && fits(textOf(view), text)),
    async open(link) {
      await app.drawn();
      app.emit("url", { url: `boxoffice:/${link}` });
      await app.drawn();
    },
    async tap(name, role) {
      const view = await control(name, role);
      app.views.send(view, "topClick");
      await app.drawn();
    },
    async type(label, text) {
      const field = await find(label, (view) => /TextInput/.test(view.name) && isCalled(view, label));
      app.views.send(field, "topChange", { text, eventCount: 1 });
      await app.drawn();
    },
    /** The system shows what was scheduled up to that instant, whether or not the app runs. */
    ringUntil(instant) {
      for (const [identifier, request] of device.scheduled) {
        if (request.trigger.timestamp > instant) continue;
        device.scheduled.delete(identifier);
        device.shown.push(request);
      }
    },
    async tapNotification(request) {
      await app.drawn();
      app.modules.ExpoNotificationsEmitter.emit("onDidReceiveNotificationResponse", { notification: { request } });
    },
    /** As the system does for a closed app: loads it with no screens. */
    async runBackgroundTasks() {
      load();
      for (const taskName of device.tasks)
        await app.modules.ExpoTaskManager.emit("task", { executionInfo: { taskName } });
      app.end();
    },
  };
}
