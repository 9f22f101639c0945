import { expect, test } from "vitest";
import { boxoffice, serve } from "../support/cli";
import { scratchStore } from "../support/scratch";

test("confirm takes a charted film by name, and refuses one that the chart lacks", async ({ onTestFinished }) => {
  const { env, remove } = await scratchStore();
  const server = await serve(env);
  onTestFinished(() => server.stop().then(remove));
  await server.import("charts", "weekend,name,gross,total,final\n2025-03-14,Paper Moons,9000000,900000,yes");
  const confirm = (weekend) => boxoffice(env, "confirm", weekend, "paper moons");
  expect(await confirm("2025-03-14")).toMatchObject({ code: 0, stdout: expect.stringMatching(/^Confirmed/) });
  expect(await confirm("2025-03-21")).toMatchObject({
    code: 1,
    stderr: "Paper Moons is not on the US chart of 2025-03-21.\n",
  });
});
