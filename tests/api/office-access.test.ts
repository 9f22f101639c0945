import { expect, test } from "vitest";
import { newOrganiserPath } from "@/server/members/organisers/service";
import { endpoints } from "@/shared/contracts";
import { worldForEachTest } from "../support/each-test";
import { picks, seedSlate, WEEKEND } from "../support/fixtures";
import { organiserOf, pasted, picture } from "../support/office";

const world = await worldForEachTest();
const ADMIN_CALLS = Object.keys(endpoints).filter((call) => call.includes(" /admin/"));

async function answersTo(client) {
  const answers = new Set();
  for (const call of ADMIN_CALLS) answers.add(await client.refusal(...call.replace(/\{\w+\}/g, "1").split(" ")));
  return [...answers];
}

test("a guest, a player, the visitor of a used link and a removed organiser get nothing", async () => {
  const key = (await newOrganiserPath(world.ctx)).split("/").pop();
  const [olive, ann] = [await world.signIn("Olive"), await world.signIn("Ann")];
  await olive.post("/me/organiser", { key });
  expect((await olive.get("/admin/status")).accounts).toBe(2);
  expect(await olive.refusal("GET", "/admin/backup")).toBe("403 forbidden");

  expect(await ann.refusal("POST", "/me/organiser", { key })).toBe("403 forbidden");
  expect([await answersTo(world.guest), await answersTo(ann)]).toEqual([["401 unauthenticated"], ["403 forbidden"]]);
  await world.admin.post("/admin/organisers", { address: olive.user.email, organiser: false });
  expect(await olive.refusal("POST", "/me/organiser", { key })).toBe("403 forbidden");
  expect(await answersTo(olive)).toEqual(["403 forbidden"]);
});

test("before the last lock, the back office looks the same whatever a player picked", async () => {
  const { tide, moons } = await seedSlate(world);
  const [olive, ann] = [await organiserOf(world), await world.signIn("Ann")];
  const chart = pasted(["Weekend", "Film", "Gross", "Final"], [WEEKEND, "Nightjar", 1e6, "yes"]);
  const everything = async () => [
    await olive.get("/admin/status"),
    await olive.get("/admin/players"),
    await olive.get("/admin/log"),
    await olive.get(`/admin/charts/US/${WEEKEND}`),
    await olive.post("/admin/settle?dryRun=true"),
    await olive.post("/admin/check/charts", chart),
    await olive.post("/admin/check/titles", pasted(["Film", "Release date"], ["Iron Tide", "2027-06-04"])),
  ];
  await ann.put(`/predictions/${WEEKEND}`, picks(tide, { [tide]: 40e6 }));
  const seen = await everything();
  await ann.put(`/predictions/${WEEKEND}`, picks(moons, { [moons]: 15e6 }));
  expect(await everything()).toEqual(seen);
});

test("a pasted page gives only its table's text", async () => {
  const olive = await organiserOf(world);
  const page = `<html><script>alert(1)</script><table><tr><th>Film</th><th>Year</th></tr>
    <tr><td><img src="x" onerror="alert(2)"><a href="javascript:alert(3)">Iron Tide</a><script>alert(4)</script></td><td>2027</td></tr>
    <tr><td>'); drop table titles; --</td><td>2026</td></tr></table></html>`;
  await olive.post("/admin/publish/titles", page);
  expect(await world.query("select name, poster from titles order by id")).toEqual([
    { name: "Iron Tide", poster: null },
    { name: "'); drop table titles; --", poster: null },
  ]);
});

test("of an upload only the pixels are kept, and what is no picture is refused", async () => {
  const { tide } = await seedSlate(world);
  const olive = await organiserOf(world);
  const path = `/admin/titles/${tide}/poster`;
  const script = "<script>alert(1)</script>";
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${script}</svg>`;
  for (const file of [script, drawing, "", (await picture()).subarray(0, 100)])
    expect(await olive.refusal("POST", path, file)).toBe("422 invalid");
  expect(await olive.refusal("POST", path, Buffer.alloc(21 * 2 ** 20))).toBe("413 too_large");

  const { posterPath } = await olive.post(path, Buffer.concat([await picture(), Buffer.from(script)]));
  const served = await fetch(`${world.url}${posterPath}?w=1080`);
  expect([served.headers.get("content-type"), (await served.text()).includes("script")]).toEqual(["image/webp", false]);
});

test("each change is logged with who made it, and a deleted account leaves no name there", async () => {
  const { tide } = await seedSlate(world);
  const [olive, ann] = [await organiserOf(world), await world.signIn("Ann")];
  await olive.patch(`/admin/titles/${tide}`, { theaters: 4100 });
  await olive.patch(`/admin/players/${ann.user.id}`, { displayName: "Annie" });
  await olive.refusal("PATCH", `/admin/titles/${tide}`, { theaters: -1 });
  await olive.post("/admin/import/titles?dryRun=true", "name\nNothing");
  expect((await olive.get("/admin/log")).changes).toMatchObject([
    { action: "renamed", organiser: "Olive", player: "Annie" },
    { action: "titleEdited", organiser: "Olive", details: { title: "Iron Tide", values: { theaters: 4100 } } },
    { action: "organiserAdded", byCommand: true, player: "Olive" },
    { action: "imported", details: { kind: "charts" } },
    { action: "imported", details: { kind: "titles", created: 2 } },
  ]);
  await ann.delete("/account");
  expect(JSON.stringify(await olive.get("/admin/log"))).not.toMatch(/Ann/);
});
