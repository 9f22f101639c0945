import { z } from "zod";

const fault = z.object({
  field: z.string().nullable(),
  message: z.string(),
  blocking: z.boolean().describe("False where the value would only be left unknown"),
});

const row = z.object({
  line: z.int(),
  cells: z.array(z.string()).describe("As written, by column"),
  values: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])).describe("As understood"),
  faults: z.array(fault),
});

/** How a file is understood, before anything is matched or stored. */
export const feedPreview = z.object({
  layout: z.string().describe("The same for all files of a kind that have the same headings"),
  columns: z.array(z.object({ heading: z.string(), field: z.string().nullable() })),
  fields: z.array(z.object({ name: z.string(), required: z.boolean() })),
  missing: z.array(z.string()).describe("Required fields that the file does not give"),
  unclear: z.array(z.string()).describe("Optional fields that a column may or may not hold. `map` must say which"),
  rowCount: z.int(),
  rows: z.array(row).describe("The first rows, and the first later ones that would refuse the file"),
});

export type FeedPreview = z.infer<typeof feedPreview>;
