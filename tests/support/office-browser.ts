import { button, enterCode } from "./browser";
import { organiserOf } from "./office";

export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true }).last();

/** All at once, into whatever has the focus. The clipboard itself would be shared between tests. */
export async function paste(page, table) {
  await field(page, "Paste the table here").waitFor();
  await page.keyboard.insertText(table);
}

export async function chooseFile(page, buttonName, name, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

/** An organiser's device, at Profile. */
export async function organiserDevice({ device, world }, options) {
  await organiserOf(world);
  const page = await device("/profile", options);
  await button(page, "Sign in").click();
  await enterCode(page, world, "Olive");
  return page;
}
