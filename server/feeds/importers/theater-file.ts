import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import type { FeedRecord, Fields, Shape } from "../formats/fields";
import type { FeedFile } from "../formats/rows";
import * as read from "../formats/values";
import { openRecords, type Feed } from "../records";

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
  address: { read: read.text, describes: true, aliases: "street adresse" },
  city: { read: read.text, describes: true, aliases: "town commune ville" },
} satisfies Fields;

export type TheaterRecord = FeedRecord<typeof FIELDS>;

export const THEATERS: Shape<typeof FIELDS> = { kind: "theaters", fields: FIELDS };

export function openTheaters(
  file: FeedFile,
  options: ImportOptions,
  report: ImportReport,
): Promise<Feed<typeof FIELDS>> {
  return openRecords(file, THEATERS, options, report);
}
