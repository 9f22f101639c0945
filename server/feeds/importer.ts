import type { ImportOptions, ImportReport } from "@/shared/contracts/admin";
import type { Context } from "../context";
import type { FeedFile } from "./rows";

export type Importer = (ctx: Context, files: FeedFile[], options: ImportOptions, report: ImportReport) => Promise<void>;
