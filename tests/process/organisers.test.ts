import { expect, test } from "vitest";
import { boxoffice } from "../support/cli";
import { scratch, serveForTest } from "../support/stores";

test("the link that serve prints makes an organiser, and so do the commands", async () => {
  const env = await scratch();
  const server = await serveForTest(env);
  const ann = await server.signIn("Ann");
  const office = () => ann.refusal("GET", "/admin/settings");
  await ann.post("/me/organiser", { key: /\/organise\/(\w+)/.exec(server.output)[1] });
  expect(await office()).toBe("200 undefined");

  const removed = await boxoffice(env, "organiser", "remove", "Ann@Example.com");
  expect([removed.stdout, await office()]).toEqual(["ann@example.com is not an organiser.\n", "403 forbidden"]);
  await boxoffice(env, "organiser", "add", "ann@example.com");
  expect(await office()).toBe("200 undefined");
  const stranger = await boxoffice(env, "organiser", "add", "bob@example.com");
  expect(stranger).toMatchObject({ code: 1, stderr: expect.stringContaining("must sign in once first") });
});
