import { foldName } from "@/shared/rules/names";
import { digest } from "@/server/base/secrets";
import { storedTheaters, type TheaterRow } from "@/server/catalog/theaters/service";
import { groupsByKeys, inBatches, RowKeys } from "../batches";
import { Input } from "../input";
import { NAMESAKE_LIMIT } from "../matching/title-index";
import { scanRows } from "../progress";
import { overlay } from "../storing/overlay";
import type { Importer } from "./importer";
import { withoutRepeats } from "./repeats";
import { openTheaters, type TheaterRecord } from "./theater-file";

/** Without a key, a cinema is known by its name and place. */
function idOf({ id, name, lat, lng }: TheaterRecord): string {
  return id ?? digest(`${foldName(name)} ${lat} ${lng}`).slice(0, 16);
}

export const importTheaters: Importer = async (job, files) => {
  const input = await Input.open(job, files, openTheaters);
  const keys = new RowKeys();
  await scanRows(job, input.length, (row) => keys.add(row, idOf(input.readSome(row))));
  const groups = await groupsByKeys(input.length, [keys]);
  for await (const rows of inBatches(job, groups, input.rowsPerStep, NAMESAKE_LIMIT)) {
    const records = input
      .read(rows)
      .flatMap((own) => withoutRepeats(own, (record) => `id "${idOf(record)}"`, job.report));
    const stored = await storedTheaters(job.ctx, records.map(idOf));
    const changed = new Map<string, TheaterRow>();
    for (const record of records) {
      const { name, lat, lng, address, city } = record;
      const id = idOf(record);
      const before = changed.get(id) ?? stored.get(id);
      const blank = { id, name: "", lat, lng, address: null, city: null, foldedCity: null };
      const after = overlay<TheaterRow>(before ?? blank, {
        name,
        lat,
        lng,
        address,
        city,
        foldedCity: city && foldName(city),
      });
      job.report[!before ? "created" : after ? "changed" : "unchanged"] += 1;
      if (after) changed.set(id, after);
    }
    await job.plan.add({ theaters: [...changed.values()] }, changed.size, input.rowsPerStep);
  }
};
