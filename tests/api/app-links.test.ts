import { expect, test } from "vitest";
import { readSettings } from "@/server/base/settings";
import { worldForEachTest } from "../support/each-test";
import { serverWith } from "../support/second-server";

const FINGERPRINT = Array(32).fill("AB").join(":");
const world = await worldForEachTest({
  env: { IOS_APP_ID: "ABCDE12345.app.boxofficetracker", ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase() },
});
const FILES = ["apple-app-site-association", "assetlinks.json"];
const filesOf = ({ url }) => Promise.all(FILES.map((name) => fetch(`${url}/.well-known/${name}`)));

test("the files that let an invite open the phone app come from the settings", async () => {
  const [apple, android] = await filesOf(world);
  for (const { headers } of [apple, android]) expect(headers.get("content-type")).toContain("application/json");
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ["ABCDE12345.app.boxofficetracker"], components: expect.arrayContaining([{ "/": "/play/join/*" }]) },
  ]);
  expect(await android.json()).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "app.boxofficetracker",
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test("without those settings there are no such files", async () => {
  const plain = await serverWith(world, { IOS_APP_ID: undefined, ANDROID_CERT_SHA256: [] });
  expect((await filesOf(plain)).map(({ status }) => status)).toEqual([404, 404]);
});

test.each([
  [{ IOS_APP_ID: "app.boxofficetracker" }, "team id"],
  [{ ANDROID_CERT_SHA256: "AB:CD" }, "32 pairs"],
  [{ PUBLIC_URL: "boxoffice.example" }, "such as https://"],
])("%o is refused, with what it should look like", (env, hint) => expect(() => readSettings(env)).toThrow(hint));
