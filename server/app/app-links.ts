import { Reply } from "@/server/base/http/reply";
import type { Settings } from "@/server/base/settings";

const INVITE_PATHS = ["/play/join/*", "/join/*", "/invite/*"];

/** The files with which iOS and Android check that this site's invite links may open the phone app, by path. */
export function appLinkFiles({ IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256 }: Settings): Map<string, Reply> {
  const files = new Map<string, Reply>();
  const add = (name: string, content: object): void => {
    files.set(`/.well-known/${name}`, Reply.json(content, "no-cache"));
  };
  if (IOS_APP_ID)
    add("apple-app-site-association", {
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: INVITE_PATHS.map((path) => ({ "/": path })) }] },
    });
  if (ANDROID_CERT_SHA256.length)
    add("assetlinks.json", [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  return files;
}
