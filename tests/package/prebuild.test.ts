import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import ar from "@/locales/ar.json";
import en from "@/locales/en.json";
import { scratchStore } from "../support/scratch";

const { env, remove } = await scratchStore(false);
afterAll(remove);
const project = env.DATA_DIR;
for (const source of ["app.json", "app.config.ts", "package.json", "assets", "locales"])
  fs.cpSync(source, path.join(project, source), { recursive: true });
fs.symlinkSync(path.resolve("node_modules"), path.join(project, "node_modules"));
execFileSync(process.execPath, ["node_modules/expo/bin/cli", "prebuild", "--no-install"], {
  cwd: project,
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    CI: "1",
    EXPO_PUBLIC_SERVER_URL: "https://game.example.com",
  },
  stdio: "pipe",
});

const read = (file) => fs.readFileSync(path.join(project, file), "utf8");
const filesIn = (folder) => fs.readdirSync(path.join(project, folder));

test("the iOS project asks only for location, in the user's language, and has its scheme, icons and splash", () => {
  const plist = read("ios/BoxOfficeTracker/Info.plist");
  expect(
    [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g)].map((match) => match.slice(1)),
  ).toEqual([["NSLocationWhenInUseUsageDescription", en.theaters.whyLocation]]);
  expect(read("ios/BoxOfficeTracker/Supporting/ar.lproj/InfoPlist.strings")).toContain(ar.theaters.whyLocation);
  expect(plist).toContain("<string>boxoffice</string>");
  expect(filesIn("ios/BoxOfficeTracker/Images.xcassets")).toEqual(
    expect.arrayContaining([
      "AppIcon.appiconset",
      "Rose.appiconset",
      "Mint.appiconset",
      "Sky.appiconset",
      "SplashScreenLogo.imageset",
    ]),
  );
});

test("the server's invite links open the app", () => {
  expect(read("ios/BoxOfficeTracker/BoxOfficeTracker.entitlements")).toContain("applinks:game.example.com");
  expect(read("android/app/src/main/AndroidManifest.xml")).toMatch(
    /autoVerify="true"[^]*?host="game.example.com" android:pathPrefix="\/play\/join\/"/,
  );
});

test("the Android project asks for little, opens links under every icon, and has its icons and splash", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  expect(
    [...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"(?![^>]*remove)/g)]
      .map(([, name]) => name)
      .sort(),
  ).toEqual(["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION", "INTERNET", "VIBRATE"]);
  const launchers = manifest.split(/<activity(?:-alias)? /).slice(1);
  expect(launchers.map((launcher) => launcher.includes('android:scheme="boxoffice"'))).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect(filesIn("android/app/src/main/res/drawable-xxhdpi")).toEqual(
    expect.arrayContaining(["splashscreen_logo.png", "notification_icon.png"]),
  );
  expect(read("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome");
});
