import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import type { Context } from "@/server/base/context";
import type { FeedFile } from "../formats/rows";
import type { Plan } from "../storing/plan";

export type Import = { ctx: Context; options: ImportOptions; report: ImportReport; plan: Plan };

/** Checks the files against the store and adds what would change to the plan. It writes nothing itself. */
export type Importer = (job: Import, files: FeedFile[]) => Promise<void>;
