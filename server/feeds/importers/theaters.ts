import { foldName } from "@/shared/rules/names";
import { digest } from "@/server/base/secrets";
import { saveTheaters, storedTheaters, type TheaterRow } from "@/server/catalog/theaters/service";
import type { Fields } from "../formats/columns";
import { storeInSteps } from "../progress";
import { openList, overlay, readRecords } from "../records";
import { withoutRepeats } from "./repeats";
import type { Importer } from "./importer";
import * as read from "../formats/values";

function degrees(most: number): (value: unknown) => number | null {
  return (value) => {
    const figure = read.figureText(value)?.replace(",", ".").replace("−", "-");
    if (figure === undefined) return null;
    if (!/^[-+]?\d+(\.\d+)?(e-\d+)?$/.test(figure) || Math.abs(Number(figure)) > most)
      throw new read.BadValue(`is not in decimal degrees from -${most} to ${most}`);
    return Number(figure);
  };
}

const FIELDS = {
  name: { read: read.text, required: true, aliases: "theater theatre cinema nom" },
  lat: { read: degrees(90), required: true, aliases: "latitude" },
  lng: { read: degrees(180), required: true, aliases: "longitude lon long" },
  id: { read: read.key, aliases: "key" },
  address: { read: read.text, aliases: "street adresse" },
  city: { read: read.text, aliases: "town commune ville" },
} satisfies Fields;

export const importTheaters: Importer = async (ctx, files, options, report) => {
  for (const file of files) {
    // Without a key, a cinema is known by its name and place.
    const keyed = (await readRecords(ctx, await openList(file, FIELDS, options, report))).map((record) => ({
      ...record,
      id: record.id ?? digest(`${foldName(record.name)} ${record.lat} ${record.lng}`).slice(0, 16),
    }));
    const records = withoutRepeats(keyed, ({ id }) => `id "${id}"`, report);
    const stored = await storedTheaters(
      ctx,
      records.map(({ id }) => id),
    );
    const rows = records.flatMap(({ place: _place, ...record }): TheaterRow[] => {
      const before = stored.get(record.id);
      const blank = { id: record.id, name: "", lat: 0, lng: 0, address: null, city: null, foldedCity: null };
      const after = overlay<TheaterRow>(before ?? blank, {
        ...record,
        foldedCity: record.city && foldName(record.city),
      });
      report[!before ? "created" : after ? "changed" : "unchanged"] += 1;
      return after ? [after] : [];
    });
    await storeInSteps(ctx, rows, (step) => saveTheaters(ctx, step));
  }
};
