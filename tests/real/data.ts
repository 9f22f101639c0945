import fs from "node:fs";
import path from "node:path";

export const dataPath = (...parts) => path.join(process.env.REAL_DATA, ...parts);
export const readJson = (...parts) => JSON.parse(fs.readFileSync(dataPath(...parts), "utf8"));
export const jsonFiles = (folder) =>
  fs
    .readdirSync(dataPath(folder))
    .filter((name) => name.endsWith(".json"))
    .sort();
export const importFile = (world, kind, file, query) => world.import(kind, fs.readFileSync(dataPath(file)), query);

/** The commands in the feeds page, as arguments, so that the documented ones are the tested ones. */
export function documentedImports() {
  const lines = fs.readFileSync("docs/feeds.md", "utf8").match(/^boxoffice import .*\$DATA.*$/gm);
  return lines.map((line) =>
    line
      .match(/"[^"]*"|\S+/g)
      .slice(1)
      .map((word) => word.replaceAll('"', "").replace("$DATA", process.env.REAL_DATA)),
  );
}
