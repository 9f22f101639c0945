import { z } from "zod";
import { rowError, type EndpointTable } from "./common";
import { feedPreview } from "./feed-preview";
import { importEndpoints, importOptions } from "./imports";

const { params, accepts, response: importReport } = importEndpoints["POST /admin/import/{kind}"];
const assignments = importOptions.shape.set;

const choices = importOptions.omit({ dryRun: true }).extend({
  assume: assignments.describe("field=value, for a field that the file says nothing about"),
  match: assignments
    .pipe(z.array(z.string().regex(/^(\d{1,9}|new)=/, "must be id=name or new=name")))
    .describe("id=name to take rows of that name as that title, or new=name"),
});

const check = z.object({
  preview: feedPreview,
  map: z.array(z.string()).describe("The column meanings that were given or remembered"),
  report: importReport.nullable().describe("What publishing would do. Null while the file cannot be published"),
  refusal: z.object({ message: z.string(), rows: z.array(rowError) }).nullable(),
  needsReplace: z.boolean().describe("It removes so much of a stored chart that it needs `replace` or `merge`"),
  players: z.int().describe("How many played the weekends of its US charts"),
});

export type Choices = z.infer<typeof choices>;
export type Check = z.infer<typeof check>;

export const publishingEndpoints = {
  "POST /admin/check/{kind}": {
    summary: "How a file is understood, and what publishing it would do. Stores nothing",
    access: "admin",
    readOnly: true,
    params,
    query: choices,
    accepts,
    response: check,
  },
  "POST /admin/publish/{kind}": {
    summary: "Import a file as it was checked, and remember its column meanings",
    access: "admin",
    params,
    query: choices.extend({ confirm: assignments.describe("line=gross, for a doubtful gross that is right") }),
    accepts,
    response: importReport,
  },
} as const satisfies EndpointTable;
