import path from "node:path";

// This file and the bundle built from it both lie one folder below the package.
const root = path.resolve(__dirname, "..");

export const ENGINE_THREAD = path.join(root, "server", "base", "db", "embedded", "thread.mjs");
export const MIGRATIONS_DIR = path.join(root, "drizzle");
export const SAMPLE_CLIP = path.join(root, "assets", "sample-clip.mp4");
export const WEB_APP_DIR = path.join(root, "dist", "web");
