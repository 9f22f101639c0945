// What lets a browser install the web app, and start it with no network.
import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { generateSW } from "workbox-build";

const ICON_SIZES = [192, 512];

async function writeManifest(root, folder) {
  const { name, icon, android } = JSON.parse(fs.readFileSync(path.join(root, "app.json"), "utf8")).expo;
  for (const size of ICON_SIZES)
    await sharp(path.join(root, icon))
      .resize(size)
      .toFile(path.join(folder, `icon-${size}.png`));
  const manifest = {
    name,
    start_url: "/",
    display: "standalone",
    background_color: android.adaptiveIcon.backgroundColor,
    icons: ICON_SIZES.map((size) => ({ src: `/icon-${size}.png`, sizes: `${size}x${size}`, type: "image/png" })),
  };
  fs.writeFileSync(path.join(folder, "manifest.webmanifest"), JSON.stringify(manifest));
}

export function writeServiceWorker(folder) {
  return generateSW({
    swDest: path.join(folder, "service-worker.js"),
    globDirectory: folder,
    globPatterns: ["index.html", "assets/*.{js,css,woff2}"],
    // Languages, the map and the back office are kept only by those who open them.
    globIgnores: ["assets/{??,timeZoneNames,map-canvas*,back-office}-*.js"],
    runtimeCaching: [
      {
        urlPattern: /\/assets\//,
        handler: "CacheFirst",
        options: { cacheName: "on-demand", expiration: { maxEntries: 30 } },
      },
    ],
    navigateFallback: "index.html",
    navigateFallbackDenylist: [/^\/(api|\.well-known)\//, /\.txt$/],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
}

export async function makeInstallable(root, folder) {
  await writeManifest(root, folder);
  await writeServiceWorker(folder);
}
