import { onTestFinished } from "vitest";
import { listen } from "@/server/app/start";
import { usersOf } from "./client";

/** A second listener on a world's store, under other settings, for as long as the test. */
export async function serverWith({ ctx, env }, settings) {
  const server = await listen({ ...ctx, settings: { ...ctx.settings, ...settings } });
  onTestFinished(() => server.stop());
  return usersOf(server.url, env.DATA_DIR);
}
