const { execFileSync, spawn } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");

/** What Metro does for a phone: Tailwind's CSS, as styles for NativeWind to look up. */
function compileStyles() {
  const css = execFileSync(process.execPath, [require.resolve("tailwindcss/lib/cli.js"), "-i", "global.css"], {
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    stdio: ["ignore", "pipe", "ignore"],
  });
  const styles = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  fs.writeFileSync(
    "dist/native-styles.js",
    `require("react-native-css-interop/dist/runtime/components");\nrequire("react-native-css-interop").StyleSheet.registerCompiled(${styles});`,
  );
}

module.exports = async () => {
  compileStyles();
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), "boxoffice-"));
  const env = { ...process.env, DATA_DIR: dataDir, PORT: "0", LOG_LEVEL: "warn", RATE_LIMIT_PER_MINUTE: "0" };
  const server = spawn(process.execPath, ["dist/boxoffice.js", "demo"], { env, stdio: ["ignore", "pipe", "inherit"] });
  globalThis.demo = { server, dataDir };
  process.env.EXPO_PUBLIC_SERVER_URL = await new Promise((resolve, reject) => {
    server.stdout.on("data", (text) => /Ready at/.test(text) && resolve(/Ready at (\S+)/.exec(text)[1]));
    server.on("exit", () => reject(new Error("The demo did not start.")));
  });
};
