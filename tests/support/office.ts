import sharp from "sharp";

export async function organiserOf(world, name = "Olive") {
  const organiser = await world.signIn(name);
  await world.admin.post("/admin/organisers", { address: organiser.user.email, organiser: true });
  return organiser;
}

/** A table as the clipboard holds it. */
export const pasted = (...rows) => rows.map((cells) => `${cells.join("\t")}\n`).join("");

export const picture = (background = "#2b55c4") =>
  sharp({ create: { width: 200, height: 300, channels: 3, background } })
    .png()
    .toBuffer();
