import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import type { Context } from "@/server/base/context";
import type { FeedFile } from "../formats/rows";

export type Importer = (ctx: Context, files: FeedFile[], options: ImportOptions, report: ImportReport) => Promise<void>;
