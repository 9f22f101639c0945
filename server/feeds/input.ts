import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import { groupBy } from "@/shared/lists";
import type { Fields } from "./formats/fields";
import { limitRows } from "./formats/limits";
import { Problems } from "./formats/problems";
import type { FeedFile } from "./formats/rows";
import type { Import } from "./importers/importer";
import { advance, ROWS_PER_STEP } from "./progress";
import { recordOf, type Feed, type FeedRecord, type Reading } from "./records";

const BYTES_PER_STEP = 2 * 1024 * 1024;

type Opener<F extends Fields> = (file: FeedFile, options: ImportOptions, report: ImportReport) => Promise<Feed<F>>;

/** All of an import's files as one run of numbered rows, each read when it is asked for. */
export class Input<F extends Fields> {
  length = 0;
  rowsPerStep = ROWS_PER_STEP;
  readonly files: { feed: Feed<F>; firstRow: number }[] = [];

  static async open<F extends Fields>(job: Import, files: FeedFile[], open: Opener<F>): Promise<Input<F>> {
    const input = new Input<F>();
    for (const file of files) {
      const feed = await open(file, job.options, job.report);
      input.files.push({ feed, firstRow: input.length });
      input.length += feed.length;
      limitRows("The import", input.length);
      await advance(job, "reading", 0);
    }
    const bytes = input.files.reduce((sum, { feed }) => sum + feed.bytes, 1);
    input.rowsPerStep = Math.min(ROWS_PER_STEP, 1 + Math.floor((input.length * BYTES_PER_STEP) / bytes));
    return input;
  }

  /** Some fields of a row, unchecked. */
  peek(row: number, fields?: Set<keyof F>): Reading<F> {
    const { feed, firstRow } = this.files[this.fileOf(row)] as this["files"][number];
    return feed.at(row - firstRow, fields);
  }

  /** Some fields of a row. Refuses if they have a fault. */
  readSome(row: number, fields?: Set<keyof F>): FeedRecord<F> {
    const reading = this.peek(row, fields);
    if (reading.faults.some(({ blocking }) => blocking)) this.read([row]);
    return reading.record;
  }

  /** The rows' records, file by file. Refuses if any has a fault. */
  read(rows: number[]): FeedRecord<F>[][] {
    const problems = new Problems();
    const byFile = groupBy(
      rows.toSorted((a, b) => a - b),
      (row) => this.fileOf(row),
    );
    const records = [...byFile.values()].map((own) => own.map((row) => recordOf(this.peek(row), problems)));
    problems.refuseIfAny();
    return records;
  }

  private fileOf(row: number): number {
    return this.files.findLastIndex(({ firstRow }) => firstRow <= row);
  }
}
